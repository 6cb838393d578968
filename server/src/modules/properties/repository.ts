import { and, eq, getTableColumns, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { matchesAnyId } from '@/database/queries'
import { isAfterCursor, toPage, type Page } from '@/http/paging'
import type { PageQuery } from '@/http/schemas'
import { ROLE_PERMISSIONS } from '@/modules/members/access'
import { isActiveMembershipOf } from '@/modules/members/repository'
import { memberships } from '@/modules/members/tables'
import { insertScope } from '@/modules/sync/scopes'
import type { Property } from './schemas'
import { properties } from './tables'

type PropertyRow = typeof properties.$inferInsert

async function selectProperties(
  database: Queryable,
  userId: string,
  condition: SQL | undefined,
  limit: number,
): Promise<Property[]> {
  const rows = await database
    .select({ ...getTableColumns(properties), role: memberships.role })
    .from(properties)
    .innerJoin(memberships, eq(memberships.property_id, properties.id))
    .where(and(isActiveMembershipOf(userId), condition))
    .orderBy(properties.id)
    .limit(limit)
  return rows.map((row) => ({ ...row, permissions: ROLE_PERMISSIONS[row.role] }))
}

export async function listProperties(
  database: Queryable,
  userId: string,
  query: PageQuery,
): Promise<Page<Property>> {
  const condition = isAfterCursor(properties.id, query)
  return toPage(await selectProperties(database, userId, condition, query.limit + 1), query)
}

export function listPropertiesByIds(
  database: Queryable,
  ids: string[],
  userId: string,
): Promise<Property[]> {
  return selectProperties(database, userId, matchesAnyId(properties.id, ids), ids.length)
}

export async function findProperty(
  database: Queryable,
  userId: string,
  id: string,
): Promise<Property | undefined> {
  const [property] = await listPropertiesByIds(database, [id], userId)
  return property
}

export async function insertProperty(transaction: Queryable, values: PropertyRow): Promise<void> {
  await insertScope(transaction, values.id)
  await transaction.insert(properties).values(values)
}

export async function updatePropertyRow(
  transaction: Queryable,
  id: string,
  values: Partial<PropertyRow>,
): Promise<void> {
  await transaction.update(properties).set(values).where(eq(properties.id, id))
}
