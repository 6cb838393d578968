import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import KeyRound from 'lucide-react-native/icons/key-round'
import Receipt from 'lucide-react-native/icons/receipt'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { IconTile, LogoMark, Text } from '@/components/ui'
import { useTheme } from '@/theme'

/** On a shorter screen the feature row would push "Create an account" out of view. */
const MIN_HEIGHT_FOR_FEATURES = 780

const FEATURES = [
  { name: 'receipts', icon: Receipt },
  { name: 'warranties', icon: ShieldCheck },
  { name: 'inspections', icon: ClipboardCheck },
  { name: 'handovers', icon: KeyRound },
] as const

export function Welcome(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { height } = useWindowDimensions()
  return (
    <View style={tw`grow items-center justify-center gap-2 py-3`}>
      <LogoMark size={56} />
      <Text variant="display" role="heading">
        {t('auth.appName')}
      </Text>
      <Text color="secondary" style={tw`max-w-64 text-center`}>
        {t('auth.signIn.tagline')}
      </Text>
      {height >= MIN_HEIGHT_FOR_FEATURES && (
        <View style={tw`mt-4 flex-row flex-wrap justify-center gap-y-2`}>
          {FEATURES.map(({ name, icon }) => (
            <View key={name} style={tw`min-w-20 items-center gap-1.5 px-1`}>
              <IconTile icon={icon} />
              <Text variant="caption">{t(`auth.signIn.features.${name}`)}</Text>
            </View>
          ))}
        </View>
      )}
    </View>
  )
}
