import { execFileSync } from 'node:child_process'
import { findFreePort } from '../../dev/services/http'
import { PREVIEW_DIRECTORY } from '../../dev/services/paths'
import { startPreviewHost } from '../../dev/services/previewHost'
import { startTemporaryBackend } from '../../dev/services/temporaryBackend'

/** Set REUSE_PREVIEW to keep the last export. */
export function exportPreview() {
  if (process.env.REUSE_PREVIEW) return
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: PREVIEW_DIRECTORY,
    env: { ...process.env, NODE_OPTIONS: '', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}

/** Starts the real server and the preview's host, and names them in the environment. */
export async function startServices() {
  const previewPort = await findFreePort()
  const backend = await startTemporaryBackend({ CORS_ORIGINS: `http://127.0.0.1:${previewPort}` })
  const previewHost = await startPreviewHost(previewPort, backend.server.url)

  Object.assign(process.env, {
    E2E_API_URL: backend.server.url,
    E2E_PREVIEW_URL: previewHost.url,
    E2E_MAILBOX_URL: backend.mailboxUrl,
    E2E_DATABASE_URL: backend.settings.DATABASE_URL,
  })
  async function stop() {
    await previewHost.stop()
    await backend.stop()
  }
  return { backend, stop }
}
