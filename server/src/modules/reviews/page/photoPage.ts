import { html } from '@domain/html'
import { formatEntryTitle } from '@domain/inspections/descriptions'
import type { Photo } from '@domain/inspections/types'
import { requireFound } from '@/http/apiError'
import type { PageContent } from '@/http/page'
import { formatPhotoTime } from './format'
import { renderChip, renderFacts, renderImage, renderNote } from './parts'
import { renderHash } from './record'
import { buildStyles } from './styles'
import type { ReviewView } from './view'

const SOURCE_LABELS = { camera: 'Taken in Lintel', library: 'Chosen from the photo library' }

interface Gallery {
  rowId: string
  title: string
  /** The earlier report's photos, then this report's. */
  photos: Photo[]
  earlierCount: number
}

function createGallery(rowId: string, title: string, earlier: Photo[], current: Photo[]): Gallery {
  return { rowId, title, photos: [...earlier, ...current], earlierCount: earlier.length }
}

function listGalleries({ outline }: ReviewView): Gallery[] {
  return [
    ...outline.rooms.map(({ room, photos }) => createGallery(room.id, room.name, [], photos)),
    ...outline.entries.map((row) =>
      createGallery(row.entry.id, formatEntryTitle(row), row.beforePhotos, row.photos),
    ),
    ...[...outline.meters, ...outline.keys, ...outline.alarms].map((row) =>
      createGallery(row.check.id, row.check.name, row.beforePhotos, row.photos),
    ),
  ]
}

export function renderPhotoPage(view: ReviewView, photoId: string): PageContent {
  const { reportPath } = view
  const locations = listGalleries(view).flatMap((gallery) =>
    gallery.photos.map((photo, index) => ({ ...gallery, photo, index })),
  )
  const location = locations.find(({ photo }) => photo.id === photoId)
  const { rowId, title, photos, earlierCount, photo, index } = requireFound(
    location,
    'photo',
    photoId,
  )
  const fileUrl = `${reportPath}/files/${photo.storage_key}`
  const renderStep = (label: string, target: Photo | undefined) =>
    target && html`<a class="button outlined" href="${reportPath}/photos/${target.id}">${label}</a>`

  return {
    title,
    styles: buildStyles(view.assetsPath),
    body: html`<a class="action" href="${reportPath}#row-${rowId}">‹ Back to the report</a>
      <header class="row">
        <h1><bdi>${title}</bdi></h1>
        ${index < earlierCount && renderChip(view.baselineLabel, 'secondary')}
        <span class="secondary count">${index + 1} of ${photos.length}</span>
      </header>
      <div class="full">${renderImage(photo, fileUrl, photo.caption ?? title)}</div>
      <div class="card">
        ${renderNote(photo.caption)}
        ${renderFacts([
          ['Time', formatPhotoTime(photo)],
          ['Source', SOURCE_LABELS[photo.source]],
          ['By', photo.author_name],
        ])}
        ${renderHash('SHA-256 of the photo', photo.sha256)}
        <a class="action" href="${fileUrl}">Open the original, unmarked</a>
      </div>
      ${photos.length > 1 && html`<div class="actions">${renderStep('Previous', photos[index - 1])}${renderStep('Next', photos[index + 1])}</div>`}`,
  }
}
