import { PERMISSIONS, type Permission, type Role } from '@domain/properties'
import type { Queryable } from '@/database/connection'
import { ApiError, requireFound } from '@/http/apiError'
import { lockScopes } from '@/modules/sync/scopes'
import type { WriteContext } from '@/modules/writes/transaction'
import { findRole, listRoles } from './repository'

/** The role matrix. The app receives each property's permissions and has no copy of this. */
export const ROLE_PERMISSIONS: Record<Role, Permission[]> = {
  owner: [...PERMISSIONS],
  manager: ['read', 'edit_records', 'edit_property', 'manage_members'],
  editor: ['read', 'edit_records'],
  viewer: ['read'],
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!ROLE_PERMISSIONS[role].includes(permission)) {
    throw new ApiError(403, 'forbidden', `Role ${role} lacks the permission ${permission}`)
  }
}

/** The first line of a read. A non-member gets 404, which does not reveal the property. */
export async function authoriseRead(
  database: Queryable,
  userId: string,
  propertyId: string,
): Promise<Role> {
  return requireFound(await findRole(database, userId, propertyId), 'property', propertyId)
}

/** The first line of a write. The lock comes first, so the role cannot change before commit. */
export async function authoriseWrite(
  { transaction, user }: WriteContext,
  propertyId: string,
  permission: Permission,
): Promise<Role> {
  await lockScopes(transaction, [propertyId])
  const role = await authoriseRead(transaction, user.id, propertyId)
  assertPermission(role, permission)
  return role
}

/** `authoriseWrite` for several properties, in two statements. */
export async function authoriseWrites(
  { transaction, user }: WriteContext,
  propertyIds: string[],
  permission: Permission,
): Promise<void> {
  await lockScopes(transaction, propertyIds)
  const rows = await listRoles(transaction, user.id, propertyIds)
  const rolesById = new Map(rows.map(({ propertyId, role }) => [propertyId, role]))
  for (const id of propertyIds) {
    assertPermission(requireFound(rolesById.get(id), 'property', id), permission)
  }
}
