import { html, type SafeHtml } from '@domain/html'
import type { Rotation } from '@domain/inspections/enums'
import type { PdfTools } from './types'

// Markup names a photo in a `data-photo` attribute, which becomes a data URI just before printing,
// so only one section's images are in memory. `html` escapes quotes, so no user's text can match.
const PHOTO_ATTRIBUTE = /data-photo="([^"]+)"/g

const JPEG_QUALITY = 0.6
const LARGE_PHOTO_SCALE = 1.5

export interface PdfPhoto {
  storageKey: string
  rotation?: Rotation
  /** Gets more pixels, for a photo that takes half the page's width or more. */
  isLarge?: boolean
  /** If the file cannot be fetched, its thumbnail or an empty frame is used. Otherwise the PDF fails. */
  isOptional?: boolean
}

/** A 4:3 frame as wide as its parent, showing the whole photo. `overlay` is an SVG drawn on top. */
export function renderPhoto(photo: PdfPhoto, overlay?: SafeHtml): SafeHtml {
  const encodedPhoto = encodeURIComponent(JSON.stringify(photo))
  return html`<div class="photo"><img data-photo="${encodedPhoto}" alt="">${overlay}</div>`
}

export function listPhotos(markup: string): PdfPhoto[] {
  return [...markup.matchAll(PHOTO_ATTRIBUTE)].map(([, encodedPhoto = '']) =>
    JSON.parse(decodeURIComponent(encodedPhoto)),
  )
}

/** `sources` has one data URI, or null, for each element of `listPhotos(markup)`. */
export function insertPhotoSources(markup: string, sources: (string | null)[]): string {
  const remainingSources = [...sources]
  return markup.replace(PHOTO_ATTRIBUTE, () => {
    const source = remainingSources.shift()
    return source ? `src="${source}"` : 'hidden'
  })
}

/** The area of `photos` together, counting one of the usual size as 1. */
export function sumPhotoAreas(photos: PdfPhoto[]): number {
  return photos.reduce((area, { isLarge }) => area + (isLarge ? LARGE_PHOTO_SCALE ** 2 : 1), 0)
}

export async function encodePhoto(
  { images, fileSystem }: PdfTools,
  uri: string,
  { rotation, isLarge }: PdfPhoto,
  photoEdge: number,
): Promise<string> {
  const maxEdge = Math.round(isLarge ? photoEdge * LARGE_PHOTO_SCALE : photoEdge)
  const image = await images.compress(uri, { maxEdge, quality: JPEG_QUALITY, rotation })
  try {
    return `data:image/jpeg;base64,${await fileSystem.readBase64(image.uri)}`
  } finally {
    await fileSystem.removeTemporary(image.uri)
  }
}
