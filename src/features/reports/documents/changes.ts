import { html, type SafeHtml } from '@domain/html'
import { getEntryStatus, listEntryDetails } from '@domain/inspections/descriptions'
import type { OutlineEntry } from '@domain/inspections/outline'
import type { Entry, Photo } from '@domain/inspections/types'
import { renderChip, renderNote } from '@/features/pdf'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { renderFigure } from './photos'

function renderSide(label: string, date: string, entry: Entry | null): SafeHtml {
  const chips = entry && [getEntryStatus(entry), ...listEntryDetails(entry)].map(renderChip)
  return html`<div>
    <p class="label">${label} · ${formatDate(date)}</p>
    <p>${chips ?? t('reports.changeKinds.added')}</p>${renderNote(entry?.note ?? null)}
  </div>`
}

function renderPhotoPair(report: Report, change: OutlineEntry, index: number): SafeHtml {
  const renderCell = (photo: Photo | undefined, label: string): SafeHtml => {
    if (photo) return renderFigure(photo, `${change.number} ${label}`, true)
    return html`<div>${index === 0 && html`<div class="photo absent"><p>${t('reports.noPhoto')}</p></div>`}</div>`
  }
  return html`<div class="photos">
    ${renderCell(change.beforePhotos[index], report.baselineLabel)}${renderCell(change.photos[index], t('reports.now'))}
  </div>`
}

/** Before and after side by side. Each further pair of photos is a block of its own. */
export function renderChange(report: Report, change: OutlineEntry): SafeHtml[] {
  const { number, entry, room, before, photos, beforePhotos } = change
  const { baseline, date, currency } = report.snapshot
  const [firstPair, ...laterPairs] = Array.from(
    { length: Math.max(photos.length, beforePhotos.length) },
    (_, index) => renderPhotoPair(report, change, index),
  )
  const card = html`<article class="card">
    <div class="columns">
      <h3>${number} <bdi>${entry.element}</bdi> <span class="secondary detail">· <bdi>${room.name}</bdi></span></h3>
      <p class="fit">${listChargeStatuses(entry, currency).map(renderChip)}</p>
    </div>
    <div class="columns">
      ${baseline && renderSide(report.baselineLabel, baseline.date, before)}${renderSide(t('reports.now'), date, entry)}
    </div>
    ${firstPair}
  </article>`
  return [card, ...laterPairs.map((pair) => html`<div class="card continued">${pair}</div>`)]
}
