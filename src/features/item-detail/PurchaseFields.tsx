import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CurrencyField, DateField, FormTextField, optionalAmountText } from '@/components/ui'
import { getToday } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { useTheme } from '@/theme'
import type { ItemFormControl } from './itemFormSchema'

export function PurchaseFields({ control }: { control: ItemFormControl }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field: date } = useController({ control, name: 'purchase_date' })
  const { field: currency } = useController({ control, name: 'currency' })
  const amount = optionalAmountText.safeParse(useWatch({ control, name: 'price' })).data

  return (
    <>
      <DateField
        label={t('items.fields.purchaseDate')}
        value={date.value}
        onChange={date.onChange}
        onClear={() => date.onChange(null)}
        warning={date.value && date.value > getToday() ? t('items.form.futureDate') : undefined}
      />
      <View style={tw`flex-row gap-3`}>
        <FormTextField
          control={control}
          name="price"
          label={t('items.fields.price')}
          inputMode="decimal"
          isFigure
          // `1.234` means different amounts in different locales, so the reading is shown back.
          hint={amount ? formatMoney(amount, currency.value) : undefined}
          style={tw`flex-2`}
        />
        <CurrencyField
          value={currency.value}
          onChange={currency.onChange}
          style={tw`min-w-24 flex-1`}
        />
      </View>
    </>
  )
}
