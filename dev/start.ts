import { networkInterfaces } from 'node:os'
import { join } from 'node:path'
import concurrently from 'concurrently'
import { DEMO_LOGINS, DEMO_PASSWORD } from './seed/logins'
import { seedDemoIfEmpty } from './seed/seedDemo'
import { migrateDatabase, waitUntilHealthy, type ServerSettings } from './services/apiServer'
import { ensureDatabase, readDatabaseUrl } from './services/database'
import { startMailbox } from './services/mailbox'
import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY, SERVER_DIRECTORY } from './services/paths'
import { startPreviewHost } from './services/previewHost'

const API_PORT = Number(process.env.PORT ?? 3000)
const MAILBOX_PORT = 8025
const METRO_PORT = 8081
const PREVIEW_PORT = 8082
const PREVIEW_HOST_PORT = 8083

// The project uses no Expo account or hosted service, so Metro starts without the internet.
const EXPO_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat()
  return (
    addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address ?? 'localhost'
  )
}

function printAddresses(phoneApiUrl: string, mailboxUrl: string): void {
  console.log(`
  Lintel is running. Ctrl-C stops everything.

    Browser preview  http://localhost:${PREVIEW_PORT}
    Metro (phone)    http://${findLanAddress()}:${METRO_PORT}
    API              http://localhost:${API_PORT} (the phone uses ${phoneApiUrl})
    Mailbox          ${mailboxUrl}

  Demo logins, all with the password "${DEMO_PASSWORD}":
${Object.values(DEMO_LOGINS)
  .map(({ email, description }) => `    ${email.padEnd(26)}${description}`)
  .join('\n')}
`)
}

async function startDevelopment(): Promise<void> {
  const databaseUrl = readDatabaseUrl()
  await ensureDatabase(databaseUrl)

  const apiUrl = `http://localhost:${API_PORT}`
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${findLanAddress()}:${API_PORT}`
  const mailbox = await startMailbox(MAILBOX_PORT, ({ to, subject }) =>
    console.log(`[mail] ${to}: ${subject}`),
  )
  const previewHost = await startPreviewHost(PREVIEW_HOST_PORT, apiUrl)
  const settings: ServerSettings = {
    DATABASE_URL: databaseUrl,
    PORT: String(API_PORT),
    PUBLIC_URL: process.env.PUBLIC_URL ?? phoneApiUrl,
    SMTP_URL: mailbox.smtpUrl,
    STORAGE_DIRECTORY: join(PREVIEW_DIRECTORY, '.data/storage'),
    CORS_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
    LOG_LEVEL: 'warn',
  }
  await migrateDatabase(settings)

  const { commands, result } = concurrently(
    [
      { name: 'server', cwd: SERVER_DIRECTORY, command: 'npm run --silent dev', env: settings },
      {
        name: 'metro',
        cwd: PROJECT_DIRECTORY,
        command: `npx expo start --dev-client --port ${METRO_PORT}`,
        env: { ...EXPO_SETTINGS, EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        cwd: PREVIEW_DIRECTORY,
        command: `npx expo start --web --localhost --port ${PREVIEW_PORT}`,
        env: { ...EXPO_SETTINGS, BROWSER: 'none', EXPO_PUBLIC_PREVIEW_HOST_URL: previewHost.url },
      },
    ],
    { killOthersOn: ['failure', 'success'] },
  )
  const exit = result.catch(() => (process.exitCode = 1))
  try {
    await waitUntilHealthy(apiUrl, () => commands.some(({ exited }) => exited))
    await seedDemoIfEmpty(apiUrl, databaseUrl)
    printAddresses(phoneApiUrl, mailbox.url)
    await exit
  } finally {
    for (const command of commands) command.kill()
    await Promise.all([exit, mailbox.stop(), previewHost.stop()])
  }
}

startDevelopment().catch((error: Error) => {
  console.error(error.message)
  process.exit(1)
})
