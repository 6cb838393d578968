import Type, { type Static } from 'typebox'
import { SERVICE_TYPES } from '@domain/inventory'
import { MAX_INTERVAL_MONTHS, MAX_SERVICE_ATTACHMENTS } from '@domain/serviceSchedules'
import {
  allowNull,
  Amount,
  CalendarDate,
  createFields,
  Currency,
  defineComponent,
  defineEnum,
  DerivedDate,
  Id,
  Instant,
  Name,
  Note,
  PageQuery,
  ShortText,
  updateFields,
} from '@/http/schemas'

const identityFields = { id: Id, property_id: Id, item_id: Id, updated_at: Instant }

export const ServiceListQuery = Type.Object({ ...PageQuery.properties, item_id: Type.Optional(Id) })
export type ServiceListQuery = Static<typeof ServiceListQuery>

const RecordFields = Type.Object({
  schedule_id: allowNull(Id),
  date: CalendarDate,
  type: defineEnum(SERVICE_TYPES),
  title: allowNull(ShortText),
  provider: allowNull(ShortText),
  cost: allowNull(Amount),
  currency: Currency,
  notes: allowNull(Note),
})
const storedRecordFields = {
  ...identityFields,
  ...RecordFields.properties,
  created_by: allowNull(Id),
}
const optionalRecordFields = {
  ...Type.Partial(RecordFields).properties,
  document_ids: Type.Optional(Type.Array(Id, { maxItems: MAX_SERVICE_ATTACHMENTS })),
}

/** The pulled form of a record. Its attachments are pulled as rows of their own. */
export const ServiceRecord = defineComponent('ServiceRecord', Type.Object(storedRecordFields))
export type ServiceRecord = Static<typeof ServiceRecord>

export const ServiceRecordDetail = defineComponent(
  'ServiceRecordDetail',
  Type.Object({ ...storedRecordFields, document_ids: Type.Array(Id) }),
)
export type ServiceRecordDetail = Static<typeof ServiceRecordDetail>

export const ServiceRecordCreate = Type.Object({
  ...createFields,
  ...optionalRecordFields,
  item_id: Id,
  date: RecordFields.properties.date,
  type: RecordFields.properties.type,
})
export type ServiceRecordCreate = Static<typeof ServiceRecordCreate>

export const ServiceRecordUpdate = Type.Object({ ...updateFields, ...optionalRecordFields })
export type ServiceRecordUpdate = Static<typeof ServiceRecordUpdate>

const attachmentFields = { service_record_id: Id, document_id: Id }

export const ServiceAttachment = defineComponent(
  'ServiceAttachment',
  Type.Object({ id: Id, property_id: Id, ...attachmentFields, updated_at: Instant }),
)
export type ServiceAttachment = Static<typeof ServiceAttachment>

export const ServiceAttachmentCreate = Type.Object({ ...createFields, ...attachmentFields })
export type ServiceAttachmentCreate = Static<typeof ServiceAttachmentCreate>

const ScheduleFields = Type.Object({
  title: Name,
  interval_months: Type.Integer({ minimum: 1, maximum: MAX_INTERVAL_MONTHS }),
  earliest_due_date: CalendarDate,
  provider: allowNull(ShortText),
})

export const ServiceSchedule = defineComponent(
  'ServiceSchedule',
  Type.Object({ ...identityFields, ...ScheduleFields.properties, next_due_date: DerivedDate }),
)
export type ServiceSchedule = Static<typeof ServiceSchedule>

export const ServiceScheduleCreate = Type.Object({
  ...createFields,
  ...ScheduleFields.properties,
  item_id: Id,
  provider: Type.Optional(ScheduleFields.properties.provider),
})
export type ServiceScheduleCreate = Static<typeof ServiceScheduleCreate>

export const ServiceScheduleUpdate = Type.Object({
  ...updateFields,
  ...Type.Partial(ScheduleFields).properties,
})
export type ServiceScheduleUpdate = Static<typeof ServiceScheduleUpdate>
