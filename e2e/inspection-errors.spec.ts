import { createServerDraft, getRating, getThumbnails } from './support/drafts'
import { expect, test } from './support/fixtures'
import { drawPhoto } from './support/reports'

async function openSofa(openPhone, photos = []) {
  const draft = await createServerDraft({ photos, editEntry: () => ({ note: 'Light scuffs.' }) })
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.tap('1.3 Sofa')
  return { draft, phone }
}

async function expectDraftIntact(phone, photoCount = 0) {
  await expect(phone.getField('Note on Sofa')).toHaveValue('Light scuffs.')
  await expect(getThumbnails(phone, 'Sofa')).toHaveCount(photoCount)
}

function createJpegFile(buffer, name = 'photo.jpg') {
  return { name, mimeType: 'image/jpeg', buffer }
}

test('refuses a file that is not an image', async ({ openPhone }) => {
  const { phone } = await openSofa(openPhone)
  await phone.pickFiles('Choose photos of Sofa', createJpegFile(Buffer.from('Plain text')))
  await phone.expectText(/^Choose a JPEG, PNG or HEIC photo/)
  await expectDraftIntact(phone)
})

test('refuses a 25 MB photo', async ({ openPhone }) => {
  const { phone } = await openSofa(openPhone)
  const bytes = Buffer.concat([await drawPhoto(0)], 25 * 1024 * 1024)
  await phone.pickFiles('Choose photos of Sofa', createJpegFile(bytes))
  await phone.expectText('That file is too large. The limit is 20 MB.')
  await expectDraftIntact(phone)
})

test('refuses an eleventh photo', async ({ openPhone }) => {
  const { phone } = await openSofa(openPhone, Array(10).fill(await drawPhoto(0)))
  await phone.tap('Take photos of Sofa')
  await phone.expectText('An entry holds up to 10 photos.')
  await phone.checkScreen('inspections-photo-limit')
  await expectDraftIntact(phone, 10)
})

test('keeps the picked photos that fit and explains the rest', async ({ openPhone }) => {
  const bytes = await drawPhoto(0)
  const { phone } = await openSofa(openPhone, Array(8).fill(bytes))
  const files = ['a.jpg', 'b.jpg', 'c.jpg'].map((name) => createJpegFile(bytes, name))
  await phone.pickFiles('Choose photos of Sofa', files)
  await phone.expectText('Only 2 more photos fit here.')
  await expectDraftIntact(phone, 10)
})

test('offers Settings when the camera is denied', async ({ openPhone }) => {
  const { phone } = await openSofa(openPhone)
  await phone.setDeviceState({ cameraPermission: 'denied' })
  await phone.tap('Take photos of Sofa')
  await expect(phone.getControl('Open Settings')).toBeVisible()
  await phone.checkScreen('inspections-camera-denied')
  await phone.tap('Close')
  await expectDraftIntact(phone)
})

test('says that the disk is full when a photo cannot be saved', async ({ openPhone }) => {
  const { phone } = await openSofa(openPhone)
  await phone.tap('Take photos of Sofa')
  await phone.setDeviceState({ isDiskFull: true })
  await phone.tap('Take photo')
  await phone.expectText(/^This phone is out of space/)
  await phone.tap('Close')
  await expectDraftIntact(phone)
})

test('saves a note that a full disk refused once there is space', async ({ openPhone }) => {
  const { draft, phone } = await openSofa(openPhone)
  await phone.setDeviceState({ isDiskFull: true })
  await phone.fill('Note on Sofa', 'Torn cushion.')
  await phone.expectText(/^This phone is out of space/)
  await phone.setDeviceState({ isDiskFull: false })
  await getRating(phone, 'Sofa', 'Damaged').click()
  await expect.poll(() => draft.getEntry('Sofa')).toMatchObject({ note: 'Torn cushion.' })
})
