import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MAX_TEXT_LENGTH } from '@domain/limits'
import { ChipRow, ChoiceChip, chooseOption, PickerField } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listProviders } from './queries'

const MAX_SUGGESTION_COUNT = 4

interface ProviderFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  itemId: string
}

export function ProviderField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  itemId,
}: ProviderFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { value, onChange } = useController({ control, name }).field
  const options = (useLiveQuery(listProviders, itemId) ?? []).map((provider) => ({
    value: provider.name,
    label: provider.name,
  }))

  async function chooseProvider(): Promise<void> {
    const create = { maxLength: MAX_TEXT_LENGTH, toValue: (text: string) => text }
    const provider = await chooseOption<string>({
      title: label,
      options,
      selectedValue: value,
      create,
    })
    if (provider) onChange(provider)
  }

  return (
    <View style={tw`gap-1`}>
      <PickerField
        label={label}
        placeholder={t('services.form.providerPlaceholder')}
        valueLabel={value}
        onPress={chooseProvider}
        onClear={() => onChange('')}
      />
      {!value && options.length > 0 && (
        <ChipRow isScrollable>
          {options.slice(0, MAX_SUGGESTION_COUNT).map((option) => (
            <ChoiceChip
              key={option.value}
              label={option.label}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
