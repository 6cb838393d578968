import { CONDITIONS, LIABILITIES, type InspectionTemplate } from './enums'
import type { OutlineCheck, OutlineEntry } from './outline'
import { getEntryState, type EntryState, type EntryTally, type ReportSummary } from './summary'
import type { Entry, Party } from './types'
import {
  CLEANLINESS_LABELS,
  LIABILITY_LABELS,
  METER_TYPE_LABELS,
  PARTY_ROLE_LABELS,
  STATE_LABELS,
  STATE_TONES,
  TEMPLATE_LABELS,
  TEST_RESULT_LABELS,
} from './wording'

// What the app, the PDF and the review page say about a report's rows, apart from any layout.

export type StatusTone = 'success' | 'accent' | 'warning' | 'danger' | 'secondary'

export interface Status {
  label: string
  tone: StatusTone
}

export interface LabelledValue {
  label: string
  value: string
  /** A reading, count or serial number, which is set in monospace. */
  isFigure?: boolean
}

export const ENTRY_STATES = [...CONDITIONS, 'missing', 'not_inspected'] as const

const TEST_RESULT_TONES = {
  working: 'success',
  not_working: 'danger',
  not_tested: 'secondary',
} as const

export function formatEntryName(entry: Entry): string {
  return entry.continues_id ? `${entry.element} (continued)` : entry.element
}

export function formatEntryTitle({ number, entry }: OutlineEntry): string {
  return `${number} ${formatEntryName(entry)}`
}

export function formatAttendees(attendees: Party[]): string {
  return attendees.map(({ name, role }) => `${name} (${PARTY_ROLE_LABELS[role]})`).join(', ')
}

/** What the earlier report of a comparison is called. */
export function getBaselineLabel(baseline: { template: InspectionTemplate } | null): string {
  return baseline?.template === 'move_in' ? TEMPLATE_LABELS.move_in : 'Earlier'
}

export function getStateStatus(state: EntryState): Status {
  return { label: STATE_LABELS[state], tone: STATE_TONES[state] }
}

export function getEntryStatus(entry: Entry): Status {
  return getStateStatus(getEntryState(entry))
}

/** Cleanliness and quantity, where they are recorded. */
export function listEntryDetails({ cleanliness, quantity }: Entry): Status[] {
  const details: Status[] = []
  if (cleanliness) {
    const isUnclean = cleanliness === 'needs_cleaning' || cleanliness === 'dirty'
    details.push({
      label: CLEANLINESS_LABELS[cleanliness],
      tone: isUnclean ? 'warning' : 'secondary',
    })
  }
  if (quantity !== null) details.push({ label: `Quantity ${quantity}`, tone: 'secondary' })
  return details
}

/** Such as "12 Good", for each state that occurs. */
export function listStateCounts({ countsByState }: EntryTally): Status[] {
  return ENTRY_STATES.filter((state) => countsByState[state] > 0).map((state) => ({
    label: `${countsByState[state]} ${STATE_LABELS[state]}`,
    tone: STATE_TONES[state],
  }))
}

export function getCheckStatus({ check, before, unreturnedCount }: OutlineCheck): Status | null {
  if (check.kind === 'meter') {
    return check.reading === null ? { label: 'Not read', tone: 'secondary' } : null
  }
  if (check.kind === 'alarm') {
    const result = check.test_result ?? 'not_tested'
    return { label: TEST_RESULT_LABELS[result], tone: TEST_RESULT_TONES[result] }
  }
  if (unreturnedCount > 0) return { label: `${unreturnedCount} not returned`, tone: 'danger' }
  if (check.returned_count !== null) return { label: 'All returned', tone: 'success' }
  const issuedCount = check.issued_count ?? before?.issued_count ?? null
  return issuedCount === null ? { label: 'Not counted', tone: 'secondary' } : null
}

function formatReading(reading: string | null, unit: string | null): string | null {
  return reading && unit ? `${reading} ${unit}` : reading
}

/** The recorded values of a meter, key or alarm. */
export function listCheckValues(
  { check, before, usage }: OutlineCheck,
  baselineLabel: string,
): LabelledValue[] {
  const typeLabel = check.meter_type && METER_TYPE_LABELS[check.meter_type]
  const earlierReading = before && formatReading(before.reading, before.unit)
  return [
    { label: 'Type', value: typeLabel === check.name ? null : typeLabel },
    { label: `${baselineLabel} reading`, value: earlierReading, isFigure: true },
    { label: 'Reading', value: formatReading(check.reading, check.unit), isFigure: true },
    { label: 'Used', value: formatReading(usage, check.unit), isFigure: true },
    { label: 'Serial number', value: check.serial, isFigure: true },
    { label: 'Issued', value: check.issued_count ?? before?.issued_count ?? null, isFigure: true },
    { label: 'Returned', value: check.returned_count, isFigure: true },
    { label: 'Location', value: check.location },
  ].flatMap(({ value, ...fields }) => (value === null ? [] : { ...fields, value: String(value) }))
}

/** The cost totals above zero, by who is liable, and then their sum. */
export function listCostTotals({ costs }: ReportSummary): { label: string; amount: string }[] {
  return [
    ...LIABILITIES.map((key) => ({ label: `Cost: ${LIABILITY_LABELS[key]}`, amount: costs[key] })),
    { label: 'Cost: not assigned', amount: costs.unassigned },
    { label: 'Total cost', amount: costs.total },
  ].filter(({ amount }) => Number(amount) > 0)
}
