import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

export function buildReviewLink(inspection, fields = {}) {
  return {
    id: createId(),
    property_id: inspection.property_id,
    inspection_id: inspection.id,
    path: '/review/token',
    recipient_name: 'Sam Okafor',
    recipient_email: null,
    message: null,
    sender_name: 'Robin Hale',
    expires_at: '2026-01-12T09:00:00.000Z',
    opened_at: null,
    acknowledged_at: null,
    acknowledged_name: null,
    revoked_at: null,
    created_at: CREATED_AT,
    updated_at: CREATED_AT,
    ...fields,
  }
}

export function buildReviewComment(link, fields = {}) {
  return {
    id: createId(),
    sequence: 1,
    property_id: link.property_id,
    inspection_id: link.inspection_id,
    link_id: link.id,
    entry_id: null,
    entry_label: null,
    body: 'It was like that before.',
    is_reply: false,
    author_name: link.recipient_name,
    created_at: CREATED_AT,
    ...fields,
  }
}
