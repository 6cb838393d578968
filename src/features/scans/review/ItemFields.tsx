import type { ReactElement, ReactNode } from 'react'
import { Controller, useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FormTextField, MoreDetails, optionalAmountText } from '@/components/ui'
import { LabelField } from '@/features/labels'
import { formatMoney } from '@/lib/money'
import { useTheme } from '@/theme'
import type { ReviewInput } from './reviewValues'

interface ItemFieldProps {
  /** The item's index among the ticked lines. */
  index: number
  warning?: string
}

export function NameField({ index }: ItemFieldProps): ReactElement {
  const { t } = useTranslation()
  const { control } = useFormContext<ReviewInput>()
  const isOnlyItem = useWatch({ control, name: 'items' }).length === 1
  return (
    <FormTextField
      control={control}
      name={`items.${index}.name`}
      label={
        isOnlyItem ? t('scans.review.item') : t('scans.review.numberedItem', { number: index + 1 })
      }
      placeholder={t('scans.review.itemPlaceholder')}
      returnKeyType="done"
    />
  )
}

/** `children` share the row. */
export function PriceField({
  index,
  warning,
  children,
}: ItemFieldProps & { children?: ReactNode }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { control, getFieldState, formState } = useFormContext<ReviewInput>()
  const name = `items.${index}.price` as const
  const [price, currency] = useWatch({ control, name: [name, 'currency'] })
  const amount = getFieldState(name, formState).isDirty && optionalAmountText.safeParse(price).data
  return (
    <View style={tw`flex-row gap-3`}>
      <FormTextField
        control={control}
        name={name}
        label={t('items.fields.price')}
        inputMode="decimal"
        isFigure
        warning={warning}
        hint={amount ? formatMoney(amount, currency) : undefined}
        style={tw`flex-2`}
      />
      {children}
    </View>
  )
}

const LABEL_FIELDS = [
  { name: 'category_name', table: 'categories' },
  { name: 'brand_name', table: 'brands' },
] as const

/** Open from the start if the receipt gave a brand or a serial number. */
export function ItemDetailFields({ index, warning }: ItemFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { control } = useFormContext<ReviewInput>()
  const item = useWatch({ control, name: `items.${index}` })
  return (
    <MoreDetails isExpanded={!!(item?.brand_name || item?.serial)}>
      <View style={tw`flex-row flex-wrap gap-3`}>
        {LABEL_FIELDS.map(({ name, table }) => (
          <View key={name} style={tw`grow basis-36`}>
            <Controller
              control={control}
              name={`items.${index}.${name}`}
              render={({ field: { value, onChange } }) => (
                <LabelField table={table} value={value} onChange={onChange} />
              )}
            />
          </View>
        ))}
      </View>
      <FormTextField
        control={control}
        name={`items.${index}.serial`}
        label={t('items.fields.serial')}
        isFigure
        autoCapitalize="characters"
        autoCorrect={false}
        warning={warning}
      />
    </MoreDetails>
  )
}
