import sharp from 'sharp'
import { buildTemplateContent } from '@domain/inspections/drafts'
import { createId } from '@/lib/ids'
import { getCurrentInstant } from '@/sync/account'
import { addPhoto } from '../../src/features/inspections/mutations/photos'
import { createProperty } from '../../src/features/properties/mutations'
import { createDraft } from '../../src/features/reports/draftMutations'
import { finaliseReport } from '../../src/features/reports/finalMutations'
import { loadReportRecord } from '../../src/features/reports/queries'

const PHOTO_SIZE = { width: 8, height: 8 }
export const photoBytes = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer()

export async function savePhoto({ account, fileSystem }) {
  return account.files.save(await fileSystem.writeTemporary(await photoBytes, 'photo.jpg'))
}

/** Resolves to the property. */
export async function addProperty({ account }, name = 'Alder House') {
  const fields = { name, type: 'house', address: null, notes: null, cover_key: null }
  return account.database.find('properties', await createProperty(account, fields))
}

/** Resolves to the inspection, which has one room with two entries. */
export async function addDraft({ account }, property, title = 'Move-in') {
  const id = await createDraft(account, {
    propertyId: property.id,
    details: {
      template: 'move_in',
      title,
      date: '2026-01-05',
      inspector_name: null,
      attendees: [],
      currency: 'GBP',
    },
    content: buildTemplateContent([{ name: 'Hall', elements: ['Door', 'Floor'] }], createId),
  })
  return account.database.find('inspections', id)
}

/** Resolves to the photo's storage key. */
export async function addEntryPhoto(device, draft, entry) {
  const { storageKey, sha256 } = await savePhoto(device)
  await addPhoto(device.account, draft, {
    ...PHOTO_SIZE,
    parent_id: entry.id,
    storage_key: storageKey,
    sha256,
    source: 'camera',
    captured_at: null,
    author_name: null,
  })
  return storageKey
}

/** Resolves to the signed text and its hash. */
export async function signDraft({ account, fileSystem }, draft, name = 'Robin Hale') {
  const { snapshot } = await loadReportRecord(account.database, draft.id)
  const signature = { path: 'M0 0L9 9', width: 10, height: 10 }
  const signer = { name, role: 'inspector', signature, signed_at: getCurrentInstant(account) }
  return finaliseReport(account, fileSystem, snapshot, [signer])
}
