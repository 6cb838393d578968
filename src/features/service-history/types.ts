import type { Schemas } from '@/api/types'

export type Item = Schemas['Item']
export type Property = Schemas['Property']
export type ServiceRecord = Schemas['ServiceRecord']
export type ServiceSchedule = Schemas['ServiceSchedule']
export type LoggedWork = Pick<ServiceRecord, 'schedule_id' | 'date'>

/** A record with the item and the property that it belongs to. */
export interface ItemEntry<Row> {
  row: Row
  item: Item
  property: Property
}
