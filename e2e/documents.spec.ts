import { expect, test } from './support/fixtures'
import { createInventory, createPdfFile } from './support/inventory'

async function createManual({ createDocument }, fields) {
  const { buffer } = await createPdfFile('Boiler manual')
  return {
    ...(await createDocument(buffer, { title: 'Boiler manual', kind: 'manual', ...fields })),
    buffer,
  }
}

test('acceptance 12: a 25 MB file is refused with a size message', async ({ openPhone }) => {
  const { user, path } = await createInventory()
  const phone = await openPhone(user, `${path}?tab=documents`)
  await phone.expectText('No documents yet')
  await phone.checkScreen('documents-list-empty')
  await phone.tap('Add document')
  await phone.checkScreen('documents-add-menu')
  const file = await createPdfFile('Survey.pdf')
  await phone.pickFiles(/Choose a file/, {
    ...file,
    buffer: Buffer.concat([file.buffer], 25 * 2 ** 20),
  })
  await phone.expectText('That file is too large. The limit is 20 MB.')
  await phone.expectText('No documents yet')
})

test('adds a photographed contract', async ({ openPhone }) => {
  const inventory = await createInventory()
  await createManual(inventory)
  const phone = await openPhone(inventory.user, `${inventory.path}?tab=documents`)
  await phone.tap('Add document')
  await phone.tap('Take photo')
  await phone.tap('Take photo')
  await phone.tap('Done')
  await phone.fill('Title', 'Tenancy agreement')
  await phone.tap('Contract')
  await phone.checkScreen('documents-details')
  await phone.tap('Save')
  await expect
    .poll(inventory.listDocuments)
    .toContainEqual(
      expect.objectContaining({ title: 'Tenancy agreement', kind: 'contract', mime: 'image/jpeg' }),
    )
  await phone.checkScreen('documents-list')
  await phone.tap(/Tenancy agreement/)
  await expect(phone.page.getByRole('img', { name: 'Tenancy agreement' })).toBeVisible()
  await phone.checkScreen('documents-viewer-image')
})

test('filters documents by kind', async ({ openPhone }) => {
  const inventory = await createInventory()
  await createManual(inventory)
  const phone = await openPhone(inventory.user, `${inventory.path}?tab=documents`)
  await phone.tap('Receipts')
  await phone.expectText('None of this kind')
  await phone.checkScreen('documents-list-no-matches')
  await phone.tap('Manuals')
  await phone.expectText('Boiler manual')
})

test('links a document to other items', async ({ openPhone }) => {
  const inventory = await createInventory()
  const boiler = await inventory.createItem({ name: 'Boiler', room: 'Utility room' })
  const thermostat = await inventory.createItem({ name: 'Thermostat', room: 'Hall' })
  const document = await createManual(inventory, { item_id: boiler.id })
  const phone = await openPhone(inventory.user, `/documents/${document.id}`)
  await phone.tap('Link to items')
  await phone.tap(/Thermostat/)
  await phone.checkScreen('documents-links')
  await phone.tap('Save')
  await expect
    .poll(inventory.listDocuments)
    .toMatchObject([{ item_ids: [boiler.id, thermostat.id] }])
  await phone.checkScreen('documents-viewer-pdf')
})

test('shares the stored file under its title', async ({ openPhone }) => {
  const inventory = await createInventory()
  const document = await createManual(inventory)
  const phone = await openPhone(inventory.user, `/documents/${document.id}`)
  await phone.tap('Share')
  expect(await phone.readShareSheet()).toEqual({
    fileName: 'Boiler manual.pdf',
    bytes: document.buffer,
  })
})

test('opens a file offline only after it was opened once', async ({ openPhone }) => {
  const inventory = await createInventory()
  await createManual(inventory)
  const phone = await openPhone(inventory.user, `${inventory.path}?tab=documents`)
  await phone.expectText('Boiler manual')
  await phone.setAirplaneMode(true)
  await phone.tap(/Boiler manual/)
  await phone.expectText(/Connect to open it once/)
  await phone.checkScreen('documents-viewer-offline')
  await phone.setAirplaneMode(false)
  await expect(phone.page.getByTitle('PDF')).toBeVisible()
  await phone.setAirplaneMode(true)
  await phone.page.reload()
  await expect(phone.page.getByTitle('PDF')).toBeVisible()
})

test('deletes a document', async ({ openPhone }) => {
  const inventory = await createInventory()
  await createManual(inventory)
  const phone = await openPhone(inventory.user, `${inventory.path}?tab=documents`)
  await phone.tap(/Boiler manual/)
  await phone.tap('More actions')
  await phone.tap('Delete')
  await phone.tap('Delete')
  await phone.expectText('No documents yet')
  await expect.poll(inventory.listDocuments).toEqual([])
})
