import { randomUUID } from 'node:crypto'
import { and, getTableColumns, inArray, sql, type Column, type SQL } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { listUsersByIds } from '@/modules/accounts/repository'
import { documentLinks, documents } from '@/modules/documents/tables'
import { items } from '@/modules/items/tables'
import { insertActiveMembership } from '@/modules/members/repository'
import { upsertPreference } from '@/modules/preferences/repository'
import { createProperty, getProperty } from '@/modules/properties/service'
import { serviceAttachments, serviceRecords, serviceSchedules } from '@/modules/services/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import { adoptLabels } from './labels'
import { belongsToTransferredItem, isTransferredDocument, isTransferredItem } from './repository'
import type { Handover } from './schemas'

/** The columns that hold the id of a row that is copied too. */
const COPIED_ID_COLUMNS = ['id', 'item_id', 'document_id', 'schedule_id', 'service_record_id']

/**
 * The copy's id is a version 8 UUID hashed from the new property's id and the original's id, so
 * each table is copied by one statement with no table of id pairs. Null stays null.
 */
function deriveCopyId(propertyId: string, originalId: Column): SQL {
  const digest = sql`sha256(uuid_send(${propertyId}::uuid) || uuid_send(${originalId}))`
  const hex = sql`left(encode(${digest}, 'hex'), 32)`
  return sql`overlay(overlay(${hex} placing '8' from 13) placing '8' from 17)::uuid`
}

async function copyRows(
  transaction: Queryable,
  propertyId: string,
  replacements: Record<string, SQL>,
  table: PgTable,
  condition: SQL | undefined,
): Promise<void> {
  const columns = Object.values(getTableColumns(table)).filter((column) => !column.generated)
  const names = columns.map((column) => sql.identifier(column.name))
  const values = columns.map((column) => {
    if (COPIED_ID_COLUMNS.includes(column.name)) return deriveCopyId(propertyId, column)
    return replacements[column.name] ?? column
  })
  await transaction.execute(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select ${sql.join(values, sql`, `)} from ${table} where ${condition}
  `)
}

/** Copies the selected records into a new property of the recipient, and returns its id. */
export async function copySelection(context: WriteContext, handover: Handover): Promise<string> {
  const { transaction, now } = context
  const sender = getSingleRow(await listUsersByIds(transaction, [handover.from_user]))
  const { name, type, address } = await getProperty(transaction, sender.id, handover.property_id)
  const propertyId = randomUUID()
  await createProperty(context, { id: propertyId, name, type, address })
  await insertActiveMembership(transaction, propertyId, sender, 'viewer', now)
  // The sender's original already raises the same warranty and service alerts.
  await upsertPreference(transaction, {
    user_id: sender.id,
    property_id: propertyId,
    muted: true,
    updated_at: now,
  })

  const isTransferredService = belongsToTransferredItem(handover, serviceRecords)
  const transferredServiceIds = transaction
    .select({ id: serviceRecords.id })
    .from(serviceRecords)
    .where(isTransferredService)
  const isTransferredLink = and(
    belongsToTransferredItem(handover, documentLinks),
    matchesAnyId(documentLinks.document_id, handover.document_ids),
  )
  const isTransferredAttachment = and(
    inArray(serviceAttachments.service_record_id, transferredServiceIds),
    matchesAnyId(serviceAttachments.document_id, handover.document_ids),
  )

  // The sender stands in for every author, so that the copy names no other member.
  const replacements = {
    property_id: sql`${propertyId}`,
    created_by: sql`${sender.id}`,
    uploaded_by: sql`${sender.id}`,
    ...(await adoptLabels(context, isTransferredItem(handover))),
  }

  // In foreign key order.
  const sources: [PgTable, SQL | undefined][] = [
    [items, isTransferredItem(handover)],
    [documents, isTransferredDocument(handover)],
    [documentLinks, isTransferredLink],
    [serviceSchedules, belongsToTransferredItem(handover, serviceSchedules)],
    [serviceRecords, isTransferredService],
    [serviceAttachments, isTransferredAttachment],
  ]
  for (const [table, condition] of sources) {
    await copyRows(transaction, propertyId, replacements, table, condition)
  }
  return propertyId
}
