import { strToU8, zipSync, type Zippable } from 'fflate'
import { FILE_EXTENSIONS } from '@domain/limits'
import { t } from '@/i18n'
import { createFileName } from '@domain/fileNames'
import type { Platform } from '@/platform/types'
import type { Account } from '@/sync/account'
import { detectMimeType } from '@/sync/fileStore'
import type { Problem } from './queries'
import { listWriteValues } from './writeValues'

/** Shares a ZIP with the writes as readable text and as JSON, and the files that they refer to. */
export async function exportProblem(
  { files }: Account,
  { fileSystem, sharing }: Platform,
  { write, dependants }: Problem,
): Promise<void> {
  const writes = [write, ...dependants]
  const text = writes
    .map((each) =>
      [
        each.description,
        ...listWriteValues(each).map(({ label, value }) => `${label}: ${value}`),
      ].join('\n'),
    )
    .join('\n\n')
  const requests = writes.map(({ description, method, path, body, edit_time }) => ({
    description,
    method,
    path,
    body,
    edit_time,
  }))
  const entries: Zippable = {
    'changes.txt': strToU8(text),
    'changes.json': strToU8(JSON.stringify(requests, null, 2)),
  }

  for (const id of new Set(writes.flatMap(({ dependencies }) => dependencies.referencedIds))) {
    const uri = await files.findUri(id)
    if (!uri) continue
    const bytes = await fileSystem.readBytes(uri)
    entries[`files/${id}.${FILE_EXTENSIONS[detectMimeType(bytes)]}`] = bytes
  }
  const fileName = createFileName(t('sync.exportName'), 'zip')
  const archiveUri = await fileSystem.writeTemporary(zipSync(entries, { level: 0 }), fileName)
  await sharing.shareFile(archiveUri, { fileName, mime: 'application/zip' })
}
