import type { ReactElement, ReactNode } from 'react'
import { useRecord, useSessionState } from '@/session'
import { AccountContext, UserContext } from '@/session/context'
import type { Account } from '@/sync/account'

function UserProvider({
  userId,
  children,
}: {
  userId: string
  children: ReactNode
}): ReactElement | null {
  const sessionUser = useSessionState((state) => state.session?.user)
  const user = useRecord('users', userId) ?? sessionUser
  return user ? <UserContext value={user}>{children}</UserContext> : null
}

/** The key remounts everything below when another account signs in. */
export function AccountProvider({
  account,
  children,
}: {
  account: Account
  children: ReactNode
}): ReactElement {
  return (
    <AccountContext key={account.userId} value={account}>
      <UserProvider userId={account.userId}>{children}</UserProvider>
    </AccountContext>
  )
}
