import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, Text } from '@/components/ui'
import { useTheme } from '@/theme'

interface StepperRowProps {
  label: string
  /** Null is not counted yet, which differs from 0. */
  value: number | null
  max: number
  onChange: (value: number) => void
}

export function StepperRow({ label, value, max, onChange }: StepperRowProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-center gap-3 py-1.5`}>
      <Text variant="strong" style={tw`flex-1`}>
        {label}
      </Text>
      <View style={tw`flex-row items-center rounded-full bg-raised`}>
        <IconButton
          icon={Minus}
          color="accent"
          label={t('inspections.decrease', { label })}
          isDisabled={value === 0}
          onPress={() => onChange((value ?? 1) - 1)}
        />
        <Text variant="figureSmall" aria-live="polite" style={tw`min-w-8 text-center`}>
          {value ?? '–'}
        </Text>
        <IconButton
          icon={Plus}
          color="accent"
          label={t('inspections.increase', { label })}
          isDisabled={value === max}
          onPress={() => onChange((value ?? 0) + 1)}
        />
      </View>
    </View>
  )
}
