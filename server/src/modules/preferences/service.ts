import { resolveLabelReference } from '@/modules/labels/resolution'
import { propertyGroups } from '@/modules/labels/tables'
import { authoriseRead } from '@/modules/members/access'
import { lockScopes } from '@/modules/sync/scopes'
import { clampEditTime, resolveEditTime } from '@/modules/writes/editTime'
import type { WriteContext } from '@/modules/writes/transaction'
import { listPreferencesByIds, upsertPreference } from './repository'
import type { PropertyPreference, PropertyPreferenceUpdate } from './schemas'

/** Any member may set these, because they change nothing for the other members. */
export async function setPropertyPreference(
  context: WriteContext,
  propertyId: string,
  fields: PropertyPreferenceUpdate,
): Promise<PropertyPreference> {
  const { transaction, user, now } = context
  await lockScopes(transaction, [user.id, propertyId])
  await authoriseRead(transaction, user.id, propertyId)

  const [storedPreference] = await listPreferencesByIds(transaction, [propertyId], user.id)
  const editTime = storedPreference
    ? resolveEditTime(fields.updated_at, storedPreference.updated_at, now)
    : clampEditTime(fields.updated_at, now)
  const group = await resolveLabelReference(context, propertyGroups, {
    idField: 'group_id',
    id: fields.group_id,
    name: fields.group_name,
  })
  return upsertPreference(transaction, {
    user_id: user.id,
    property_id: propertyId,
    group_id: group && group.id,
    muted: fields.muted,
    updated_at: editTime,
  })
}
