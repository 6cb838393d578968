import { MAX_IMAGE_EDGE } from '@domain/limits'
import { AppError, getErrorCode } from '@/lib/appError'
import type { Platform } from '@/platform/types'
import type { Account } from '@/sync/account'
import { assertFileSize, detectMimeType, type SavedFile } from '@/sync/fileStore'

const JPEG_QUALITY = 0.8

export interface SavedImage extends SavedFile {
  width: number
  height: number
}

export interface SavedPhoto extends SavedImage {
  source: 'camera' | 'library'
  /** ISO 8601 with the local offset, or null for a library photo that has none. */
  capturedAt: string | null
}

type ImageTools = Pick<Platform, 'images' | 'fileSystem'>

/** Compresses an image to 1600 px and copies it to permanent storage. */
export async function saveImage(
  { files }: Account,
  { images, fileSystem }: ImageTools,
  uri: string,
): Promise<SavedImage> {
  const image = await images
    .compress(uri, { maxEdge: MAX_IMAGE_EDGE, quality: JPEG_QUALITY })
    .catch(async (error: unknown) => {
      if (getErrorCode(error)) throw error
      detectMimeType(await fileSystem.readBytes(uri))
      throw new AppError('corrupt_file', `The image cannot be decoded: ${String(error)}`)
    })
  try {
    return { ...(await files.save(image.uri)), width: image.width, height: image.height }
  } finally {
    await fileSystem.removeTemporary(image.uri)
  }
}

/** Saves a file from the file picker: a PDF unchanged, an image compressed. */
export async function savePickedFile(
  account: Account,
  tools: ImageTools,
  file: { uri: string; sizeBytes: number | null },
): Promise<SavedFile> {
  assertFileSize(file.sizeBytes)
  const isPdf = detectMimeType(await tools.fileSystem.readBytes(file.uri)) === 'application/pdf'
  return isPdf ? account.files.save(file.uri) : saveImage(account, tools, file.uri)
}
