import { eq, getTableColumns } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { insertDefaultCategories } from '@/modules/labels/resolution'
import { insertScope } from '@/modules/sync/scopes'
import type { User } from './schemas'
import { users } from './tables'

const { password_hash, ...publicColumns } = getTableColumns(users)
export const userColumns = publicColumns

export async function insertUser(
  transaction: Queryable,
  values: typeof users.$inferInsert,
): Promise<User> {
  await insertScope(transaction, values.id)
  const user = getSingleRow(await transaction.insert(users).values(values).returning(userColumns))
  await insertDefaultCategories(transaction, user.id, values.created_at)
  return user
}

export async function findCredentials(
  database: Queryable,
  email: string,
): Promise<{ user: User; passwordHash: string | null } | undefined> {
  const [row] = await database
    .select({ user: userColumns, passwordHash: password_hash })
    .from(users)
    .where(eq(users.email, email))
  return row
}

export function listUsersByIds(database: Queryable, ids: string[]): Promise<User[]> {
  return database.select(userColumns).from(users).where(matchesAnyId(users.id, ids))
}
