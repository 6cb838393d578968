import { isDeepStrictEqual } from 'node:util'
import { listRows } from '@domain/inspections/rows'
import { indexById } from '@domain/arrays'
import type { PositionedRow } from '@domain/inspections/types'
import type { Draft } from './drafts'

/** `base`, with the rows and details in which `edited` differs from `signed`. */
export function mergeEdits(base: Draft, edited: Draft, signed: Draft): Draft {
  const signedRows = indexById(listRows(signed.content))
  const isEdited = (row: PositionedRow): boolean => !isDeepStrictEqual(row, signedRows.get(row.id))
  const mergeRows = <Row extends PositionedRow>(baseRows: Row[], editedRows: Row[]): Row[] => [
    ...indexById([...baseRows, ...editedRows.filter(isEdited)]).values(),
  ]
  const editedIds = new Set(
    listRows(edited.content)
      .filter(isEdited)
      .map(({ id }) => id),
  )
  const hasEditedDetails = !isDeepStrictEqual(edited.details, signed.details)
  const { details, detailsEditTime } = hasEditedDetails ? edited : base
  return {
    details,
    detailsEditTime,
    content: {
      rooms: mergeRows(base.content.rooms, edited.content.rooms),
      entries: mergeRows(base.content.entries, edited.content.entries),
      checks: mergeRows(base.content.checks, edited.content.checks),
      photos: mergeRows(base.content.photos, edited.content.photos),
    },
    editTimes: new Map([
      ...base.editTimes,
      ...[...edited.editTimes].filter(([id]) => editedIds.has(id)),
    ]),
  }
}
