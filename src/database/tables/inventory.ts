import { toHundredths } from '@domain/money'
import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import { SEARCH_INDEX, toSearchText, toSortKey } from '../search'
import { defineTable, numberColumn, textColumn, type TableDefinition } from '../tableDefinition'

/** Sorts by name, with the items that have none last, in an order that an index can serve. */
function toSectionKey(name: string | null): string {
  return name?.trim() ? `0${foldText(name.trim())}` : '1'
}

export const items = defineTable<Schemas['Item']>({
  getScopeId: (item) => item.property_id,
  columns: {
    sort_name: textColumn((item) => toSortKey(item.name)),
    search_text: textColumn((item) =>
      toSearchText(
        item.name,
        item.brand_name,
        item.serial,
        item.model_number,
        item.seller,
        item.room,
      ),
    ),
    room: textColumn((item) => item.room),
    room_key: textColumn((item) => toSectionKey(item.room)),
    category_key: textColumn((item) => toSectionKey(item.category_name)),
    category_id: textColumn((item) => item.category_id),
    brand_id: textColumn((item) => item.brand_id),
    warranty_end: textColumn((item) => item.effective_warranty_end),
    has_lifetime_warranty: numberColumn((item) => Number(item.has_lifetime_warranty)),
    price_hundredths: numberColumn((item) => (item.price ? toHundredths(item.price) : null)),
    currency: textColumn((item) => item.currency),
  },
  indexes: [
    ['scope_id', 'room_key', 'sort_name', 'warranty_end', 'has_lifetime_warranty'],
    ['scope_id', 'category_key', 'sort_name', 'warranty_end', 'has_lifetime_warranty'],
    ['scope_id', 'warranty_end'],
    ['scope_id', 'currency', 'price_hundredths'],
    ['warranty_end', 'id', 'scope_id'],
    ['category_id', 'scope_id'],
    ['brand_id', 'scope_id'],
    SEARCH_INDEX,
  ],
})

export const documents = defineTable<Schemas['Document']>({
  getScopeId: (document) => document.property_id,
  columns: {
    search_text: textColumn((document) => toSearchText(document.title)),
    kind: textColumn((document) => document.kind),
    created_time: textColumn((document) => document.created_at),
  },
  indexes: [['scope_id', 'created_time'], SEARCH_INDEX],
})

export const document_links = defineTable<Schemas['DocumentLink']>({
  getScopeId: (link) => link.property_id,
  columns: {
    document_id: textColumn((link) => link.document_id),
    item_id: textColumn((link) => link.item_id),
  },
  indexes: [['document_id'], ['item_id']],
})

const labelTable: TableDefinition<Schemas['Label']> = {
  getScopeId: (label) => label.user_id,
  columns: { sort_name: textColumn((label) => foldText(label.name)) },
  indexes: [],
}

export const categories = labelTable
export const brands = labelTable
export const property_groups = labelTable

/** A preference's id is its property's id. */
export const property_preferences = defineTable<Schemas['PropertyPreference']>({
  getScopeId: (preference) => preference.user_id,
  columns: {
    property_id: textColumn((preference) => preference.property_id),
    group_id: textColumn((preference) => preference.group_id),
    muted: numberColumn((preference) => Number(preference.muted)),
  },
  indexes: [['property_id'], ['group_id']],
})
