import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

function buildIdentity(item) {
  return { id: createId(), property_id: item.property_id, item_id: item.id, updated_at: CREATED_AT }
}

export function buildServiceRecord(item, fields = {}) {
  return {
    ...buildIdentity(item),
    schedule_id: null,
    date: '2026-01-09',
    type: 'repair',
    title: null,
    provider: null,
    cost: null,
    currency: 'GBP',
    notes: null,
    created_by: null,
    ...fields,
  }
}

export function buildServiceSchedule(item, { earliest_due_date = '2026-06-20', ...fields } = {}) {
  return {
    ...buildIdentity(item),
    title: 'Gas check',
    interval_months: 12,
    earliest_due_date,
    next_due_date: earliest_due_date,
    provider: null,
    ...fields,
  }
}

export function buildPreference(property, fields = {}) {
  return {
    id: property.id,
    user_id: property.owner_id,
    property_id: property.id,
    group_id: null,
    muted: false,
    updated_at: CREATED_AT,
    ...fields,
  }
}
