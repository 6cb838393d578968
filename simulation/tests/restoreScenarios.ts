import assert from 'node:assert/strict'
import { countUnsent } from '@/sync/queries'
import { createDocuments, toAttachment } from '../../src/features/documents/mutations'
import { updateRow } from '../../src/features/inspections/mutations/rows'
import { createTemplate } from '../../src/features/inspections/mutations/templates'
import { deleteItem, updateItem } from '../../src/features/items/mutations'
import { setPropertyPreference } from '../../src/features/labels/mutations'
import { recordPdf } from '../../src/features/reports/finalMutations'
import { createServiceRecord } from '../../src/features/service-history/recordMutations'
import { createSchedule } from '../../src/features/service-history/scheduleMutations'
import { discardCopies, uploadCopies } from '../../src/features/sync-status/mutations'
import { assertConverges } from '../support/fixture'
import { addEntryPhoto, addProperty, photoBytes, savePhoto, signDraft } from '../support/records'
import { addItem, downloadBytes, openDraft, openOwner, shareProperty } from '../support/scenarios'
import { pullServerRecords } from '../support/serverState'

const BACKUP = 'The backup is made here'
const RESTORE = 'The server is restored here'
const PDF_TEXT = '%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n'

async function countCopies(device) {
  return (await countUnsent(device.account.database)).copyCount
}

async function uploadOffer(device) {
  await device.synchronise()
  await uploadCopies(device.account)
  await assertConverges(device)
  assert.equal(await countCopies(device), 0)
}

/** The server's records without the fields and rows that it makes anew for an upload. */
async function pullContent(device) {
  const records = Object.entries(await pullServerRecords(device))
  return Object.fromEntries(
    records
      .filter(([key]) => !key.startsWith('memberships:'))
      .map(([key, { created_at, updated_at, received_at, ...record }]) => [key, record]),
  )
}

async function addServiceHistory({ account }, item, attachment) {
  const schedule_id = await createSchedule(account, item, {
    title: 'Annual service',
    interval_months: 12,
    earliest_due_date: '2026-03-01',
    provider: null,
  })
  const fields = { type: 'repair', title: null, date: '2026-01-05', provider: null, notes: null }
  const cost = { cost: '80.00', currency: 'GBP' }
  await createServiceRecord(account, item, { ...fields, ...cost, schedule_id }, [attachment])
}

async function addEveryKindOfRecord(device) {
  const { account, fileSystem } = device
  const property = await addProperty(device, 'Birch House')
  await setPropertyPreference(account, property, { muted: true, group_name: 'North' })
  const photo_key = (await savePhoto(device)).storageKey
  const item = await addItem(device, property, { brand_name: 'Bosch', photo_key })
  const attachment = toAttachment(await savePhoto(device), { title: 'Receipt', kind: 'receipt' })
  await createDocuments(account, property.id, [attachment], [item.id])
  await addServiceHistory(device, item, attachment)

  const [unsigned, signed] = [await openDraft(device, property), await openDraft(device, property)]
  await createTemplate(account, 'Small flat', unsigned.draft.id)
  for (const { draft, entry } of [unsigned, signed]) await addEntryPhoto(device, draft, entry)
  const { content_hash } = await signDraft(device, signed.draft)
  const pdfUri = await fileSystem.writeTemporary(PDF_TEXT, 'report.pdf')
  await recordPdf(account, signed.draft.id, content_hash, pdfUri)
}

async function openSyncedItem(fixture) {
  const { device, property } = await openOwner(fixture)
  const item = await addItem(device, property)
  await device.synchronise()
  const editItem = (fields, editor = device) => updateItem(editor.account, item, fields)
  const readItem = () => device.account.database.find('items', item.id)
  return { device, property, item, editItem, readItem }
}

