import assert from 'node:assert/strict'
import { groupBy } from '@domain/arrays'
import { listWrites } from '@/sync/outboxRows'
import { listProblems } from '../src/features/sync-status/queries'

/** The value that identifies a created record among the others of its parent. */
const IDENTITIES = {
  items: (item) => `${item.property_id} ${item.name}`,
  documents: (document) => `${document.property_id} ${document.title}`,
  service_records: (record) => `${record.property_id} ${record.title}`,
  handovers: (handover) => handover.message,
  inspection_snapshots: (snapshot) => snapshot.content_hash,
  inspection_entries: (entry) => `${entry.inspection_id} ${entry.element}`,
  inspection_photos: (photo) => `${photo.inspection_id} ${photo.storage_key}`,
  inspections: (inspection) => (inspection.supersedes_id ? inspection.id : inspection.title),
}

/** These rows are deleted and inserted again when a report is signed or corrected. */
const REINSERTED_TABLES = ['inspections', 'inspection_entries', 'inspection_photos']

export function listProblemWrites(problem) {
  return [...problem.writes, ...problem.dependants]
}

async function listShownWrites(device) {
  return (await listProblems(device.account.database)).flatMap(listProblemWrites)
}

/** The writes that are neither confirmed nor shown on the Sync screen as a problem. */
export async function listUnsettledWrites(device) {
  const shownIds = new Set((await listShownWrites(device)).map(({ id }) => id))
  return (await listWrites(device.account.database)).filter(({ id }) => !shownIds.has(id))
}

export function assertNoDuplicates(history) {
  const inserts = history.filter(({ operation }) => operation === 'INSERT')
  const idsByIdentity = new Map()
  for (const { table_name: table, record } of inserts) {
    const identity = `${table} ${IDENTITIES[table]?.(record) ?? record.id}`
    const earlierId = idsByIdentity.get(identity)
    const isReinsert = earlierId === record.id && REINSERTED_TABLES.includes(table)
    assert.ok(!earlierId || isReinsert, `${identity} was inserted twice`)
    idsByIdentity.set(identity, record.id)
  }

  const receivedIds = history.map(({ record }) => record.received_property_id)
  const propertiesByName = groupBy(
    inserts.filter(
      ({ table_name, record }) => table_name === 'properties' && !receivedIds.includes(record.id),
    ),
    ({ record }) => record.name,
  )
  for (const [name, { length }] of propertiesByName)
    assert.equal(length, 1, `${name} is duplicated`)
}

/** A value that comes back after a later one means that a repeated request was applied again. */
export function assertNoRepeatedEdits(history) {
  for (const [id, versions] of groupBy(history, ({ record }) => record.id)) {
    const values = versions.map(({ record }) => record.notes).filter(Boolean)
    const changedValues = values.filter((value, index) => value !== values[index - 1])
    assert.deepEqual(changedValues, [...new Set(values)], `An edit of ${id} was applied twice`)
  }
}

/** A photo that reached the server stays in a draft or a signed report until someone deletes it. */
export function assertPhotosSurvive(history, devices) {
  const deletedIds = new Set(
    devices.flatMap(({ intents }) =>
      intents.filter(({ isDelete }) => isDelete).map(({ id }) => id),
    ),
  )
  const latestVersions = new Map(
    history.map((row) => [`${row.table_name} ${row.record.id}`, row.record]),
  )
  const currentText = JSON.stringify(
    [...latestVersions.values()].filter((record) => !record.is_deleted),
  )
  const photos = history.filter(({ table_name }) => table_name === 'inspection_photos')
  for (const [storageKey, versions] of groupBy(photos, ({ record }) => record.storage_key)) {
    const isDeleted = versions.some(({ record }) =>
      [record.parent_id, record.inspection_id, record.property_id].some((id) => deletedIds.has(id)),
    )
    assert.ok(isDeleted || currentText.includes(storageKey), `Photo ${storageKey} was lost`)
  }
}

function isApplied({ id, token, fields }, history) {
  if (!fields) return history.some(({ text }) => text.includes(token))
  return history.some(
    ({ record }) =>
      record.id === id && Object.entries(fields).every(([name, value]) => record[name] === value),
  )
}

/** Two writes that share a request, or that the outbox merged, leave only the later one's value. */
function isOverwrittenBy(intent, laterIntent) {
  if (laterIntent.isDelete) return [intent.id, intent.parentId].includes(laterIntent.id)
  return laterIntent.id === intent.id && laterIntent.actionName === intent.actionName
}

/**
 * Every intent was applied, overwritten by a later one or by "Apply again", or shown as refused.
 * `notFoundPaths` holds the deletes that the server answered with 404, which count as done.
 */
export async function assertIntentsAccountedFor(device, history, notFoundPaths) {
  const textHistory = history.map(({ record }) => ({ record, text: JSON.stringify(record) }))
  const shownText = [...(await listShownWrites(device)), ...device.discardedWrites]
    .map(({ path, body }) => `${path} ${JSON.stringify(body)}`)
    .join('\n')

  device.intents.forEach((intent, index) => {
    const hasNoTarget =
      intent.isDelete &&
      (notFoundPaths.some((path) => path.endsWith(intent.id)) ||
        !history.some(({ record }) => record.id === intent.id))
    const isAccountedFor =
      isApplied(intent, textHistory) ||
      hasNoTarget ||
      shownText.includes(intent.token) ||
      device.retriedWrites.some(
        ({ dependencies }) => dependencies.isBatched && dependencies.changedIds.includes(intent.id),
      ) ||
      device.intents.slice(index + 1).some((laterIntent) => isOverwrittenBy(intent, laterIntent))
    assert.ok(isAccountedFor, `${device.name} lost ${JSON.stringify(intent)}`)
  })
}

/** "Someone changed this after you did" must never be the result of the device's own writes. */
export async function assertNoFalseConflicts(device, otherDevices, history) {
  const otherIntents = otherDevices.flatMap(({ intents }) => intents)
  const hasHandover = history.some(({ record }) => record.received_property_id)
  const hasSecondSnapshot = history.some(
    ({ table_name, record }) =>
      table_name === 'inspection_snapshots' && record.id !== record.inspection_id,
  )
  const otherIds = new Set(otherIntents.map(({ id }) => id))
  const writes = [
    ...(await listShownWrites(device)),
    ...device.discardedWrites,
    ...device.retriedWrites,
  ]
  for (const write of writes.filter(({ error_code }) => error_code === 'stale_write')) {
    // Accepting a handover changes the property's memberships.
    if (hasHandover && write.path.includes('/members/')) continue
    // A snapshot that is signed second writes its details to the correction.
    const isContested =
      write.dependencies.changedIds.some((id) => otherIds.has(id)) ||
      (write.body.table === 'inspections' && hasSecondSnapshot)
    assert.ok(isContested, `${device.name} has a false conflict: ${write.description}`)
  }
}
