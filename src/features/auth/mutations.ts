import type { CodePurpose } from '@domain/accounts'
import type { ApiClient } from '@/api/client'
import type { RequestBody, Schemas } from '@/api/types'
import type { SessionManager } from '@/session/sessionManager'
import type { Account } from '@/sync/account'

// These need the server's answer, so none of them goes through the outbox.

const CODE_REQUEST_PATHS: Record<CodePurpose, string> = {
  sign_in: '/auth/magic',
  password_reset: '/auth/password-reset',
}

async function requestSession(manager: SessionManager, path: string, body: object): Promise<void> {
  const previousAccount = manager.state.getState().account
  await manager.signIn(await manager.api.request<Schemas['Session']>('POST', path, body))
  // An account that was already open has a changed user record to pull.
  await previousAccount?.sync.synchroniseRecords()
}

export function signUp(manager: SessionManager, body: RequestBody<'signUp'>): Promise<void> {
  return requestSession(manager, '/auth/signup', body)
}

export function logIn(manager: SessionManager, body: RequestBody<'logIn'>): Promise<void> {
  return requestSession(manager, '/auth/login', body)
}

export function sendCode(api: ApiClient, purpose: CodePurpose, email: string): Promise<void> {
  return api.request('POST', CODE_REQUEST_PATHS[purpose], { email })
}

export function verifyEmail(
  manager: SessionManager,
  body: RequestBody<'verifyEmail'>,
): Promise<void> {
  return requestSession(manager, '/auth/verify', body)
}

export function resetPassword(
  manager: SessionManager,
  body: RequestBody<'resetPassword'>,
): Promise<void> {
  return requestSession(manager, '/auth/password-reset/confirm', body)
}

export async function correctEmail({ api, sync }: Account, email: string): Promise<void> {
  await api.request('PUT', '/me/email', { email })
  await sync.synchroniseRecords()
}

export async function changePassword(
  { api, sync }: Account,
  body: RequestBody<'changePassword'>,
): Promise<void> {
  await api.request('PUT', '/me/password', body)
  await sync.synchroniseRecords()
}

export async function cancelDeletion({ api, sync }: Account): Promise<void> {
  await api.request('DELETE', '/me/deletion')
  await sync.synchroniseRecords()
}
