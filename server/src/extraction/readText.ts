import type { Image } from 'paddleocr'
import type { AllowedMimeType } from '@domain/limits'
import { ApiError } from '@/http/apiError'
import { assertValidImage, openImage } from '@/modules/files/images'
import { ExtractionError } from './extractionError'
import type { OcrEngine } from './ocr/engine'
import { decodePixels, recognisePage } from './ocr/recognisePage'
import type { TextBox } from './textBox'

async function readImage(path: string, mime: AllowedMimeType): Promise<Image> {
  try {
    await assertValidImage(path)
    return await decodePixels(await openImage(path, mime))
  } catch (cause) {
    if (cause instanceof ApiError && cause.code === 'image_too_large') {
      throw new ExtractionError('image_too_large', cause.message)
    }
    throw new ExtractionError('corrupt_file', `The file is not a decodable ${mime}`, { cause })
  }
}

/** Returns the text boxes of each page of the file at `path`. */
export async function readText(
  engine: OcrEngine,
  path: string,
  mime: AllowedMimeType,
): Promise<TextBox[][]> {
  if (mime !== 'application/pdf') return [await recognisePage(engine, await readImage(path, mime))]

  // PDF.js and its canvas cost memory that a worker which only sees photos never needs.
  const { readPdf } = await import('./readPdf')
  const pages: TextBox[][] = []
  for (const page of await readPdf(path)) {
    pages.push(
      'boxes' in page ? page.boxes : await recognisePage(engine, await decodePixels(page.image)),
    )
  }
  return pages
}
