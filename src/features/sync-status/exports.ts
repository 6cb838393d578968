import { strToU8, zipSync, type Zippable } from 'fflate'
import { createFileName } from '@domain/fileNames'
import { parseSnapshot } from '@domain/inspections/snapshot'
import { FILE_EXTENSIONS } from '@domain/limits'
import { t } from '@/i18n'
import { extractIds } from '@/lib/ids'
import type { Platform } from '@/platform/types'
import type { Account } from '@/sync/account'
import { detectMimeType } from '@/sync/fileStore'
import { IS_OFFERED, listCopies } from '@/sync/recovery'
import type { Problem } from './queries'
import { findSignedText, listValues, toSentenceCase } from './writeValues'

interface Section {
  heading: string
  values: object
  signedText: string | undefined
}

function formatSection({ heading, values, signedText }: Section): string {
  const lines = listValues(signedText ? parseSnapshot(signedText) : values)
  return [heading, ...lines.map(({ label, value }) => `${label}: ${value}`)].join('\n')
}

/** Shares a ZIP with the sections as readable text and as JSON, and the files that they refer to. */
async function shareArchive(
  { files }: Account,
  { fileSystem, sharing }: Platform,
  name: string,
  sections: Section[],
): Promise<void> {
  const json = JSON.stringify(
    sections.map(({ values }) => values),
    null,
    2,
  )
  const entries: Zippable = {
    'changes.txt': strToU8(sections.map(formatSection).join('\n\n')),
    'changes.json': strToU8(json),
  }
  // Unchanged, so that its SHA-256 is the hash that the report's PDF prints.
  sections.forEach(({ signedText }, index) => {
    if (signedText) entries[`signed-report-${index + 1}.json`] = strToU8(signedText)
  })
  for (const id of extractIds(json)) {
    const uri = await files.findUri(id)
    if (!uri) continue
    const bytes = await fileSystem.readBytes(uri)
    entries[`files/${id}.${FILE_EXTENSIONS[detectMimeType(bytes)]}`] = bytes
  }
  const fileName = createFileName(name, 'zip')
  const archiveUri = await fileSystem.writeTemporary(zipSync(entries, { level: 0 }), fileName)
  await sharing.shareFile(archiveUri, { fileName, mime: 'application/zip' })
}

export function exportProblem(
  account: Account,
  platform: Platform,
  { writes, dependants }: Problem,
): Promise<void> {
  const sections = [...writes, ...dependants].map((write) => ({
    heading: write.description,
    values: { ...write.body, updated_at: write.edit_time },
    signedText: findSignedText(write),
  }))
  return shareArchive(account, platform, t('sync.exportName'), sections)
}

export async function exportCopies(account: Account, platform: Platform): Promise<void> {
  const sections = (await listCopies(account.database, IS_OFFERED)).map(({ table, record }) => ({
    heading: toSentenceCase(table),
    values: { table, ...record },
    signedText: 'content' in record ? record.content : undefined,
  }))
  await shareArchive(account, platform, t('sync.recovery.exportName'), sections)
}
