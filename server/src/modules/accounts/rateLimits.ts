import type { RateLimit } from '@/security/rateLimit'

const QUARTER_HOUR_SECONDS = 15 * 60
const DAY_SECONDS = 24 * 60 * 60

/** High enough for a whole office behind one IP address; the limits by email stop guessing. */
export const AUTH_REQUESTS_PER_CLIENT: RateLimit = {
  name: 'auth_requests_per_client',
  maxRequestCount: 1000,
  windowSeconds: QUARTER_HOUR_SECONDS,
}

export const CODE_MAILS_PER_CLIENT: RateLimit = {
  name: 'code_mails_per_client',
  maxRequestCount: 300,
  windowSeconds: QUARTER_HOUR_SECONDS,
}

export const CODE_MAILS_PER_EMAIL: RateLimit = {
  name: 'code_mails_per_email',
  maxRequestCount: 5,
  windowSeconds: QUARTER_HOUR_SECONDS,
}

/** With 5 attempts a code, this caps guessing at 100 of 1,000,000 values a day. */
export const DAILY_CODE_MAILS_PER_EMAIL: RateLimit = {
  name: 'daily_code_mails_per_email',
  maxRequestCount: 20,
  windowSeconds: DAY_SECONDS,
}

export const PASSWORD_FAILURES_PER_EMAIL: RateLimit = {
  name: 'password_failures_per_email',
  maxRequestCount: 10,
  windowSeconds: QUARTER_HOUR_SECONDS,
}
