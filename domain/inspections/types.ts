import type { PropertyType } from '../properties'
import type {
  CheckKind,
  Cleanliness,
  Condition,
  InspectionTemplate,
  Liability,
  MeterType,
  PartyRole,
  PhotoSource,
  Rotation,
  TestResult,
} from './enums'

export interface PositionedRow {
  id: string
  /** Siblings sort by this, then by id. It can be fractional, so a move changes one row. */
  position: number
}

export interface Room extends PositionedRow {
  name: string
  note: string | null
}

export interface Charge {
  liability: Liability | null
  /** A decimal string in the report's currency. */
  cost: string | null
}

export interface Entry extends PositionedRow, Charge {
  room_id: string
  element: string
  /** Null prints as "Not inspected". */
  condition: Condition | null
  cleanliness: Cleanliness | null
  quantity: number | null
  is_missing: boolean
  note: string | null
  item_id: string | null
  /** The same entry in the earlier report. */
  baseline_id: string | null
  /** Set on an entry that only holds the photos beyond another entry's limit. */
  continues_id: string | null
}

/** A meter, a key or an alarm. The fields of the other kinds are null. */
export interface Check extends PositionedRow, Charge {
  kind: CheckKind
  name: string
  location: string | null
  note: string | null
  meter_type: MeterType | null
  serial: string | null
  reading: string | null
  unit: string | null
  issued_count: number | null
  returned_count: number | null
  test_result: TestResult | null
  /** The same meter, key or alarm in the earlier report. */
  baseline_id: string | null
}

/** `x` and `y` are fractions of the unrotated photo; `radius` is a fraction of its shorter edge. */
export interface Ring {
  x: number
  y: number
  radius: number
}

export interface Photo extends PositionedRow {
  /** The entry, the check, or the room of an overview photo. */
  parent_id: string
  storage_key: string
  sha256: string
  /** Pixels of the stored image, upright and before `rotation`. */
  width: number
  height: number
  source: PhotoSource
  /** Local time, such as `2026-01-06T14:05:00+01:00`, with no offset if EXIF has none. */
  captured_at: string | null
  added_at: string
  author_id: string | null
  author_name: string | null
  caption: string | null
  rotation: Rotation
  ring: Ring | null
}

export interface ReportContent {
  rooms: Room[]
  entries: Entry[]
  checks: Check[]
  photos: Photo[]
}

export interface Party {
  name: string
  role: PartyRole
}

/** SVG path data in the view box `0 0 width height`. */
export interface Signature {
  path: string
  width: number
  height: number
}

export interface Signer extends Party {
  signature: Signature
  signed_at: string
}

/** The fields of an inspection that are editable while it is a draft. */
export interface ReportDetails {
  template: InspectionTemplate
  title: string
  date: string
  inspector_name: string | null
  attendees: Party[]
  currency: string
}

export interface ReportProperty {
  id: string
  name: string
  type: PropertyType
  address: string | null
  cover_key: string | null
}

/** The earlier report that a comparison is made against. */
export interface Baseline extends ReportContent {
  id: string
  template: InspectionTemplate
  title: string
  date: string
  content_hash: string
}

export const SNAPSHOT_FORMAT_VERSION = 1

/** A whole report. Its JSON text is what is signed and hashed. */
export interface Snapshot extends ReportDetails, ReportContent {
  format_version: typeof SNAPSHOT_FORMAT_VERSION
  id: string
  property: ReportProperty
  supersedes_id: string | null
  baseline: Baseline | null
  signers: Signer[]
  finalised_at: string | null
}

export interface TemplateRoom {
  name: string
  elements: string[]
}

export type GenerateId = () => string
