import Type from 'typebox'
import {
  CHECK_KINDS,
  CLEANLINESS_LEVELS,
  CONDITIONS,
  INSPECTION_TEMPLATES,
  LIABILITIES,
  METER_TYPES,
  PARTY_ROLES,
  PHOTO_SOURCES,
  ROTATIONS,
  TEST_RESULTS,
  type Rotation,
} from '@domain/inspections/enums'
import {
  MAX_PARTIES_PER_REPORT,
  MAX_QUANTITY,
  MAX_SIGNATURE_PATH_LENGTH,
  METER_READING_PATTERN,
} from '@domain/inspections/limits'
import { SNAPSHOT_FORMAT_VERSION } from '@domain/inspections/types'
import { MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'
import { PROPERTY_TYPES } from '@domain/properties'
import {
  allowNull,
  Amount,
  CalendarDate,
  Currency,
  defineEnum,
  Id,
  Name,
  Note,
  ShortText,
} from '@/http/schemas'

const LOCAL_TIME =
  '^(19|2\\d)\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])T([01]\\d|2[0-3])(:[0-5]\\d){2}(\\.\\d{1,9})?'
const OFFSET = '(Z|[+-](0\\d|1[0-4]):[0-5]\\d)'

/** Stored as text, so the pattern admits only what `Date.parse` reads. */
const OffsetTime = Type.String({ format: 'date-time', pattern: `${LOCAL_TIME}${OFFSET}$` })
const CaptureTime = Type.String({ format: 'iso-date-time', pattern: `${LOCAL_TIME}${OFFSET}?$` })
const Count = Type.Integer({ minimum: 0, maximum: MAX_QUANTITY })
const Fraction = Type.Number({ minimum: 0, maximum: 1 })
const PixelCount = Type.Integer({ minimum: 1, maximum: 100_000 })
const ViewBoxLength = Type.Number({ exclusiveMinimum: 0, maximum: 100_000 })
export const Sha256 = Type.String({ pattern: '^[0-9a-f]{64}$' })

const rowFields = { id: Id, position: Type.Number({ minimum: -1e15, maximum: 1e15 }) }
const comparedFields = {
  note: allowNull(Note),
  liability: allowNull(defineEnum(LIABILITIES)),
  cost: allowNull(Amount),
  baseline_id: allowNull(Id),
}

export const Room = Type.Object({ ...rowFields, name: Name, note: allowNull(Note) })

export const Entry = Type.Object({
  ...rowFields,
  room_id: Id,
  element: Name,
  condition: allowNull(defineEnum(CONDITIONS)),
  cleanliness: allowNull(defineEnum(CLEANLINESS_LEVELS)),
  quantity: allowNull(Count),
  is_missing: Type.Boolean(),
  item_id: allowNull(Id),
  continues_id: allowNull(Id),
  ...comparedFields,
})

export const Check = Type.Object({
  ...rowFields,
  kind: defineEnum(CHECK_KINDS),
  name: Name,
  location: allowNull(ShortText),
  meter_type: allowNull(defineEnum(METER_TYPES)),
  serial: allowNull(ShortText),
  reading: allowNull(Type.String({ pattern: METER_READING_PATTERN.source })),
  unit: allowNull(Type.String({ maxLength: MAX_LABEL_LENGTH })),
  issued_count: allowNull(Count),
  returned_count: allowNull(Count),
  test_result: allowNull(defineEnum(TEST_RESULTS)),
  ...comparedFields,
})

export const Photo = Type.Object({
  ...rowFields,
  parent_id: Id,
  storage_key: Id,
  sha256: Sha256,
  width: PixelCount,
  height: PixelCount,
  source: defineEnum(PHOTO_SOURCES),
  captured_at: allowNull(CaptureTime),
  added_at: OffsetTime,
  author_id: allowNull(Id),
  author_name: allowNull(ShortText),
  caption: allowNull(ShortText),
  rotation: Type.Unsafe<Rotation>({ type: 'integer', enum: ROTATIONS }),
  ring: allowNull(Type.Object({ x: Fraction, y: Fraction, radius: Fraction })),
})

const Party = Type.Object({ name: Name, role: defineEnum(PARTY_ROLES) })

const Signer = Type.Object({
  ...Party.properties,
  signature: Type.Object({
    path: Type.String({
      maxLength: MAX_SIGNATURE_PATH_LENGTH,
      pattern: '^[MmLlHhVvCcSsQqTtAaZzEe\\d\\s.,+-]+$',
    }),
    width: ViewBoxLength,
    height: ViewBoxLength,
  }),
  signed_at: OffsetTime,
})

export const Details = Type.Object({
  template: defineEnum(INSPECTION_TEMPLATES),
  title: Type.String({ maxLength: MAX_TEXT_LENGTH, pattern: '\\S' }),
  date: CalendarDate,
  inspector_name: allowNull(ShortText),
  attendees: Type.Array(Party, { maxItems: MAX_PARTIES_PER_REPORT }),
  currency: Currency,
})

const contentFields = {
  rooms: Type.Array(Room),
  entries: Type.Array(Entry),
  checks: Type.Array(Check),
  photos: Type.Array(Photo),
}

export const Snapshot = Type.Object({
  format_version: Type.Literal(SNAPSHOT_FORMAT_VERSION),
  id: Id,
  property: Type.Object({
    id: Id,
    name: Name,
    type: defineEnum(PROPERTY_TYPES),
    address: allowNull(Type.String({ maxLength: MAX_ADDRESS_LENGTH })),
    cover_key: allowNull(Id),
  }),
  ...Details.properties,
  supersedes_id: allowNull(Id),
  ...contentFields,
  baseline: allowNull(
    Type.Object({
      id: Id,
      ...Type.Pick(Details, ['template', 'title', 'date']).properties,
      content_hash: Sha256,
      ...contentFields,
    }),
  ),
  signers: Type.Array(Signer, { maxItems: MAX_PARTIES_PER_REPORT }),
  finalised_at: allowNull(OffsetTime),
})

// The fields that a create must have. The others have defaults.

export const NewRoom = Type.Object({ ...Type.Partial(Room).properties, id: Id, name: Name })

export const NewEntry = Type.Object({
  ...Type.Partial(Entry).properties,
  ...Type.Pick(Entry, ['id', 'room_id', 'element']).properties,
})

export const NewCheck = Type.Object({
  ...Type.Partial(Check).properties,
  ...Type.Pick(Check, ['id', 'kind', 'name']).properties,
})

export const NewPhoto = Type.Object({
  ...Type.Partial(Photo).properties,
  ...Type.Pick(Photo, ['id', 'parent_id', 'storage_key', 'sha256']).properties,
  ...Type.Pick(Photo, ['width', 'height', 'source', 'added_at']).properties,
})
