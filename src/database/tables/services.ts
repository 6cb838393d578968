import { toHundredths } from '@domain/money'
import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import { getMonth } from '@/lib/dates'
import { SEARCH_INDEX, toSearchText } from '../search'
import { defineTable, numberColumn, textColumn } from '../tableDefinition'

export const service_records = defineTable<Schemas['ServiceRecord']>({
  getScopeId: (record) => record.property_id,
  columns: {
    item_id: textColumn((record) => record.item_id),
    schedule_id: textColumn((record) => record.schedule_id),
    date: textColumn((record) => record.date),
    month: textColumn((record) => getMonth(record.date)),
    type: textColumn((record) => record.type),
    provider: textColumn((record) => record.provider),
    // Spellings that differ only in case or accents count as one provider.
    provider_key: textColumn((record) => foldText(record.provider ?? '').trim() || null),
    cost_hundredths: numberColumn((record) => (record.cost ? toHundredths(record.cost) : null)),
    currency: textColumn((record) => record.currency),
    search_text: textColumn((record) => toSearchText(record.provider, record.title)),
  },
  indexes: [
    ['date', 'id', 'scope_id'],
    ['item_id', 'date'],
    ['schedule_id', 'date'],
    ['provider_key', 'date', 'provider', 'scope_id', 'type'],
    SEARCH_INDEX,
    // These two cover every filter and sum of the timeline, so totals never read the rows.
    ['month', 'currency', 'type', 'scope_id', 'date', 'provider_key', 'cost_hundredths'],
    ['scope_id', 'date', 'month', 'type', 'provider_key', 'currency', 'cost_hundredths'],
  ],
})

export const service_schedules = defineTable<Schemas['ServiceSchedule']>({
  getScopeId: (schedule) => schedule.property_id,
  columns: {
    item_id: textColumn((schedule) => schedule.item_id),
    next_due_date: textColumn((schedule) => schedule.next_due_date),
  },
  indexes: [['next_due_date', 'id', 'scope_id'], ['item_id']],
})

export const service_attachments = defineTable<Schemas['ServiceAttachment']>({
  getScopeId: (attachment) => attachment.property_id,
  columns: {
    service_record_id: textColumn((attachment) => attachment.service_record_id),
    document_id: textColumn((attachment) => attachment.document_id),
  },
  indexes: [['service_record_id'], ['document_id']],
})
