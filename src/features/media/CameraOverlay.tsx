import Images from 'lucide-react-native/icons/images'
import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, IconButton, Text, useAction } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import type { ViewfinderHandle } from '@/platform/types'
import { useTheme } from '@/theme'
import { ShutterButton, TorchButton } from './cameraControls'
import { CameraGate } from './CameraGate'
import { DarkFrame } from './DarkFrame'
import { StoredImage } from './StoredImage'

interface CameraOverlayProps {
  title: string
  limit: number
  /** Saves one shot and resolves to its storage key. */
  onCapture: (uri: string) => Promise<string>
  onOpenLibrary: () => void
  onClose: () => void
}

/** Stays open for several shots, and closes by itself at `limit`. */
export function CameraOverlay({
  title,
  limit,
  onCapture,
  onOpenLibrary,
  onClose,
}: CameraOverlayProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { camera, haptics } = usePlatform()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const [storageKeys, setStorageKeys] = useState<string[]>([])
  const lastKey = storageKeys.at(-1)

  const capture = useAction(async () => {
    if (!viewfinderRef.current) return
    haptics.playImpact()
    const storageKey = await onCapture(await viewfinderRef.current.takePhoto())
    setStorageKeys([...storageKeys, storageKey])
    if (storageKeys.length + 1 >= limit) onClose()
  })

  return (
    <DarkFrame
      title={title}
      onClose={onClose}
      actions={<TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />}
    >
      <View style={tw`flex-1 overflow-hidden`}>
        <CameraGate>
          <camera.Viewfinder
            ref={viewfinderRef}
            isTorchOn={isTorchOn}
            onReady={() => setIsReady(true)}
          />
        </CameraGate>
      </View>
      <View style={tw`flex-row items-center px-4 py-5`}>
        <View style={tw`flex-1 flex-row items-center gap-2`}>
          <IconButton
            icon={Images}
            color="white"
            label={t('media.chooseFromLibrary')}
            onPress={onOpenLibrary}
          />
          {!!lastKey && (
            <View>
              <StoredImage storageKey={lastKey} style={tw`h-12 w-12 rounded-input`} />
              <Text
                variant="caption"
                color="black"
                aria-label={t('media.photoCount', { count: storageKeys.length, limit })}
                style={tw`absolute -right-2 -top-2 min-w-5 overflow-hidden rounded-full bg-white px-1 text-center`}
              >
                {storageKeys.length}
              </Text>
            </View>
          )}
        </View>
        <ShutterButton onPress={capture.run} isDisabled={!isReady || capture.isRunning} />
        <View style={tw`flex-1 items-end`}>
          {!!lastKey && <Button isCompact label={t('common.done')} onPress={onClose} />}
        </View>
      </View>
    </DarkFrame>
  )
}
