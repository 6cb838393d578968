import { hash } from '@node-rs/argon2'
import type { CodePurpose } from '@domain/accounts'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { normaliseEmail } from '@domain/text'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { deliverPendingOffers } from '@/modules/inbox/offers'
import { runTransaction } from '@/modules/writes/transaction'
import { consumeRateLimit } from '@/security/rateLimit'
import { checkCode, consumeCode, issueCode } from './codes'
import { enqueuePasswordResetMail, enqueueSignInMail, enqueueUnknownAccountMail } from './mails'
import { findUserByPassword } from './passwords'
import {
  CODE_MAILS_PER_CLIENT,
  CODE_MAILS_PER_EMAIL,
  DAILY_CODE_MAILS_PER_EMAIL,
} from './rateLimits'
import { isEmailHeld, lockEmailHolder, updateUserRow } from './repository'
import type { PasswordResetRequest, Session, User, VerifyRequest } from './schemas'
import { createAccount, createInvalidCredentialsError } from './service'
import { createSession, findSessionUser, revokeSessions } from './sessions'

/** A caller's claim to an address whose code they have presented. */
interface EmailClaim {
  email: string
  /** The account whose session or password the caller also presented. */
  authenticatedUserId: string | undefined
  mayReplaceAccount: boolean
  defaultCurrency: string | undefined
}

export async function sendCode(
  { database, clock, configuration }: Dependencies,
  requestedEmail: string,
  purpose: CodePurpose,
  clientAddress: string,
): Promise<void> {
  const email = normaliseEmail(requestedEmail)
  const now = clock.now().toISOString()
  await consumeRateLimit(database, CODE_MAILS_PER_CLIENT, clientAddress, now)
  await consumeRateLimit(database, CODE_MAILS_PER_EMAIL, email, now)
  await consumeRateLimit(database, DAILY_CODE_MAILS_PER_EMAIL, email, now)

  await database.transaction(async (transaction) => {
    if (purpose === 'password_reset' && !(await isEmailHeld(transaction, email))) {
      return enqueueUnknownAccountMail(transaction, email)
    }
    const code = await issueCode(transaction, email, purpose, now)
    return purpose === 'sign_in'
      ? enqueueSignInMail(transaction, configuration, email, code)
      : enqueuePasswordResetMail(transaction, email, code)
  })
}

function toClaim(request: VerifyRequest, caller: User | undefined): EmailClaim {
  return {
    email: normaliseEmail(request.email),
    authenticatedUserId: caller?.id,
    mayReplaceAccount: request.may_replace_account ?? true,
    defaultCurrency: request.default_currency,
  }
}

/** A name for an account that was created by code: `robin.hale@…` gives "Robin Hale". */
function deriveDisplayName(email: string): string {
  const words = email
    .replace(/[+@].*/, '')
    .split(/[._-]+/)
    .filter(Boolean)
  const name = words.map((word) => word.replace(/^[a-z]/, (letter) => letter.toUpperCase()))
  return [...(name.join(' ') || email)].slice(0, MAX_NAME_LENGTH).join('')
}

async function markVerified(transaction: Queryable, userId: string, now: string): Promise<User> {
  const user = await updateUserRow(transaction, userId, { email_verified_at: now })
  await deliverPendingOffers(transaction, user)
  return user
}

/**
 * Returns the verified account of `claim.email`. An unverified account may have been registered by
 * someone else, on purpose or by a typo, so the code alone never opens it: it keeps its data and
 * releases the address to a new account.
 */
async function resolveClaim(transaction: Queryable, claim: EmailClaim, now: string): Promise<User> {
  const holder = await lockEmailHolder(transaction, claim.email)
  if (holder?.email_verified_at) return holder
  if (holder && holder.id === claim.authenticatedUserId) {
    return markVerified(transaction, holder.id, now)
  }
  if (holder && !claim.mayReplaceAccount) {
    throw new ApiError(409, 'password_required', 'email belongs to an unverified account')
  }
  if (holder) await updateUserRow(transaction, holder.id, { email_released_at: now })

  const account = {
    email: claim.email,
    display_name: deriveDisplayName(claim.email),
    default_currency: claim.defaultCurrency,
  }
  const user = await createAccount(transaction, account, now)
  return markVerified(transaction, user.id, now)
}

async function authenticateCaller(
  dependencies: Dependencies,
  email: string,
  password: string | undefined,
  token: string | undefined,
): Promise<User | undefined> {
  if (password === undefined)
    return token ? findSessionUser(dependencies.database, token) : undefined
  const user = await findUserByPassword(dependencies, email, password)
  if (!user || user.email_released_at) throw createInvalidCredentialsError()
  return user
}

export async function verifyEmail(
  dependencies: Dependencies,
  request: VerifyRequest,
  token: string | undefined,
): Promise<Session> {
  const email = normaliseEmail(request.email)
  const storedCode = await checkCode(dependencies, email, 'sign_in', request.code)
  const caller = await authenticateCaller(dependencies, email, request.password, token)
  const now = dependencies.clock.now().toISOString()

  return runTransaction(dependencies.database, async (transaction) => {
    await consumeCode(transaction, storedCode)
    const user = await resolveClaim(transaction, toClaim(request, caller), now)
    const isOwnSession = token && request.password === undefined && user.id === caller?.id
    return isOwnSession ? { token, user } : createSession(transaction, user, now)
  })
}

export async function resetPassword(
  dependencies: Dependencies,
  request: PasswordResetRequest,
  token: string | undefined,
): Promise<Session> {
  const email = normaliseEmail(request.email)
  const storedCode = await checkCode(dependencies, email, 'password_reset', request.code)
  const caller = await authenticateCaller(dependencies, email, undefined, token)
  const passwordHash = await hash(request.new_password)
  const now = dependencies.clock.now().toISOString()

  return runTransaction(dependencies.database, async (transaction) => {
    await consumeCode(transaction, storedCode)
    const { id } = await resolveClaim(transaction, toClaim(request, caller), now)
    const user = await updateUserRow(transaction, id, { password_hash: passwordHash })
    // The caller's own session is kept, so that a signed-in phone carries on syncing.
    await revokeSessions(transaction, id, token)
    return token && id === caller?.id ? { token, user } : createSession(transaction, user, now)
  })
}
