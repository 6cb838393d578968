import { readFile, writeFile } from 'node:fs/promises'
import { expect, test } from 'vitest'
import {
  buildPhotoChange,
  createOwnedDraft,
  finaliseDraft,
  sendChanges,
} from '../support/inspections'
import { createLink, createVisitor } from '../support/reviews'
import { setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

async function createHeicReview() {
  const { owner, id, sofa } = await createOwnedDraft(server)
  const bytes = await readFile(new URL('../fixtures/receipt.heic', import.meta.url))
  const { storage_key, sha256 } = (await owner.upload(bytes)).body
  await sendChanges(owner, id, [await buildPhotoChange(owner, sofa, { storage_key, sha256 })])
  await finaliseDraft(owner, id)
  const visitor = createVisitor(server, (await createLink(owner, id)).body.path)
  return {
    storagePath: server.dependencies.storage.getPath(storage_key),
    getPhoto: () => visitor.get(`/files/${storage_key}`),
  }
}

test('sends a HEIC photo as a JPEG', async () => {
  const { getPhoto } = await createHeicReview()
  expect((await getPhoto()).headers['content-type']).toBe('image/jpeg')
})

test('answers 422 for a HEIC photo that cannot be decoded', async () => {
  const { getPhoto, storagePath } = await createHeicReview()
  await writeFile(storagePath, 'corrupt')
  expect((await getPhoto()).status).toBe(422)
})
