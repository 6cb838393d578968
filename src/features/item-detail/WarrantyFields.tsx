import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getEffectiveWarrantyEnd } from '@domain/warranty'
import { ChoiceField, DateField, FormTextField } from '@/components/ui'
import { formatDate, getToday } from '@/lib/dates'
import { toWarrantyFields, WARRANTY_CHOICES, type ItemFormControl } from './itemFormSchema'

interface WarrantyFieldsProps {
  /** Omit it inside a `FormProvider` whose form has `warranty` and `purchase_date`. */
  control?: ItemFormControl
  warning?: string
}

export function WarrantyFields({ control, warning }: WarrantyFieldsProps): ReactElement {
  const { t } = useTranslation()
  const [warranty, purchaseDate] = useWatch({ control, name: ['warranty', 'purchase_date'] })
  const choice = useController({ control, name: 'warranty.choice' })
  const endDate = useController({ control, name: 'warranty.endDate' })

  const monthCount = toWarrantyFields(warranty).warranty_months ?? null
  const computedEnd = getEffectiveWarrantyEnd({
    purchase_date: purchaseDate,
    warranty_months: monthCount,
    warranty_end: null,
    has_lifetime_warranty: false,
  })
  const endKey = computedEnd && computedEnd < getToday() ? 'endedOn' : 'endsOn'
  const endsBeforePurchase = !!warranty.endDate && !!purchaseDate && warranty.endDate < purchaseDate

  return (
    <>
      <ChoiceField
        label={t('items.fields.warranty')}
        options={WARRANTY_CHOICES.map((value) => ({
          value,
          label: t(`items.form.warrantyChoices.${value}`),
        }))}
        value={warranty.choice}
        onChange={choice.field.onChange}
        warning={monthCount !== null && !purchaseDate ? t('items.warranty.dateNeeded') : warning}
        hint={
          computedEnd
            ? t(`items.warranty.${endKey}`, { date: formatDate(computedEnd, 'long') })
            : undefined
        }
      />
      {warranty.choice === 'months' && (
        <FormTextField
          control={control}
          name="warranty.months"
          label={t('items.fields.warrantyMonths')}
          inputMode="numeric"
          isFigure
        />
      )}
      {warranty.choice === 'date' && (
        <DateField
          label={t('items.fields.warrantyEnd')}
          value={warranty.endDate}
          onChange={endDate.field.onChange}
          error={endDate.fieldState.error?.message}
          warning={endsBeforePurchase ? t('items.form.endsBeforePurchase') : undefined}
        />
      )}
    </>
  )
}
