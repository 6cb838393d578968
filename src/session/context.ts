import { createContext, useContext } from 'react'
import { useStore } from 'zustand'
import type { Schemas } from '@/api/types'
import type { Account } from '@/sync/account'
import type { SyncStatus } from '@/sync/engine'
import type { SessionManager, SessionState } from './sessionManager'

export const SessionContext = createContext<SessionManager | null>(null)
export const AccountContext = createContext<Account | null>(null)
export const UserContext = createContext<Schemas['User'] | null>(null)

export function useSessionManager(): SessionManager {
  const manager = useContext(SessionContext)
  if (!manager) throw new Error('useSessionManager requires a SessionContext provider')
  return manager
}

export function useSessionState<Selection>(select: (state: SessionState) => Selection): Selection {
  return useStore(useSessionManager().state, select)
}

export function useAccount(): Account {
  const account = useContext(AccountContext)
  if (!account) throw new Error('useAccount was called outside the signed-in routes')
  return account
}

export function useCurrentUser(): Schemas['User'] {
  const user = useContext(UserContext)
  if (!user) throw new Error('useCurrentUser was called outside the signed-in routes')
  return user
}

export function useSyncStatus<Selection>(select: (status: SyncStatus) => Selection): Selection {
  return useStore(useAccount().sync.status, select)
}
