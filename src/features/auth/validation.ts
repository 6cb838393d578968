import { z } from 'zod'
import { CODE_LENGTH } from '@domain/accounts'
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/limits'
import { emailText } from '@/components/ui'
import { t } from '@/i18n'

// A password is never trimmed: its spaces are part of it.
const anyPasswordText = z
  .string()
  .max(MAX_PASSWORD_LENGTH, t('common.validation.tooLong', { max: MAX_PASSWORD_LENGTH }))

export const passwordText = anyPasswordText.min(1, t('common.validation.required'))

export const newPasswordText = anyPasswordText.min(
  MIN_PASSWORD_LENGTH,
  t('auth.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
)

export const codeText = z.string().length(CODE_LENGTH, t('auth.code.incomplete'))

export const emailSchema = z.object({ email: emailText })
