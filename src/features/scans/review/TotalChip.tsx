import type { ReactElement } from 'react'
import { useFormContext, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { ChipRow, ChoiceChip } from '@/components/ui'
import { formatAmountInput, formatMoney } from '@/lib/money'
import type { ReviewInput } from './reviewValues'

/** Offers the total as the only item's price, where tax or delivery makes the two differ. */
export function TotalChip({ total }: { total: string | null }): ReactElement | null {
  const { t } = useTranslation()
  const { control, setValue } = useFormContext<ReviewInput>()
  const [price, currency] = useWatch({ control, name: ['items.0.price', 'currency'] })
  if (!total || price === formatAmountInput(total)) return null
  return (
    <ChipRow>
      <ChoiceChip
        label={t('scans.review.useTotal', { total: formatMoney(total, currency) })}
        onPress={() =>
          setValue('items.0.price', formatAmountInput(total), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </ChipRow>
  )
}
