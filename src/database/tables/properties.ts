import type { Schemas } from '@/api/types'
import { toSearchText, toSortKey } from '../search'
import { defineTable, textColumn } from '../tableDefinition'

export const users = defineTable<Schemas['User']>({
  getScopeId: (user) => user.id,
  columns: {},
  indexes: [],
})

export const properties = defineTable<Schemas['Property']>({
  getScopeId: (property) => property.id,
  columns: {
    sort_name: textColumn((property) => toSortKey(property.name)),
    search_text: textColumn((property) => toSearchText(property.name, property.address)),
    type: textColumn((property) => property.type),
    role: textColumn((property) => property.role),
    created_time: textColumn((property) => property.created_at),
  },
  indexes: [['sort_name']],
})

export const memberships = defineTable<Schemas['Membership']>({
  getScopeId: (membership) => membership.property_id,
  columns: { status: textColumn((membership) => membership.status) },
  indexes: [],
})
