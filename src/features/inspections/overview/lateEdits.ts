import { formatEntryTitle } from '@domain/inspections/descriptions'
import { buildOutline, type Outline } from '@domain/inspections/outline'
import { createCheck, createEntry, createPhoto, createRoom } from '@domain/inspections/rows'
import type { Photo, ReportContent } from '@domain/inspections/types'

export interface LateEdit {
  id: string
  name: string
  kind: 'added' | 'edited' | 'deleted'
}

/** Each room, entry and check by id, with its values and photos as comparable text. */
function describeRows(outline: Outline): Map<string, { name: string; values: string }> {
  const describeRow = (name: string, row: { id: string }, photos: Photo[]) =>
    [row.id, { name, values: JSON.stringify([row, photos.map(createPhoto)]) }] as const
  const checks = [...outline.meters, ...outline.keys, ...outline.alarms]
  return new Map([
    ...outline.rooms.flatMap(({ room, photos, entries }) => [
      describeRow(room.name, createRoom(room), photos),
      ...entries.map((item) =>
        describeRow(formatEntryTitle(item), createEntry(item.entry), item.photos),
      ),
    ]),
    ...checks.map(({ check, photos }) => describeRow(check.name, createCheck(check), photos)),
  ])
}

/** How a draft differs from `signedContent`. A draft that holds late edits keeps that report's ids. */
export function listLateEdits(outline: Outline, signedContent: ReportContent): LateEdit[] {
  const draftRows = describeRows(outline)
  const signedRows = describeRows(buildOutline({ ...signedContent, baseline: null }))
  const edits: LateEdit[] = []
  for (const [id, { name, values }] of draftRows) {
    const signedRow = signedRows.get(id)
    if (signedRow?.values !== values) edits.push({ id, name, kind: signedRow ? 'edited' : 'added' })
  }
  for (const [id, { name }] of signedRows) {
    if (!draftRows.has(id)) edits.push({ id, name, kind: 'deleted' })
  }
  return edits
}
