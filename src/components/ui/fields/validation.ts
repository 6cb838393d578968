import { z } from 'zod'
import { parseAmount } from '@domain/money'
import { normaliseEmail } from '@domain/text'
import { t } from '@/i18n'
import { formatAmountInput, getDecimalSeparator } from '@/lib/money'

// Each schema takes a field's text and outputs the value that the API expects.

function createTextSchema(max: number): z.ZodString {
  return z.string().trim().max(max, t('common.validation.tooLong', { max }))
}

export function createRequiredText(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).min(1, t('common.validation.required'))
}

export function createOptionalText(maxLength: number): z.ZodType<string | null, string> {
  return createTextSchema(maxLength).transform((text) => text || null)
}

export const emailText = z
  .string()
  .transform(normaliseEmail)
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: t('common.validation.email') }))

export const optionalAmountText = z.string().transform((text, context) => {
  if (!text.trim()) return null
  const result = parseAmount(text, getDecimalSeparator())
  if (result.isValid) return result.amount
  context.addIssue(t(`common.validation.${result.reason}`, { example: formatAmountInput('19.99') }))
  return z.NEVER
})
