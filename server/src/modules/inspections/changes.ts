import { and, eq, sql } from 'drizzle-orm'
import Type, { type Static } from 'typebox'
import { CONTENT_TABLES } from '@domain/inspections/enums'
import { MAX_BATCH_SIZE } from '@domain/limits'
import { ApiError } from '@/http/apiError'
import { defineEnum, Id } from '@/http/schemas'
import { listForeignItemIds } from '@/modules/items/references'
import { idempotencyKeys } from '@/modules/writes/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import { authoriseInspectionWrite } from './access'
import { applyChange } from './applyChange'
import { copyDraft, haveEqualValues, loadEditTarget, saveDraft } from './drafts'
import { RowDelete, UPSERT_SCHEMAS, type ChangeResults, type InspectionChange } from './schemas'
import { loadReadableFiles, parseValue, validator } from './validation'

const OPERATION = 'inspection change'

/** What the whole request must satisfy. Each change is validated alone, so one fails no other. */
export const ChangesEnvelope = Type.Object({
  changes: Type.Array(
    Type.Unsafe<{ write_id: string; storage_key?: unknown; item_id?: unknown }>({
      type: 'object',
      required: ['write_id'],
      // `properties` would make the validator remove every other field.
      patternProperties: { '^write_id$': Id, '': true },
    }),
    { maxItems: MAX_BATCH_SIZE },
  ),
})
type UncheckedChange = Static<typeof ChangesEnvelope>['changes'][number]

const ChangeKind = Type.Object({
  table: defineEnum(['inspections', ...CONTENT_TABLES]),
  action: defineEnum(['upsert', 'delete']),
})

function parseChange(change: UncheckedChange): InspectionChange {
  const { table, action } = parseValue(ChangeKind, { ...change }, 'change')
  return parseValue(action === 'delete' ? RowDelete : UPSERT_SCHEMAS[table], change, 'change')
}

function listValidIds(changes: UncheckedChange[], field: 'storage_key' | 'item_id'): string[] {
  return changes.map((change) => change[field]).filter((id) => validator.validate<string>(Id, id))
}

async function listAppliedWriteIds(
  { transaction, user }: WriteContext,
  writeIds: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ key: idempotencyKeys.key })
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.user_id, user.id),
        eq(idempotencyKeys.operation, OPERATION),
        sql`${idempotencyKeys.key} = any(${sql.param(writeIds)})`,
      ),
    )
  return new Set(rows.map(({ key }) => key))
}

async function recordWriteIds(
  { transaction, user, now }: WriteContext,
  writeIds: string[],
): Promise<void> {
  await transaction.execute(sql`
    insert into idempotency_keys (user_id, key, operation, created_at)
    select ${user.id}, unnest(${sql.param(writeIds)}::text[]), ${OPERATION}, ${now}
    on conflict do nothing
  `)
}

export async function applyChanges(
  context: WriteContext,
  inspectionId: string,
  changes: UncheckedChange[],
): Promise<ChangeResults> {
  const inspection = await authoriseInspectionWrite(context, inspectionId)
  const { transaction, user, now } = context
  const target = await loadEditTarget(transaction, inspection)
  const appliedIds = await listAppliedWriteIds(
    context,
    changes.map((change) => change.write_id),
  )
  const itemIds = listValidIds(changes, 'item_id')
  const changeContext = {
    now,
    author: { author_id: user.id, author_name: user.display_name },
    readableFiles: await loadReadableFiles(context, listValidIds(changes, 'storage_key')),
    foreignItemIds: await listForeignItemIds(transaction, inspection.property_id, itemIds),
  }

  const draft = copyDraft(target.stored)
  const newWriteIds: string[] = []
  const results = changes.map((change) => {
    const { write_id } = change
    if (appliedIds.has(write_id)) return { write_id, error: null }
    try {
      applyChange(draft, parseChange(change), changeContext)
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const { statusCode, code, message } = error
      return { write_id, error: { status: statusCode, code, message } }
    }
    appliedIds.add(write_id)
    newWriteIds.push(write_id)
    return { write_id, error: null }
  })

  if (newWriteIds.length === 0) return { results }
  await recordWriteIds(context, newWriteIds)
  const isAlreadySigned =
    target.inspection.status === 'final' && haveEqualValues(draft, target.stored)
  if (!isAlreadySigned) await saveDraft(context, target, draft)
  return { results }
}
