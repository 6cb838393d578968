import { getOfferExpiry } from '@domain/sharing'
import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

export function buildMembership(property, fields = {}) {
  return {
    id: createId(),
    property_id: property.id,
    user_id: createId(),
    display_name: 'Sam Reed',
    invite_email: 'sam@lintel.example',
    role: 'editor',
    status: 'active',
    invited_by: null,
    invite_id: null,
    invite_expires_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
}

/** A pending invite that was sent just now. */
export function buildOffer(user, fields = {}) {
  const now = new Date().toISOString()
  return {
    id: createId(),
    kind: 'invite',
    status: 'pending',
    recipient_id: user.id,
    sender_name: 'Priya Nair',
    sender_email: 'priya@lintel.example',
    message: null,
    group_name: null,
    properties: [{ id: createId(), name: 'Flat 3B', type: 'flat', address: null, role: 'editor' }],
    preview: null,
    received_property_id: null,
    created_at: now,
    expires_at: getOfferExpiry(now),
    responded_at: null,
    ...fields,
  }
}
