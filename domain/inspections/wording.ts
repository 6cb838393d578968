import type { ChangeKind } from './comparison'
import type {
  Cleanliness,
  InspectionTemplate,
  Liability,
  MeterType,
  PartyRole,
  TestResult,
} from './enums'
import type { EntryState } from './summary'

// The terms of a report. The app, the PDF and the review page must use the same ones.

export const TEMPLATE_LABELS: Record<InspectionTemplate, string> = {
  move_in: 'Move-in',
  move_out: 'Move-out',
  routine: 'Routine',
  blank: 'Inspection',
}

export const STATE_LABELS: Record<EntryState, string> = {
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
  damaged: 'Damaged',
  missing: 'Missing',
  not_inspected: 'Not inspected',
}

/** The palette colour of each state. */
export const STATE_TONES = {
  good: 'success',
  fair: 'accent',
  poor: 'warning',
  damaged: 'danger',
  missing: 'danger',
  not_inspected: 'secondary',
} as const satisfies Record<EntryState, string>

export const STATE_DEFINITIONS: Record<EntryState, string> = {
  good: 'Sound and working, with no more than slight signs of use.',
  fair: 'Working, with marks or wear that fit its age.',
  poor: 'Heavily worn or marked, and due for attention.',
  damaged: 'Broken, torn, stained or not working. Needs repair or replacement.',
  missing: 'Not found at the property.',
  not_inspected: 'Not looked at. The report says nothing about its condition.',
}

export const CLEANLINESS_LABELS: Record<Cleanliness, string> = {
  professional: 'Professionally cleaned',
  clean: 'Clean',
  needs_cleaning: 'Needs cleaning',
  dirty: 'Very dirty',
}

export const LIABILITY_LABELS: Record<Liability, string> = {
  tenant: 'Tenant',
  landlord: 'Landlord',
  wear_and_tear: 'Fair wear and tear',
}

export const CHANGE_LABELS: Record<ChangeKind, string> = {
  added: 'Not in the earlier report',
  missing: 'Presence changed',
  condition: 'Condition changed',
  cleanliness: 'Cleanliness changed',
  quantity: 'Quantity changed',
  charge: 'Liability or cost assigned',
}

export const METER_TYPE_LABELS: Record<MeterType, string> = {
  electricity: 'Electricity',
  gas: 'Gas',
  water: 'Water',
  heat: 'Heat',
  oil: 'Oil',
  other: 'Other',
}

export const TEST_RESULT_LABELS: Record<TestResult, string> = {
  working: 'Tested, working',
  not_working: 'Tested, not working',
  not_tested: 'Not tested',
}

export const PARTY_ROLE_LABELS: Record<PartyRole, string> = {
  inspector: 'Inspector',
  tenant: 'Tenant',
  landlord: 'Landlord',
  agent: 'Agent',
  witness: 'Witness',
  other: 'Other',
}
