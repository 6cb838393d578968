import { createHash, randomUUID } from 'node:crypto'
import { addMember, createUser } from './support/backend'
import { createOwnedProperty } from './support/drafts'
import { expect, test } from './support/fixtures'
import { readPdf } from './support/pdf'
import {
  confirmFinalise,
  createMoveIn,
  createMoveOut,
  drawSignature,
  finaliseByApi,
  postDraft,
  sharePdf,
  signReport,
} from './support/reports'
import { createReview, NOTES } from './support/reviews'

const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex')

async function waitForPdfOnRecord({ user, path }) {
  await expect.poll(async () => (await user.call('GET', path)).pdf_key).toBeTruthy()
  return user.call('GET', path)
}

async function addEditor({ property }) {
  const editor = await createUser({ display_name: 'Alex Reed' })
  await addMember(property.id, editor, 'editor')
  return editor
}

test('acceptance 7: the PDF of a finalised report lists its rooms, conditions and photos', async ({
  openPhone,
}) => {
  const draft = await createMoveIn({ Oven: 'Door seal is perished.' })
  const phone = await openPhone(draft.user, `${draft.path}/finalise`)
  await phone.expectText('Curtains')
  await phone.checkScreen('reports-finalise-unrated')
  await phone.tap('Sign the report')
  await phone.tap('Save signature')
  await phone.checkScreen('reports-signature-missing')
  await drawSignature(phone)
  await phone.checkScreen('reports-signature-drawn')
  await phone.tap('Save signature')
  await signReport(phone, /Sam Okafor/)
  await phone.checkScreen('reports-finalise-signed')
  await confirmFinalise(phone)
  await phone.checkScreen('reports-final-move-in')

  await phone.tap('View PDF')
  await expect(phone.page.getByTitle('PDF')).toBeVisible()
  await phone.checkScreen('reports-pdf-viewer')
  const { pages, text, images } = await readPdf((await sharePdf(phone, 'Share PDF')).bytes)
  const report = await waitForPdfOnRecord(draft)

  expect(text).toMatch(
    /1 Living room[^]*1\.1 Walls Fair[^]*1\.2 Sofa Good[^]*1\.3 Curtains Not inspected/,
  )
  expect(text).toMatch(/2 Kitchen[^]*2\.1 Oven Poor Door seal is perished\./)
  expect(text).toContain('2.1 Oven · 6 Jan 2026, 14:05')
  expect(text).toMatch(/Robin Hale\s+Inspector[^]*Sam Okafor\s+Tenant/)
  expect(text).toContain(report.content_hash)
  pages.forEach((page, index) => expect(page).toContain(`Page ${index + 1} of ${pages.length}`))
  expect(images.map(({ width, height }) => width / height).sort()).toEqual([3 / 4, 4 / 3, 4 / 3])

  await phone.open(`${draft.path}/finalise`)
  await phone.expectText('Final')
  await expect(phone.getControl('Sign the report')).toHaveCount(0)
  const edit = draft.user.call('PATCH', `/properties/${draft.property.id}${draft.path}`, {
    title: 'Edited',
  })
  await expect(edit).rejects.toThrow('inspection_final')
})

test('acceptance 8: Share opens the share sheet with the PDF attached', async ({ openPhone }) => {
  const report = await createMoveIn()
  await finaliseByApi(report)
  const phone = await openPhone(report.user, report.path)
  const { fileName, bytes } = await sharePdf(phone)
  expect(fileName).toBe('Move-in report, Flat 3B, 6 Jan 2026.pdf')
  expect((await readPdf(bytes)).text).toContain('Riverside Court, Bath')
})

test('gives every member the file that the finaliser printed', async ({ openPhone }) => {
  const report = await createMoveIn()
  await finaliseByApi(report)
  const { bytes } = await sharePdf(await openPhone(report.user, report.path))
  await waitForPdfOnRecord(report)
  const viewer = await createUser()
  await addMember(report.property.id, viewer, 'viewer')
  const viewerShare = await sharePdf(await openPhone(viewer, report.path))
  expect(computeSha256(viewerShare.bytes)).toBe(computeSha256(bytes))
})

for (const [route, title] of [
  ['finalise', 'Nothing to sign yet'],
  ['changes', 'Nothing to compare with'],
]) {
  test(`explains the ${route} screen of an empty draft`, async ({ openPhone }) => {
    const { owner, property } = await createOwnedProperty()
    const { path } = await postDraft(owner, property, {})
    const phone = await openPhone(owner, `${path}/${route}`)
    await phone.expectText(title)
    await phone.checkScreen(`reports-${route}-empty`)
  })
}

test('keeps a signature across a restart', async ({ openPhone }) => {
  const { user, path } = await createMoveIn()
  const phone = await openPhone(user, `${path}/finalise`)
  await signReport(phone)
  await phone.getControl('Finalise report').waitFor()
  await phone.open(`${path}/finalise`)
  await expect(phone.page.getByRole('img', { name: 'Signature of Robin Hale' })).toBeVisible()
  await expect(phone.getText(/has changed since it was signed/)).toBeHidden()
})

test('marks every page of a draft preview', async ({ openPhone }) => {
  const draft = await createMoveIn()
  const phone = await openPhone(draft.user, `${draft.path}/finalise`)
  await phone.tap(/Preview PDF/)
  const { pages } = await readPdf((await sharePdf(phone, 'Share PDF')).bytes)
  expect(pages.length).toBeGreaterThan(1)
  for (const page of pages) expect(page).toContain('DRAFT')
})

