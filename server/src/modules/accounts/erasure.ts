import { and, eq, isNull, sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { offers } from '@/modules/inbox/tables'
import { inspections } from '@/modules/inspections/tables'
import { memberships } from '@/modules/members/tables'
import { reviewLinks } from '@/modules/reviews/tables'
import { idempotencyKeys } from '@/modules/writes/tables'
import type { User } from './schemas'
import { emailCodes } from './tables'

/** The stored results of other users' writes are copies of records. */
async function deleteResultsContaining(transaction: Queryable, value: string): Promise<void> {
  await transaction
    .delete(idempotencyKeys)
    .where(sql`strpos(${idempotencyKeys.result}::text, ${JSON.stringify(value)}) > 0`)
}

/** A handover's preview is a snapshot that names the property's members. */
async function eraseFromPreviews(transaction: Queryable, email: string): Promise<void> {
  const otherMembers = sql`jsonb_path_query_array(
    ${offers.preview}, '$.members[*] ? (@.email != $email)', ${JSON.stringify({ email })}::jsonb
  )`
  await transaction
    .update(offers)
    .set({ preview: sql`jsonb_set(${offers.preview}, '{members}', ${otherMembers})` })
    .where(sql`${offers.preview} @> ${JSON.stringify({ members: [{ email }] })}::jsonb`)
}

async function eraseEmail(transaction: Queryable, email: string): Promise<void> {
  await eraseFromPreviews(transaction, email)
  await deleteResultsContaining(transaction, email)
  await transaction.delete(emailCodes).where(eq(emailCodes.email, email))
  await transaction
    .delete(memberships)
    .where(and(eq(memberships.invite_email, email), isNull(memberships.user_id)))
  await transaction
    .update(reviewLinks)
    .set({ recipient_email: null })
    .where(eq(reviewLinks.recipient_email, email))
}

/** Removes the copies of the user's name and address that deleting the user does not cascade to. */
export async function erasePersonalData(transaction: Queryable, user: User): Promise<void> {
  await deleteResultsContaining(transaction, user.id)
  await transaction
    .update(inspections)
    .set({ inspector_name: null })
    .where(
      and(
        eq(inspections.status, 'draft'),
        eq(inspections.created_by, user.id),
        eq(inspections.inspector_name, user.display_name),
      ),
    )
  // An unverified address may be someone else's, and so may everything that was sent to it.
  if (user.email_verified_at) await eraseEmail(transaction, user.email)
}
