import { html, type SafeHtml } from '@domain/html'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import type { Photo } from '@domain/inspections/types'
import { renderGrid, renderNote, renderPhoto } from '@/features/pdf'
import { formatPhotoTime } from '../format'

const GRID_COLUMN_COUNT = 3

/** The view box is the displayed photo, so the SVG is fitted to the frame exactly as the image is. */
function renderRing(photo: Photo): SafeHtml {
  const { width, height, circle } = computePhotoGeometry(photo)
  const ring = circle && html`<circle cx="${circle.cx}" cy="${circle.cy}" r="${circle.r}"/>`
  return html`${ring && html`<svg viewBox="0 0 ${width} ${height}">${ring}${ring}</svg>`}`
}

export function renderFigure(photo: Photo, subject: string, isLarge = false): SafeHtml {
  const { storage_key: storageKey, rotation } = photo
  return html`<figure>
    ${renderPhoto({ storageKey, rotation, isLarge }, renderRing(photo))}
    <figcaption><b><bdi dir="ltr">${subject}</bdi></b> · ${formatPhotoTime(photo)}${renderNote(photo.caption)}</figcaption>
  </figure>`
}

export function renderPhotoGrid(groups: { subject: string; photos: Photo[] }[]): SafeHtml[] {
  const figures = groups.flatMap(({ subject, photos }) =>
    photos.map((photo) => renderFigure(photo, subject)),
  )
  return renderGrid(figures, GRID_COLUMN_COUNT)
}
