import { CODE_LIFETIME_MINUTES, DELETION_DELAY_DAYS } from '@domain/accounts'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import { enqueueMail } from '@/mail/queue'
import { createAppLink } from '@/modules/links/appLinks'

const CODE_FOOTNOTE = `The code works once, for ${CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, you can ignore this email.`

export function enqueueSignInMail(
  transaction: Queryable,
  configuration: Configuration,
  email: string,
  code: string,
): Promise<void> {
  return enqueueMail(transaction, {
    to: email,
    subject: `${code} is your Lintel code`,
    heading: 'Your Lintel code',
    paragraphs: ['Type this code in the app, or tap the button on your phone.'],
    code,
    action: {
      label: 'Continue in Lintel',
      url: createAppLink(configuration, `verify?${new URLSearchParams({ email, code })}`),
    },
    footnote: CODE_FOOTNOTE,
  })
}

export function enqueuePasswordResetMail(
  transaction: Queryable,
  email: string,
  code: string,
): Promise<void> {
  return enqueueMail(transaction, {
    to: email,
    subject: `${code} is your Lintel password reset code`,
    heading: 'Choose a new password',
    paragraphs: ['Type this code in the app, along with your new password.'],
    code,
    footnote: CODE_FOOTNOTE,
  })
}

export function enqueueUnknownAccountMail(transaction: Queryable, email: string): Promise<void> {
  return enqueueMail(transaction, {
    to: email,
    subject: 'No Lintel account uses this address',
    heading: 'We could not find your account',
    paragraphs: [
      'Someone asked to reset a Lintel password for this address, but no account uses it.',
      'If that was you, try another of your addresses, or create an account in the app.',
    ],
    footnote: 'If you did not ask for this, you can ignore this email.',
  })
}

export function enqueueDeletionMail(transaction: Queryable, email: string): Promise<void> {
  return enqueueMail(transaction, {
    to: email,
    subject: `Your Lintel account will be deleted in ${DELETION_DELAY_DAYS} days`,
    heading: 'We have your deletion request',
    paragraphs: [
      `You are signed out on every device. In ${DELETION_DELAY_DAYS} days we will permanently delete your account, your properties and their files.`,
      'If you change your mind, or did not ask for this, sign in before then and choose to keep your account.',
    ],
  })
}

export function enqueueSuccessionMail(
  transaction: Queryable,
  email: string,
  propertyName: string,
): Promise<void> {
  const heading = `You are now the owner of ${propertyName}`
  return enqueueMail(transaction, {
    to: email,
    subject: heading,
    heading,
    paragraphs: [
      'Its owner deleted their Lintel account, so the property has passed to you, with its records and its other members.',
      'You can keep it, hand it over or delete it.',
    ],
  })
}
