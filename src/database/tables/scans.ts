import type { Schemas } from '@/api/types'
import { defineTable, textColumn } from '../tableDefinition'

export const scans = defineTable<Schemas['Scan']>({
  getScopeId: (scan) => scan.user_id,
  columns: {
    status: textColumn((scan) => scan.status),
    created_time: textColumn((scan) => scan.created_at),
  },
  indexes: [['status', 'created_time']],
})
