import { fileURLToPath } from 'node:url'
import { createCanvas, GlobalFonts, PDFDocument } from '@napi-rs/canvas'

const FONT_URL = new URL(
  '../../node_modules/pdfjs-dist/standard_fonts/LiberationSans-Regular.ttf',
  import.meta.url,
)
GlobalFonts.registerFromPath(fileURLToPath(FONT_URL), 'Receipt')

const WIDTH = 620
const LINE_HEIGHT = 40
const MARGIN = 40

/** A "|" separates a row's label from its right-aligned amount. */
export const RECEIPT_TEXT = `Harbour Electrical Ltd
12 Quay Street, Bristol BS1 4DJ
Date: 23/03/2026 14:05
HDMI cable|12.50
Dyson cordless vacuum|329.99
Serial No: VX4827395
2 year guarantee included
TOTAL|342.49
VISA GBP|342.49`

function getHeight(text) {
  return text.split('\n').length * LINE_HEIGHT + 2 * MARGIN
}

function paintReceipt(context, text) {
  context.fillStyle = 'white'
  context.fillRect(0, 0, WIDTH, getHeight(text))
  context.fillStyle = 'black'
  context.font = '26px Receipt'
  for (const [index, row] of text.split('\n').entries()) {
    const [label, amount = ''] = row.split('|')
    const baseline = MARGIN + (index + 0.7) * LINE_HEIGHT
    context.fillText(label, MARGIN, baseline)
    context.fillText(amount, WIDTH - MARGIN - context.measureText(amount).width, baseline)
  }
}

function drawCanvas(text) {
  const canvas = createCanvas(WIDTH, getHeight(text))
  paintReceipt(canvas.getContext('2d'), text)
  return canvas
}

export function drawReceiptPng(text = RECEIPT_TEXT) {
  return drawCanvas(text).toBuffer('image/png')
}

export function drawReceiptPdf(text = RECEIPT_TEXT) {
  const document = new PDFDocument()
  paintReceipt(document.beginPage(WIDTH, getHeight(text)), text)
  document.endPage()
  return document.close()
}

/** PDF.js rebuilds the cross-reference table, so the file needs none. */
function writePdf(objects, trailer = '') {
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('')
  return Buffer.from(`%PDF-1.4\n${body}trailer\n<</Root 1 0 R ${trailer}>>\n%%EOF`, 'latin1')
}

function writeStream(dictionary, content) {
  return `<<${dictionary}/Length ${content.length}>>\nstream\n${content}\nendstream`
}

/** A picture of the receipt, under a scanner's invisible text. */
export function drawScannedPdf(invisibleText = '') {
  const canvas = drawCanvas(RECEIPT_TEXT)
  const { width, height } = canvas
  return writePdf([
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 ${width} ${height}]/Contents 4 0 R/Resources<</XObject<</Scan 5 0 R>>/Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>`,
    writeStream(
      '',
      `q ${width} 0 0 ${height} 0 0 cm /Scan Do Q BT 3 Tr /F 12 Tf 40 40 Td (${invisibleText}) Tj ET`,
    ),
    writeStream(
      `/Subtype/Image/Width ${width}/Height ${height}/ColorSpace/DeviceRGB/BitsPerComponent 8/Filter/DCTDecode`,
      canvas.toBuffer('image/jpeg').toString('latin1'),
    ),
  ])
}

export function createPasswordProtectedPdf() {
  const hash = `<${'ab'.repeat(32)}>`
  return writePdf(
    [
      '<</Type/Catalog/Pages 2 0 R>>',
      '<</Type/Pages/Kids[]/Count 0>>',
      `<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`,
    ],
    `/Encrypt 3 0 R/ID[${hash}${hash}]`,
  )
}

/** The text boxes that a perfect reading of `text` gives. */
export function layOutBoxes(text) {
  return text.split('\n').flatMap((row, rowIndex) =>
    row.split('|').map((cell, columnIndex) => {
      const width = cell.trim().length * 10
      return {
        text: cell.trim(),
        confidence: 0.99,
        centreX: columnIndex === 0 ? width / 2 : WIDTH - width / 2,
        centreY: rowIndex * LINE_HEIGHT,
        width,
        height: 24,
        angle: 0,
      }
    }),
  )
}
