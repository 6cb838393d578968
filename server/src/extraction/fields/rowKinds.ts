import { closest, distance } from 'fastest-levenshtein'
import { foldText } from '@domain/text'

/** What the amount on a row means. `final` is a total that names itself as the one to pay. */
export type RowKind =
  | 'final'
  | 'total'
  | 'subtotal'
  | 'tax'
  | 'charge'
  | 'discount'
  | 'rounding'
  | 'cash'
  | 'card'
  | 'change'
  | 'note'
  | 'item'

/** Misread words are corrected to these before the patterns apply. */
const VOCABULARY = [
  ...['total', 'subtotal', 'amount', 'balance', 'payable', 'grand', 'change', 'charge', 'service'],
  ...['rounding', 'rounded', 'adjustment', 'discount', 'inclusive', 'including', 'excluding'],
  ...['exclusive', 'excluded', 'included', 'tender', 'payment', 'received', 'summary', 'quantity'],
  ...['savings', 'gratuity', 'mastercard', 'after', 'sales', 'zahlen', 'betrag', 'ruckgeld'],
]

const TAX = 'tax|[gc]st|hst|pst|qst|vat|mwst|ust|steuer|btw|tva|iva'

/** The first match decides. Words are joined by optional spaces, which OCR drops and inserts. */
const ROW_PATTERNS: [RowKind, RegExp][] = [
  [
    'note',
    /saving|saved|gespart|points|suggest|average|per (head|person|guest)|return value|cash ?back|\btip\b.*\btotal|% of/,
  ],
  [
    'note',
    /^\W*(total|tot|no of|number of) ?([qog]ty|quantity|items?|units?|pcs)\b(?!.*total)|item ?count|items? sold/,
  ],
  [
    'change',
    /(?<!ex)change|\bchg due|ruck ?ge ?ld|zuruck|wechselgeld|wisselgeld|\brendu|cambio|\bresto\b|\bbaki\b/,
  ],
  [
    'final',
    /grand ?total|(total|ttl|amount|amt).*(round|\brnd)|round\w* ?total|(amount|amt|total|balance) ?(due|payable|to (be )?pa)|\bto pay\b|zu ?zahlen|zahlbetrag|endbetrag|endsumme|rechnungsbetrag|te ?betalen|a ?payer|a ?pagar|total ?ttc|bruttosumme/,
  ],
  ['rounding', /round ?(ing|ed|off|adj|$)|\brnd\b|\badj(ustment)?$/],
  [
    'subtotal',
    new RegExp(
      `sub\\W*(total|ttl|totaal)|zwischensumme|positionssumme|sous\\W*total|total ?ht|netto|net ?sales|taxable|gross ?(amount|amt)|(total|sales|amount|amt|summe|totaal).*(\\bex\\b|excl|before|ohne|without)|excl\\w* ?(of )?(${TAX})`,
    ),
  ],
  ['discount', /discount|\bdisc\b|coupon|voucher|promo|rabatt|abschlag|korting|remise/],
  [
    'total',
    new RegExp(
      `(total|totaal|amount|amt|sales|summe|betrag).*(inc|ink|with|after).*(${TAX})|total.*\\binc`,
    ),
  ],
  [
    'charge',
    /service|\b(serv|srv|svc|svr)\b|gratuity|\btip\b|surcharge|zuschlag|shipping|delivery|postage|versand|verzend/,
  ],
  ['tax', new RegExp(`(^|[^a-z]|total|sales)(${TAX})(es|betrag)?([^a-z]|$)`)],
  [
    'card',
    /visa|master ?card|\bmaster\b|mcard|maestro|amex|american express|discover|debit|credit|\bcard\b|karte|girocard|\bec\b|paypal|contactless|\bpin\b|\bcb\b/,
  ],
  [
    'cash',
    /\bcash(?!ier)|tender|\btend\b|\bpaid\b|payment|received|deposit|gegeben|\bbar$|^bar(geld|zahlung)|anzahlung|contant|especes|efectivo|tunai/,
  ],
  [
    'total',
    /to ?ta ?l|totaal|\bttl\b|\btot\b|summe\b|gesamt|ba ?lance|amount|\bamt\b|betrag|bedrag|montant|importe|jumlah|\bnett?\b|\bdue\b/,
  ],
]

function correctWord(word: string): string {
  const candidate = closest(word, VOCABULARY)
  const maxDistance = candidate.length >= 8 ? 2 : 1
  return word.length >= 4 && distance(word, candidate) <= maxDistance ? candidate : word
}

/** Returns the words of a row in lower case, without its numbers and with OCR errors corrected. */
export function normaliseLabel(text: string): string {
  return foldText(text)
    .replace(/(?<=[a-z]{2})0|0(?=[a-z]{3})/g, 'o')
    .replace(/(?<=[a-z]{3})[1/\]](?![\d.,a-z])/g, 'l')
    .replace(/[^a-z%]+/g, ' ')
    .replace(/[a-z]+/g, correctWord)
    .trim()
}

/** Whether a label reads as a product that happens to contain a keyword: "Round dining table". */
export function isProductLabel(label: string): boolean {
  const isOrdinaryWord = (word: string) =>
    word.length >= 4 && !VOCABULARY.includes(word) && classifyLabel(word) === 'item'
  return label.split(' ').filter(isOrdinaryWord).length >= 2
}

export function classifyLabel(label: string): RowKind {
  return ROW_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'item'
}
