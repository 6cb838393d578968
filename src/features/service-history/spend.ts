import { groupBy } from '@domain/arrays'
import { addCalendarMonths } from '@domain/calendarDates'
import type { ServiceType } from '@domain/inventory'
import { toHundredths } from '@domain/money'
import type { CurrencyTotal } from '@/lib/money'
import type { Item, ServiceRecord } from './types'

export const CHART_MONTH_COUNT = 12

export interface MonthlySpend extends CurrencyTotal {
  /** The first day of the month. */
  month: string
  type: ServiceType
  recordCount: number
}

export function sumHundredths(amounts: CurrencyTotal[]): number {
  return amounts.reduce((sum, amount) => sum + amount.hundredths, 0)
}

/** Largest first. A currency with nothing spent is omitted. */
export function sumByCurrency(amounts: CurrencyTotal[]): CurrencyTotal[] {
  return [...groupBy(amounts, (amount) => amount.currency)]
    .map(([currency, group]) => ({ currency, hundredths: sumHundredths(group) }))
    .filter((total) => total.hundredths > 0)
    .sort((first, second) => second.hundredths - first.hundredths)
}

export function sumCosts(records: ServiceRecord[]): CurrencyTotal[] {
  return sumByCurrency(
    records.map(({ currency, cost }) => ({ currency, hundredths: toHundredths(cost ?? '0') })),
  )
}

/** Null without a price, or when any cost is in another currency than the price. */
export function getShareOfPrice(
  item: Pick<Item, 'price' | 'currency'>,
  costs: CurrencyTotal[],
): number | null {
  const priceHundredths = toHundredths(item.price ?? '0')
  const isComparable =
    priceHundredths > 0 && costs.every(({ currency }) => currency === item.currency)
  return isComparable ? sumHundredths(costs) / priceHundredths : null
}

/** The consecutive months that end with `lastMonth`, including those with no spend. */
export function listChartMonths(lastMonth: string): string[] {
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) =>
    addCalendarMonths(lastMonth, index + 1 - CHART_MONTH_COUNT),
  )
}

/** The smallest round amount, in hundredths, that is at least `hundredths`. */
export function getAxisMaximum(hundredths: number): number {
  const step = 10 ** Math.floor(Math.log10(Math.max(hundredths, 1000)))
  return Math.max(Math.ceil(hundredths / step), 1) * step
}
