const CURRENCY_CODES = Intl.supportedValuesOf('currency')

function getSymbol(currency: string, currencyDisplay: 'symbol' | 'narrowSymbol'): string {
  const format = new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay })
  const symbol = format.formatToParts(0).find(({ type }) => type === 'currency')
  return (symbol?.value ?? currency).toUpperCase()
}

/** The symbols that name one currency in international use, such as €, $ and CA$. */
const CODES_BY_SYMBOL = new Map([
  ...CURRENCY_CODES.flatMap((code) => [
    [code, code] as const,
    [getSymbol(code, 'symbol'), code] as const,
  ]),
  ['US$', 'USD'],
  ['EURO', 'EUR'],
])

/** The symbols that are used at home, which several currencies can share, such as $ and kr. */
const LOCAL_SYMBOLS = new Map(CURRENCY_CODES.map((code) => [code, getSymbol(code, 'narrowSymbol')]))

/** A shared symbol means `expectedCurrency` when that currency uses it. */
export function findCurrencyCode(text: string, expectedCurrency: string): string | undefined {
  const symbol = text.toUpperCase()
  if (LOCAL_SYMBOLS.get(expectedCurrency) === symbol) return expectedCurrency
  const internationalCode = CODES_BY_SYMBOL.get(symbol)
  if (internationalCode) return internationalCode
  // Plain letters are too often something else: the K of "5k" is also the symbol of the kyat.
  if (/^[A-Z]+$/.test(symbol)) return undefined
  const localCodes = CURRENCY_CODES.filter((code) => LOCAL_SYMBOLS.get(code) === symbol)
  return localCodes.length === 1 ? localCodes[0] : undefined
}

/** The currency in a header such as "Price (€)" or "Cost EUR". */
export function findHeaderCurrency(header: string, expectedCurrency: string): string | undefined {
  const symbol = /\p{Sc}|(?<![A-Za-z])[A-Z]{3}(?=[)\]]?$)/u.exec(header)?.[0]
  return symbol && findCurrencyCode(symbol, expectedCurrency)
}
