import { html, type SafeHtml } from '@domain/html'
import {
  formatEntryName,
  formatEntryTitle,
  getEntryStatus,
  listEntryDetails,
} from '@domain/inspections/descriptions'
import type { OutlineEntry, OutlineRoom } from '@domain/inspections/outline'
import { prependHeading, renderChip, renderNote } from '@/features/pdf'
import { t } from '@/i18n'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { renderChange } from './changes'
import { renderPhotoGrid } from './photos'

/** A longer note is set at the page's full width, below its entry. */
const MAX_COLUMN_NOTE_LENGTH = 300

function renderColumnLabels({ outline, baselineLabel }: Report): SafeHtml {
  const ratingLabels = outline.isComparison
    ? [baselineLabel, t('reports.now')]
    : [t('reports.document.condition')]
  return html`<div class="line columns label">
    <p class="name">${t('reports.document.entry')}</p>
    ${ratingLabels.map((label) => html`<p class="rating">${label}</p>`)}
    <p>${t('reports.document.note')}</p>
  </div>`
}

function renderRemarks(report: Report, { entry, before, changes }: OutlineEntry): SafeHtml {
  if (changes.length > 0) return html`<b class="danger">${t('reports.document.seeChange')}</b>`
  const chips = [...listEntryDetails(entry), ...listChargeStatuses(entry, report.snapshot.currency)]
  const earlierNote = before?.note !== entry.note && before?.note
  return html`${chips.length > 0 && html`<p>${chips.map(renderChip)}</p>`}${renderNote(entry.note)}
    ${earlierNote && html`<div class="secondary detail"><b>${t('reports.earlierNote', { label: report.baselineLabel })}</b>${renderNote(earlierNote)}</div>`}`
}

function renderEntry(report: Report, outlineEntry: OutlineEntry): SafeHtml {
  const { number, entry, before, changes } = outlineEntry
  const remarks = renderRemarks(report, outlineEntry)
  const noteLength = (entry.note?.length ?? 0) + (before?.note?.length ?? 0)
  const isLong = changes.length === 0 && noteLength > MAX_COLUMN_NOTE_LENGTH
  return html`<div class="line">
    <div class="columns">
      <p class="name"><span class="number">${number}</span> <b><bdi>${formatEntryName(entry)}</bdi></b></p>
      ${report.outline.isComparison && html`<p class="rating secondary detail">${before && getEntryStatus(before).label}</p>`}
      <p class="rating">${!entry.continues_id && renderChip(getEntryStatus(entry))}</p>
      <div>${!isLong && remarks}</div>
    </div>
    ${isLong && html`<div>${remarks}</div>`}
  </div>`
}

/** The room's entries, then its changes side by side, then its other photos in a grid. */
export function renderRoom(
  report: Report,
  { number, room, photos, entries }: OutlineRoom,
): SafeHtml[] {
  const changes = entries.filter((entry) => entry.changes.length > 0)
  const photoGroups = [
    { subject: `${number} ${t('reports.overview')}`, photos },
    ...entries
      .filter((entry) => entry.changes.length === 0)
      .map((entry) => ({ subject: formatEntryTitle(entry), photos: entry.photos })),
  ]
  const blocks = [
    ...prependHeading(
      renderColumnLabels(report),
      entries.map((entry) => renderEntry(report, entry)),
    ),
    ...changes.flatMap((change) => renderChange(report, change)),
    ...renderPhotoGrid(photoGroups),
  ]
  const heading = html`<h2 class="room"><span class="number">${number}</span> <bdi>${room.name}</bdi></h2>${renderNote(room.note)}`
  const placeholder = html`<p class="secondary">${!room.note && t('reports.emptyRoom')}</p>`
  return prependHeading(heading, blocks.length > 0 ? blocks : [placeholder])
}
