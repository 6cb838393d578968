import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { INSPECTION_TEMPLATES, type InspectionTemplate } from '@domain/inspections/enums'
import { Icon, Text, Touchable } from '@/components/ui'
import { useTheme } from '@/theme'
import { TEMPLATE_ICONS } from '../labels'

interface TypePickerProps {
  value: InspectionTemplate
  onChange: (value: InspectionTemplate) => void
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View
      role="radiogroup"
      aria-label={t('inspections.start.type')}
      style={tw`flex-row flex-wrap gap-2`}
    >
      {INSPECTION_TEMPLATES.map((template) => {
        const isSelected = template === value
        return (
          <Touchable
            key={template}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(template)}
            style={tw.style(
              'grow basis-2/5 rounded-card border p-3',
              isSelected ? 'border-accent bg-accent-tint' : 'border-outline bg-surface',
            )}
          >
            <Icon
              icon={TEMPLATE_ICONS[template]}
              size={22}
              color={isSelected ? 'accent' : 'secondary'}
            />
            <Text variant="heading" color={isSelected ? 'accent' : 'title'} style={tw`mt-2`}>
              {t(`inspections.start.types.${template}.label`)}
            </Text>
            <Text variant="detail">{t(`inspections.start.types.${template}.detail`)}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}
