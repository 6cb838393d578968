import { html, type SafeHtml } from '@domain/html'
import {
  ENTRY_STATES,
  getCheckStatus,
  getEntryStatus,
  getStateStatus,
  listEntryDetails,
  listStateCounts,
  type Status,
} from '@domain/inspections/descriptions'
import type { OutlineCheck, OutlineEntry } from '@domain/inspections/outline'
import { tallyEntries } from '@domain/inspections/summary'
import type { Charge, Entry } from '@domain/inspections/types'
import { STATE_TONES } from '@domain/inspections/wording'
import { prependHeading, renderChip, renderStats } from '@/features/pdf'
import { t } from '@/i18n'
import { formatMoney } from '@/lib/money'
import { listCostValues, listStats } from '../format'
import { listChecks, listDefectiveEntries, type Report } from '../report'

function renderConditionBar({ summary }: Report): SafeHtml {
  const segments = ENTRY_STATES.filter((state) => summary.countsByState[state] > 0).map(
    (state) =>
      html`<div class="${STATE_TONES[state]}" style="flex: ${summary.countsByState[state]}"></div>`,
  )
  return html`<div class="bar">${segments}</div><p>${listStateCounts(summary).map(renderChip)}</p>`
}

export function renderFigures(report: Report): SafeHtml {
  return html`${renderStats(listStats(report))}${renderConditionBar(report)}`
}

function renderLine(report: Report, name: SafeHtml, finding: SafeHtml, charge: Charge): SafeHtml {
  const { liability, cost } = charge
  return html`<div class="line columns">
    <div class="name">${name}</div><div>${finding}</div>
    <div class="fit">${liability && t(`reports.liabilities.${liability}`)}</div>
    <div class="amount figure">${cost && formatMoney(cost, report.snapshot.currency)}</div>
  </div>`
}

/** The statuses of `entry` that `other` does not share. */
function listDistinctStatuses(entry: Entry | null, other: Entry | null): Status[] {
  const [statuses = [], otherStatuses = []] = [entry, other].map((row) =>
    row ? [getEntryStatus(row), ...listEntryDetails(row)] : [],
  )
  return statuses.filter(({ label }) => !otherStatuses.some((status) => status.label === label))
}

function renderEntryLine(report: Report, outlineEntry: OutlineEntry): SafeHtml {
  const { number, entry, room, before, changes } = outlineEntry
  const statuses = listDistinctStatuses(entry, before)
  const earlierStatuses = statuses.length > 0 ? listDistinctStatuses(before, entry) : []
  return renderLine(
    report,
    html`<span class="number">${number}</span><p><b><bdi>${entry.element}</bdi></b><br><bdi class="secondary detail">${room.name}</bdi></p>`,
    html`<p>${earlierStatuses.length > 0 && html`${earlierStatuses.map(renderChip)}→ `}
      ${(statuses.length > 0 ? statuses : [getEntryStatus(entry)]).map(renderChip)}
      ${changes.includes('added') && html`<span class="secondary detail">${t('reports.changeKinds.added')}</span>`}</p>
      <p class="excerpt secondary detail" dir="auto">${entry.note}</p>`,
    entry,
  )
}

function renderCheckLine(report: Report, outlineCheck: OutlineCheck): SafeHtml {
  const { check } = outlineCheck
  const status = getCheckStatus(outlineCheck)
  const name = html`<span class="number"></span><b><bdi>${check.name}</bdi></b>`
  return renderLine(report, name, html`${status && renderChip(status)}`, check)
}

function renderTotals(report: Report): SafeHtml {
  const lines = listCostValues(report).map(
    ({ label, value }) =>
      html`<p class="sum"><span>${label}</span><span class="figure">${value}</span></p>`,
  )
  return html`<div class="keep">${lines}</div>`
}

function renderOmissions({ outline }: Report): SafeHtml[] {
  const lines = outline.omittedEntries.map(
    ({ entry, roomName }) =>
      html`<p class="line"><b><bdi>${entry.element}</bdi></b>, <bdi>${roomName}</bdi></p>`,
  )
  return prependHeading(html`<h3 class="subheading">${t('reports.changes.omitted')}</h3>`, lines)
}

/** One line for each change, or for each defect if there is no earlier report, and the totals. */
export function renderFindings(report: Report): SafeHtml[] {
  const { outline } = report
  const entries = outline.isComparison ? outline.changedEntries : listDefectiveEntries(outline)
  const checks = listChecks(outline).filter(
    (outlineCheck) =>
      getCheckStatus(outlineCheck)?.tone === 'danger' ||
      outlineCheck.check.liability ||
      outlineCheck.check.cost,
  )
  const lines = [
    ...(outline.isComparison && entries.length === 0
      ? [html`<p class="line">${t('reports.changes.none')}</p>`]
      : []),
    ...entries.map((entry) => renderEntryLine(report, entry)),
    ...checks.map((check) => renderCheckLine(report, check)),
  ]
  const title = t(
    outline.isComparison ? 'reports.changes.heading' : 'reports.finalReport.needsAttention',
  )
  return [
    ...prependHeading(html`<h3 class="subheading">${title}</h3>`, lines),
    renderTotals(report),
    ...renderOmissions(report),
  ]
}

export function renderRoomCounts({ outline }: Report): SafeHtml[] {
  const lines = outline.rooms.map(({ number, room, photos, entries }) => {
    const tally = tallyEntries(entries)
    return html`<div class="line columns">
      <p class="name"><span class="number">${number}</span> <b><bdi>${room.name}</bdi></b></p>
      <p>${listStateCounts(tally).map(renderChip)}</p>
      <p class="amount secondary detail">${t('reports.photoCount', { count: tally.photoCount + photos.length })}</p>
    </div>`
  })
  return prependHeading(html`<h3 class="subheading">${t('reports.document.byRoom')}</h3>`, lines)
}

export function renderRatingDefinitions(): SafeHtml {
  const lines = ENTRY_STATES.map(
    (state) =>
      html`<div class="line columns"><div class="rating">${renderChip(getStateStatus(state))}</div><p>${t(`reports.definitions.${state}`)}</p></div>`,
  )
  return html`<section class="keep">
    <h2>${t('reports.document.ratings')}</h2>${lines}
    <p class="subheading secondary detail">${t('reports.document.ratingsNote')}</p>
  </section>`
}
