export const CODE_LENGTH = 6
export const CODE_LIFETIME_MINUTES = 15
export const MAX_CODE_ATTEMPT_COUNT = 5
export const DELETION_DELAY_DAYS = 14
export const FALLBACK_CURRENCY = 'USD'

export const CODE_PURPOSES = ['sign_in', 'password_reset'] as const
export type CodePurpose = (typeof CODE_PURPOSES)[number]

/** One address, with optional surrounding spaces and none of the characters that separate several. */
export const EMAIL_PATTERN = /^\s*[^\s@,;:<>()"]+@[^\s@,;:<>()"]+\.[^\s@,;:<>()".]+\s*$/
export const MAX_EMAIL_LENGTH = 254
