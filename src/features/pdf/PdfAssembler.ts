import { degrees, grayscale, PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib'
import { t } from '@/i18n'
import { AppError } from '@/lib/appError'
import type { PageLayout } from '@/platform/types'
import { buildBaseStyles } from './styles'
import type { PdfDocument, PdfTools } from './types'

export const MAX_HTML_BYTES = 8_000_000
export const PRINT_TIMEOUT_MS = 120_000

/** pdf-lib yields to the event loop, and so to the progress sheet, after this many objects. */
const OBJECTS_PER_TICK = 500
const FOOTER_BASELINE = 26
const FOOTER_FONT_SIZE = 8
const WATERMARK_FONT_SIZE = 120

async function rejectAfterTimeout<Result>(task: Promise<Result>): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new AppError('timeout', `printHtml took over ${PRINT_TIMEOUT_MS} ms`)
    timer = setTimeout(() => reject(error), PRINT_TIMEOUT_MS)
  })
  try {
    return await Promise.race([task, timeout])
  } finally {
    clearTimeout(timer)
  }
}

function removeUnsupportedCharacters(text: string, font: PDFFont): string {
  const codePoints = new Set(font.getCharacterSet())
  return [...text].filter((character) => codePoints.has(character.codePointAt(0) ?? 0)).join('')
}

function drawFooter(
  page: PDFPage,
  font: PDFFont,
  { margins }: PageLayout,
  [leftText, rightText]: [string, string],
): void {
  const { x, y, width } = page.getCropBox()
  const style = { font, size: FOOTER_FONT_SIZE, color: grayscale(0.33), y: y + FOOTER_BASELINE }
  const rightTextWidth = font.widthOfTextAtSize(rightText, FOOTER_FONT_SIZE)
  page.drawText(leftText, { ...style, x: x + margins.left })
  page.drawText(rightText, { ...style, x: x + width - margins.right - rightTextWidth })
}

function drawWatermark(page: PDFPage, font: PDFFont, text: string): void {
  const offset = (font.widthOfTextAtSize(text, WATERMARK_FONT_SIZE) / 2) * Math.SQRT1_2
  page.drawText(text, {
    font,
    size: WATERMARK_FONT_SIZE,
    x: page.getWidth() / 2 - offset + WATERMARK_FONT_SIZE / 4,
    y: page.getHeight() / 2 - offset - WATERMARK_FONT_SIZE / 4,
    rotate: degrees(45),
    color: grayscale(0.4),
    opacity: 0.14,
  })
}

/** Collects markup, prints it in sections of at most `MAX_HTML_BYTES`, and merges the results. */
export class PdfAssembler {
  private pendingMarkup: string[] = []
  private pendingBytes = 0

  private constructor(
    private readonly tools: PdfTools,
    private readonly document: PdfDocument,
    private readonly head: string,
    private readonly output: PDFDocument,
  ) {}

  static async create(tools: PdfTools, document: PdfDocument): Promise<PdfAssembler> {
    const styles = [await tools.loadFontFaces(), buildBaseStyles(tools.layout), document.styles]
    const head = `<!doctype html><html lang="en"><meta charset="utf-8"><style>${styles.join('\n')}</style><body>`
    return new PdfAssembler(tools, document, head, await PDFDocument.create())
  }

  /** `sizeBytes` is the UTF-8 length of `markup`. */
  async addMarkup(markup: string, sizeBytes: number): Promise<void> {
    if (this.head.length + this.pendingBytes + sizeBytes > MAX_HTML_BYTES) await this.printSection()
    this.pendingMarkup.push(markup)
    this.pendingBytes += sizeBytes
  }

  async addPages(pages: PDFPage[]): Promise<void> {
    await this.printSection()
    for (const page of pages) this.output.addPage(page)
  }

  /** Copies the pages of the PDF at `uri` for `addPages`. Rejects if it is damaged or encrypted. */
  async importPages(uri: string): Promise<PDFPage[]> {
    const bytes = await this.tools.fileSystem.readBytes(uri)
    const source = await PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_TICK })
    return this.output.copyPages(source, source.getPageIndices())
  }

  /** Prints the markup that was added since the last section, if any. */
  async printSection(): Promise<void> {
    if (this.pendingMarkup.length === 0) return
    const { printer, layout, fileSystem } = this.tools
    const sectionHtml = this.head + this.pendingMarkup.join('')
    this.pendingMarkup = []
    this.pendingBytes = 0
    const uri = await rejectAfterTimeout(printer.printHtml(sectionHtml, layout))
    try {
      for (const page of await this.importPages(uri)) this.output.addPage(page)
    } finally {
      await fileSystem.removeTemporary(uri)
    }
  }

  /** Stamps the footers here, because the phones' CSS page counters are not dependable. */
  async finish(): Promise<{ bytes: Uint8Array; pageCount: number }> {
    await this.printSection()
    const { title, reference, watermark } = this.document
    const font = await this.output.embedFont(StandardFonts.Helvetica)
    const footerText = removeUnsupportedCharacters(reference, font)
    const pages = this.output.getPages()
    pages.forEach((page, index) => {
      const pageNumber = t('pdf.pageNumber', { number: index + 1, total: pages.length })
      drawFooter(page, font, this.tools.layout, [footerText, pageNumber])
      if (watermark) drawWatermark(page, font, watermark)
    })
    this.output.setTitle(title, { showInWindowTitleBar: true })
    this.output.setCreator(t('pdf.brand'))
    const bytes = await this.output.save({ objectsPerTick: OBJECTS_PER_TICK })
    return { bytes, pageCount: pages.length }
  }
}
