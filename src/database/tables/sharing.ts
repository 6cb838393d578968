import type { Schemas } from '@/api/types'
import { defineTable, textColumn } from '../tableDefinition'

export const offers = defineTable<Schemas['Offer']>({
  getScopeId: (offer) => offer.recipient_id,
  columns: {
    status: textColumn((offer) => offer.status),
    expires_at: textColumn((offer) => offer.expires_at),
  },
  indexes: [],
})

export const handovers = defineTable<Schemas['Handover']>({
  getScopeId: (handover) => handover.property_id,
  columns: { created_time: textColumn((handover) => handover.created_at) },
  indexes: [],
})
