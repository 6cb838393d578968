import { useIsFocused } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import CameraIcon from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import { useRef, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'
import { Icon, Text, Touchable, useAction } from '@/components/ui'
import { ShutterButton, TorchButton } from '@/features/media'
import { usePlatform } from '@/platform/context'
import type { ViewfinderHandle } from '@/platform/types'
import { useDevicePermission } from '@/platform/useDevicePermission'
import { useTheme } from '@/theme'
import { useReceiptSources } from './useReceiptSources'

/** Leaves room for the first scans below the camera. */
const WINDOW_HEIGHT_SHARE = 0.56
const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
]

function FramingGuide(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`flex-1 items-center gap-2 px-4 pb-2 pt-4`}>
      <View style={tw`w-2/3 flex-1`}>
        {CORNER_CLASSES.map((classes) => (
          <View key={classes} style={tw`absolute h-8 w-8 border-accent ${classes}`} />
        ))}
      </View>
      <Text
        variant="caption"
        color="white"
        style={tw`overflow-hidden rounded-card bg-shade px-3 py-1 text-center`}
      >
        {t('scans.camera.hint')}
      </Text>
    </View>
  )
}

function PermissionRequest({
  isDenied,
  onRequest,
}: {
  isDenied: boolean
  onRequest: () => Promise<void>
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { openSystemSettings } = usePlatform()
  const { run } = useAction(isDenied ? openSystemSettings : onRequest)
  return (
    <View style={tw`grow items-center justify-center gap-2 px-6 pt-6`}>
      <Icon icon={CameraIcon} size={36} color="white" />
      <Text variant="heading" color="white" style={tw`text-center`}>
        {t('media.cameraTitle')}
      </Text>
      <Text variant="detail" color="white" style={tw`max-w-64 text-center`}>
        {t(isDenied ? 'media.cameraDenied' : 'scans.camera.undetermined')}
      </Text>
      <Touchable
        onPress={() => run()}
        style={tw`mt-2 min-h-11 justify-center rounded-full bg-white px-5`}
      >
        <Text variant="button" color="black">
          {t(isDenied ? 'common.openSettings' : 'media.allowCamera')}
        </Text>
      </Touchable>
    </View>
  )
}

interface SourceButtonProps {
  icon: LucideIcon
  caption: string
  label: string
  onPress: () => Promise<void>
}

function SourceButton({ icon, caption, label, onPress }: SourceButtonProps): ReactElement {
  const { tw, colors } = useTheme()
  const { run, isRunning } = useAction(onPress)
  return (
    <Touchable
      aria-label={label}
      onPress={() => run()}
      style={tw`min-h-14 flex-1 items-center justify-center gap-1`}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.white} />
      ) : (
        <Icon icon={icon} size={22} color="white" />
      )}
      <Text variant="caption" color="white">
        {caption}
      </Text>
    </Touchable>
  )
}

function SourceBar({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { addFromLibrary, addPdf } = useReceiptSources()
  return (
    <View style={tw`min-h-22 flex-row items-center bg-shade px-2`}>
      <SourceButton
        icon={Images}
        caption={t('scans.camera.library')}
        label={t('media.chooseFromLibrary')}
        onPress={addFromLibrary}
      />
      {children}
      <SourceButton
        icon={FileText}
        caption={t('scans.camera.pdf')}
        label={t('scans.camera.choosePdf')}
        onPress={addPdf}
      />
    </View>
  )
}

function LiveCamera(): ReactElement {
  const { tw } = useTheme()
  const { camera, haptics } = usePlatform()
  const { addPhoto } = useReceiptSources()
  const viewfinderRef = useRef<ViewfinderHandle>(null)
  const [isReady, setIsReady] = useState(false)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const capture = useAction(async () => {
    if (!viewfinderRef.current) return
    haptics.playImpact()
    await addPhoto(await viewfinderRef.current.takePhoto())
  })

  return (
    <>
      <View style={tw`absolute inset-0`}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
        />
      </View>
      <FramingGuide />
      <View style={tw`absolute right-3 top-3`}>
        <TorchButton isOn={isTorchOn} onChange={setIsTorchOn} />
      </View>
      <SourceBar>
        <ShutterButton onPress={capture.run} isDisabled={!isReady || capture.isRunning} />
      </SourceBar>
    </>
  )
}

/** The camera runs only while the Scan tab is in front. The library and PDFs need no permission. */
export function ReceiptCamera(): ReactElement {
  const { tw } = useTheme()
  const { status, request } = useDevicePermission(usePlatform().camera)
  const isFocused = useIsFocused()
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_SHARE
  return (
    <View
      style={[
        tw`justify-end overflow-hidden rounded-card border border-outline bg-black`,
        { minHeight },
      ]}
    >
      {status && status !== 'granted' && (
        <PermissionRequest isDenied={status === 'denied'} onRequest={request} />
      )}
      {status === 'granted' && isFocused ? <LiveCamera /> : <SourceBar />}
    </View>
  )
}
