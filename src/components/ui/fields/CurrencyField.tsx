import { data as currencies } from 'currency-codes'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { t as translate } from '@/i18n'
import { chooseOption } from '../overlays/chooseOption'
import type { FieldProps } from './Field'
import { PickerField } from './PickerField'

const COMMON_CODES = ['GBP', 'EUR', 'USD', 'CAD', 'AUD']

export function chooseCurrency(selectedValue: string): Promise<string | undefined> {
  const isCommon = (code: string): number =>
    Number(code === selectedValue || COMMON_CODES.includes(code))
  const options = currencies
    .map(({ code, currency }) => ({ value: code, label: code, detail: currency }))
    .sort((first, second) => isCommon(second.value) - isCommon(first.value))
  return chooseOption({ title: translate('common.currency'), options, selectedValue })
}

interface CurrencyFieldProps extends Partial<FieldProps> {
  value: string
  onChange: (value: string) => void
}

export function CurrencyField({ value, onChange, ...props }: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation()
  return (
    <PickerField
      label={t('common.currency')}
      {...props}
      valueLabel={value}
      onPress={async () => onChange((await chooseCurrency(value)) ?? value)}
    />
  )
}
