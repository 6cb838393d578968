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

test('starts a move-in with the chosen number of bedrooms', async ({ openPhone }) => {
  const { owner, property } = await createOwnedProperty()
  const phone = await openPhone(owner, `/properties/${property.id}?tab=inspections`)
  await phone.expectText('No inspections yet')
  await phone.checkScreen('inspections-tab-empty')
  await phone.tap('New inspection')
  await phone.tap('Increase Bedrooms')
  await phone.checkScreen('inspections-start')
  await phone.tap('Start inspection')
  await phone.expectText('Bedroom 2')
  await phone.checkScreen('inspections-overview-new')
  const getReport = () => fetchOpenReport(phone, owner)
  await expect
    .poll(async () => (await getReport()).rooms.map(({ name }) => name))
    .toEqual(['Hall', 'Living room', 'Kitchen', 'Bedroom 1', 'Bedroom 2', 'Bathroom'])
})

test('keeps a rating, a note and photos made offline across a restart', async ({ openPhone }) => {
  const draft = await createServerDraft()
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.expectText('1.3 Sofa')
  await phone.setAirplaneMode(true)
  await getRating(phone, 'Sofa', 'Damaged').click()
  await phone.fill('Note on Sofa', 'Tear of about 8 cm on the left seat cushion')
  await phone.tap('Stain')
  await takePhotos(phone, 'Sofa', 2)
  await phone.checkScreen('inspections-room-editing')
  await phone.open(draft.roomPath)
  await expect(getThumbnails(phone, 'Sofa')).toHaveCount(2)
  await phone.checkScreen('inspections-room-offline')
  await phone.setAirplaneMode(false)
  await expect.poll(async () => (await draft.getReport()).photos).toHaveLength(2)
  expect(await draft.getEntry('Sofa')).toMatchObject({
    condition: 'damaged',
    note: 'Tear of about 8 cm on the left seat cushion. Stain.',
  })
})

test('keeps the cursor in place while a note is saved', async ({ openPhone }) => {
  const draft = await createServerDraft({ editEntry: () => ({ note: 'mark' }) })
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.tap('1.1 Walls')
  await phone.getField('Note on Walls').press('Home')
  await phone.page.keyboard.type('Small ')
  await expect.poll(() => draft.getEntry('Walls')).toMatchObject({ note: 'Small mark' })
  await phone.page.keyboard.type('grey ')
  await expect(phone.getField('Note on Walls')).toHaveValue('Small grey mark')
})

test('marks, rotates and captions a photo without changing its file', async ({ openPhone }) => {
  const draft = await createServerDraft({ photos: [await drawPhoto(0)] })
  const [{ sha256 }] = (await draft.getReport()).photos
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.tap('Photo 1 of Sofa')
  await phone.tap('Rotate')
  await phone.tap('Caption')
  await phone.fill('What does it show?', 'Left cushion')
  await phone.tap('Save')
  await phone.tap('Mark')
  const surface = phone.page.getByTestId('ring-surface')
  const { width, height } = await surface.boundingBox()
  await surface.click({ position: { x: width * 0.25, y: height * 0.4 } })
  await phone.checkScreen('inspections-ring')
  await phone.tap('Save ring')
  await phone.checkScreen('inspections-photo')
  const ring = { x: expect.closeTo(0.4, 1), y: expect.closeTo(0.75, 1) }
  await expect
    .poll(async () => (await draft.getReport()).photos)
    .toMatchObject([{ sha256, rotation: 90, caption: 'Left cushion', ring }])
})

test('moves a photo to an entry of another room', async ({ openPhone }) => {
  const bytes = await drawPhoto(0)
  const draft = await createServerDraft({ photos: [bytes, bytes] })
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.tap('Photo 2 of Sofa')
  await phone.tap('Move')
  await phone.checkScreen('inspections-photo-move')
  await phone.tap(/2\.1 Oven/)
  await phone.expectText('Photo 1 of 1')
  await phone.tap('Close')
  await phone.tap('Next room')
  await expect(getThumbnails(phone, 'Oven')).toHaveCount(1)
})

