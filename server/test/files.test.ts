import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import { MAX_FILE_BYTES } from '@domain/limits'
import { UNREFERENCED_FILE_GRACE_DAYS } from '@/modules/files/cleanUp'
import {
  createJpeg,
  createMember,
  createProperty,
  createUser,
  uploadPhoto,
} from './support/clients'
import { DAY_MS, setUpTestServer } from './support/testServer'

const server = setUpTestServer()

async function uploadAsNewUser(bytes, fields) {
  const user = await createUser(server)
  return { user, ...(await user.upload(bytes, fields)) }
}

async function runCleanUpAcrossGracePeriod() {
  await server.runDailyJob('clean_up_files')
  server.clock.advance((UNREFERENCED_FILE_GRACE_DAYS + 1) * DAY_MS)
  await server.runDailyJob('clean_up_files')
}

test('returns the uploaded bytes unchanged', async () => {
  const bytes = await createJpeg()
  const { user, body } = await uploadAsNewUser(bytes)
  expect((await user.get(`/files/${body.storage_key}`)).bytes).toEqual(bytes)
})

test('accepts a repeated upload with the same id', async () => {
  const [bytes, id] = [await createJpeg(), randomUUID()]
  const { user } = await uploadAsNewUser(bytes, { id })
  expect(await user.upload(bytes, { id })).toMatchObject({ status: 201, body: { storage_key: id } })
})

test('lets a second user refer to a file after uploading the same bytes', async () => {
  const [bytes, id] = [await createJpeg(), randomUUID()]
  await uploadAsNewUser(bytes, { id })
  const { user } = await uploadAsNewUser(bytes, { id })
  expect((await createProperty(user, { cover_key: id })).cover_key).toBe(id)
})

test('refuses different content under an existing id', async () => {
  const { user, body } = await uploadAsNewUser(await createJpeg())
  const otherBytes = await createJpeg({ background: 'red' })
  expect((await user.upload(otherBytes, { id: body.storage_key })).status).toBe(409)
})

test('refuses a file over 20 MB', async () => {
  const response = await uploadAsNewUser(Buffer.alloc(MAX_FILE_BYTES + 1))
  expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } })
})

test('refuses a type that is not allowed', async () => {
  expect((await uploadAsNewUser(Buffer.from('<svg/>'))).body.code).toBe('unsupported_file_type')
})

test('refuses an image over 50 megapixels', async () => {
  const bytes = await createJpeg({ width: 8000, height: 6400 })
  expect((await uploadAsNewUser(bytes)).body.code).toBe('image_too_large')
})

test('renders an upright thumbnail of a rotated photo', async () => {
  const landscapeBytes = await createJpeg({ width: 1600, height: 1200 })
  const bytes = await sharp(landscapeBytes).withMetadata({ orientation: 6 }).toBuffer()
  const { user, body } = await uploadAsNewUser(bytes)
  const thumbnail = await user.get(`/files/${body.storage_key}/thumbnail`)
  expect(await sharp(thumbnail.bytes).metadata()).toMatchObject({ width: 300, height: 400 })
})

test('lets a member read a file that the property refers to', async () => {
  const { user, body } = await uploadAsNewUser(await createJpeg())
  const property = await createProperty(user, { cover_key: body.storage_key })
  const viewer = await createMember(server, property.id, 'viewer')
  expect((await viewer.get(`/files/${body.storage_key}`)).status).toBe(200)
})

test('denies a removed member the file that they uploaded', async () => {
  const property = await createProperty(await createUser(server))
  const manager = await createMember(server, property.id, 'manager')
  const { storage_key } = await uploadPhoto(manager)
  await manager.patch(`/properties/${property.id}`, { cover_key: storage_key })
  await server.query("update memberships set status = 'removed' where id = $1", [
    manager.membershipId,
  ])
  expect((await manager.get(`/files/${storage_key}`)).status).toBe(404)
})

test("refuses a reference to another user's file", async () => {
  const { body } = await uploadAsNewUser(await createJpeg())
  const result = await createProperty(await createUser(server), { cover_key: body.storage_key })
  expect(result.code).toBe('invalid_reference')
})

test('removes an unreferenced file after the grace period', async () => {
  const { body } = await uploadAsNewUser(await createJpeg())
  await runCleanUpAcrossGracePeriod()
  expect(existsSync(server.dependencies.storage.getPath(body.storage_key))).toBe(false)
})

test('keeps a referenced file after the grace period', async () => {
  const { user, body } = await uploadAsNewUser(await createJpeg())
  await createProperty(user, { cover_key: body.storage_key })
  await runCleanUpAcrossGracePeriod()
  expect((await user.get(`/files/${body.storage_key}`)).status).toBe(200)
})
