import { buildDraft } from '@test/builders/drafts'
import { openTestAccount } from '@test/testAccount'
import { MAX_ENTRIES_PER_REPORT } from '@domain/limits'
import { listWrites } from '@/sync/outboxRows'
import { loadDraftRows } from '../../reports/queries'
import { listInspections } from '../queries'
import { deleteDraft } from './drafts'
import { movePhoto } from './photos'
import { addEntry, deleteRow, duplicateEntry, duplicateRoom, updateRow } from './rows'

test('duplicates a room with unrated entries, after the original', async () => {
  const { draft, rooms, entries, records } = buildDraft()
  entries[0].condition = 'damaged'
  const { account } = await openTestAccount(records)
  const copy = await duplicateRoom(account, draft, rooms[0])
  expect(copy).toMatchObject({ name: 'Living room 2', position: 0.5 })
  expect(
    await account.database.list('inspection_entries', 'where room_id = ? order by position', [
      copy.id,
    ]),
  ).toMatchObject(['Walls', 'Floor', 'Sofa'].map((element) => ({ element, condition: null })))
})

test('does not compare a duplicated entry with the earlier report', async () => {
  const { draft, entries, records } = buildDraft()
  const { account } = await openTestAccount(records)
  await duplicateEntry(account, draft, { ...entries[0], baseline_id: entries[1].id })
  const [{ body }] = await listWrites(account.database)
  expect(body).toMatchObject({ element: 'Walls 2', baseline_id: null })
})

test('names the photos that a deleted room takes with it', async () => {
  const { draft, rooms, entries, records, addPhotos } = buildDraft()
  const photos = [...addPhotos(rooms[0], 1), ...addPhotos(entries[0], 1)]
  addPhotos(rooms[1], 1)
  const { account } = await openTestAccount(records)
  await deleteRow(account, draft, 'inspection_rooms', rooms[0])
  const [{ body }] = await listWrites(account.database)
  expect(body.photo_ids).toEqual(photos.map(({ id }) => id))
})

test('removes the rows of a deleted draft from the device', async () => {
  const { draft, entries, records, addPhotos } = buildDraft()
  addPhotos(entries[0], 1)
  const { account } = await openTestAccount(records)
  await deleteDraft(account, draft)
  expect(await loadDraftRows(account.database, draft.id)).toEqual({
    rooms: [],
    entries: [],
    checks: [],
    photos: [],
  })
})

test('refuses to move a photo to an entry that has 10', async () => {
  const { draft, entries, records, addPhotos } = buildDraft()
  const [photo] = addPhotos(entries[0], 1)
  addPhotos(entries[1], 10)
  const { account } = await openTestAccount(records)
  await expect(movePhoto(account, draft, photo, entries[1].id)).rejects.toMatchObject({
    code: 'too_many_photos',
  })
})

test('refuses an entry beyond the limit of a report', async () => {
  const elements = Array(MAX_ENTRIES_PER_REPORT).fill('Shelf')
  const { draft, rooms, records } = buildDraft({ rooms: [{ name: 'Store', elements }] })
  const { account } = await openTestAccount(records)
  await expect(
    addEntry(account, draft, { room_id: rooms[0].id, element: 'Door' }),
  ).rejects.toMatchObject({ code: 'report_too_large' })
})

test('queues successive edits of one entry as one write', async () => {
  const { draft, entries, records } = buildDraft()
  const { account } = await openTestAccount(records)
  for (const fields of [{ condition: 'poor' }, { note: 'Sc' }, { note: 'Scuffed' }]) {
    await updateRow(account, draft, 'inspection_entries', entries[0], fields)
  }
  expect(await listWrites(account.database)).toMatchObject([
    { body: { condition: 'poor', note: 'Scuffed' } },
  ])
})

test('counts no continuation in the progress of a listed draft', async () => {
  const { entries, records } = buildDraft()
  entries[0].is_missing = true
  entries[1].continues_id = entries[0].id
  const { account } = await openTestAccount(records)
  expect(await listInspections(account.database, null, 10)).toMatchObject([
    { checkedCount: 1, entryCount: 3 },
  ])
})