export const scenarios = {
  async *'a phone that lost nothing is offered nothing'(fixture) {
    const { device } = await openSyncedItem(fixture)
    yield BACKUP
    yield RESTORE
    await assertConverges(device)
    assert.equal(await countCopies(device), 0)
  },

  async *'a phone equals the server, and offers what only it has'(fixture) {
    const { device, property } = await openOwner(fixture)
    yield BACKUP
    await addItem(device, property)
    await device.synchronise()
    yield RESTORE
    await assertConverges(device)
    assert.equal(await countCopies(device), 1)
  },

  async *'the upload brings back every kind of record'(fixture) {
    const { device } = await openOwner(fixture)
    yield BACKUP
    await addEveryKindOfRecord(device)
    await assertConverges(device)
    const content = await pullContent(device)
    yield RESTORE
    await uploadOffer(device)
    assert.deepEqual(await pullContent(device), content)
  },

  async *'the upload brings back a photo'(fixture) {
    const { device, editItem } = await openSyncedItem(fixture)
    yield BACKUP
    const { storageKey } = await savePhoto(device)
    await editItem({ photo_key: storageKey })
    await device.synchronise()
    yield RESTORE
    await uploadOffer(device)
    const newDevice = await fixture.openDevice(device.user)
    assert.deepEqual(await downloadBytes(newDevice, storageKey), await photoBytes)
  },

  async *'a report that is a draft in the backup becomes final, with no correction'(fixture) {
    const { device, property } = await openOwner(fixture)
    const { draft, entry } = await openDraft(device, property)
    await device.synchronise()
    yield BACKUP
    await updateRow(device.account, draft, 'inspection_entries', entry, { note: 'Scratched' })
    await addEntryPhoto(device, draft, entry)
    await signDraft(device, draft)
    await device.synchronise()
    const content = await pullContent(device)
    yield RESTORE
    await uploadOffer(device)
    assert.deepEqual(await pullContent(device), content)
  },

  async *'a late edit of a final report returns to its correction'(fixture) {
    const { device, property } = await openOwner(fixture)
    const { draft, entry } = await openDraft(device, property)
    await signDraft(device, draft)
    await device.synchronise()
    yield BACKUP
    await updateRow(device.account, draft, 'inspection_entries', entry, { note: 'Scratched' })
    await device.synchronise()
    yield RESTORE
    await uploadOffer(device)
    const { note } = await device.account.database.find('inspection_entries', entry.id)
    assert.equal(note, 'Scratched')
  },

  async *'an unsent edit lands on top of a lost edit'(fixture) {
    const { device, editItem, readItem } = await openSyncedItem(fixture)
    yield BACKUP
    await editItem({ notes: 'Lost' })
    await device.synchronise()
    await editItem({ serial: 'Unsent' })
    yield RESTORE
    await device.synchronise()
    await uploadOffer(device)
    const { notes, serial } = await readItem()
    assert.deepEqual([notes, serial], ['Lost', 'Unsent'])
  },

  async *'an unsent delete of a lost record still deletes it'(fixture) {
    const { device, property } = await openOwner(fixture)
    yield BACKUP
    const item = await addItem(device, property)
    await device.synchronise()
    await deleteItem(device.account, item)
    yield RESTORE
    await uploadOffer(device)
    assert.deepEqual(await device.account.database.list('items'), [])
  },

  async *'a write that was sent but not yet pulled is sent again, with its file'(fixture) {
    const { device, editItem, readItem } = await openSyncedItem(fixture)
    yield BACKUP
    const { storageKey } = await savePhoto(device)
    await editItem({ photo_key: storageKey })
    device.sendRequest = (url, request) =>
      url.endsWith('/sync/pull') ? Promise.reject(new Error('No signal')) : fetch(url, request)
    await device.synchronise()
    yield RESTORE
    device.sendRequest = fetch
    await device.synchronise()
    await assertConverges(device)
    assert.equal((await readItem()).photo_key, storageKey)
  },

  async *'an offer goes away once another phone has uploaded the same records'(fixture) {
    const { device, property } = await openOwner(fixture)
    const otherDevice = await fixture.openDevice(device.user)
    yield BACKUP
    await addItem(device, property)
    for (const each of [device, otherDevice]) await each.synchronise()
    yield RESTORE
    await otherDevice.synchronise()
    await uploadOffer(device)
    await assertConverges(otherDevice)
    assert.equal(await countCopies(otherDevice), 0)
  },

  async *'the newer copy wins when two phones upload one record'(fixture) {
    const { device, property } = await openOwner(fixture)
    const outdatedDevice = await fixture.openDevice(device.user)
    yield BACKUP
    const item = await addItem(device, property)
    for (const each of [device, outdatedDevice]) await each.synchronise()
    await updateItem(device.account, item, { notes: 'Newer' })
    await device.synchronise()
    yield RESTORE
    await device.synchronise()
    await uploadCopies(device.account)
    await uploadOffer(outdatedDevice)
    await uploadOffer(device)
    assert.equal((await device.account.database.find('items', item.id)).notes, 'Newer')
  },

  async *"a colleague's upload does not take over a lost property"(fixture) {
    const [owner, colleague] = [await fixture.openDevice(), await fixture.openDevice()]
    yield BACKUP
    await shareProperty(owner, await addProperty(owner), colleague)
    yield RESTORE
    await colleague.synchronise()
    await uploadCopies(colleague.account)
    await assertConverges(colleague)
    await uploadOffer(owner)
    const properties = await owner.account.database.list('properties')
    assert.deepEqual(
      properties.map(({ role }) => role),
      ['owner'],
    )
  },

  async *'an edit that was made after the restore is not overwritten'(fixture) {
    const { device, editItem, readItem } = await openSyncedItem(fixture)
    yield BACKUP
    await editItem({ notes: 'Lost' })
    await device.synchronise()
    yield RESTORE
    const newDevice = await fixture.openDevice(device.user)
    await newDevice.synchronise()
    await editItem({ notes: 'Newer' }, newDevice)
    await newDevice.synchronise()
    await uploadOffer(device)
    assert.equal((await readItem()).notes, 'Newer')
  },

  async *'discarding the offer releases the writes that waited for it'(fixture) {
    const { device, editItem, readItem } = await openSyncedItem(fixture)
    yield BACKUP
    await editItem({ notes: 'Lost' })
    await device.synchronise()
    await editItem({ serial: 'Unsent' })
    yield RESTORE
    await device.synchronise()
    await discardCopies(device.account)
    await assertConverges(device)
    const { notes, serial } = await readItem()
    assert.deepEqual([notes, serial], [null, 'Unsent'])
  },

  async *'the offer survives a kill at each local transaction of the recovery'(fixture) {
    const { device, property } = await openOwner(fixture)
    yield BACKUP
    const item = await addItem(device, property)
    await device.synchronise()
    yield RESTORE
    for (const killIndex of [0, 1, 1]) {
      let transactionCount = 0
      device.onTransaction = () => transactionCount++ === killIndex && device.kill()
      await device.synchronise()
    }
    device.onTransaction = () => undefined
    await uploadOffer(device)
    assert.ok(await device.account.database.find('items', item.id))
  },
}
