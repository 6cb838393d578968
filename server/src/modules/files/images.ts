import { readFile } from 'node:fs/promises'
import decodeHeic from 'heic-decode'
import sharp, { type Sharp } from 'sharp'
import { MAX_IMAGE_PIXELS, type AllowedMimeType } from '@domain/limits'
import { ApiError } from '@/http/apiError'

/** Opens a stored image upright. sharp's prebuilt libvips reads HEIC headers but not its pixels. */
export async function openImage(path: string, mime: AllowedMimeType): Promise<Sharp> {
  if (mime !== 'image/heic') {
    return sharp(path, { limitInputPixels: MAX_IMAGE_PIXELS, autoOrient: true, failOn: 'error' })
  }
  const { data, width, height } = await decodeHeic({ buffer: await readFile(path) })
  return sharp(data, { raw: { width, height, channels: 4 } })
}

function createCorruptImageError(): ApiError {
  return new ApiError(422, 'corrupt_file', 'file is not a decodable image')
}

/** An upload is checked by its header only, so its pixels can still prove corrupt here. */
export async function renderJpeg(
  path: string,
  mime: AllowedMimeType,
  maxEdge: number,
): Promise<Buffer> {
  try {
    const image = await openImage(path, mime)
    return await image
      .resize(maxEdge, maxEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 75 })
      .toBuffer()
  } catch {
    throw createCorruptImageError()
  }
}

export async function assertValidImage(path: string): Promise<void> {
  const { width, height } = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => Promise.reject(createCorruptImageError()))
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `file is ${width} x ${height} pixels; the limit is ${MAX_IMAGE_PIXELS} pixels`
    throw new ApiError(422, 'image_too_large', message)
  }
}
