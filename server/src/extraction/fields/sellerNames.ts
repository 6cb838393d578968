import { foldText } from '@domain/text'
import { compactText } from './field'

/** Forms of incorporation. The short ones count only in capitals at the end of a name. */
const LEGAL_FORM =
  /(\bs[do0]n\b[.,]? ?(b[hn][do0]\b)?|\bsdn\.?bhd|\bbhd\b|\bberhad|\bs\/b|\bg ?mb ?h( ?& ?co\.? ?kg)?|\bltd\b|\blimited\b(?! (time|warranty|edition))|\bllc\b|\bllp\b|\binc\b(?!\.? ?(vat|gst|tax|l))|\bplc\b|\bb\.v\b|\bs\.?a\.?r\.?l\b|\bs\.r\.l\b|\be\.k\b)\.?/i
const SHORT_LEGAL_FORM = /\s(AG|SE|KG|OHG|SB|BV|NV|SA|SAS|PLT|C[Oo]\.)(?=$|\s?\(|(?<=\.)\s)/

/** Words that say what a business is, in the languages of the receipts that the parser reads. */
const TRADE_WORD =
  /enterprise|trading|company|store|shop\b|marke?t|mart|supplies|supply|hardware|electri|furniture|appliance|pharmac|restaurant|restoran|cafe|coffee|grill|kitchen|bistro|bakery|\bbar\b|pizz|hotel|centre|center|stationer|\bbooks?\b|services|kedai|perniagaan|syarikat/

const ADDRESS =
  /\b(street|st|road|rd|ave|avenue|blvd|boulevard|drive|dr|lane|hwy|highway|pkwy|parkway|pike|suite|floor|jalan|jln|taman|tmn|bandar|lorong|persiaran|lot|unit|level|rue|straat|weg|platz|allee)\b|stra(ss|b|ß|β)e|str\.|jalan|^no\W*\d|(?<![\d#])\d{5}(?!\d) ?,? ?[a-z]{3}|\b[a-z]{2},? \d{5}\b|^\d{3,5} [a-z]|, ?[a-z]{2} \d/
const CONTACT = /\b(tel|fax|phone|telefon|e-?mail)\b|\d{3}[-. )]+\d{3,4}[-. ]?\d{4}|www|@|http/
const BOILERPLATE =
  /invoice|nvoice|inv[o0]\w?ce|receipt|rechnung|quittung|beleg|kassenbon|factu|\bbill\b|cash ?sale|^cash$|\bcopy\b|duplicate|reprint|original|^posted|^paid|thank|welcome|willkommen|\bdank|survey|feedback|chance|\bwin\b|\b(table|order|check|chk|server|cashier|guests?|station|terminal|date|time|datum|page|seite|qty|description|customer|pax|total|gst|vat|tax|reg|roc|eur)\b|dine ?in|take ?(out|away)|\bto go\b|\bfollow\b|please|powered|\bopen\b|opening|\w{4,} no\b|^(store|branch|filiale)\W*\d*$/

const DOMAIN_NAME =
  /([a-z][a-z\d-]{2,40}) ?\. ?(?:com|co|net|org|de|ie|fr|nl|es|it|at|ch|be|ca|eu)\b/g
/** Mail hosts, social networks and makers of till software. */
const SHARED_DOMAIN = /mail|yahoo|outlook|facebook|instagram|twitter|yelp|google|pos$|^com$/

const INTRODUCTION =
  /^.*?\b(welcome to|willkommen bei|(shopping|dining) (at|with)|owned (and operated )?by|operated by|managed by|sold by|dimiliki oleh|licensee of)\b\W*/i

export function findLegalForm(text: string): RegExpExecArray | null {
  return LEGAL_FORM.exec(text) ?? SHORT_LEGAL_FORM.exec(text)
}

/** Returns the names in the web and mail addresses of `text`: "acme" for "www.acme.co.uk". */
export function findDomainNames(text: string): string[] {
  return [...foldText(text).matchAll(DOMAIN_NAME)].flatMap(([, name = '']) =>
    SHARED_DOMAIN.test(name) ? [] : name,
  )
}

export function isIntroduced(text: string): boolean {
  return INTRODUCTION.test(text)
}

export function hasTradeWord(text: string): boolean {
  return TRADE_WORD.test(foldText(text))
}

/** Whether `text` is little more than one trade word, such as "Market". */
export function isTradeWord(text: string): boolean {
  const letters = compactText(text)
  return (
    !/\d/.test(letters) && TRADE_WORD.test(letters) && letters.replace(TRADE_WORD, '').length <= 3
  )
}

export function isAddress(text: string): boolean {
  return ADDRESS.test(foldText(text))
}

export function isContactDetail(text: string): boolean {
  return CONTACT.test(foldText(text))
}

export function isBoilerplate(text: string): boolean {
  return BOILERPLATE.test(foldText(text))
}

/** Removes greetings, registration and branch numbers, and whatever follows the legal form. */
export function cleanSellerName(text: string): string {
  const name = text.replace(/\p{Script=Han}/gu, '').replace(INTRODUCTION, '')
  const legalForm = findLegalForm(name)
  return (legalForm ? name.slice(0, legalForm.index + legalForm[0].length) : name)
    .replace(/\([^)]*\d{3}.*$|\s#\s?\d+$|\s[A-Z]{0,2}\d{4,}(-[A-Z])?$/, '')
    .replace(/Gmb H/, 'GmbH')
    .replace(/(?<=[A-Z])0+(?=[A-Z])/g, (zeros) => 'O'.repeat(zeros.length))
    .replace(/(?<=[a-z])0+(?=[a-z])/g, (zeros) => 'o'.repeat(zeros.length))
    .replace(/(?<=[a-z]{2})1(?=[a-z]|$)/g, 'l')
    .replace(/^[^\p{L}\d(]+|[^\p{L}\d.)]+$/gu, '')
}
