import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ChipRow, ChoiceChip, DateField } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import type { Extraction } from '../types'
import type { ReviewInput } from './reviewValues'

interface PurchaseDateFieldProps {
  fields: Extraction['fields'] | undefined
  warning?: string
}

/** Offers both readings of a date whose day and month could be swapped. */
export function PurchaseDateField({ fields, warning }: PurchaseDateFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { value, onChange } = useController<ReviewInput, 'purchase_date'>({
    name: 'purchase_date',
  }).field
  const { purchase_date: date, alternative_purchase_date: alternative } = fields ?? {}
  return (
    <View style={tw`gap-1`}>
      <DateField
        label={t('items.fields.purchaseDate')}
        value={value}
        onChange={onChange}
        onClear={() => onChange(null)}
        warning={warning}
      />
      {!!date && !!alternative && (
        <ChipRow>
          {[date, alternative].map((reading) => (
            <ChoiceChip
              key={reading}
              label={formatDate(reading)}
              isSelected={reading === value}
              onPress={() => onChange(reading)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
