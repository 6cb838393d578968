import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useTheme } from '@/theme'
import { IconButton } from '../Button'
import { Icon } from '../Icon'
import { Text } from '../Text'
import { Touchable } from '../Touchable'
import { useAction } from '../useAction'
import { Field, getFrameClasses, type FieldProps } from './Field'

interface PickerFieldProps extends FieldProps {
  valueLabel: string | null | undefined
  placeholder?: string
  icon?: LucideIcon
  onPress: () => unknown
  onClear?: () => void
}

/** A field whose value is chosen in a sheet. */
export function PickerField({
  valueLabel,
  placeholder,
  icon = ChevronDown,
  onPress,
  onClear,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { run } = useAction(onPress)
  const text = valueLabel || (placeholder ?? t('common.choose'))
  const canClear = !!valueLabel && !!onClear
  return (
    <Field {...fieldProps}>
      <View style={tw.style(getFrameClasses(fieldProps))}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text}`}
          onPress={() => run()}
          style={tw`min-h-11 flex-1 flex-row items-center gap-2 px-3.5`}
        >
          <Text color={valueLabel ? 'title' : 'secondary'} numberOfLines={1} style={tw`flex-1`}>
            {text}
          </Text>
          {!canClear && <Icon icon={icon} size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            color="secondary"
            label={t('common.clearField', { label: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  )
}
