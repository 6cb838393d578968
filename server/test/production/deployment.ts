import { execFile, spawn } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { request } from 'node:https'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { promisify } from 'node:util'
import { generate } from 'selfsigned'
import { vi } from 'vitest'
import { createDatabase, dropDatabase, getDatabaseUrl } from '../support/databases'
import { startMailbox } from '../support/mailbox'

export const POLL_OPTIONS = { timeout: 50_000 }

function generateCertificate() {
  return generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  })
}

async function startProcess(environment, certificate) {
  const child = spawn(process.execPath, ['dist/main.js'], { env: environment })
  const exit = once(child, 'exit')
  let log = ''
  child.stdout.on('data', (chunk) => (log += chunk))
  child.stderr.on('data', (chunk) => (log += chunk))

  const waitForLog = (pattern) =>
    vi.waitFor(() => {
      const match = pattern.exec(log)
      if (!match) throw new Error(`The log does not match ${pattern}: ${log}`)
      return match
    }, POLL_OPTIONS)
  const [url] = await waitForLog(/https:\/\/127\.0\.0\.1:\d+/)

  const openRequest = (method, path, headers) =>
    request(url + path, {
      method,
      ca: certificate,
      headers: { 'content-type': 'application/json', ...headers },
    })

  return {
    url,
    waitForLog,
    getLog: () => log,
    openRequest,
    async post(path, body, headers) {
      const [response] = await once(
        openRequest('POST', path, headers).end(JSON.stringify(body)),
        'response',
      )
      return { status: response.statusCode, headers: response.headers, body: await json(response) }
    },
    /** Sends SIGTERM and resolves to the exit code. */
    async stop() {
      child.kill('SIGTERM')
      return (await exit)[0]
    },
  }
}

/** Builds the server and migrates an empty database with the documented production commands. */
export async function createDeployment() {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-production-'))
  const { cert, private: key } = await generateCertificate()
  const mailbox = await startMailbox({ key, cert, disabledCommands: [] })
  const databaseName = await createDatabase()
  const environment = {
    ...process.env,
    NODE_ENV: 'production',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'debug',
    DATABASE_URL: getDatabaseUrl(databaseName),
    PUBLIC_URL: 'https://lintel.example',
    SMTP_URL: mailbox.url,
    STORAGE_DIRECTORY: join(directory, 'storage'),
    TLS_CERTIFICATE_FILE: join(directory, 'certificate.pem'),
    TLS_KEY_FILE: join(directory, 'key.pem'),
    NODE_EXTRA_CA_CERTS: join(directory, 'certificate.pem'),
  }
  await writeFile(environment.TLS_CERTIFICATE_FILE, cert)
  await writeFile(environment.TLS_KEY_FILE, key)

  const runScript = (name) => promisify(execFile)('npm', ['run', name], { env: environment })
  await runScript('build')
  await runScript('migrate')

  return {
    mailbox,
    runScript,
    startProcess: () => startProcess(environment, cert),
    async remove() {
      await mailbox.close()
      await dropDatabase(databaseName)
      await rm(directory, { recursive: true })
    },
  }
}
