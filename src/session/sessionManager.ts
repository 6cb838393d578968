import { createStore } from 'zustand/vanilla'
import { ApiClient } from '@/api/client'
import type { Schemas } from '@/api/types'
import type { AppErrorCode } from '@/lib/appError'
import type { Platform } from '@/platform/types'
import { createAccount, type Account } from '@/sync/account'
import { startSyncScheduler } from '@/sync/scheduler'

const SESSION_KEY = 'session'

export interface SessionState {
  /** False until the stored session has been read. */
  isRestored: boolean
  session: Schemas['Session'] | null
  account: Account | null
  /** True after the server rejected the session, until the next sign-in. */
  isExpired: boolean
}

/** Owns the session token and the open account. */
export class SessionManager {
  readonly state = createStore<SessionState>(() => ({
    isRestored: false,
    session: null,
    account: null,
    isExpired: false,
  }))
  /** For calls that need no account. It sends the current token, if there is one. */
  readonly api: ApiClient
  private stopScheduler: (() => void) | undefined

  constructor(
    private readonly platform: Platform,
    private readonly onRefusal: (code: AppErrorCode) => void,
  ) {
    this.api = this.createApiClient()
  }

  async restore(): Promise<void> {
    await this.platform.fileSystem.clearTemporary()
    const storedSession = await this.platform.secureStore.get(SESSION_KEY)
    if (storedSession) await this.openSession(JSON.parse(storedSession))
    this.state.setState({ isRestored: true })
  }

  /** Also replaces the token of the account that is already open. */
  async signIn(session: Schemas['Session']): Promise<void> {
    await this.platform.secureStore.set(SESSION_KEY, JSON.stringify(session))
    await this.openSession(session)
  }

  /** The user's own choice: removes the account's records, files and reminders from the device. */
  async signOut(account = this.state.getState().account): Promise<void> {
    // Signing out works offline; the token is deleted from the device either way.
    void this.api.request('POST', '/auth/logout', {}).catch(() => undefined)
    await this.closeSession(false)
    await account?.database.clear()
    await account?.files.clear()
    await this.platform.fileSystem.clearTemporary()
    await this.platform.notifications.cancelAll()
  }

  stopSync(): void {
    this.stopScheduler?.()
    this.state.getState().account?.sync.stop()
  }

  /** With `userId`, the client never sends the token of an account that signed in later. */
  private createApiClient(userId?: string): ApiClient {
    const getToken = (): string | undefined => {
      const { session } = this.state.getState()
      return !userId || session?.user.id === userId ? session?.token : undefined
    }
    return new ApiClient({
      baseUrl: this.platform.apiUrl,
      fileSystem: this.platform.fileSystem,
      settings: this.platform.settings,
      getToken,
      // Nothing is deleted: the outbox continues at this account's next sign-in.
      onUnauthenticated: (rejectedToken) => {
        if (rejectedToken === getToken()) void this.closeSession(true)
      },
    })
  }

  private async openSession(session: Schemas['Session']): Promise<void> {
    const userId = session.user.id
    if (this.state.getState().account?.userId === userId) return this.state.setState({ session })

    this.stopSync()
    const account = createAccount({
      userId,
      api: this.createApiClient(userId),
      store: await this.platform.openDatabase(`lintel_${userId.replaceAll('-', '')}`),
      fileSystem: this.platform.fileSystem,
      onRefusal: this.onRefusal,
      onUnexpectedError: this.platform.reportCrash,
    })
    await account.database.write(async (batch) => {
      if (!(await account.database.find('users', userId))) batch.putRecords('users', [session.user])
    })
    this.state.setState({ session, account, isExpired: false })
    this.stopScheduler = startSyncScheduler(account, this.platform.connectivity)
    account.files.removeAbandonedFiles().catch(this.platform.reportCrash)
  }

  private async closeSession(isExpired: boolean): Promise<void> {
    this.stopSync()
    this.state.setState({ session: null, account: null, isExpired })
    await this.platform.secureStore.remove(SESSION_KEY)
  }
}
