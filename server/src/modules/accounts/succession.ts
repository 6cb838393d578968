import { and, eq, ne } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow } from '@/database/queries'
import { moveProperty } from '@/modules/handovers/move'
import { memberships } from '@/modules/members/tables'
import { listBlockingProperties } from './deletion'
import { enqueueSuccessionMail } from './mails'
import { userColumns } from './repository'
import { users } from './tables'

/**
 * Makes the highest-ranked, then earliest, other member the owner of each shared property. A property
 * can gain members after its owner's deletion request, and neither the deletion may wait for them nor
 * their records go with it. The caller holds the properties' locks.
 */
export async function transferSharedProperties(
  transaction: Queryable,
  ownerId: string,
  now: string,
): Promise<void> {
  for (const property of await listBlockingProperties(transaction, ownerId)) {
    const members = await transaction
      .select({ membershipId: memberships.id, user: userColumns })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.user_id))
      .where(
        and(
          eq(memberships.property_id, property.id),
          eq(memberships.status, 'active'),
          ne(users.id, ownerId),
        ),
      )
      .orderBy(memberships.role, memberships.created_at)
    const { user } = getSingleRow(members)
    await moveProperty(
      { transaction, user, now },
      { property_id: property.id, from_user: ownerId },
      members.map((member) => member.membershipId),
    )
    await enqueueSuccessionMail(transaction, user.email, property.name)
  }
}
