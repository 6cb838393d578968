import { Image } from 'paddleocr'
import type { Sharp } from 'sharp'
import { getMedian, getSum } from '../statistics'
import type { TextBox } from '../textBox'
import type { OcrEngine, Quadrilateral } from './engine'

const MAX_PAGE_EDGE = 2400
const ORIENTATION_SAMPLE_SIZE = 3
/** No word is read this surely upside down. */
const CERTAIN_CONFIDENCE = 0.9
/** Text that covers less of the page than this is detected again from a crop, at a larger scale. */
const MIN_TEXT_COVERAGE = 0.3
const CROP_MARGIN_LINES = 3

interface DetectedPage {
  image: Image
  lines: Quadrilateral[]
}

function measureLine([topLeft, topRight, bottomRight, bottomLeft]: Quadrilateral) {
  return {
    centreX: (topLeft.x + bottomRight.x) / 2,
    centreY: (topLeft.y + bottomRight.y) / 2,
    width: Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y),
    height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y),
    angle: Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x),
  }
}

export async function decodePixels(source: Sharp): Promise<Image> {
  const { data, info } = await source
    .resize(MAX_PAGE_EDGE, MAX_PAGE_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
  return new Image(info.width, info.height, info.channels, data)
}

export async function detectPage(engine: OcrEngine, image: Image): Promise<DetectedPage> {
  return { image, lines: await engine.detectLines(image) }
}

function isSideways({ lines }: DetectedPage): boolean {
  const sizes = lines.map(measureLine)
  return getSum(sizes.map(({ height }) => height)) > getSum(sizes.map(({ width }) => width))
}

/** Reads a few typical lines both ways up and compares how legible they are. */
async function isUpsideDown(engine: OcrEngine, { image, lines }: DetectedPage): Promise<boolean> {
  const sortedLines = lines.toSorted(
    (first, second) => measureLine(first).width - measureLine(second).width,
  )
  const sampleStart = Math.floor(lines.length * 0.6)
  let uprightLead = 0
  for (const line of sortedLines.slice(sampleStart, sampleStart + ORIENTATION_SAMPLE_SIZE)) {
    const crop = image.cropRotated(line)
    const { text, confidence, legibility } = await engine.recogniseLine(crop)
    if (confidence > CERTAIN_CONFIDENCE && /[a-z]{5}/i.test(text)) return false
    uprightLead += legibility - (await engine.recogniseLine(crop.rotate180())).legibility
  }
  return uprightLead < 0
}

function cropToText({ image, lines }: DetectedPage): Image | undefined {
  const margin = CROP_MARGIN_LINES * getMedian(lines.map((line) => measureLine(line).height))
  const xValues = lines.flat().map((point) => point.x)
  const yValues = lines.flat().map((point) => point.y)
  const x = Math.floor(Math.max(0, Math.min(...xValues) - margin))
  const y = Math.floor(Math.max(0, Math.min(...yValues) - margin))
  const width = Math.floor(Math.min(image.width, Math.max(...xValues) + margin)) - x
  const height = Math.floor(Math.min(image.height, Math.max(...yValues) + margin)) - y
  const coverage = (width * height) / (image.width * image.height)
  return coverage < MIN_TEXT_COVERAGE ? image.crop({ x, y, width, height }) : undefined
}

export async function recogniseLines(
  engine: OcrEngine,
  { image, lines }: DetectedPage,
): Promise<TextBox[]> {
  const boxes: TextBox[] = []
  for (const line of lines) {
    const { text, confidence } = await engine.recogniseLine(image.cropRotated(line))
    if (text) boxes.push({ text, confidence, ...measureLine(line) })
  }
  return boxes
}

/** Returns the text of a page in any of the four orientations, in the upright page's coordinates. */
export async function recognisePage(engine: OcrEngine, image: Image): Promise<TextBox[]> {
  let page = await detectPage(engine, image)
  if (page.lines.length === 0) return []

  const croppedImage = cropToText(page)
  if (croppedImage) page = await detectPage(engine, croppedImage)
  if (isSideways(page)) page = await detectPage(engine, page.image.rotateClockwise())
  if (await isUpsideDown(engine, page)) page = await detectPage(engine, page.image.rotate180())
  return recogniseLines(engine, page)
}
