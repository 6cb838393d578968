import assert from 'node:assert/strict'
import { test } from 'node:test'
import { assertConverges, setUpBackend } from '../support/fixture'
import { addEntryPhoto, photoBytes, signDraft } from '../support/records'
import {
  downloadBytes,
  offerProperty,
  openDraft,
  openOwner,
  queueAcceptance,
} from '../support/scenarios'

const fixture = setUpBackend()

/** Kills the server while the device's request waits for the lock that `sql` takes. */
async function crashDuringSync(device, sql, values) {
  const releaseLock = await fixture.holdLock(sql, values)
  const run = device.synchronise()
  await fixture.waitUntilBlocked()
  await fixture.backend.server.stop('SIGKILL')
  await run
  await releaseLock()
  await fixture.startServer()
}

test('stores a photo intact when the server is killed during its upload', async () => {
  const { device, property } = await openOwner(fixture)
  const { draft, entry } = await openDraft(device, property)
  await device.synchronise()
  const storageKey = await addEntryPhoto(device, draft, entry)

  // The bytes are in a temporary file when the row's foreign key waits for this lock.
  await crashDuringSync(device, 'select from users where id = $1 for update', [device.user.id])
  assert.deepEqual(await device.account.files.listPendingKeys(), [storageKey])

  await assertConverges(device)
  const otherDevice = await fixture.openDevice(device.user)
  assert.deepEqual(await downloadBytes(otherDevice, storageKey), await photoBytes)
})

test('records a signed report once when the server is killed during the finalise', async () => {
  const { device, property } = await openOwner(fixture)
  const { draft } = await openDraft(device, property)
  await device.synchronise()
  const signedText = await signDraft(device, draft)
  const listSnapshots = () =>
    fixture.query('select content, content_hash from inspection_snapshots where property_id = $1', [
      property.id,
    ])

  // The draft's rows are deleted and the snapshot is inserted before the status waits for this lock.
  await crashDuringSync(device, 'select from inspections where id = $1 for share', [draft.id])
  assert.deepEqual(await listSnapshots(), [])

  await assertConverges(device)
  assert.deepEqual(await listSnapshots(), [signedText])
})

test('keeps exactly one owner when the server is killed during a handover', async () => {
  const { device: sender, property } = await openOwner(fixture)
  const recipient = await fixture.openDevice()
  await offerProperty(sender, property, recipient)
  await queueAcceptance(sender, recipient)
  const listOwners = () =>
    fixture.query("select user_id from memberships where property_id = $1 and role = 'owner'", [
      property.id,
    ])

  // The roles have changed when the property's owner_id waits for this lock.
  await crashDuringSync(recipient, 'select from properties where id = $1 for share', [property.id])
  assert.deepEqual(await listOwners(), [{ user_id: sender.user.id }])

  await assertConverges(recipient)
  await assertConverges(sender)
  assert.deepEqual(await listOwners(), [{ user_id: recipient.user.id }])
})
