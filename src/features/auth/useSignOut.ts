import { confirmAction } from '@/components/ui'
import { t } from '@/i18n'
import { useAccount, useSessionManager } from '@/session'
import { countUnsentChanges } from '@/sync/queries'

function confirmSignOut(unsentCount: number): Promise<boolean> {
  const texts =
    unsentCount > 0
      ? {
          title: t('auth.signOut.unsentTitle', { count: unsentCount }),
          message: t('auth.signOut.unsentMessage'),
          confirmLabel: t('auth.signOut.unsentConfirm'),
        }
      : {
          title: t('auth.signOut.title'),
          message: t('auth.signOut.message'),
          confirmLabel: t('auth.signOut.action'),
        }
  return confirmAction({
    ...texts,
    cancelLabel: t('auth.signOut.cancel'),
    isDestructive: unsentCount > 0,
  })
}

/** Returns a function that asks first, and says so when unsent changes would be lost. */
export function useSignOut(): () => Promise<void> {
  const sessionManager = useSessionManager()
  const { database } = useAccount()
  return async () => {
    if (await confirmSignOut(await countUnsentChanges(database))) await sessionManager.signOut()
  }
}
