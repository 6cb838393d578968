import { DEFAULT_CATEGORY_NAMES } from '@domain/inventory'
import type { Queryable } from '@/database/connection'
import { createInvalidReferenceError } from '@/http/apiError'
import { lockScopes } from '@/modules/sync/scopes'
import type { WriteContext } from '@/modules/writes/transaction'
import { insertLabelNames, lockLabel, lockLabelsByName } from './repository'
import type { LabelRecord } from './schemas'
import { categories, type LabelTable } from './tables'

export function insertDefaultCategories(
  transaction: Queryable,
  userId: string,
  now: string,
): Promise<void> {
  return insertLabelNames(transaction, categories, userId, DEFAULT_CATEGORY_NAMES, now)
}

/**
 * Matches `names` into the caller's list, ignoring letter case and surrounding spaces, and creates
 * the missing labels, in at most four statements. The result is keyed by the names as given; null
 * and blank names have no entry.
 */
export async function resolveLabelNames(
  { transaction, user, now }: WriteContext,
  table: LabelTable,
  names: readonly (string | null | undefined)[],
): Promise<Map<string, LabelRecord>> {
  const givenNames = [...new Set(names)].flatMap((name) => (name?.trim() ? [name] : []))
  if (givenNames.length === 0) return new Map()

  const trimmedNames = givenNames.map((name) => name.trim())
  let labels = await lockLabelsByName(transaction, table, user.id, trimmedNames)
  if (trimmedNames.some((name) => !labels.has(name))) {
    await lockScopes(transaction, [user.id])
    await insertLabelNames(transaction, table, user.id, trimmedNames, now)
    labels = await lockLabelsByName(transaction, table, user.id, trimmedNames)
  }
  return new Map(
    givenNames.flatMap((name) => {
      const label = labels.get(name.trim())
      return label ? [[name, label]] : []
    }),
  )
}

interface LabelReference {
  /** The name of the request field that holds `id`. */
  idField: string
  id: string | null | undefined
  name: string | null | undefined
}

/** An id takes precedence over a name. Returns null to clear the label, undefined to keep it. */
export async function resolveLabelReference(
  context: WriteContext,
  table: LabelTable,
  { idField, id, name }: LabelReference,
): Promise<LabelRecord | null | undefined> {
  if (id) {
    const label = await lockLabel(context.transaction, table, context.user.id, id)
    if (!label) throw createInvalidReferenceError(idField, id)
    return label
  }
  if (name) return (await resolveLabelNames(context, table, [name])).get(name)
  return id === null || name === null ? null : undefined
}
