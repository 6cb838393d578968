import { execFile } from 'node:child_process'
import { cp, mkdir, mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { migrateDatabase, runServerScript, type ServerSettings } from '../../dev/services/apiServer'
import { queryDatabase } from '../../dev/services/database'

const runCommand = promisify(execFile)

/** Follows "Back up" in docs/operations.md, and resolves to the backup's directory. */
export async function createBackup(settings: ServerSettings): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'lintel-backup-'))
  const filesDirectory = join(settings.STORAGE_DIRECTORY, 'files')
  const dumpPath = join(directory, 'lintel.dump')
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, settings.DATABASE_URL])
  await mkdir(filesDirectory, { recursive: true })
  await cp(filesDirectory, join(directory, 'files'), { recursive: true })
  return directory
}

/** Erases the stopped server's data, follows "Restore" in docs/operations.md, and deletes the backup. */
export async function restoreBackup(settings: ServerSettings, directory: string): Promise<void> {
  await queryDatabase(
    settings.DATABASE_URL,
    'drop schema public, drizzle, graphile_worker cascade; create schema public',
  )
  await rm(settings.STORAGE_DIRECTORY, { recursive: true })

  await runCommand('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    `--dbname=${settings.DATABASE_URL}`,
    join(directory, 'lintel.dump'),
  ])
  await cp(join(directory, 'files'), join(settings.STORAGE_DIRECTORY, 'files'), { recursive: true })
  await migrateDatabase(settings)
  await runServerScript('src/resetEpoch.ts', settings)
  await rm(directory, { recursive: true })
}
