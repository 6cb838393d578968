import { and, eq, isNotNull, ne, not, or } from 'drizzle-orm'
import { matchesAnyId } from '@/database/queries'
import { items } from '@/modules/items/tables'
import { revokeInvites } from '@/modules/members/revocation'
import {
  findRole,
  insertActiveMembership,
  isActiveMembershipOf,
  removeMemberships,
  updateMemberships,
} from '@/modules/members/repository'
import { memberships } from '@/modules/members/tables'
import { updatePropertyRow } from '@/modules/properties/repository'
import { revokeReviewLinks } from '@/modules/reviews/repository'
import type { WriteContext } from '@/modules/writes/transaction'
import { adoptLabels } from './labels'
import type { Handover } from './schemas'

/** Makes the recipient the owner and the sender a viewer, and removes members who are not kept. */
export async function moveProperty(
  context: WriteContext,
  { property_id: propertyId, from_user: senderId }: Pick<Handover, 'property_id' | 'from_user'>,
  keptMembershipIds: string[],
): Promise<string> {
  const { transaction, user, now } = context
  const isInProperty = eq(memberships.property_id, propertyId)
  const isUnkeptMember = and(
    isInProperty,
    eq(memberships.status, 'active'),
    ne(memberships.user_id, senderId),
    ne(memberships.user_id, user.id),
    not(matchesAnyId(memberships.id, keptMembershipIds)),
  )
  await revokeInvites(transaction, isInProperty, now)
  await revokeReviewLinks(transaction, propertyId, now)
  await removeMemberships(transaction, isUnkeptMember, now)

  // The sender steps down first, because a unique index allows one owner.
  const isSender = and(isInProperty, isActiveMembershipOf(senderId))
  await updateMemberships(transaction, isSender, { role: 'viewer', updated_at: now })
  if (await findRole(transaction, user.id, propertyId)) {
    const isRecipient = and(isInProperty, isActiveMembershipOf(user.id))
    await updateMemberships(transaction, isRecipient, { role: 'owner', updated_at: now })
  } else {
    await insertActiveMembership(transaction, propertyId, user, 'owner', now)
  }
  await updatePropertyRow(transaction, propertyId, { owner_id: user.id })

  const isLabelledItem = and(
    eq(items.property_id, propertyId),
    or(isNotNull(items.category_name), isNotNull(items.brand_name)),
  )
  const labelValues = await adoptLabels(context, isLabelledItem)
  await transaction.update(items).set(labelValues).where(isLabelledItem)
  return propertyId
}
