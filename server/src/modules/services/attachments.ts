import { randomUUID } from 'node:crypto'
import { and, eq, not } from 'drizzle-orm'
import { matchesAnyId } from '@/database/queries'
import { requireFound } from '@/http/apiError'
import { documents } from '@/modules/documents/tables'
import { authoriseWrite } from '@/modules/members/access'
import { clampEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { requireReferences } from './references'
import type { ServiceAttachment, ServiceAttachmentCreate } from './schemas'
import { serviceAttachments, serviceRecords } from './tables'

/** Makes `documentIds` the record's attachments. Rows that stay keep their ids. */
export async function replaceAttachments(
  { transaction, now }: WriteContext,
  record: { id: string; property_id: string },
  documentIds: string[],
): Promise<void> {
  await requireReferences(transaction, record.property_id, {
    table: documents,
    field: 'document_ids',
    ids: documentIds,
  })
  await transaction
    .delete(serviceAttachments)
    .where(
      and(
        eq(serviceAttachments.service_record_id, record.id),
        not(matchesAnyId(serviceAttachments.document_id, documentIds)),
      ),
    )
  if (documentIds.length === 0) return
  const rows = documentIds.map((documentId) => ({
    id: randomUUID(),
    property_id: record.property_id,
    service_record_id: record.id,
    document_id: documentId,
    updated_at: now,
  }))
  await transaction.insert(serviceAttachments).values(rows).onConflictDoNothing()
}

export async function createAttachment(
  context: WriteContext,
  propertyId: string,
  { id = randomUUID(), ...fields }: ServiceAttachmentCreate,
): Promise<ServiceAttachment> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const { transaction, now } = context
  await requireReferences(transaction, propertyId, {
    table: serviceRecords,
    field: 'service_record_id',
    ids: [fields.service_record_id],
  })
  await requireReferences(transaction, propertyId, {
    table: documents,
    field: 'document_id',
    ids: [fields.document_id],
  })

  // Two devices can attach the same document under different ids. The later row replaces the
  // earlier one, whose tombstone then leaves both devices with the same single row.
  await transaction
    .delete(serviceAttachments)
    .where(
      and(
        eq(serviceAttachments.service_record_id, fields.service_record_id),
        eq(serviceAttachments.document_id, fields.document_id),
      ),
    )
  const attachment = {
    ...fields,
    id,
    property_id: propertyId,
    updated_at: clampEditTime(fields.updated_at, now),
  }
  await transaction.insert(serviceAttachments).values(attachment)
  return attachment
}

/** The document stays in the property. */
export async function deleteAttachment(
  context: WriteContext,
  propertyId: string,
  id: string,
): Promise<void> {
  await authoriseWrite(context, propertyId, 'edit_records')
  const [attachment] = await context.transaction
    .delete(serviceAttachments)
    .where(and(eq(serviceAttachments.property_id, propertyId), eq(serviceAttachments.id, id)))
    .returning()
  requireFound(attachment, 'service attachment', id)
}
