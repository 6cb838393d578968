import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { ApiError } from '@/http/apiError'
import type { FileStorage } from '@/storage/fileStorage'
import { createCorruptImageError, openImage } from './images'
import type { FileRow } from './tables'

const THUMBNAIL_EDGE = 400

async function renderThumbnail(storage: FileStorage, file: FileRow): Promise<Buffer> {
  try {
    const image = await openImage(storage.getPath(file.id), file.mime)
    return await image
      .resize(THUMBNAIL_EDGE, THUMBNAIL_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer()
  } catch {
    throw createCorruptImageError()
  }
}

/** Returns the path of the file's JPEG thumbnail, which is rendered on first use. */
export async function ensureThumbnail(storage: FileStorage, file: FileRow): Promise<string> {
  if (file.mime === 'application/pdf') {
    throw new ApiError(404, 'not_found', `File ${file.id} is a PDF and has no thumbnail`)
  }
  const path = storage.getThumbnailPath(file.id)
  if (!existsSync(path)) {
    const temporaryPath = storage.createTemporaryPath()
    await writeFile(temporaryPath, await renderThumbnail(storage, file))
    await storage.commit(temporaryPath, path)
  }
  return path
}
