import type { ReactElement } from 'react'
import type { Control, FieldPath, FieldValues } from 'react-hook-form'
import type { z } from 'zod'
import { MAX_MESSAGE_LENGTH } from '@domain/sharing'
import { createOptionalText, emailText, FormTextField, ScrollScreen, Text } from '@/components/ui'
import { VerifyEmailCard } from '@/features/auth'
import { t } from '@/i18n'

/** The rules of the fields that the invite form and the handover wizard share. */
export function createOfferFields(senderEmail: string): {
  email: z.ZodType<string, string>
  message: z.ZodType<string | null, string>
} {
  return {
    email: emailText.refine((email) => email !== senderEmail, t('errors.own_address')),
    message: createOptionalText(MAX_MESSAGE_LENGTH),
  }
}

export function RecipientEmailField<Values extends FieldValues, Output>(props: {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  onSubmitEditing?: () => void
}): ReactElement {
  return (
    <FormTextField
      {...props}
      label={t('offers.email')}
      hint={t('offers.emailHint')}
      keyboardType="email-address"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
    />
  )
}

/** Takes the place of a sending form until the sender's address is verified. */
export function VerifySenderScreen({ title }: { title: string }): ReactElement {
  return (
    <ScrollScreen title={title}>
      <Text color="secondary">{t('offers.verify')}</Text>
      <VerifyEmailCard />
    </ScrollScreen>
  )
}
