import Zap from 'lucide-react-native/icons/zap'
import ZapOff from 'lucide-react-native/icons/zap-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon, Touchable } from '@/components/ui'
import { useTheme } from '@/theme'

export function ShutterButton({
  onPress,
  isDisabled,
}: {
  onPress: () => void
  isDisabled?: boolean
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Touchable
      aria-label={t('media.takePhoto')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw`h-18 w-18 rounded-full border-4 border-white p-1`}
    >
      <View style={tw`flex-1 rounded-full bg-white`} />
    </Touchable>
  )
}

export function TorchButton({
  isOn,
  onChange,
}: {
  isOn: boolean
  onChange: (isOn: boolean) => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Touchable
      role="switch"
      aria-label={t('media.torch')}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={tw.style(
        'h-11 w-11 items-center justify-center rounded-full',
        isOn ? 'bg-white' : 'bg-shade',
      )}
    >
      <Icon icon={isOn ? Zap : ZapOff} color={isOn ? 'black' : 'white'} />
    </Touchable>
  )
}
