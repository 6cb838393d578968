import type { QueuedWrite, WriteSummary } from './writes'

function isSingleEdit({ method, dependencies }: WriteSummary): boolean {
  const { changedIds, createdIds, barrierIds, isBatched } = dependencies
  return (
    (method === 'PATCH' || isBatched) &&
    changedIds.length === 1 &&
    createdIds.length + barrierIds.length === 0
  )
}

/** An edit can join the previous write if that edits the same record and was never attempted. */
export function canMergeEdits(previous: WriteSummary, next: WriteSummary): boolean {
  return (
    previous.status === 'pending' &&
    previous.attempt_count === 0 &&
    previous.path === next.path &&
    isSingleEdit(previous) &&
    isSingleEdit(next) &&
    previous.dependencies.changedIds[0] === next.dependencies.changedIds[0] &&
    // A new reference could make the earlier edit wait for an upload.
    next.dependencies.referencedIds.every((id) => previous.dependencies.referencedIds.includes(id))
  )
}

export function mergeEdits(previous: QueuedWrite, next: QueuedWrite): QueuedWrite {
  const body = { ...previous.body, ...next.body }
  const fields = Object.assign(
    {},
    ...[...previous.changes, ...next.changes].map((change) => 'fields' in change && change.fields),
  )
  return {
    ...previous,
    body,
    edit_time: next.edit_time,
    changes: next.changes.map((change) => ({ ...change, fields })),
  }
}
