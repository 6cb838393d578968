import { PERMISSIONS } from '@domain/properties'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, deleteRecord, pickChangedFields, updateRecord } from '@/sync/writes'

type Property = Schemas['Property']
export type PropertyFields = Pick<Property, 'name' | 'type' | 'address' | 'notes' | 'cover_key'>

export async function createProperty(account: Account, fields: PropertyFields): Promise<string> {
  const id = createId()
  await account.outbox.enqueue({
    description: t('properties.writes.create', { name: fields.name }),
    method: 'POST',
    path: '/properties',
    body: { id, ...fields },
    changes: [
      createRecord('properties', {
        ...fields,
        id,
        owner_id: account.userId,
        role: 'owner',
        permissions: [...PERMISSIONS],
        created_at: getCurrentInstant(account),
      }),
    ],
  })
  return id
}

/** `property` is the version that the form started from, so a colleague's other edits survive. */
export async function updateProperty(
  account: Account,
  property: Property,
  fields: Partial<PropertyFields>,
): Promise<void> {
  const changedFields = pickChangedFields(property, fields)
  if (Object.keys(changedFields).length === 0) return
  await account.outbox.enqueue({
    description: t('properties.writes.update', { name: property.name }),
    method: 'PATCH',
    path: `/properties/${property.id}`,
    body: changedFields,
    changes: [updateRecord('properties', property.id, changedFields)],
  })
}

/** The property's other records leave the device with the pull that follows. */
export function deleteProperty(account: Account, property: Property): Promise<void> {
  return account.outbox.enqueue({
    description: t('properties.writes.delete', { name: property.name }),
    method: 'DELETE',
    path: `/properties/${property.id}`,
    changes: [deleteRecord('properties', property.id)],
  })
}
