import { html, type SafeHtml } from '@domain/html'
import type { OutlineCheck } from '@domain/inspections/outline'
import type { Check } from '@domain/inspections/types'
import { METER_TYPE_LABELS, TEST_RESULT_LABELS } from '@domain/inspections/wording'
import { renderEarlierRecord } from './entries'
import {
  renderChargeChips,
  renderChip,
  renderFacts,
  renderNote,
  renderPhotos,
  renderSection,
  type Fact,
} from './parts'
import type { ReviewView } from './view'

const TEST_RESULT_TONES = {
  working: 'success',
  not_working: 'danger',
  not_tested: 'secondary',
} as const

function renderReading(value: string | null, { unit }: Check): SafeHtml | null {
  return value === null ? null : html`<span class="figure">${value}</span> ${unit}`
}

function renderStatus({ check, unreturnedCount }: OutlineCheck): SafeHtml | false {
  if (check.kind === 'meter') return check.reading === null && renderChip('Not read', 'secondary')
  if (check.kind === 'alarm') {
    const result = check.test_result ?? 'not_tested'
    return renderChip(TEST_RESULT_LABELS[result], TEST_RESULT_TONES[result])
  }
  if (unreturnedCount > 0) return renderChip(`${unreturnedCount} not returned`, 'danger')
  return check.returned_count !== null && renderChip('All returned', 'success')
}

function listFacts(view: ReviewView, { check, before, usage }: OutlineCheck): Fact[] {
  const typeLabel = check.meter_type && METER_TYPE_LABELS[check.meter_type]
  return [
    ['Type', typeLabel !== check.name && typeLabel],
    ['Reading', renderReading(check.reading, check)],
    [`${view.baselineLabel} reading`, before && renderReading(before.reading, before)],
    ['Used', renderReading(usage, check)],
    ['Serial number', check.serial],
    ['Issued', check.issued_count ?? before?.issued_count ?? null],
    ['Returned', check.returned_count],
    ['Location', check.location],
  ]
}

function renderCheck(view: ReviewView, outlineCheck: OutlineCheck): SafeHtml {
  const { check, before, photos, beforePhotos } = outlineCheck
  return html`<article class="entry" id="row-${check.id}">
    <header class="row"><h3><bdi>${check.name}</bdi></h3>${renderStatus(outlineCheck)}</header>
    ${renderFacts(listFacts(view, outlineCheck))}
    <div class="chips">${renderChargeChips(view, check)}</div>
    ${renderNote(check.note)}${renderPhotos(view, photos, check.name)}
    ${renderEarlierRecord(view, before?.note ?? null, beforePhotos, check.name)}
  </article>`
}

export function renderChecks(view: ReviewView): SafeHtml[] {
  const { meters, keys, alarms } = view.outline
  return Object.entries({ Meters: meters, Keys: keys, Alarms: alarms })
    .filter(([, checks]) => checks.length > 0)
    .map(([title, checks]) =>
      renderSection(
        title.toLowerCase(),
        title,
        html`<div class="card list">${checks.map((check) => renderCheck(view, check))}</div>`,
      ),
    )
}
