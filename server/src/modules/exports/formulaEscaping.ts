// A spreadsheet runs a cell that starts with one of these characters, or their full-width forms.
// Text that already has apostrophes before one gets another, so that unescaping is exact.
const FORMULA_LIKE = /^'*(\s*[=+\-@＝＋－＠]|[\t\r])/

export function escapeFormula(text: string): string {
  return FORMULA_LIKE.test(text) ? `'${text}` : text
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_LIKE.test(text) ? text.slice(1) : text
}
