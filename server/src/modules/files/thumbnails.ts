import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { ApiError } from '@/http/apiError'
import type { FileStorage } from '@/storage/fileStorage'
import { renderJpeg } from './images'
import type { FileRow } from './tables'

const THUMBNAIL_EDGE = 400

/** Returns the path of the file's JPEG thumbnail, which is rendered on first use. */
export async function ensureThumbnail(storage: FileStorage, file: FileRow): Promise<string> {
  if (file.mime === 'application/pdf') {
    throw new ApiError(404, 'not_found', `File ${file.id} is a PDF and has no thumbnail`)
  }
  const path = storage.getThumbnailPath(file.id)
  if (!existsSync(path)) {
    const temporaryPath = storage.createTemporaryPath()
    const jpeg = await renderJpeg(storage.getPath(file.id), file.mime, THUMBNAIL_EDGE)
    await writeFile(temporaryPath, jpeg)
    await storage.commit(temporaryPath, path)
  }
  return path
}
