import { html, type SafeHtml } from '@domain/html'
import {
  ENTRY_STATES,
  formatAttendees,
  listCostTotals,
  listStateCounts,
  type StatusTone,
} from '@domain/inspections/descriptions'
import { summariseReport, type ReportSummary } from '@domain/inspections/summary'
import { STATE_DEFINITIONS } from '@domain/inspections/wording'
import type { PageContent } from '@/http/page'
import { renderChecks } from './checks'
import { renderChanges, renderRoom } from './entries'
import { formatDate, formatMoney } from './format'
import {
  renderChip,
  renderFacts,
  renderNote,
  renderSection,
  renderStateChip,
  renderStatus,
  renderTime,
  type Fact,
} from './parts'
import { renderRecord, renderResponse, renderSignatures } from './record'
import { buildStyles } from './styles'
import type { ReviewView } from './view'

function renderFigure(value: string | number, label: string, tone?: StatusTone): SafeHtml {
  return html`<p><b class="figure ${tone}">${value}</b><span class="secondary">${label}</span></p>`
}

function renderFigures({ outline, snapshot }: ReviewView, summary: ReportSummary): SafeHtml[] {
  if (!outline.isComparison) {
    return [
      renderFigure(summary.roomCount, summary.roomCount === 1 ? 'Room' : 'Rooms'),
      renderFigure(summary.entryCount, summary.entryCount === 1 ? 'Entry' : 'Entries'),
      renderFigure(summary.photoCount, summary.photoCount === 1 ? 'Photo' : 'Photos'),
    ]
  }
  return [
    renderFigure(
      summary.changeCount,
      summary.changeCount === 1 ? 'Change' : 'Changes',
      summary.changeCount ? 'danger' : undefined,
    ),
    renderFigure(summary.unchangedCount, 'Unchanged', 'success'),
    renderFigure(formatMoney(summary.costs.tenant, snapshot.currency), 'Tenant share'),
  ]
}

function renderHeader(view: ReviewView, summary: ReportSummary): SafeHtml {
  const { snapshot, cover, reportPath } = view
  const { property } = snapshot
  return html`<h1><bdi>${snapshot.title}</bdi></h1>
  <div class="card hero">
    <div class="row">
      ${cover && html`<img src="${reportPath}/files/${cover.id}/thumbnail" alt="">`}
      <div><h2><bdi>${property.name}</bdi></h2><p class="secondary"><bdi>${property.address}</bdi></p></div>
      ${renderChip('Final', 'success')}
    </div>
    <div class="figures">${renderFigures(view, summary)}</div>
  </div>`
}

function renderIntroduction({ link, isOpen, isSuperseded }: ReviewView): SafeHtml {
  const deadline = renderTime(link.expires_at)
  return html`${isSuperseded && html`<p class="notice warning">A corrected version of this report has since been signed. Ask the sender for it.</p>`}
  <div class="card">
    <header class="row">
      <h2>For <bdi>${link.recipient_name}</bdi></h2>
      ${link.acknowledged_at ? renderChip('Acknowledged', 'success') : !isOpen && renderChip('Read-only', 'secondary')}
    </header>
    ${link.message && html`<blockquote class="comment">${renderNote(link.message)}</blockquote>`}
    <p>${isOpen ? html`You can comment on anything in this report until <b>${deadline}</b>.` : html`The review ended on ${deadline}. You can still read the report and its comments.`}</p>
  </div>`
}

function listCostFacts(summary: ReportSummary, currency: string): Fact[] {
  return listCostTotals(summary).map(({ label, amount }) => [
    label,
    html`<span class="figure">${formatMoney(amount, currency)}</span>`,
  ])
}

function renderSummary({ snapshot }: ReviewView, summary: ReportSummary): SafeHtml {
  const { baseline, attendees } = snapshot
  const definitions = ENTRY_STATES.map(
    (state) => html`<p>${renderStateChip(state)} ${STATE_DEFINITIONS[state]}</p>`,
  )
  return renderSection(
    'summary',
    'Summary',
    html`<div class="card">
      <div class="chips">${listStateCounts(summary).map(renderStatus)}</div>
      ${renderFacts([
        ['Inspected on', formatDate(snapshot.date)],
        ['Inspected by', snapshot.inspector_name],
        ['Attended by', formatAttendees(attendees)],
        ['Compared with', baseline && `${baseline.title}, ${formatDate(baseline.date)}`],
        ['Keys not returned', summary.unreturnedKeyCount > 0 && summary.unreturnedKeyCount],
        ...listCostFacts(summary, snapshot.currency),
      ])}
      <details><summary>What the ratings mean</summary>${definitions}</details>
    </div>`,
  )
}

function renderNavigation({ outline }: ReviewView): SafeHtml {
  return html`<nav class="jumps" aria-label="Parts of the report">
    ${outline.isComparison && html`<a href="#changes">What changed</a>`}
    ${outline.rooms.map(({ room }) => html`<a href="#row-${room.id}" dir="auto">${room.name}</a>`)}
    <a href="#record">On record</a>
  </nav>`
}

function renderActions({ link, isOpen, pdf, reportPath }: ReviewView): SafeHtml {
  const canAcknowledge = isOpen && !link.acknowledged_at
  if (!pdf && !canAcknowledge) return html``
  return html`<div class="actions">
    ${pdf && html`<a class="button outlined" href="${reportPath}/pdf">Get PDF</a>`}
    ${canAcknowledge && html`<a class="button" href="#acknowledge">Acknowledge</a>`}
  </div>`
}

export function renderReportPage(view: ReviewView): PageContent {
  const { link, snapshot, outline, pdf, reportPath, assetsPath } = view
  const summary = summariseReport(outline)
  return {
    title: `${snapshot.title} · ${snapshot.property.name}`,
    styles: buildStyles(assetsPath),
    body: html`${renderHeader(view, summary)}
      ${renderIntroduction(view)}
      ${!pdf && html`<p class="notice secondary">The PDF has not arrived from the inspector’s phone yet. The whole report is on this page.</p>`}
      ${renderNavigation(view)}
      ${renderSummary(view, summary)}
      ${outline.isComparison && renderChanges(view)}
      ${renderChecks(view)}
      ${outline.rooms.map((room) => renderRoom(view, room))}
      ${renderSignatures(view)}
      ${renderResponse(view)}
      ${renderRecord(view)}
      ${renderActions(view)}
      <script type="module" src="${assetsPath}/page.js" data-opened-url="${!link.opened_at && `${reportPath}/opened`}"></script>`,
  }
}
