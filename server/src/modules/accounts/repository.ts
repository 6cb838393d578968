import { and, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { insertDefaultCategories } from '@/modules/labels/resolution'
import { insertScope } from '@/modules/sync/scopes'
import type { User } from './schemas'
import { users } from './tables'

type UserRow = typeof users.$inferInsert

interface Credentials {
  user: User
  passwordHash: string | null
}

const { password_hash, ...publicColumns } = getTableColumns(users)
export const userColumns = {
  ...publicColumns,
  has_password: sql<boolean>`${password_hash} is not null`,
}

function holdsEmail(email: string): SQL | undefined {
  return and(eq(users.email, email), isNull(users.email_released_at))
}

export async function insertUser(transaction: Queryable, values: UserRow): Promise<User> {
  await insertScope(transaction, values.id)
  const user = getSingleRow(await transaction.insert(users).values(values).returning(userColumns))
  await insertDefaultCategories(transaction, user.id, values.created_at)
  return user
}

export async function updateUserRow(
  transaction: Queryable,
  id: string,
  values: Partial<UserRow>,
): Promise<User> {
  return getSingleRow(
    await transaction.update(users).set(values).where(eq(users.id, id)).returning(userColumns),
  )
}

export async function isEmailHeld(database: Queryable, email: string): Promise<boolean> {
  return (await database.$count(users, holdsEmail(email))) > 0
}

/** The address's holder first, then the accounts that have released it. */
export function listCredentials(database: Queryable, email: string): Promise<Credentials[]> {
  return database
    .select({ user: userColumns, passwordHash: password_hash })
    .from(users)
    .where(eq(users.email, email))
    .orderBy(sql`${users.email_released_at} desc nulls first`)
}

/** The lock keeps the account from changing its address while that address is being verified. */
export async function lockEmailHolder(
  transaction: Queryable,
  email: string,
): Promise<User | undefined> {
  const [holder] = await transaction
    .select(userColumns)
    .from(users)
    .where(holdsEmail(email))
    .for('no key update')
  return holder
}

export async function lockUser(transaction: Queryable, id: string): Promise<User> {
  return getSingleRow(
    await transaction.select(userColumns).from(users).where(eq(users.id, id)).for('no key update'),
  )
}

export function listUsersByIds(database: Queryable, ids: string[]): Promise<User[]> {
  return database.select(userColumns).from(users).where(matchesAnyId(users.id, ids))
}
