import assert from 'node:assert/strict'
import { randomBytes } from 'node:crypto'
import { readdir, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { test } from 'node:test'
import { pathToFileURL } from 'node:url'
import { assertConverges, listStatuses, setUpBackend } from '../support/fixture'
import { photoBytes } from '../support/records'
import { addItem, downloadBytes, openOwner } from '../support/scenarios'

/** Larger than the socket's buffers, so that the disk fails while the body is still arriving. */
const PADDING_BYTE_COUNT = 3_000_000

const fixture = setUpBackend({
  NODE_OPTIONS: `--import ${pathToFileURL(join(__dirname, '../support/fullDisk.mjs'))}`,
  LOG_LEVEL: 'silent',
})
const getStoragePath = (name) => join(fixture.backend.settings.STORAGE_DIRECTORY, name)

async function uploadToFullDisk() {
  const { device, property } = await openOwner(fixture)
  await writeFile(getStoragePath('full'), '')
  const bytes = Buffer.concat([await photoBytes, randomBytes(PADDING_BYTE_COUNT)])
  const uri = await device.fileSystem.writeTemporary(bytes, 'photo.jpg')
  const { storageKey } = await device.account.files.save(uri)
  await addItem(device, property, { photo_key: storageKey })
  await device.synchronise()
  return { device, property, storageKey, bytes }
}

test('tells the user that the server is out of space', async () => {
  const { device } = await uploadToFullDisk()
  assert.equal(device.account.sync.status.getState().uploadErrorCode, 'storage_full')
})

test('leaves no partial file on a full disk', async () => {
  await uploadToFullDisk()
  assert.deepEqual(await readdir(getStoragePath('temporary')), [])
})

test('sends the writes that need no file while the disk is full', async () => {
  const { device, property } = await uploadToFullDisk()
  await addItem(device, property, { name: 'Oven' })
  await device.synchronise()
  assert.deepEqual(await listStatuses(device), ['pending'])
})

test('uploads the photo by itself once there is space', async () => {
  const { device, storageKey, bytes } = await uploadToFullDisk()
  for (let index = 0; index < 5; index++) await device.synchronise()
  await rm(getStoragePath('full'))
  await assertConverges(device)
  assert.ok(bytes.equals(await downloadBytes(await fixture.openDevice(device.user), storageKey)))
})

test("loses nothing when the phone's own disk is full during a sync", async () => {
  const { device, property } = await openOwner(fixture)
  await addItem(device, property)
  let transactionCount = 0
  device.onTransaction = () => {
    if (++transactionCount > 1) throw new Error('database or disk is full')
  }
  await device.synchronise()
  assert.equal(device.account.sync.status.getState().errorCode, 'device_storage_full')

  device.onTransaction = () => undefined
  await assertConverges(device)
  assert.equal((await device.account.database.list('items')).length, 1)
})
