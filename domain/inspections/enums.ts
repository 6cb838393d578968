export const INSPECTION_TEMPLATES = ['move_in', 'move_out', 'routine', 'blank'] as const
export type InspectionTemplate = (typeof INSPECTION_TEMPLATES)[number]

export const INSPECTION_STATUSES = ['draft', 'final'] as const

/** Ordered from best to worst. */
export const CONDITIONS = ['good', 'fair', 'poor', 'damaged'] as const
export type Condition = (typeof CONDITIONS)[number]

/** Ordered from best to worst. */
export const CLEANLINESS_LEVELS = ['professional', 'clean', 'needs_cleaning', 'dirty'] as const
export type Cleanliness = (typeof CLEANLINESS_LEVELS)[number]

export const LIABILITIES = ['tenant', 'landlord', 'wear_and_tear'] as const
export type Liability = (typeof LIABILITIES)[number]

export const CHECK_KINDS = ['meter', 'key', 'alarm'] as const
export type CheckKind = (typeof CHECK_KINDS)[number]

export const METER_TYPES = ['electricity', 'gas', 'water', 'heat', 'oil', 'other'] as const
export type MeterType = (typeof METER_TYPES)[number]

export const TEST_RESULTS = ['working', 'not_working', 'not_tested'] as const
export type TestResult = (typeof TEST_RESULTS)[number]

export const PHOTO_SOURCES = ['camera', 'library'] as const
export type PhotoSource = (typeof PHOTO_SOURCES)[number]

/** Clockwise degrees. */
export const ROTATIONS = [0, 90, 180, 270] as const
export type Rotation = (typeof ROTATIONS)[number]

export const PARTY_ROLES = ['inspector', 'tenant', 'landlord', 'agent', 'witness', 'other'] as const
export type PartyRole = (typeof PARTY_ROLES)[number]

/** The synced tables that hold a draft's rows. */
export const CONTENT_TABLES = [
  'inspection_rooms',
  'inspection_entries',
  'inspection_checks',
  'inspection_photos',
] as const
export type ContentTable = (typeof CONTENT_TABLES)[number]
