import { html, type SafeHtml } from '@domain/html'
import {
  formatEntryTitle,
  getEntryStatus,
  listEntryDetails,
} from '@domain/inspections/descriptions'
import type { OutlineEntry } from '@domain/inspections/outline'
import type { Entry, Photo } from '@domain/inspections/types'
import { renderChip, renderNote } from '@/features/pdf'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { renderFigure, renderPhotoGrid } from './photos'

function renderSide(label: string, date: string, entry: Entry | null): SafeHtml {
  const chips = entry && [getEntryStatus(entry), ...listEntryDetails(entry)].map(renderChip)
  return html`<div>
    <p class="label">${label} · ${formatDate(date)}</p>
    <p>${chips ?? t('reports.changeKinds.added')}</p>${renderNote(entry?.note ?? null)}
  </div>`
}

function renderPairCell(photo: Photo | undefined, subject: string): SafeHtml {
  if (photo) return renderFigure(photo, subject, true)
  return html`<div><div class="photo absent"><p>${t('reports.noPhoto')}</p></div></div>`
}

/** Before and after side by side, pair by pair. Photos that have no counterpart follow in a grid. */
export function renderChange(report: Report, change: OutlineEntry): SafeHtml[] {
  const { number, entry, room, before, photos, beforePhotos } = change
  const { baseline, date, currency } = report.snapshot
  const beforeSubject = `${formatEntryTitle(change)} (${report.baselineLabel})`
  const afterSubject = `${formatEntryTitle(change)} (${t('reports.now')})`
  const hasPhotos = photos.length + beforePhotos.length > 0
  const pairCount = hasPhotos ? Math.max(1, Math.min(photos.length, beforePhotos.length)) : 0
  const [firstPair, ...laterPairs] = Array.from(
    { length: pairCount },
    (_, index) =>
      html`<div class="photos">${renderPairCell(beforePhotos[index], beforeSubject)}${renderPairCell(photos[index], afterSubject)}</div>`,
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
  const unpairedPhotos = renderPhotoGrid([
    { subject: beforeSubject, photos: beforePhotos.slice(pairCount) },
    { subject: afterSubject, photos: photos.slice(pairCount) },
  ])
  return [card, ...laterPairs, ...unpairedPhotos]
}
