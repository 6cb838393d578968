import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'

export interface InboxRecords {
  offers: Schemas['Offer'][]
  sentHandovers: { handover: Schemas['Handover']; propertyName: string }[]
}

export async function loadInbox(database: DatabaseReader): Promise<InboxRecords> {
  const offers = await database.list('offers', 'order by expires_at desc')
  const handovers = await database.list('handovers', 'order by created_time desc')
  const properties = await database.listByIds(
    'properties',
    handovers.map(({ property_id }) => property_id),
  )
  const namesById = new Map(properties.map(({ id, name }) => [id, name]))
  const sentHandovers = handovers.flatMap((handover) => {
    const propertyName = namesById.get(handover.property_id)
    return propertyName ? [{ handover, propertyName }] : []
  })
  return { offers, sentHandovers }
}

export function countOpenOffers(database: DatabaseReader, now: string): Promise<number> {
  return database.queryNumber(
    "select count(*) from offers where status = 'pending' and expires_at > ?",
    [now],
  )
}
