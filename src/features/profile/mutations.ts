import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import type { SessionManager } from '@/session/sessionManager'
import type { Account } from '@/sync/account'
import { updateRecord } from '@/sync/writes'

type ProfileFields = Pick<
  Schemas['User'],
  'display_name' | 'default_currency' | 'is_digest_enabled'
>

export function updateProfile(account: Account, fields: Partial<ProfileFields>): Promise<void> {
  return account.outbox.enqueue({
    description: t('profile.writes.update'),
    method: 'PATCH',
    path: '/me',
    body: fields,
    changes: [updateRecord('users', account.userId, fields)],
  })
}

export async function requestDeletion(manager: SessionManager, account: Account): Promise<void> {
  await account.api.request('POST', '/me/deletion')
  // The request revokes the session, so a concurrent sync may already have closed `account`.
  await manager.signOut(account)
}
