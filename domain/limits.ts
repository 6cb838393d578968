export const MAX_FILE_BYTES = 20 * 1024 * 1024
export const MAX_IMAGE_PIXELS = 50_000_000
export const MAX_IMAGE_EDGE = 1600
export const MAX_PHOTOS_PER_ENTRY = 10
export const MAX_ENTRIES_PER_REPORT = 1000
export const MAX_IMPORT_ROWS = 10_000
export const MAX_NOTE_LENGTH = 10_000
export const MAX_NAME_LENGTH = 80
export const MAX_LABEL_LENGTH = 40
export const MAX_TEXT_LENGTH = 200
export const MAX_ADDRESS_LENGTH = 500
export const MAX_BATCH_SIZE = 1000
export const MAX_SELECTION_SIZE = 10_000
export const MIN_PASSWORD_LENGTH = 8
export const MAX_PASSWORD_LENGTH = 200

export const ALLOWED_MIME_TYPES = [
  'image/jpeg',
  'image/png',
  'image/heic',
  'application/pdf',
] as const
export type AllowedMimeType = (typeof ALLOWED_MIME_TYPES)[number]

export const FILE_EXTENSIONS: Record<AllowedMimeType, string> = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'application/pdf': 'pdf',
}

/** Maps a detected MIME type to an allowed one. HEIF is the container that HEIC photos use. */
export function toAllowedMimeType(mime: string | undefined): AllowedMimeType | undefined {
  const canonicalMime = mime === 'image/heif' ? 'image/heic' : mime
  return ALLOWED_MIME_TYPES.find((allowedMime) => allowedMime === canonicalMime)
}
