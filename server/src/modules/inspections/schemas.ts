import Type, { type Static } from 'typebox'
import { ERROR_CODES } from '@domain/errorCodes'
import { CONTENT_TABLES, INSPECTION_STATUSES } from '@domain/inspections/enums'
import { MAX_BATCH_SIZE } from '@domain/limits'
import {
  allowNull,
  createFields,
  defineComponent,
  defineEnum,
  Id,
  Instant,
  Name,
  updateFields,
} from '@/http/schemas'
import {
  Check,
  Details,
  Entry,
  NewCheck,
  NewEntry,
  NewPhoto,
  NewRoom,
  Photo,
  Room,
  Sha256,
  Snapshot,
} from './contentSchemas'

const optionalDetails = Type.Partial(Details).properties

const serverFields = {
  property_id: Id,
  status: defineEnum(INSPECTION_STATUSES),
  baseline_id: allowNull(Id),
  holds_late_edits: Type.Boolean(),
  signed_name: allowNull(Type.String()),
  finalised_by: allowNull(Id),
  received_at: allowNull(Instant),
  content_hash: allowNull(Sha256),
  pdf_key: allowNull(Id),
  created_by: allowNull(Id),
  created_at: Instant,
  updated_at: Instant,
}

export const Inspection = defineComponent(
  'Inspection',
  Type.Object({
    id: Id,
    ...Details.properties,
    supersedes_id: allowNull(Id),
    finalised_at: allowNull(Instant),
    counts: allowNull(
      Type.Object({
        room_count: Type.Integer(),
        entry_count: Type.Integer(),
        photo_count: Type.Integer(),
        change_count: Type.Integer(),
        signer_count: Type.Integer(),
      }),
    ),
    ...serverFields,
  }),
)
export type Inspection = Static<typeof Inspection>

/** A snapshot together with the fields that only the server knows. */
export const InspectionReport = defineComponent(
  'InspectionReport',
  Type.Object({ ...Snapshot.properties, ...serverFields }),
)
export type InspectionReport = Static<typeof InspectionReport>

const syncFields = { property_id: Id, inspection_id: Id, updated_at: Instant }
defineComponent('InspectionRoom', Type.Object({ ...Room.properties, ...syncFields }))
defineComponent('InspectionEntry', Type.Object({ ...Entry.properties, ...syncFields }))
defineComponent('InspectionCheck', Type.Object({ ...Check.properties, ...syncFields }))
defineComponent('InspectionPhoto', Type.Object({ ...Photo.properties, ...syncFields }))

export const InspectionSnapshot = defineComponent(
  'InspectionSnapshot',
  Type.Object({
    id: Id,
    property_id: Id,
    inspection_id: Id,
    content: Type.String(),
    content_hash: Sha256,
    signed_name: Type.String(),
    received_at: Instant,
  }),
)
export type InspectionSnapshot = Static<typeof InspectionSnapshot>

const InitialRoom = Type.Object({ ...NewRoom.properties, id: createFields.id })
const InitialCheck = Type.Object({ ...NewCheck.properties, id: createFields.id })
const InitialEntry = Type.Object({
  ...NewEntry.properties,
  id: createFields.id,
  room_id: Type.Optional(Id),
  /** Without `room_id`, the name of a room, which is added if `rooms` lacks it. */
  room: Type.Optional(Name),
})

export const InspectionCreate = Type.Object({
  ...createFields,
  ...optionalDetails,
  template: Details.properties.template,
  title: Details.properties.title,
  baseline_id: Type.Optional(allowNull(Id)),
  supersedes_id: Type.Optional(allowNull(Id)),
  rooms: Type.Optional(Type.Array(InitialRoom)),
  entries: Type.Optional(Type.Array(InitialEntry)),
  checks: Type.Optional(Type.Array(InitialCheck)),
  photos: Type.Optional(Type.Array(NewPhoto)),
})
export type InspectionCreate = Static<typeof InspectionCreate>

export const InspectionUpdate = Type.Object({ ...updateFields, ...optionalDetails })
export type InspectionUpdate = Static<typeof InspectionUpdate>

export const FinaliseRequest = Type.Object({
  signed_name: Name,
  snapshot: Type.String({ description: 'The JSON text of the report as it was signed' }),
})
export type FinaliseRequest = Static<typeof FinaliseRequest>

export const PdfRequest = Type.Object({
  storage_key: Id,
  content_hash: Type.Optional(Sha256),
})
export type PdfRequest = Static<typeof PdfRequest>

const upsertFields = { write_id: Id, ...updateFields, action: Type.Literal('upsert'), id: Id }

export const UPSERT_SCHEMAS = {
  inspections: Type.Object({
    ...optionalDetails,
    ...upsertFields,
    table: Type.Literal('inspections'),
  }),
  inspection_rooms: Type.Object({
    ...Type.Partial(Room).properties,
    ...upsertFields,
    table: Type.Literal('inspection_rooms'),
  }),
  inspection_entries: Type.Object({
    ...Type.Partial(Entry).properties,
    ...upsertFields,
    table: Type.Literal('inspection_entries'),
  }),
  inspection_checks: Type.Object({
    ...Type.Partial(Check).properties,
    ...upsertFields,
    table: Type.Literal('inspection_checks'),
  }),
  inspection_photos: Type.Object({
    ...Type.Partial(Photo).properties,
    ...upsertFields,
    table: Type.Literal('inspection_photos'),
  }),
}

export const RowDelete = Type.Object({
  ...upsertFields,
  action: Type.Literal('delete'),
  table: defineEnum(CONTENT_TABLES),
  photo_ids: Type.Optional(
    Type.Array(Id, { description: 'The photos under the row that are deleted with it' }),
  ),
})
export type RowDelete = Static<typeof RowDelete>

export const InspectionChange = defineComponent(
  'InspectionChange',
  Type.Union([
    UPSERT_SCHEMAS.inspections,
    UPSERT_SCHEMAS.inspection_rooms,
    UPSERT_SCHEMAS.inspection_entries,
    UPSERT_SCHEMAS.inspection_checks,
    UPSERT_SCHEMAS.inspection_photos,
    RowDelete,
  ]),
)
export type InspectionChange = Static<typeof InspectionChange>

export const ChangesRequest = Type.Object({
  changes: Type.Array(InspectionChange, { maxItems: MAX_BATCH_SIZE }),
})

export const ChangeResults = Type.Object({
  results: Type.Array(
    Type.Object({
      write_id: Id,
      error: allowNull(
        Type.Object({
          status: Type.Integer(),
          code: defineEnum(ERROR_CODES),
          message: Type.String(),
        }),
      ),
    }),
  ),
})
export type ChangeResults = Static<typeof ChangeResults>
