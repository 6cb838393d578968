import { strFromU8, unzipSync } from 'fflate'
import { buildProperty, openTestAccount, stubServer } from '@test/testAccount'
import { JPEG_BYTES } from '@test/testPlatform'
import { buildTemplateContent } from '@domain/inspections/drafts'
import { createId } from '@/lib/ids'
import { listWrites } from '@/sync/outboxRows'
import { rateEntries } from '../inspections/mutations/rows'
import { updateProperty } from '../properties/mutations'
import { createDraft } from '../reports/draftMutations'
import { finaliseReport } from '../reports/finalMutations'
import { loadReportRecord } from '../reports/queries'
import { exportProblem } from './exports'
import { applyAgain } from './mutations'
import { listProblems } from './queries'

const ELEMENTS = Array.from({ length: 40 }, (_, index) => `Element ${index}`)
const SIGNER = { name: 'Robin Hale', role: 'inspector', signature: { path: 'M0 0L9 9' } }

function buildError(status, code) {
  return { status, body: { code, message: code } }
}

/** `answerWrite` returns the error of a write, or undefined to accept it. Pulls never arrive. */
async function openAccount(answerWrite) {
  const property = buildProperty()
  const context = await openTestAccount({ properties: [property] })
  stubServer(context.account.api, ({ path }) =>
    path === '/sync/pull' ? undefined : (answerWrite(path) ?? {}),
  )
  return { ...context, property }
}

async function addDraft({ account, property }) {
  const details = { template: 'move_in', title: 'Move-in', date: '2026-01-05', attendees: [] }
  const content = buildTemplateContent([{ name: 'Hall', elements: ELEMENTS }], createId)
  const id = await createDraft(account, { propertyId: property.id, details, content })
  return loadReportRecord(account.database, id)
}

async function openRefusedReport() {
  const context = await openAccount(() => buildError(403, 'forbidden'))
  const { account, platform } = context
  const { snapshot } = await addDraft(context)
  const signedText = await finaliseReport(account, platform.fileSystem, snapshot, [SIGNER])
  await account.sync.synchronise()
  const [draftProblem, signedProblem] = await listProblems(account.database)
  return { ...context, signedText, draftProblem, signedProblem }
}

async function addCover({ account, platform, property }, { status, body }) {
  const headers = { 'lintel-server-time': String(Date.now()) }
  platform.fileSystem.upload.mockResolvedValue({ status, headers, body: JSON.stringify(body) })
  const uri = await platform.fileSystem.writeTemporary(JPEG_BYTES, 'photo.jpg')
  const { storageKey } = await account.files.save(uri)
  await updateProperty(account, property, { cover_key: storageKey })
  return storageKey
}

test('keeps a signed report when its refused draft is discarded', async () => {
  const { account, signedText, draftProblem } = await openRefusedReport()
  await account.outbox.discard(draftProblem.writes[0].id)
  expect(await listWrites(account.database)).toMatchObject([
    { body: { snapshot: signedText.content } },
  ])
})

test('exports the signed text of a refused report unchanged', async () => {
  const { account, platform, signedText, signedProblem } = await openRefusedReport()
  await exportProblem(account, platform, signedProblem)
  const [uri] = platform.sharing.shareFile.mock.lastCall
  const entries = unzipSync(await platform.fileSystem.readBytes(uri))
  expect(strFromU8(entries['signed-report-1.json'])).toBe(signedText.content)
})

test('shows the refused edits of one draft as one problem', async () => {
  const context = await openAccount((path) =>
    path.endsWith('/changes') ? buildError(404, 'not_found') : undefined,
  )
  const { inspection, snapshot } = await addDraft(context)
  const edits = snapshot.entries.map((entry) => ({ entry, rating: { condition: 'good' } }))
  await rateEntries(context.account, inspection, edits)
  await context.account.sync.synchronise()
  const problems = await listProblems(context.account.database)
  expect(problems.map(({ writes }) => writes.length)).toEqual([ELEMENTS.length])
})

test('uploads a file again that the server deleted before its record arrived', async () => {
  const context = await openAccount(() => buildError(422, 'invalid_reference'))
  const { account } = context
  const storageKey = await addCover(context, { status: 201, body: {} })
  await account.sync.synchronise()
  await applyAgain(account, (await listProblems(account.database))[0].writes)
  expect(await account.files.listPendingKeys()).toEqual([storageKey])
})

test('shows a write as a problem when its upload keeps getting 500', async () => {
  const context = await openAccount(() => undefined)
  await addCover(context, buildError(500, 'internal_error'))
  for (let index = 0; index < 5; index++) {
    context.account.sync.resetBackoff()
    await context.account.sync.synchronise()
  }
  expect(await listProblems(context.account.database)).toMatchObject([
    { writes: [{ status: 'failed' }] },
  ])
})
