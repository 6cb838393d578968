import { addMember, createUser } from './support/backend'
import {
  createOwnedProperty,
  createServerDraft,
  fetchOpenReport,
  getRating,
  getThumbnails,
  takePhotos,
} from './support/drafts'
import { expect, test } from './support/fixtures'
import { drawPhoto } from './support/reports'

async function openOfflineRoom(openPhone, user, draft) {
  const phone = await openPhone(user, draft.roomPath)
  await phone.expectText('1.3 Sofa')
  await phone.setAirplaneMode(true)
  return phone
}

async function addColleague(draft) {
  const colleague = await createUser({ display_name: 'Priya Nair' })
  await addMember(draft.property.id, colleague, 'editor')
  return colleague
}

test('keeps the photos of two offline editors, beyond the limit of an entry', async ({
  openPhone,
}) => {
  const draft = await createServerDraft({ photos: Array(7).fill(await drawPhoto(0)) })
  const phones = [
    await openOfflineRoom(openPhone, draft.owner, draft),
    await openOfflineRoom(openPhone, await addColleague(draft), draft),
  ]
  for (const phone of phones) await takePhotos(phone, 'Sofa', 2)
  for (const phone of phones) await phone.setAirplaneMode(false)
  await expect.poll(async () => (await draft.getReport()).photos).toHaveLength(11)
  for (const phone of phones) {
    await phone.synchronise()
    await expect(getThumbnails(phone, 'Sofa( \\(continued\\))?')).toHaveCount(11)
  }
  await phones[0].checkScreen('inspections-room-continuation')
})

test('keeps offline edits in a correction when a colleague finalises first', async ({
  openPhone,
}) => {
  const draft = await createServerDraft()
  const phone = await openOfflineRoom(openPhone, await addColleague(draft), draft)
  await getRating(phone, 'Sofa', 'Damaged').click()
  await takePhotos(phone, 'Sofa', 1)
  await draft.finalise()
  await phone.setAirplaneMode(false)
  await phone.expectText('This report has been signed')
  await phone.checkScreen('inspections-signed-elsewhere')
  await phone.open(draft.tabPath)
  await phone.expectText('Late edits')
  await phone.checkScreen('inspections-tab')
  await phone.tap(/Late edits/)
  await phone.expectText('Edited 1.3 Sofa')
  await phone.checkScreen('inspections-late-edits')
  await expect(phone.getControl(/^Living room.*1 of 3 · 1 photo/)).toBeVisible()
})

test('sends a 250-entry offline report in at most 10 requests besides uploads', async ({
  openPhone,
}) => {
  const { owner, startPath } = await createOwnedProperty()
  const elements = ['Sofa', ...Array.from({ length: 49 }, (_, index) => `Fitting ${index + 1}`)]
  const rooms = Array.from({ length: 5 }, (_, index) => ({ name: `Room ${index + 1}`, elements }))
  await owner.call('POST', '/report-templates', { name: 'Large house', rooms })
  const phone = await openPhone(owner, startPath)
  await phone.tap(/^Large house/)
  await phone.setAirplaneMode(true)
  await phone.tap('Start inspection')
  await phone.tap('Continue')
  for (const [index, { name }] of rooms.entries()) {
    await expect(phone.page.getByRole('heading', { name, exact: true })).toBeVisible()
    await takePhotos(phone, 'Sofa', 1)
    await phone.tap('Rest good')
    await phone.tap(index < rooms.length - 1 ? 'Next room' : 'Done')
  }
  await phone.expectText('250 of 250 checked')

  const paths = []
  phone.page.on(
    'request',
    (request) => request.method() === 'POST' && paths.push(new URL(request.url()).pathname),
  )
  await phone.setAirplaneMode(false)
  const getReport = () => fetchOpenReport(phone, owner)
  await expect.poll(async () => (await getReport()).photos).toHaveLength(5)
  expect((await getReport()).entries.filter(({ condition }) => condition === 'good')).toHaveLength(
    250,
  )
  const requestPaths = paths.filter((path) => path !== '/files')
  expect(requestPaths.length).toBeLessThanOrEqual(10)
})
