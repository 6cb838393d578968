import assert from 'node:assert/strict'
import { test } from 'node:test'
import { selectIsOffline } from '@/sync/engine'
import { assertConverges, listStatuses, setUpBackend } from '../support/fixture'
import { photoBytes, savePhoto } from '../support/records'
import { addItem, downloadBytes, openOwner } from '../support/scenarios'
import { assertEqualsServer } from '../support/serverState'

const fixture = setUpBackend()

/** Answers every request with a Wi-Fi sign-in page until `execute` has settled. */
async function runBehindPortal(device, execute) {
  const { sendRequest } = device
  device.sendRequest = async () =>
    new Response('<!doctype html><title>Sign in to Wi-Fi</title>', {
      headers: { 'content-type': 'text/html' },
    })
  try {
    return await execute()
  } finally {
    device.sendRequest = sendRequest
  }
}

async function openItemWithPhoto() {
  const { device, property } = await openOwner(fixture)
  const { storageKey } = await savePhoto(device)
  await addItem(device, property, { photo_key: storageKey })
  return { device, storageKey }
}

test('does not count a write as sent', async () => {
  const { device, property } = await openOwner(fixture)
  await addItem(device, property)
  await runBehindPortal(device, () => device.synchronise())
  assert.deepEqual(await listStatuses(device), ['pending'])
  await assertConverges(device)
})

test('does not count a file as uploaded', async () => {
  const { device, storageKey } = await openItemWithPhoto()
  await runBehindPortal(device, () => device.synchronise())
  assert.deepEqual(await device.account.files.listPendingKeys(), [storageKey])
  await assertConverges(device)
})

test('does not keep the page as a downloaded file', async () => {
  const { device, storageKey } = await openItemWithPhoto()
  await device.synchronise()
  const otherDevice = await fixture.openDevice(device.user)
  await assert.rejects(
    runBehindPortal(otherDevice, () => downloadBytes(otherDevice, storageKey)),
    { code: 'unreachable' },
  )
  assert.deepEqual(await downloadBytes(otherDevice, storageKey), await photoBytes)
})

test('purges nothing after a pull', async () => {
  const { device } = await openOwner(fixture)
  await runBehindPortal(device, () => device.synchronise())
  await assertEqualsServer(device)
})

test('shows the app as offline', async () => {
  const { device } = await openOwner(fixture)
  await runBehindPortal(device, () => device.synchronise())
  assert.ok(selectIsOffline(device.account.sync.status.getState()))
})
