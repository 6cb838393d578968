import { and, desc, eq, getTableColumns, isNotNull, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { users } from '@/modules/accounts/tables'
import { lockScopes } from '@/modules/sync/scopes'
import type { Offer } from './schemas'
import { offers, type OfferRow } from './tables'

const MAX_INBOX_SIZE = 1000

const { sender_id, to_email, recipient_id, ...recipientColumns } = getTableColumns(offers)

function selectOffers(database: Queryable, condition: SQL, limit: number): Promise<Offer[]> {
  return database
    .select({
      ...recipientColumns,
      recipient_id: sql<string>`${recipient_id}`,
      sender_name: users.display_name,
      sender_email: users.email,
    })
    .from(offers)
    .innerJoin(users, eq(users.id, sender_id))
    .where(condition)
    .orderBy(desc(offers.expires_at), offers.id)
    .limit(limit)
}

export function listOffersByIds(database: Queryable, ids: string[]): Promise<Offer[]> {
  return selectOffers(database, matchesAnyId(offers.id, ids), ids.length)
}

export function listReceivedOffers(database: Queryable, userId: string): Promise<Offer[]> {
  return selectOffers(database, eq(recipient_id, userId), MAX_INBOX_SIZE)
}

export async function listPendingOfferIds(
  database: Queryable,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await database
    .select({ id: offers.id })
    .from(offers)
    .where(and(eq(offers.status, 'pending'), condition))
  return rows.map(({ id }) => id)
}

export async function findOffer(database: Queryable, id: string): Promise<OfferRow | undefined> {
  const [offer] = await database.select().from(offers).where(eq(offers.id, id))
  return offer
}

/**
 * Locks the offer's properties and then its row, the order that a sender's write uses. The set of
 * properties only ever shrinks, so the first read covers every one that the second returns.
 */
export async function lockOffer(
  transaction: Queryable,
  id: string,
  condition?: SQL,
): Promise<OfferRow | undefined> {
  const isMatch = and(eq(offers.id, id), condition)
  const [row] = await transaction
    .select({ properties: offers.properties })
    .from(offers)
    .where(isMatch)
  if (!row) return undefined
  await lockScopes(
    transaction,
    row.properties.map((property) => property.id),
  )
  const [offer] = await transaction.select().from(offers).where(isMatch).for('no key update')
  return offer
}

/** Serialises sending to an address with verifying it, so that neither misses the other. */
export async function lockAddress(transaction: Queryable, email: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${email}, 0))`)
}

export async function insertOffer(
  transaction: Queryable,
  values: typeof offers.$inferInsert,
): Promise<OfferRow> {
  await lockAddress(transaction, values.to_email)
  const verifiedUserId = transaction
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.email, values.to_email), isNotNull(users.email_verified_at)))
  return getSingleRow(
    await transaction
      .insert(offers)
      .values({ ...values, recipient_id: sql`${verifiedUserId}` })
      .returning(),
  )
}

export async function updateOfferRow(
  transaction: Queryable,
  id: string,
  values: Partial<OfferRow>,
): Promise<void> {
  await transaction.update(offers).set(values).where(eq(offers.id, id))
}
