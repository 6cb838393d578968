/** Folds letter case and accents, so that "ÉTAGÈRE" and "etagere" compare equal. */
export function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
}

export function normaliseEmail(email: string): string {
  return email.trim().toLowerCase()
}
