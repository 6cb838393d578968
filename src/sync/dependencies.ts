import { MAX_BATCH_SIZE } from '@domain/limits'
import { extractIds } from '@/lib/ids'
import type { LocalChange, Write, WriteDependencies, WriteSummary } from './writes'

export function deriveDependencies(write: Write): WriteDependencies {
  const listIds = (action: LocalChange['action']): string[] =>
    write.changes.filter((change) => change.action === action).map(({ id }) => id)
  // A report's snapshot takes the id of its inspection, which exists whether or not it is accepted.
  const updatedIds = new Set(listIds('update'))
  return {
    changedIds: write.changes.map(({ id }) => id),
    createdIds: listIds('create').filter((id) => !updatedIds.has(id)),
    referencedIds: extractIds(`${write.path} ${JSON.stringify(write.body)}`),
    barrierIds: write.barrierId ? [write.barrierId] : listIds('delete'),
    isBatched: write.isBatched ?? false,
    isSelfContained: write.isSelfContained ?? false,
  }
}

function containsAny(ids: ReadonlySet<string>, candidates: string[]): boolean {
  return candidates.some((id) => ids.has(id))
}

function addAll(ids: Set<string>, additions: string[]): void {
  for (const id of additions) ids.add(id)
}

/** The writes that change or refer to a record created by a root write, directly or not. */
export function findDependants<Summary extends WriteSummary>(
  writes: Summary[],
  isRoot: (write: Summary) => boolean,
): Summary[] {
  const missingIds = new Set<string>()
  const dependants: Summary[] = []
  for (const write of writes) {
    const { changedIds, createdIds, referencedIds, isSelfContained } = write.dependencies
    const isDependant =
      write.status !== 'sent' &&
      !isSelfContained &&
      containsAny(missingIds, [...changedIds, ...referencedIds])
    if (isRoot(write) || isDependant) addAll(missingIds, createdIds)
    if (!isRoot(write) && isDependant) dependants.push(write)
  }
  return dependants
}

/** The refused writes and those that wait for one of them. Neither kind is sent or shown. */
export function findWithheldIds(writes: WriteSummary[]): Set<string> {
  const isRefused = (write: WriteSummary): boolean => write.status === 'refused'
  return new Set(
    [...writes.filter(isRefused), ...findDependants(writes, isRefused)].map(({ id }) => id),
  )
}

/**
 * The writes of the next request: the first write that waits for nothing, with the later ones that
 * can share its batch. `writes` is every unsent write, in queue order.
 */
export function selectNextWrites(
  writes: WriteSummary[],
  pendingUploadIds: ReadonlySet<string>,
  isDeferred: (writeId: string) => boolean,
): WriteSummary[] {
  const withheldIds = findWithheldIds(writes)
  const unsentChangedIds = new Set<string>()
  const unsentReferencedIds = new Set<string>()
  const unavailableIds = new Set(pendingUploadIds)
  const selectedWrites: WriteSummary[] = []

  for (const write of writes.filter(({ id }) => !withheldIds.has(id))) {
    const { changedIds, createdIds, referencedIds, barrierIds, isBatched } = write.dependencies
    const [firstWrite] = selectedWrites
    const isReady =
      write.status === 'pending' &&
      !isDeferred(write.id) &&
      !containsAny(unsentChangedIds, changedIds) &&
      !containsAny(unavailableIds, referencedIds) &&
      !containsAny(unsentReferencedIds, barrierIds)

    if (isReady && (!firstWrite || (isBatched && write.path === firstWrite.path))) {
      selectedWrites.push(write)
      if (!isBatched || selectedWrites.length === MAX_BATCH_SIZE) break
    } else {
      addAll(unsentChangedIds, changedIds)
      addAll(unsentReferencedIds, referencedIds)
      addAll(unavailableIds, [...createdIds, ...barrierIds])
    }
  }
  return selectedWrites
}
