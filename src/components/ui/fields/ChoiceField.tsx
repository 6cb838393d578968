import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ChipRow, ChoiceChip } from '../Chip'
import { Field, type FieldProps } from './Field'

interface ChoiceFieldProps<Value> extends FieldProps {
  options: readonly { value: Value; label: string; icon?: LucideIcon }[]
  value: Value | null
  onChange: (value: Value) => unknown
}

/** One of a few options, all visible. */
export function ChoiceField<Value>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <Field {...fieldProps}>
      <ChipRow>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            label={option.label}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  )
}
