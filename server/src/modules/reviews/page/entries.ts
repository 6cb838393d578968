import { html, type SafeHtml } from '@domain/html'
import { formatEntryTitle, listEntryDetails } from '@domain/inspections/descriptions'
import type { OutlineEntry, OutlineRoom } from '@domain/inspections/outline'
import { getEntryState } from '@domain/inspections/summary'
import type { Entry, Photo } from '@domain/inspections/types'
import { CHANGE_LABELS, STATE_LABELS } from '@domain/inspections/wording'
import { renderThread } from './comments'
import { formatDate } from './format'
import {
  renderChargeChips,
  renderNote,
  renderPhotos,
  renderSection,
  renderStateChip,
  renderStatus,
} from './parts'
import type { ReviewView } from './view'

function renderTitle({ number, entry }: OutlineEntry): SafeHtml {
  return html`<h3>${number} <bdi>${entry.element}</bdi>${entry.continues_id && ' (continued)'}</h3>`
}

function renderDetailChips(entry: Entry): SafeHtml[] {
  return listEntryDetails(entry).map(renderStatus)
}

function renderSide(view: ReviewView, label: string, entry: Entry, photos: Photo[]): SafeHtml {
  return html`<div>
    <p class="secondary">${label}</p>
    <div class="chips">${renderStateChip(getEntryState(entry))}${renderDetailChips(entry)}</div>
    ${photos.length ? renderPhotos(view, photos, `${entry.element}, ${label}`) : html`<p class="tile empty">No photo</p>`}
  </div>`
}

function renderChange(view: ReviewView, outlineEntry: OutlineEntry): SafeHtml {
  const { entry, room, before, photos, beforePhotos } = outlineEntry
  const { baseline, date } = view.snapshot
  const beforeLabel = baseline ? `${view.baselineLabel} · ${formatDate(baseline.date)}` : ''
  return html`<article class="card" id="row-${entry.id}">
    <header class="row">${renderTitle(outlineEntry)}<bdi class="secondary">${room.name}</bdi></header>
    <div class="sides">
      ${before ? renderSide(view, beforeLabel, before, beforePhotos) : html`<div><p class="secondary">${beforeLabel}</p><p>${CHANGE_LABELS.added}</p></div>`}
      ${renderSide(view, `Now · ${formatDate(date)}`, entry, photos)}
    </div>
    ${renderNote(entry.note)}
    ${before?.note && html`<div class="secondary earlier"><b>${view.baselineLabel} note</b>${renderNote(before.note)}</div>`}
    <div class="chips">${renderChargeChips(view, entry)}</div>
    ${renderThread(view, entry.id, formatEntryTitle(outlineEntry))}
  </article>`
}

export function renderChanges(view: ReviewView): SafeHtml {
  const { changedEntries, omittedEntries } = view.outline
  const omissions = omittedEntries.map(
    ({ entry, roomName }) => html`<li><bdi>${entry.element}</bdi>, <bdi>${roomName}</bdi></li>`,
  )
  return renderSection(
    'changes',
    'What changed',
    html`${changedEntries.length ? changedEntries.map((entry) => renderChange(view, entry)) : html`<p class="card">No changes were recorded in the rooms.</p>`}
    ${omissions.length > 0 && html`<div class="card"><h3>In the earlier report only</h3><ul>${omissions}</ul></div>`}`,
  )
}

/** The earlier note and photos of a row that is not shown side by side. */
export function renderEarlierRecord(
  view: ReviewView,
  note: string | null,
  photos: Photo[],
  subject: string,
): SafeHtml {
  const parts = [note && 'note', photos.length > 0 && 'photos'].filter(Boolean).join(' and ')
  return html`${
    parts &&
    html`<details><summary>${view.baselineLabel} ${parts}</summary>
      ${renderNote(note)}${renderPhotos(view, photos, `${subject}, ${view.baselineLabel}`)}
    </details>`
  }`
}

function renderEntry(view: ReviewView, outlineEntry: OutlineEntry): SafeHtml {
  const { entry, before, photos, beforePhotos, changes } = outlineEntry
  const title = formatEntryTitle(outlineEntry)
  const header = html`<header class="row">${renderTitle(outlineEntry)}${!entry.continues_id && renderStateChip(getEntryState(entry))}</header>
    ${before && html`<p class="secondary">${view.baselineLabel}: ${STATE_LABELS[getEntryState(before)]}</p>`}`
  if (changes.length > 0) {
    return html`<article class="entry">${header}<a class="action" href="#row-${entry.id}">See what changed</a></article>`
  }
  return html`<article class="entry" id="row-${entry.id}">
    ${header}
    <div class="chips">${renderDetailChips(entry)}${renderChargeChips(view, entry)}</div>
    ${renderNote(entry.note)}${renderPhotos(view, photos, title)}
    ${renderEarlierRecord(view, before?.note ?? null, beforePhotos, title)}
    ${renderThread(view, entry.id, title)}
  </article>`
}

export function renderRoom(view: ReviewView, outlineRoom: OutlineRoom): SafeHtml {
  const { number, room, photos, entries } = outlineRoom
  const hasOverview = Boolean(room.note) || photos.length > 0
  return html`<section id="row-${room.id}">
    <h2 class="room">${number}. <bdi>${room.name}</bdi></h2>
    <div class="card list">
      ${hasOverview && html`<div class="entry">${renderNote(room.note)}${renderPhotos(view, photos, room.name)}</div>`}
      ${entries.map((entry) => renderEntry(view, entry))}
      ${!hasOverview && entries.length === 0 && html`<p class="entry secondary">Nothing was recorded in this room.</p>`}
    </div>
  </section>`
}
