import Coins from 'lucide-react-native/icons/coins'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { LIABILITIES } from '@domain/inspections/enums'
import type { Charge } from '@domain/inspections/types'
import { LIABILITY_LABELS } from '@domain/inspections/wording'
import { ChipRow, ChoiceChip, Field, optionalAmountText, promptText } from '@/components/ui'
import { formatAmountInput, formatMoney } from '@/lib/money'
import { useDraftScope } from '../draftScope'

interface ChargeEditorProps {
  charge: Charge
  onChange: (fields: Partial<Charge>) => void
}

export function ChargeEditor({ charge, onChange }: ChargeEditorProps): ReactElement {
  const { t } = useTranslation()
  const { currency } = useDraftScope().draft

  async function editCost(): Promise<void> {
    const cost = await promptText({
      title: t('inspections.entry.cost'),
      label: t('inspections.entry.costIn', { currency }),
      initialValue: formatAmountInput(charge.cost),
      schema: optionalAmountText,
      inputMode: 'decimal',
      isFigure: true,
    })
    if (cost !== undefined) onChange({ cost })
  }

  return (
    <Field label={t('inspections.entry.liability')}>
      <ChipRow>
        {LIABILITIES.map((liability) => (
          <ChoiceChip
            key={liability}
            label={LIABILITY_LABELS[liability]}
            isSelected={charge.liability === liability}
            onPress={() =>
              onChange({ liability: charge.liability === liability ? null : liability })
            }
          />
        ))}
        <ChoiceChip
          icon={Coins}
          label={
            charge.cost ? formatMoney(charge.cost, currency, true) : t('inspections.entry.cost')
          }
          onPress={editCost}
        />
      </ChipRow>
    </Field>
  )
}
