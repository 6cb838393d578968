import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { foldText } from '@domain/text'
import { ChipRow, ChoiceChip, TextField } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listProviders } from './queries'

const MAX_SUGGESTION_COUNT = 6

interface ProviderFieldProps {
  label: string
  itemId: string
  value: string
  error?: string
  onChange: (value: string) => void
}

export function ProviderField({ label, itemId, value, error, onChange }: ProviderFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const query = foldText(value).trim()
  const suggestions = (useLiveQuery(listProviders, itemId) ?? [])
    .filter(({ key, name }) => key.includes(query) && name !== value)
    .slice(0, MAX_SUGGESTION_COUNT)

  return (
    <View style={tw`gap-1`}>
      <TextField label={label} placeholder={t('services.form.providerPlaceholder')} value={value} onChangeText={onChange} error={error} autoCapitalize="words" autoCorrect={false} returnKeyType="done" />
      {suggestions.length > 0 && (
        <ChipRow isScrollable>
          {suggestions.map(({ key, name }) => (
            <ChoiceChip key={key} label={name} onPress={() => onChange(name)} />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
