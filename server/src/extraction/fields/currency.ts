import { findBest } from '../statistics'
import type { Field } from './field'

const US_STATES =
  'A[LKZR]|C[AOT]|D[EC]|FL|GA|HI|I[DLNA]|K[SY]|LA|M[EDAINSOT]|N[EVHJMYCD]|[O0][HKR]|PA|RI|S[CD]|T[NX]|UT|V[TA]|W[AVIY]'
const ISO_CODES = 'EUR|GBP|USD|CAD|AUD|NZD|CHF|SEK|NOK|DKK|PLN|CZK|HUF|MYR|SGD|HKD|INR|JPY|ZAR|AED'
const ISO_CODE = new RegExp(`(?<![A-Za-z])(${ISO_CODES})(?![A-Za-z])`, 'g')
const DOLLAR_CURRENCIES = ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD']

/** The OCR model has no £ or €, so addresses, tax names and company forms count as evidence too. */
const CURRENCY_SIGNS: [currency: string, weight: number, pattern: RegExp][] = [
  ['EUR', 4, /€|\bEuro\b/i],
  ['EUR', 2, /\b(MwSt|USt|BTW|TVA|IVA|GmbH|SIRET|KvK|Summe)\b|\.(de|ie|fr|nl|es|it|at|be)\b/i],
  ['GBP', 4, /£/],
  ['GBP', 2, /\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b|\.co\.uk|\+44|\bGB ?\d{3} ?\d{4}/],
  ['GBP', 1, /\bVAT\b/i],
  ['USD', 1.5, /\$ ?\d/],
  ['USD', 2, new RegExp(`[a-z][,. ]+(${US_STATES})[,. ]*\\d{5}([- ]\\d{4})?$`, 'im')],
  ['USD', 2, /(?<![\d-])\(?[2-9]\d\d[)\-. ]+\d{3}[-. ]\d{4}(?![\d-])/],
  ['USD', 1, /sales ?tax|^tax( 1)?\W+\d+\.\d\d$|gratuity/im],
  ['CAD', 5, /\b[A-Z]\d[A-Z] \d[A-Z]\d\b|\b(HST|QST|TPS|TVQ)\b/],
  ['AUD', 5, /\bABN\b|\.com\.au\b|\bPty\b/i],
  ['NZD', 5, /\.co\.nz\b|New Zealand/i],
  ['SGD', 5, /\bSingapore \d{6}|\bPte\b/i],
  ['INR', 4, /₹|\bGSTIN\b|\b[CS]GST\b/],
  ['JPY', 3, /¥ ?\d/],
  ['MYR', 3, /(?<![A-Za-z])RM(?![A-Za-z])/],
  ['MYR', 3, /\bSdn\.? ?Bhd|Malaysia|\bJalan\b|\bJln\b/i],
]

/** Infers the currency, which also says whether the receipt prints the month before the day. */
export function findCurrency(text: string, defaultCurrency: string): Field<string> {
  const scores = new Map([[defaultCurrency, 0.5]])
  const addScore = (currency: string, weight: number) =>
    scores.set(currency, (scores.get(currency) ?? 0) + weight)

  for (const code of new Set(text.match(ISO_CODE))) addScore(code, 4)
  for (const [currency, weight, pattern] of CURRENCY_SIGNS) {
    if (pattern.test(text)) addScore(currency, weight)
  }
  if (text.includes('$') && DOLLAR_CURRENCIES.includes(defaultCurrency))
    addScore(defaultCurrency, 1.5)

  const [value, score] = findBest([...scores], ([, total]) => total) ?? [defaultCurrency, 0]
  scores.delete(value)
  const lead = score - Math.max(0, ...scores.values())
  return { value, confidence: lead >= 1.5 ? 0.95 : 0.6 }
}
