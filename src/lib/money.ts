import type { DecimalSeparator } from '@domain/money'

/** One element for each currency; amounts in different currencies are never added. */
export interface CurrencyTotal {
  currency: string
  hundredths: number
}

const moneyFormats = new Map<string, Intl.NumberFormat>()

export function getDecimalSeparator(): DecimalSeparator {
  return (1.5).toLocaleString().includes(',') ? ',' : '.'
}

/** `isCompact` drops the decimals of a whole amount. */
export function formatMoney(amount: string | number, currency: string, isCompact = false): string {
  const value = Number(amount)
  const fractionDigits = isCompact && Number.isInteger(value) ? 0 : 2
  const key = `${currency}:${fractionDigits}`
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: 2,
    })
  moneyFormats.set(key, format)
  return format.format(value)
}

export function formatTotals(totals: CurrencyTotal[], separator = ' + '): string {
  return totals
    .map(({ currency, hundredths }) => formatMoney(hundredths / 100, currency, true))
    .join(separator)
}

/** The text that an amount field starts with. */
export function formatAmountInput(amount: string | null | undefined): string {
  return amount?.replace('.', getDecimalSeparator()) ?? ''
}
