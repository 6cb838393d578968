import { html, type SafeHtml } from '@domain/html'
import { getStateStatus, type Status, type StatusTone } from '@domain/inspections/descriptions'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import type { EntryState } from '@domain/inspections/summary'
import type { Charge, Photo } from '@domain/inspections/types'
import { LIABILITY_LABELS } from '@domain/inspections/wording'
import { formatInstant, formatMoney, formatPhotoTime } from './format'
import type { ReviewView } from './view'

export type Fact = [label: string, value: SafeHtml | string | number | null | false]

export function renderChip(label: string, tone: StatusTone): SafeHtml {
  return html`<span class="chip ${tone}">${label}</span>`
}

export function renderStatus({ label, tone }: Status): SafeHtml {
  return renderChip(label, tone)
}

export function renderStateChip(state: EntryState): SafeHtml {
  return renderStatus(getStateStatus(state))
}

export function renderChargeChips(view: ReviewView, { liability, cost }: Charge): SafeHtml {
  return html`${liability && renderChip(LIABILITY_LABELS[liability], 'accent')}${cost && html`<span class="chip secondary figure">${formatMoney(cost, view.snapshot.currency)}</span>`}`
}

/** The page's script rewrites it in the reader's time zone. */
export function renderTime(instant: string): SafeHtml {
  return html`<time datetime="${instant}" data-local>${formatInstant(instant)}</time>`
}

/** A user's text, with its own line breaks and writing direction. */
export function renderNote(text: string | null): SafeHtml {
  return html`${text && html`<p class="note" dir="auto">${text}</p>`}`
}

/** Leaves out a fact that has no value. */
export function renderFacts(facts: Fact[]): SafeHtml {
  const rows = facts.filter(([, value]) => value || value === 0)
  return html`${rows.length > 0 && html`<dl class="facts">${rows.map(([label, value]) => html`<div><dt>${label}</dt><dd><bdi>${value}</bdi></dd></div>`)}</dl>`}`
}

/** The photo turned by its `rotation`, with its ring. The file itself is never altered. */
export function renderImage(photo: Photo, url: string, description: string): SafeHtml {
  const { width, height, circle } = computePhotoGeometry(photo)
  const ring = circle && html`<circle cx="${circle.cx}" cy="${circle.cy}" r="${circle.r}"/>`
  return html`<span class="image" style="--ratio:${width / height}"><img src="${url}" alt="${description}" loading="lazy" style="width:${(100 * photo.width) / width}%;rotate:${photo.rotation}deg">${ring && html`<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="Ring around the defect">${ring}${ring}</svg>`}</span>`
}

export function renderPhotos(view: ReviewView, photos: Photo[], subject: string): SafeHtml {
  const figures = photos.map((photo, index) => {
    const url = `${view.reportPath}/files/${photo.storage_key}/thumbnail`
    return html`<figure>
      <a class="tile" href="${view.reportPath}/photos/${photo.id}">${renderImage(photo, url, `${subject}, photo ${index + 1}`)}</a>
      <figcaption>${formatPhotoTime(photo)}${photo.caption && html`<span dir="auto">${photo.caption}</span>`}</figcaption>
    </figure>`
  })
  return html`${photos.length > 0 && html`<div class="photos">${figures}</div>`}`
}

export function renderSection(id: string, title: string, content: SafeHtml | SafeHtml[]): SafeHtml {
  return html`<section id="${id}"><h2 class="label">${title}</h2>${content}</section>`
}
