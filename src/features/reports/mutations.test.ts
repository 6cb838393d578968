import { createHash } from 'node:crypto'
import { buildDraft } from '@test/builders/drafts'
import { buildSigner } from '@test/builders/reports'
import { openTestAccount } from '@test/testAccount'
import { PDF_BYTES } from '@test/testPlatform'
import { createId } from '@/lib/ids'
import { listWrites } from '@/sync/outboxRows'
import { updateRecord } from '@/sync/writes'
import { createCorrection } from './draftMutations'
import { finaliseReport, recordPdf } from './finalMutations'
import { loadDraft, loadReportRecord } from './queries'

async function openFinalisedReport() {
  const { draft, records, entries, addPhotos } = buildDraft({ pdf_key: null })
  entries[0].note = 'Γρατσουνιά 😀'
  addPhotos(entries[0], 2)
  const { account, platform } = await openTestAccount(records)
  const { snapshot } = await loadReportRecord(account.database, draft.id)
  const finalise = () => finaliseReport(account, platform.fileSystem, snapshot, [buildSigner()])
  const { content_hash } = await finalise()
  const pdfUri = await platform.fileSystem.writeTemporary(PDF_BYTES, 'report.pdf')
  return {
    account,
    entries,
    id: draft.id,
    finalise,
    savePdf: (hash = content_hash) => recordPdf(account, draft.id, hash, pdfUri),
    loadReport: () => loadReportRecord(account.database, draft.id),
    listPaths: async () =>
      (await listWrites(account.database)).map(({ path }) => path.split('/').at(-1)),
  }
}

test('hashes the UTF-8 bytes of the text that it sends', async () => {
  const { account, loadReport } = await openFinalisedReport()
  const [{ body }] = await listWrites(account.database)
  expect((await loadReport()).contentHash).toBe(
    createHash('sha256').update(body.snapshot).digest('hex'),
  )
})

test('keeps the first snapshot on the device when the report is finalised again', async () => {
  const { finalise, loadReport } = await openFinalisedReport()
  const firstReport = await loadReport()
  await finalise()
  expect(await loadReport()).toEqual(firstReport)
})

test('reopens the draft for editing when the server refuses the finalise', async () => {
  const { account, id, entries, loadReport } = await openFinalisedReport()
  const [finalise] = await listWrites(account.database)
  await account.outbox.markRefused(new Map([[finalise.id, 'photo_mismatch']]))
  await account.outbox.enqueue({
    description: 'Edit',
    method: 'POST',
    path: `/inspections/${id}/changes`,
    changes: [updateRecord('inspection_entries', entries[0].id, { note: 'Edited' })],
  })
  await account.outbox.discard(finalise.id)
  const { inspection, snapshot } = await loadReport()
  expect(inspection.status).toBe('draft')
  expect(snapshot.entries.map(({ note }) => note)).toContain('Edited')
})

test('records the PDF once', async () => {
  const { savePdf, listPaths } = await openFinalisedReport()
  await savePdf()
  await savePdf()
  expect(await listPaths()).toEqual(['finalise', 'pdf'])
})

test('does not record a PDF of another snapshot', async () => {
  const { savePdf, listPaths } = await openFinalisedReport()
  await savePdf('0'.repeat(64))
  expect(await listPaths()).toEqual(['finalise'])
})

test('does not record the PDF of a report that a colleague finalised', async () => {
  const { account, savePdf, listPaths } = await openFinalisedReport()
  account.userId = createId()
  await savePdf()
  expect(await listPaths()).toEqual(['finalise'])
})

test('copies a final report into a correction with the same photo files', async () => {
  const { account, id, loadReport } = await openFinalisedReport()
  const { snapshot } = await loadReport()
  const correction = await loadDraft(account.database, await createCorrection(account, snapshot))
  const listKeys = ({ photos }) => photos.map(({ storage_key }) => storage_key).sort()
  expect(correction.inspection).toMatchObject({ status: 'draft', supersedes_id: id })
  expect(listKeys(correction)).toEqual(listKeys(snapshot))
})
