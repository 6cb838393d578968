import { logger } from '@nozbe/watermelondb/utils/common'
import { ApiClient } from '@/api/client'
import { openSqlStore } from '@/platform/native/sqlStore'
import { createAccount } from '@/sync/account'
import { createMemoryFileSystem } from '../../test/memoryFileSystem'

logger.silence()

/** WatermelonDB never closes a database, so closed devices pass theirs on. */
const idleStores = []

function createAxiosAdapter(sendRequest) {
  return async (config) => {
    const response = await sendRequest(config.baseURL + config.url, {
      method: config.method.toUpperCase(),
      headers: {
        ...config.headers.toJSON(),
        ...(!config.data && { 'Content-Type': 'text/plain' }),
      },
      body: config.data,
      signal: AbortSignal.timeout(config.timeout),
    })
    const headers = Object.fromEntries(response.headers)
    return { status: response.status, headers, data: await response.text(), config }
  }
}

/** The app's sync layer on real SQLite. Its database, files and settings outlive its process. */
export class Device {
  /** Carries every request. Replace it to inject a fault. */
  sendRequest = (url, request) => fetch(url, request)
  /** Runs before each local transaction. */
  onTransaction = () => undefined
  clockErrorMs = 0
  unexpectedErrors = []
  settings = new Map()
  fileSystem = createMemoryFileSystem((url, request) => this.transmit(url, request))
  isRunning = false

  static async open(apiUrl, user) {
    const device = new Device(apiUrl, user, idleStores.pop() ?? (await openSqlStore(':memory:')))
    device.start()
    return device
  }

  constructor(apiUrl, user, store) {
    Object.assign(this, { apiUrl, user, store })
  }

  /** Starts the app with nothing in memory. */
  start() {
    const api = new ApiClient({
      baseUrl: this.apiUrl,
      fileSystem: this.fileSystem,
      settings: this.settings,
      getToken: () => this.user.token,
      getDeviceTime: () => Date.now() + this.clockErrorMs,
      onUnauthenticated: () => this.signOut(),
    })
    api.http.defaults.adapter = createAxiosAdapter((url, request) => this.transmit(url, request))
    this.account = createAccount({
      userId: this.user.id,
      api,
      fileSystem: this.fileSystem,
      store: {
        query: this.store.query,
        execute: async (statements) => {
          this.onTransaction()
          this.assertRunning()
          await this.store.execute(statements)
        },
      },
      onRefusal: () => undefined,
      onUnexpectedError: (error) => this.isRunning && this.unexpectedErrors.push(error),
    })
    this.isRunning = true
    this.isSignedOut = false
  }

  /** Ends the process at once: nothing more is sent or stored. */
  kill() {
    this.isRunning = false
  }

  /** One sync run with every retry due. A killed or signed-out app starts again afterwards. */
  async synchronise() {
    this.account.sync.resetBackoff()
    await this.account.sync.synchronise()
    if (!this.isRunning || this.isSignedOut) this.start()
  }

  async close() {
    this.onTransaction = () => undefined
    this.start()
    await this.account.database.clear()
    idleStores.push(this.store)
  }

  signOut() {
    this.account.sync.stop()
    this.isSignedOut = true
  }

  assertRunning() {
    if (!this.isRunning) throw new Error('The app was killed')
  }

  async transmit(url, request) {
    this.assertRunning()
    return this.sendRequest(url, request)
  }
}
