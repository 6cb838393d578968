import type { Schemas } from '@/api/types'
import { defineTable, numberColumn, textColumn } from '../tableDefinition'

export const review_links = defineTable<Schemas['ReviewLink']>({
  getScopeId: (link) => link.property_id,
  columns: {
    inspection_id: textColumn((link) => link.inspection_id),
    created_time: textColumn((link) => link.created_at),
  },
  indexes: [['inspection_id']],
})

export const review_comments = defineTable<Schemas['ReviewComment']>({
  getScopeId: (comment) => comment.property_id,
  columns: {
    inspection_id: textColumn((comment) => comment.inspection_id),
    entry_id: textColumn((comment) => comment.entry_id),
    sequence: numberColumn((comment) => comment.sequence),
  },
  indexes: [['inspection_id'], ['entry_id']],
})
