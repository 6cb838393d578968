import { readFile } from 'node:fs/promises'
import { fileURLToPath } from 'node:url'
import { createCanvas } from '@napi-rs/canvas'
import {
  getDocument,
  GlobalWorkerOptions,
  OPS,
  Util,
  VerbosityLevel,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs'
import sharp, { type Sharp } from 'sharp'
import { MAX_IMAGE_PIXELS } from '@domain/limits'
import { ExtractionError } from './extractionError'
import type { TextBox } from './textBox'

const MAX_PAGE_COUNT = 10
/** A scanned page takes seconds to recognise, where a text layer takes milliseconds. */
const MAX_SCANNED_PAGE_COUNT = 3
const MIN_TEXT_LAYER_LENGTH = 20
const RASTER_EDGE = 2000
const INVISIBLE_TEXT_MODE = 3

// Under tsx, loading the unminified parser takes 100 MB more.
GlobalWorkerOptions.workerSrc = import.meta.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs')

/** A page is its text layer if it was born digital, and otherwise its pixels. */
export type PdfPage = { boxes: TextBox[] } | { image: Sharp }

function getAssetDirectory(name: string): string {
  return fileURLToPath(new URL(`${name}/`, import.meta.resolve('pdfjs-dist/package.json')))
}

async function readTextLayer(page: PDFPageProxy): Promise<TextBox[]> {
  const viewport = page.getViewport({ scale: 1 })
  const { items } = await page.getTextContent()
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str.trim()) return []
    const matrix: number[] = Util.transform(viewport.transform, item.transform)
    const [scaleX = 1, skewY = 0, , , left = 0, baseline = 0] = matrix
    return {
      text: item.str
        .normalize('NFKC')
        .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
        .trim(),
      confidence: 1,
      centreX: left + item.width / 2,
      centreY: baseline - item.height / 2,
      width: item.width,
      height: item.height,
      angle: Math.atan2(skewY, scaleX),
    }
  })
}

/** Scanners lay their own, often wrong, OCR text invisibly over the picture. */
async function hasInvisibleText(page: PDFPageProxy): Promise<boolean> {
  const { fnArray, argsArray } = await page.getOperatorList()
  return fnArray.some(
    (operator, index) =>
      operator === OPS.setTextRenderingMode && argsArray[index][0] === INVISIBLE_TEXT_MODE,
  )
}

async function rasterisePage(page: PDFPageProxy): Promise<Sharp> {
  const { width, height } = page.getViewport({ scale: 1 })
  const viewport = page.getViewport({ scale: RASTER_EDGE / Math.max(width, height) })
  const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height))
  await page.render({ canvas, viewport }).promise
  // `data()` is a view of memory that is freed with the canvas, and sharp reads its input later.
  const pixels = Buffer.from(canvas.data())
  return sharp(pixels, { raw: { width: canvas.width, height: canvas.height, channels: 4 } })
}

async function readPage(page: PDFPageProxy): Promise<PdfPage> {
  const boxes = await readTextLayer(page)
  const textLength = boxes.map(({ text }) => text).join('').length
  if (textLength >= MIN_TEXT_LAYER_LENGTH && !(await hasInvisibleText(page))) return { boxes }
  return { image: await rasterisePage(page) }
}

export async function readPdf(path: string): Promise<PdfPage[]> {
  const loadingTask = getDocument({
    data: new Uint8Array(await readFile(path)),
    isEvalSupported: false,
    maxImageSize: MAX_IMAGE_PIXELS,
    cMapUrl: getAssetDirectory('cmaps'),
    standardFontDataUrl: getAssetDirectory('standard_fonts'),
    wasmUrl: getAssetDirectory('wasm'),
    verbosity: VerbosityLevel.ERRORS,
  })
  try {
    const document = await loadingTask.promise
    const pages: PdfPage[] = []
    for (let number = 1; number <= Math.min(document.numPages, MAX_PAGE_COUNT); number++) {
      pages.push(await readPage(await document.getPage(number)))
      if (pages.filter((page) => 'image' in page).length === MAX_SCANNED_PAGE_COUNT) break
    }
    return pages
  } catch (cause) {
    if (cause instanceof Error && cause.name === 'PasswordException') {
      throw new ExtractionError('password_protected', 'The PDF requires a password', { cause })
    }
    throw new ExtractionError('corrupt_file', 'The file is not a readable PDF', { cause })
  } finally {
    await loadingTask.destroy()
  }
}