test('prints Greek, Chinese, Arabic and HTML-like notes as typed', async ({ openPhone }) => {
  const { Door: greek, Walls: chinese, Floor: arabic, Ceiling: markup } = NOTES
  const report = await createMoveIn({ Walls: greek, Sofa: chinese, Oven: arabic, Floor: markup })
  await finaliseByApi(report)
  const { text } = await readPdf((await sharePdf(await openPhone(report.user, report.path))).bytes)
  // A PDF holds Arabic as joined glyphs from left to right; NFKC maps those back to letters.
  const arabicGlyphs = [...arabic].reverse().join('')
  for (const note of [greek, chinese, arabicGlyphs, markup])
    expect(text.normalize('NFKC')).toContain(note)
})

test('shows a comparison’s changes in the app and in a changes-only PDF', async ({ openPhone }) => {
  const report = await createMoveOut()
  const phone = await openPhone(report.user, `${report.path}/changes`)
  await phone.expectText('Edit in Living room')
  await phone.checkScreen('reports-changes-draft')
  await finaliseByApi(report)
  await phone.open(report.path)
  await phone.expectText('Final')
  await phone.checkScreen('reports-final-move-out')
  await phone.tap(/Full report/)
  await phone.tap('1.2 Sofa, photo 1')
  await phone.checkScreen('reports-photo-viewer')
  await phone.tap('Close')
  await phone.checkScreen('reports-full')
  await phone.tap('Back')
  await phone.tap('More actions')
  await phone.checkScreen('reports-final-menu')
  await phone.tap(/Changes-only PDF/)

  const { text, images } = await readPdf((await sharePdf(phone, 'Share PDF')).bytes)
  for (const finding of [
    'Tear of about 8 cm',
    '2088 kWh',
    '1 not returned',
    'Cost: Tenant £135.00',
  ]) {
    expect(text).toContain(finding)
  }
  expect(text).not.toContain('Oven')
  expect(images).toHaveLength(2)
})

test('prints comments in an addendum and leaves the signed PDF as it is', async ({
  openPhone,
  browser,
}) => {
  const { owner, id, sofa, url } = await createReview(browser)
  const phone = await openPhone(owner, `/inspections/${id}`)
  const signedPdf = await sharePdf(phone)
  const body = new URLSearchParams({ entry_id: sofa.id, body: 'It was torn when I moved in.' })
  await fetch(`${url}/comments`, { method: 'POST', body, redirect: 'manual' })
  await phone.synchronise()
  await phone.expectText('1 comment')
  await phone.tap('More actions')
  await phone.tap(/Review addendum/)
  const { text } = await readPdf((await sharePdf(phone, 'Share PDF')).bytes)
  expect(text).toMatch(/1\.5 Sofa[^]*Sam Okafor[^]*It was torn when I moved in\./)

  await phone.tap('Back')
  expect(computeSha256((await sharePdf(phone)).bytes)).toBe(computeSha256(signedPdf.bytes))
})

test('keeps a colleague’s edit that arrives during signing out of the signed report', async ({
  openPhone,
}) => {
  const draft = await createMoveIn()
  const editor = await addEditor(draft)
  const phone = await openPhone(draft.user, `${draft.path}/finalise`)
  await signReport(phone)
  const change = {
    write_id: randomUUID(),
    action: 'upsert',
    table: 'inspection_entries',
    id: draft.entries[0].id,
  }
  await editor.call('POST', `${draft.path}/changes`, {
    changes: [{ ...change, updated_at: new Date().toISOString(), note: 'Two nail holes.' }],
  })
  await phone.synchronise()
  await phone.expectText(/has changed since it was signed/)
  await phone.checkScreen('reports-finalise-outdated')
  await confirmFinalise(phone)
  await phone.expectText(/They are kept in a correction/)

  const { data } = await editor.call('GET', `/properties/${draft.property.id}/inspections`)
  const listNotes = async ({ id }) =>
    (await editor.call('GET', `/inspections/${id}`)).entries.map(({ note }) => note)
  expect(await listNotes(draft)).not.toContain('Two nail holes.')
  expect(await listNotes(data.find(({ supersedes_id }) => supersedes_id === draft.id))).toContain(
    'Two nail holes.',
  )
})

test('keeps the signature of a colleague who finalised second', async ({ openPhone }) => {
  const draft = await createMoveIn()
  const phone = await openPhone(await addEditor(draft), `${draft.path}/finalise`)
  await phone.tap(/Preview PDF/)
  await phone.getControl('Share PDF').waitFor()
  await phone.tap('Back')
  await phone.setAirplaneMode(true)
  await signReport(phone, /Sam Okafor/)
  await confirmFinalise(phone)
  const { content_hash } = await finaliseByApi(draft)
  await phone.setAirplaneMode(false)

  await phone.expectText(content_hash)
  await phone.getText('See the version they signed').scrollIntoViewIfNeeded()
  await expect(phone.page.getByRole('img', { name: 'Signature of Sam Okafor' })).toBeVisible()
  await phone.checkScreen('reports-final-second-signature')
  await phone.open('/sync')
  await phone.expectText('Everything is up to date')
  expect((await draft.user.call('GET', draft.path)).pdf_key).toBeNull()
})

test('stays final and offers the PDF again when its printing is cancelled', async ({
  openPhone,
}) => {
  const draft = await createMoveIn()
  const phone = await openPhone(draft.user, `${draft.path}/finalise`)
  await phone.page.route('**/preview/print', () => undefined, { times: 1 })
  await signReport(phone)
  await phone.tap('Finalise report')
  await phone.checkScreen('reports-finalise-confirm')
  await phone.tap('Finalise')
  await phone.expectText('Laying out the pages')
  await phone.checkScreen('reports-pdf-progress')
  await phone.tap('Cancel')
  await phone.tap(/The PDF isn’t made yet/)
  expect(await waitForPdfOnRecord(draft)).toMatchObject({ status: 'final' })
})
