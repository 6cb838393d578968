import type { ReactElement } from 'react'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { foldText } from '@domain/text'
import { ChipRow, ChoiceChip, TextField } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listProviders } from './queries'

const MAX_SUGGESTION_COUNT = 6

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
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name })
  const { t } = useTranslation()
  const { tw } = useTheme()
  const query = foldText(value).trim()
  const suggestions = (useLiveQuery(listProviders, itemId) ?? [])
    .filter((provider) => provider.key.includes(query) && provider.name !== value)
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <View style={tw`gap-1`}>
      <TextField
        label={label}
        placeholder={t('services.form.providerPlaceholder')}
        value={value}
        onChangeText={onChange}
        error={fieldState.error?.message}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map((provider) => (
            <ChoiceChip
              key={provider.key}
              label={provider.name}
              onPress={() => onChange(provider.name)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
