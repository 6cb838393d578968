import { getOfferExpiry } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { t } from '@/i18n'
import { createId } from '@/lib/ids'
import { getCurrentInstant, type Account } from '@/sync/account'
import { createRecord, updateRecord } from '@/sync/writes'

type Handover = Schemas['Handover']
export type HandoverFields = Pick<
  Handover,
  'to_email' | 'scope' | 'item_ids' | 'document_ids' | 'message'
>

export async function startHandover(
  account: Account,
  property: Schemas['Property'],
  fields: HandoverFields,
): Promise<string> {
  const id = createId()
  const now = getCurrentInstant(account)
  await account.outbox.enqueue({
    description: t('handovers.writes.start', { property: property.name, email: fields.to_email }),
    method: 'POST',
    path: `/properties/${property.id}/handover`,
    body: { id, ...fields },
    // Earlier edits must arrive first: they belong to what transfers, and the sender may lose the
    // right to make them.
    barrierId: property.id,
    changes: [
      createRecord('handovers', {
        ...fields,
        id,
        property_id: property.id,
        from_user: account.userId,
        status: 'pending',
        created_at: now,
        expires_at: getOfferExpiry(now),
        responded_at: null,
      }),
    ],
  })
  return id
}

/** Resolves to `discarded` when the handover had not left the device, so that nobody is mailed. */
export async function cancelHandover(
  account: Account,
  handover: Handover,
): Promise<'discarded' | 'cancelled'> {
  if (await account.outbox.discardUnattemptedCreate(handover.id)) return 'discarded'
  const responded_at = getCurrentInstant(account)
  await account.outbox.enqueue({
    description: t('handovers.writes.cancel', { email: handover.to_email }),
    method: 'POST',
    path: `/handovers/${handover.id}/cancel`,
    changes: [updateRecord('handovers', handover.id, { status: 'cancelled', responded_at })],
  })
  return 'cancelled'
}
