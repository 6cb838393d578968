import { sql } from 'drizzle-orm'
import {
  boolean,
  char,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core'
import {
  CHECK_KINDS,
  CLEANLINESS_LEVELS,
  CONDITIONS,
  INSPECTION_STATUSES,
  INSPECTION_TEMPLATES,
  LIABILITIES,
  METER_TYPES,
  PHOTO_SOURCES,
  TEST_RESULTS,
  type Rotation,
} from '@domain/inspections/enums'
import type { ReportCounts } from '@domain/inspections/summary'
import type { Party, Ring } from '@domain/inspections/types'
import { instant, MONEY_PRECISION } from '@/database/columns'
import { users } from '@/modules/accounts/tables'
import { files } from '@/modules/files/tables'
import { items } from '@/modules/items/tables'
import { properties } from '@/modules/properties/tables'

export const inspectionTemplate = pgEnum('inspection_template', INSPECTION_TEMPLATES)
export const inspectionStatus = pgEnum('inspection_status', INSPECTION_STATUSES)
export const entryCondition = pgEnum('entry_condition', CONDITIONS)
export const entryCleanliness = pgEnum('entry_cleanliness', CLEANLINESS_LEVELS)
export const liability = pgEnum('liability', LIABILITIES)
export const checkKind = pgEnum('check_kind', CHECK_KINDS)
export const meterType = pgEnum('meter_type', METER_TYPES)
export const testResult = pgEnum('test_result', TEST_RESULTS)
export const photoSource = pgEnum('photo_source', PHOTO_SOURCES)

export const inspections = pgTable(
  'inspections',
  {
    id: uuid().primaryKey(),
    property_id: uuid()
      .notNull()
      .references(() => properties.id, { onDelete: 'cascade' }),
    template: inspectionTemplate().notNull(),
    title: text().notNull(),
    date: date().notNull(),
    inspector_name: text(),
    attendees: jsonb().$type<Party[]>().notNull(),
    currency: char({ length: 3 }).notNull(),
    status: inspectionStatus().notNull().default('draft'),
    baseline_id: uuid().references((): AnyPgColumn => inspections.id, { onDelete: 'set null' }),
    supersedes_id: uuid().references((): AnyPgColumn => inspections.id, { onDelete: 'set null' }),
    /** Marks the correction that the server made for edits that a signed snapshot lacks. */
    holds_late_edits: boolean().notNull().default(false),
    signed_name: text(),
    finalised_at: instant(),
    finalised_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    received_at: instant(),
    content_hash: text(),
    counts: jsonb().$type<ReportCounts>(),
    pdf_key: uuid().references(() => files.id),
    created_by: uuid().references(() => users.id, { onDelete: 'set null' }),
    created_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    index().on(table.property_id, table.id),
    index().on(table.baseline_id),
    index().on(table.supersedes_id),
    index().on(table.pdf_key),
    uniqueIndex('inspections_late_edits_index')
      .on(table.supersedes_id)
      .where(sql`${table.holds_late_edits}`),
  ],
)
export type InspectionRow = typeof inspections.$inferSelect

/** The columns of a table whose rows are deleted with their inspection. */
export const inspectionColumns = {
  property_id: uuid().notNull(),
  inspection_id: uuid()
    .notNull()
    .references(() => inspections.id, { onDelete: 'cascade' }),
}

// A draft's rows are written together under the property's lock, after `repairContent`. That
// guarantees `room_id` and `parent_id`, which therefore have no foreign keys.
const contentColumns = {
  id: uuid().primaryKey(),
  ...inspectionColumns,
  position: doublePrecision().notNull(),
  updated_at: instant().notNull(),
}
const comparedColumns = {
  note: text(),
  liability: liability(),
  cost: numeric(MONEY_PRECISION),
  baseline_id: uuid(),
}

export const inspectionRooms = pgTable(
  'inspection_rooms',
  { ...contentColumns, name: text().notNull(), note: text() },
  (table) => [index().on(table.inspection_id)],
)

export const inspectionEntries = pgTable(
  'inspection_entries',
  {
    ...contentColumns,
    ...comparedColumns,
    room_id: uuid().notNull(),
    element: text().notNull(),
    condition: entryCondition(),
    cleanliness: entryCleanliness(),
    quantity: integer(),
    is_missing: boolean().notNull(),
    item_id: uuid().references(() => items.id, { onDelete: 'set null' }),
    continues_id: uuid(),
  },
  (table) => [index().on(table.inspection_id), index().on(table.item_id)],
)

export const inspectionChecks = pgTable(
  'inspection_checks',
  {
    ...contentColumns,
    ...comparedColumns,
    kind: checkKind().notNull(),
    name: text().notNull(),
    location: text(),
    meter_type: meterType(),
    serial: text(),
    reading: text(),
    unit: text(),
    issued_count: integer(),
    returned_count: integer(),
    test_result: testResult(),
  },
  (table) => [index().on(table.inspection_id)],
)

export const inspectionPhotos = pgTable(
  'inspection_photos',
  {
    ...contentColumns,
    parent_id: uuid().notNull(),
    /** `inspection_files` holds the reference to the file. */
    storage_key: uuid().notNull(),
    sha256: text().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    source: photoSource().notNull(),
    // Text, because `timestamptz` discards the offset.
    captured_at: text(),
    added_at: text().notNull(),
    author_id: uuid(),
    author_name: text(),
    caption: text(),
    rotation: integer().$type<Rotation>().notNull(),
    ring: jsonb().$type<Ring>(),
  },
  (table) => [index().on(table.inspection_id), index().on(table.author_id)],
)

/**
 * Signed texts, which a trigger makes immutable. The one on record has its inspection's id. One that
 * arrived second has its own id and belongs to the correction draft.
 */
export const inspectionSnapshots = pgTable(
  'inspection_snapshots',
  {
    id: uuid().primaryKey(),
    ...inspectionColumns,
    content: text().notNull(),
    content_hash: text().notNull(),
    signed_name: text().notNull(),
    received_at: instant().notNull(),
  },
  (table) => [index().on(table.inspection_id), index().on(table.property_id, table.content_hash)],
)

/**
 * Every file that a report has used. A row outlives its photo, because an offline colleague can
 * still sign a snapshot that contains that photo.
 */
export const inspectionFiles = pgTable(
  'inspection_files',
  {
    ...inspectionColumns,
    storage_key: uuid()
      .notNull()
      .references(() => files.id),
    /** Whether the snapshot on record contains the file. */
    is_signed: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.inspection_id, table.storage_key] }),
    index().on(table.storage_key),
  ],
)