test('adds, duplicates and reorders rooms of a blank report', async ({ openPhone }) => {
  const { owner, startPath } = await createOwnedProperty()
  const phone = await openPhone(owner, startPath)
  await phone.tap(/^Blank/)
  await phone.tap('Start inspection')
  await phone.expectText('No entries yet')
  await phone.checkScreen('inspections-overview-blank')
  await phone.tap('Add the first room')
  await phone.fill('Search, or type a new one', 'Cellar')
  await phone.tap('Add “Cellar”')
  await phone.tap(/^Cellar/)
  await phone.tap('Actions for Cellar')
  await phone.checkScreen('inspections-room-menu')
  await phone.tap(/^Duplicate room/)
  await phone.tap('Back')
  await phone.tap('More actions')
  await phone.tap('Reorder rooms')
  await phone.tap('Move Cellar 2 up')
  await phone.checkScreen('inspections-reorder')
  const getReport = () => fetchOpenReport(phone, owner)
  await expect
    .poll(async () => (await getReport()).rooms)
    .toMatchObject([{ name: 'Cellar 2' }, { name: 'Cellar' }])
})

test('reorders an entry by dragging its handle', async ({ openPhone }) => {
  const draft = await createServerDraft()
  const phone = await openPhone(draft.owner, draft.roomPath)
  await phone.tap('Actions for Living room')
  await phone.tap('Reorder entries')
  const { mouse } = phone.page
  const handle = phone.page.getByTestId('drag-Walls')
  await handle.hover()
  const { x, y, height } = await handle.boundingBox()
  await mouse.down()
  await expect(handle.locator('..')).toHaveCSS('background-color', 'rgb(223, 234, 250)')
  await mouse.move(x + 20, y + height * 2.6, { steps: 20 })
  await mouse.up()
  await expect.poll(() => draft.getEntry('Walls')).toMatchObject({ position: 3 })
})

test('starts a report from a template that the user saved', async ({ openPhone }) => {
  const draft = await createServerDraft()
  const phone = await openPhone(draft.owner, draft.path)
  await phone.tap('More actions')
  await phone.tap(/^Save as template/)
  await phone.fill('Name', 'Riverside studio')
  await phone.tap('Save')
  await phone.expectText('Template saved')
  await phone.open('/inspections')
  await phone.expectText('0 of 5 checked')
  await phone.checkScreen('inspections-drafts')
  await phone.tap('New inspection')
  await phone.tap(/Riverside Court/)
  await phone.tap(/^Riverside studio/)
  await phone.checkScreen('inspections-start-template')
  await phone.tap('Start inspection')
  await expect(phone.getControl(/^Kitchen.*2 entries/)).toBeVisible()
})

test('records who attended', async ({ openPhone }) => {
  const draft = await createServerDraft()
  const phone = await openPhone(draft.owner, `${draft.path}/details`)
  await phone.tap('Add attendee')
  await phone.fill('Name', 'Sam Okafor')
  await phone.checkScreen('inspections-attendee')
  await phone.tap('Add')
  await phone.expectText('Sam Okafor')
  await phone.checkScreen('inspections-details')
  await expect
    .poll(draft.getReport)
    .toMatchObject({ attendees: [{ name: 'Sam Okafor', role: 'tenant' }] })
})

test('adds a meter with its reading and serial number', async ({ openPhone }) => {
  const draft = await createServerDraft()
  const phone = await openPhone(draft.owner, `${draft.path}/checks/meter`)
  await phone.expectText('No meters yet')
  await phone.checkScreen('inspections-meters-empty')
  await phone.tap('Add meter')
  await phone.tap('Gas')
  await phone.fill('Reading', '04211.5')
  await phone.tap(/^Gas/)
  await phone.fill('Serial number', 'G4-1182')
  await phone.checkScreen('inspections-meter-details')
  await expect
    .poll(async () => (await draft.getReport()).checks)
    .toMatchObject([{ meter_type: 'gas', reading: '04211.5', serial: 'G4-1182', unit: 'm³' }])
})

test('shows a viewer a room with no controls', async ({ openPhone }) => {
  const draft = await createServerDraft({
    photos: [await drawPhoto(0)],
    editEntry: ({ element }) => element === 'Sofa' && { condition: 'poor', note: 'Sagging.' },
  })
  const viewer = await createUser()
  await addMember(draft.property.id, viewer, 'viewer')
  const phone = await openPhone(viewer, draft.path)
  await phone.expectText('You can read this draft but not change it.')
  await phone.checkScreen('inspections-overview-viewer')
  await phone.tap(/^Living room/)
  await phone.expectText('Sagging.')
  await phone.checkScreen('inspections-room-viewer')
  await expect(phone.getControl(/^(Good|Take photos|Add entry|Rest good|Actions)/)).toHaveCount(0)
})
