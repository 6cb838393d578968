import { splitIntoChunks } from '@domain/arrays'
import { ROLES } from '@domain/properties'
import type { Schemas } from '@/api/types'
import { createPlaceholders, MAX_SQL_PARAMETERS, type DatabaseReader } from '@/database/reader'

type Membership = Schemas['Membership']
type Property = Schemas['Property']

export interface InviteGroup {
  name: string
  /** The group's properties in which the user may invite. */
  properties: Property[]
}

export function getMemberName(membership: Membership): string {
  return membership.display_name ?? membership.invite_email
}

/** Active members come before invited ones, each ordered by role and then by name. */
export async function listMemberships(
  database: DatabaseReader,
  propertyId: string,
): Promise<Membership[]> {
  const memberships = await database.list('memberships', 'where scope_id = ?', [propertyId])
  return memberships.sort(
    (first, second) =>
      Number(first.status === 'invited') - Number(second.status === 'invited') ||
      ROLES.indexOf(first.role) - ROLES.indexOf(second.role) ||
      getMemberName(first).localeCompare(getMemberName(second)),
  )
}

export async function listMembershipsByEmail(
  database: DatabaseReader,
  propertyIds: string[],
  email: string,
): Promise<Membership[]> {
  const chunks = await Promise.all(
    splitIntoChunks(propertyIds, MAX_SQL_PARAMETERS).map((ids) =>
      database.list('memberships', `where scope_id in (${createPlaceholders(ids)})`, ids),
    ),
  )
  return chunks.flat().filter((membership) => membership.invite_email === email)
}

export async function findInviteGroup(
  database: DatabaseReader,
  groupId: string,
): Promise<InviteGroup | null> {
  const group = await database.find('property_groups', groupId)
  if (!group) return null
  const properties = await database.list(
    'properties',
    `join property_preferences on property_preferences.property_id = properties.id
     where property_preferences.group_id = ? order by properties.sort_name`,
    [groupId],
  )
  return {
    name: group.name,
    properties: properties.filter(({ permissions }) => permissions.includes('manage_members')),
  }
}

export async function findInviteGroupOfProperty(
  database: DatabaseReader,
  propertyId: string,
): Promise<InviteGroup | null> {
  const [preference] = await database.list('property_preferences', 'where property_id = ?', [
    propertyId,
  ])
  return preference?.group_id ? findInviteGroup(database, preference.group_id) : null
}
