import { createHash } from 'node:crypto'
import { callApi, createEmail, PASSWORD } from './support/backend'
import { getRating, takePhotos } from './support/drafts'
import { expect, test } from './support/fixtures'
import { readPdf } from './support/pdf'
import { confirmFinalise, sharePdf, signReport } from './support/reports'

async function signUp(phone, email) {
  await phone.tap(/Create an account/)
  await phone.fill('Your name', 'Robin Hale')
  await phone.fill('Email', email)
  await phone.fill('Password', PASSWORD)
  await phone.tap('Create account')
  await phone.expectText('Add your first property')
}

async function inspectFirstProperty(phone) {
  await phone.tap('Add your first property')
  await phone.fill('Name', 'Flat A')
  await phone.tap('Save property')
  await phone.tap(/^Flat A/)
  await phone.tap('Inspections')
  await phone.tap('New inspection')
  await phone.tap('Start inspection')
  await phone.tap(/^Hall/)
  await getRating(phone, 'Walls', 'Damaged').click()
  await phone.fill('Note on Walls', 'Deep gouge by the door.')
  await takePhotos(phone, 'Walls', 3)
  await phone.tap('Rest good')
  await phone.tap('Back')
  await phone.tap('Review')
  await signReport(phone)
  await confirmFinalise(phone)
}

test('a report made offline survives a restart and arrives whole on a second device', async ({
  openPhone,
}) => {
  const email = createEmail()
  const phone = await openPhone()
  await signUp(phone, email)
  await phone.setAirplaneMode(true)
  await inspectFirstProperty(phone)
  const reportPath = new URL(phone.page.url()).pathname

  await phone.open(reportPath)
  await phone.expectText('Waiting for connection')
  await phone.checkScreen('reports-final-offline')
  const { bytes } = await sharePdf(phone)
  const { text, images } = await readPdf(bytes)
  expect(text).toMatch(/Walls Damaged Deep gouge by the door\./)
  expect(images).toHaveLength(3)

  await phone.setAirplaneMode(false)
  const session = await callApi(null, 'POST', '/auth/login', { email, password: PASSWORD })
  const getReport = () => callApi(session.token, 'GET', reportPath).catch(() => ({}))
  await expect.poll(async () => (await getReport()).pdf_key).toBeTruthy()
  expect(text).toContain((await getReport()).content_hash)

  const secondPhone = await openPhone({ session }, reportPath)
  await secondPhone.expectText('Deep gouge by the door.')
  await secondPhone.tap(/Walls, photo 3$/)
  const photos = secondPhone.page.getByRole('dialog').locator('img')
  const listWidths = () =>
    photos.evaluateAll((elements) => elements.map(({ naturalWidth }) => naturalWidth))
  await expect.poll(listWidths).toEqual([1600, 1600, 1600])
  await secondPhone.tap('Close')
  const computeSha256 = (file) => createHash('sha256').update(file).digest('hex')
  expect(computeSha256((await sharePdf(secondPhone)).bytes)).toBe(computeSha256(bytes))
})
