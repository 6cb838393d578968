import { foldText } from '@domain/text'

/** A value read from a receipt, with the estimated probability that it is right. */
export interface Field<Value> {
  value: Value
  confidence: number
}

/** Removes everything but letters and digits, since OCR inserts and drops spaces freely. */
export function compactText(text: string): string {
  return foldText(text).replace(/[^a-z\d]/g, '')
}
