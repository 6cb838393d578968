import { useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { showOverlay, Text } from '@/components/ui'
import { CameraGate, DarkFrame, TorchButton } from '@/features/media'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useTheme } from '@/theme'

function BarcodeScanner({ close }: { close: (value?: string) => void }): ReactElement {
  const { tw } = useTheme()
  const { camera, haptics } = usePlatform()
  const [isTorchOn, setIsTorchOn] = useState(false)
  const hasScannedRef = useRef(false)

  // The camera reports a code on every frame until it unmounts.
  function acceptBarcode(value: string): void {
    if (hasScannedRef.current) return
    hasScannedRef.current = true
    haptics.playSuccess()
    close(value)
  }

  return (
    <DarkFrame
      title={t('items.form.scanBarcode')}
      onClose={() => close()}
      actions={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    >
      <CameraGate>
        <View style={tw`flex-1 items-center justify-center overflow-hidden`}>
          <camera.Viewfinder isTorchOn={isTorchOn} onBarcode={acceptBarcode} />
          <View style={tw`h-32 w-4/5 rounded-card border-2 border-white`} />
        </View>
        <Text color="white" style={tw`p-6 text-center`}>
          {t('items.form.scanHint')}
        </Text>
      </CameraGate>
    </DarkFrame>
  )
}

/** Resolves to the code's text, or to undefined when dismissed. */
export async function scanBarcode(): Promise<string | undefined> {
  const value = await showOverlay<string>((close) => <BarcodeScanner close={close} />)
  // GS1 codes separate their fields with control characters, which do not belong in a text field.
  return value?.replace(/[\u0000-\u001f]+/g, ' ').trim()
}
