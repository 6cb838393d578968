import { randomUUID } from 'node:crypto'
import type { Queryable } from '@/database/connection'
import { requireFound } from '@/http/apiError'
import { authoriseFileReferences } from '@/modules/files/access'
import { authoriseWrite } from '@/modules/members/access'
import { insertActiveMembership } from '@/modules/members/repository'
import { withdrawPropertyOffers } from '@/modules/members/revocation'
import { deleteScopes } from '@/modules/sync/scopes'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { findProperty, insertProperty, updatePropertyRow } from './repository'
import type { Property, PropertyCreate, PropertyUpdate } from './schemas'

export async function getProperty(
  database: Queryable,
  userId: string,
  id: string,
): Promise<Property> {
  return requireFound(await findProperty(database, userId, id), 'property', id)
}

export async function createProperty(
  context: WriteContext,
  { id = randomUUID(), type = 'house', ...fields }: PropertyCreate,
): Promise<Property> {
  const { transaction, user, now } = context
  const existingProperty = await findProperty(transaction, user.id, id)
  if (existingProperty) return existingProperty

  await authoriseFileReferences(context, [fields.cover_key])
  await insertProperty(transaction, {
    ...fields,
    id,
    type,
    owner_id: user.id,
    created_at: now,
    updated_at: clampEditTime(fields.updated_at, now),
  })
  await insertActiveMembership(transaction, id, user, 'owner', now)
  return getProperty(transaction, user.id, id)
}

export async function updateProperty(
  context: WriteContext,
  id: string,
  fields: PropertyUpdate,
): Promise<Property> {
  await authoriseWrite(context, id, 'edit_property')
  const { transaction, user, now } = context
  const property = await getProperty(transaction, user.id, id)
  const values = {
    ...fields,
    updated_at: resolveEditTime(fields.updated_at, property.updated_at, now),
  }
  await authoriseFileReferences(context, [fields.cover_key])
  await updatePropertyRow(transaction, id, values)
  return { ...property, ...values }
}

export async function deleteProperty(context: WriteContext, id: string): Promise<void> {
  await authoriseWrite(context, id, 'delete_property')
  await withdrawPropertyOffers(context.transaction, id, context.now)
  await deleteScopes(context.transaction, [id])
}
