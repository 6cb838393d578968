import { spawn, type ChildProcess } from 'node:child_process'
import { once } from 'node:events'
import { setTimeout } from 'node:timers/promises'
import { SERVER_DIRECTORY } from './paths'

const HEALTH_POLL_INTERVAL_MS = 200
const START_TIMEOUT_MS = 180_000
/** As in the server's `start` script. */
const BUILD_NODE_OPTIONS = ['--enable-source-maps', '--max-old-space-size=1024']

export type ServerSettings = Record<
  'DATABASE_URL' | 'PORT' | 'PUBLIC_URL' | 'SMTP_URL' | 'STORAGE_DIRECTORY',
  string
> &
  Record<string, string>

function spawnScript(script: string, settings: ServerSettings): ChildProcess {
  const nodeOptions = script.endsWith('.ts') ? ['--import', 'tsx'] : BUILD_NODE_OPTIONS
  return spawn(process.execPath, [...nodeOptions, script], {
    cwd: SERVER_DIRECTORY,
    env: {
      ...process.env,
      NODE_OPTIONS: '',
      TSX_TSCONFIG_PATH: 'tsconfig.json',
      NODE_ENV: 'development',
      HOST: '127.0.0.1',
      LOG_LEVEL: 'error',
      ...settings,
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  })
}

export async function runServerScript(script: string, settings: ServerSettings): Promise<void> {
  const [exitCode] = await once(spawnScript(script, settings), 'exit')
  if (exitCode !== 0) throw new Error(`${script} exited with code ${exitCode}`)
}

export function migrateDatabase(settings: ServerSettings): Promise<void> {
  return runServerScript('src/migrate.ts', settings)
}

export async function waitUntilHealthy(apiUrl: string, hasExited: () => boolean): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS
  while (
    !(await fetch(`${apiUrl}/health`).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (hasExited() || Date.now() > deadline)
      throw new Error(`The server at ${apiUrl} did not start`)
    await setTimeout(HEALTH_POLL_INTERVAL_MS)
  }
}

export interface ApiServer {
  url: string
  process: ChildProcess
  stop(signal?: NodeJS.Signals): Promise<void>
}

/** Runs the real server in its own process. `script` is its source or its build. */
export async function startApiServer(
  settings: ServerSettings,
  script = 'src/main.ts',
): Promise<ApiServer> {
  const child = spawnScript(script, settings)
  const exit = once(child, 'exit')
  const url = `http://127.0.0.1:${settings.PORT}`
  await waitUntilHealthy(url, () => child.exitCode !== null)
  return {
    url,
    process: child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal)
      await exit
    },
  }
}
