import type { ContentTable } from '@domain/inspections/enums'
import {
  createCheck,
  createEntry,
  createRoom,
  getNextPosition,
  listDescendants,
  sortByPosition,
  type CheckFields,
  type EntryFields,
} from '@domain/inspections/rows'
import type { Entry, ReportContent, Room, TemplateRoom } from '@domain/inspections/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import type { Account } from '@/sync/account'
import { deleteRecord } from '@/sync/writes'
import { assertWithinLimits } from '../../reports/draftMutations'
import { loadDraftRows } from '../../reports/queries'
import { computeMove, getPositionAfter, getUniqueName, type RatingEdit } from '../editingRules'
import {
  buildChangeWrite,
  buildCreateWrite,
  buildUpdateWrite,
  getRowName,
  listDeleteChanges,
  type ContentRow,
  type Draft,
} from './changeWrites'

async function insertRows(
  account: Account,
  draft: Draft,
  content: ReportContent,
  { rooms = [], entries = [], checks = [] }: Partial<Omit<ReportContent, 'photos'>>,
): Promise<void> {
  assertWithinLimits({
    rooms: [...content.rooms, ...rooms],
    entries: [...content.entries, ...entries],
    checks: [...content.checks, ...checks],
    photos: content.photos,
  })
  await account.outbox.enqueue(
    ...rooms.map((room) => buildCreateWrite(draft, 'inspection_rooms', room)),
    ...entries.map((entry) => buildCreateWrite(draft, 'inspection_entries', entry)),
    ...checks.map((check) => buildCreateWrite(draft, 'inspection_checks', check)),
  )
}

async function insertRoom(
  account: Account,
  draft: Draft,
  content: ReportContent,
  { name, elements, position }: TemplateRoom & { position: number },
): Promise<Room> {
  const usedNames = content.rooms.map((room) => room.name)
  const room = createRoom({ id: createId(), name: getUniqueName(name, usedNames), position })
  const entries = elements.map((element, index) =>
    createEntry({ id: createId(), room_id: room.id, element, position: index }),
  )
  await insertRows(account, draft, content, { rooms: [room], entries })
  return room
}

function listRoomEntries(content: ReportContent, roomId: string): Entry[] {
  return sortByPosition(
    content.entries.filter((entry) => entry.room_id === roomId && entry.continues_id === null),
  )
}

export async function addRoom(account: Account, draft: Draft, preset: TemplateRoom): Promise<Room> {
  const content = await loadDraftRows(account.database, draft.id)
  return insertRoom(account, draft, content, {
    ...preset,
    position: getNextPosition(content.rooms),
  })
}

/** Ratings, notes and photos are evidence about the original, so a copy has none. */
export async function duplicateRoom(account: Account, draft: Draft, room: Room): Promise<Room> {
  const content = await loadDraftRows(account.database, draft.id)
  return insertRoom(account, draft, content, {
    name: room.name,
    elements: listRoomEntries(content, room.id).map((entry) => entry.element),
    position: getPositionAfter(sortByPosition(content.rooms), room),
  })
}

export async function addEntry(
  account: Account,
  draft: Draft,
  fields: Omit<EntryFields, 'id'>,
): Promise<void> {
  const content = await loadDraftRows(account.database, draft.id)
  const position = getNextPosition(listRoomEntries(content, fields.room_id))
  const entry = createEntry({ ...fields, id: createId(), position })
  await insertRows(account, draft, content, { entries: [entry] })
}

export async function duplicateEntry(account: Account, draft: Draft, entry: Entry): Promise<void> {
  const content = await loadDraftRows(account.database, draft.id)
  const siblings = listRoomEntries(content, entry.room_id)
  const copy = createEntry({
    id: createId(),
    room_id: entry.room_id,
    element: getUniqueName(
      entry.element,
      siblings.map(({ element }) => element),
    ),
    position: getPositionAfter(siblings, entry),
  })
  await insertRows(account, draft, content, { entries: [copy] })
}

export async function addCheck(
  account: Account,
  draft: Draft,
  fields: Omit<CheckFields, 'id'>,
): Promise<void> {
  const content = await loadDraftRows(account.database, draft.id)
  const name = getUniqueName(
    fields.name,
    content.checks.map((check) => check.name),
  )
  const position = getNextPosition(content.checks)
  const check = createCheck({ ...fields, id: createId(), name, position })
  await insertRows(account, draft, content, { checks: [check] })
}

export function updateRow<Table extends ContentTable>(
  account: Account,
  draft: Draft,
  table: Table,
  row: ContentRow<Table>,
  fields: Partial<ContentRow<Table>>,
): Promise<void> {
  return account.outbox.enqueue(buildUpdateWrite(draft, table, row, fields))
}

export function rateEntries(account: Account, draft: Draft, edits: RatingEdit[]): Promise<void> {
  return account.outbox.enqueue(
    ...edits.map(({ entry, rating }) =>
      buildUpdateWrite(draft, 'inspection_entries', entry, rating),
    ),
  )
}

export function moveRow(
  account: Account,
  draft: Draft,
  table: 'inspection_rooms' | 'inspection_entries',
  { siblings, row, index }: { siblings: (Room | Entry)[]; row: Room | Entry; index: number },
): Promise<void> {
  return account.outbox.enqueue(
    ...computeMove(siblings, row, index).map((movedRow) =>
      buildUpdateWrite(draft, table, movedRow, { position: movedRow.position }),
    ),
  )
}

/** The request names the photos that this device has, so that a colleague's others survive. */
export async function deleteRow<Table extends ContentTable>(
  account: Account,
  draft: Draft,
  table: Table,
  row: ContentRow<Table>,
): Promise<void> {
  const descendants = listDescendants(await loadDraftRows(account.database, draft.id), row.id)
  const photoIds = descendants.photos.map(({ id }) => id)
  await account.outbox.enqueue(
    buildChangeWrite(draft, {
      description: t('inspections.writes.delete', { name: getRowName(row), title: draft.title }),
      body: { action: 'delete', table, id: row.id, photo_ids: photoIds },
      changes: [deleteRecord(table, row.id), ...listDeleteChanges(descendants)],
    }),
  )
}
