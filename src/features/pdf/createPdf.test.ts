import { PDFDocument } from 'pdf-lib'
import { createMemoryFileSystem } from '@test/memoryFileSystem'
import { html } from '@domain/html'
import { MAX_FILE_BYTES } from '@domain/limits'
import { AppError } from '@/lib/appError'
import { createPdf } from './createPdf'
import { getPageLayout } from './paper'
import { MAX_HTML_BYTES, PRINT_TIMEOUT_MS } from './PdfAssembler'
import { renderPhoto } from './photos'

/** `paddingBytes` on the first page stand for images. */
async function buildPdfBytes(pageCount, paddingBytes = 0) {
  const document = await PDFDocument.create()
  const pages = Array.from({ length: pageCount }, () => document.addPage())
  const padding = document.context.stream(new Uint8Array(paddingBytes))
  pages[0].node.newXObject('Padding', document.context.register(padding))
  return document.save()
}

/** Each print gives one page, and each photo takes `photoBytes`. */
function createTools({ photoBytes = 100 } = {}) {
  const fileSystem = createMemoryFileSystem()
  return {
    fileSystem,
    layout: getPageLayout('GB'),
    loadFontFaces: async () => '',
    files: { getUri: jest.fn(async (key) => key), findUri: jest.fn(async () => null) },
    images: {
      compress: jest.fn(async () => ({
        uri: await fileSystem.writeTemporary(new Uint8Array(photoBytes), 'photo.jpg'),
      })),
    },
    printer: {
      printHtml: jest.fn(async () =>
        fileSystem.writeTemporary(await buildPdfBytes(1), 'print.pdf'),
      ),
    },
  }
}

function printBlocks(tools, blocks, controls = {}) {
  const document = { title: 'Report', reference: 'LIN-1 · 公寓', blocks }
  return createPdf(tools, document, {
    signal: new AbortController().signal,
    reportProgress: jest.fn(),
    ...controls,
  })
}

const buildPhotoBlocks = (count) =>
  Array.from({ length: count }, (_, index) => renderPhoto({ storageKey: `photo-${index}` }))
const listPrintedHtml = (tools) => tools.printer.printHtml.mock.calls.map(([markup]) => markup)

test('prints every photo in sections below the HTML limit', async () => {
  const tools = createTools({ photoBytes: 500_000 })
  const { pageCount } = await printBlocks(tools, buildPhotoBlocks(30))
  const sections = listPrintedHtml(tools)
  expect(pageCount).toBe(3)
  expect(Math.max(...sections.map(({ length }) => length))).toBeLessThanOrEqual(MAX_HTML_BYTES)
  expect(sections.join('').split('src="data:image/jpeg')).toHaveLength(31)
})

test('prints again with smaller photos when the file is over the upload limit', async () => {
  const tools = createTools()
  const oversizedUri = await tools.fileSystem.writeTemporary(
    await buildPdfBytes(1, MAX_FILE_BYTES),
    'print.pdf',
  )
  tools.printer.printHtml.mockResolvedValueOnce(oversizedUri)
  const { sizeBytes } = await printBlocks(tools, buildPhotoBlocks(1))
  const [firstEdge, secondEdge] = tools.images.compress.mock.calls.map(([, { maxEdge }]) => maxEdge)
  expect(secondEdge).toBeLessThan(firstEdge)
  expect(sizeBytes).toBeLessThan(MAX_FILE_BYTES)
})

test('stops without printing once it is cancelled', async () => {
  const tools = createTools()
  const controller = new AbortController()
  const reportProgress = (_fraction, detail) =>
    detail === 'Adding photos: 2 of 10' && controller.abort()
  await expect(
    printBlocks(tools, buildPhotoBlocks(10), { signal: controller.signal, reportProgress }),
  ).rejects.toThrow('cancelled')
  expect(tools.images.compress).toHaveBeenCalledTimes(2)
  expect(tools.printer.printHtml).not.toHaveBeenCalled()
})

test('fails with a timeout when the printer never answers', async () => {
  jest.useFakeTimers()
  const tools = createTools()
  tools.printer.printHtml.mockReturnValue(new Promise(() => undefined))
  const result = printBlocks(tools, [html`<p>Text</p>`]).catch((error) => error)
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS)
  jest.useRealTimers()
  expect(await result).toMatchObject({ code: 'timeout' })
})

test('refuses to print without a photo that cannot be downloaded', async () => {
  const tools = createTools()
  tools.files.getUri.mockRejectedValue(new AppError('unreachable', 'No network'))
  await expect(printBlocks(tools, buildPhotoBlocks(1))).rejects.toMatchObject({
    code: 'photos_unavailable',
  })
})

test('prints without an optional photo that cannot be downloaded', async () => {
  const tools = createTools()
  tools.files.getUri.mockRejectedValue(new AppError('unreachable', 'No network'))
  await printBlocks(tools, [renderPhoto({ storageKey: 'cover', isOptional: true })])
  expect(listPrintedHtml(tools)[0]).toContain('<img hidden')
})

test('does not take a note for a photo', async () => {
  const tools = createTools()
  await printBlocks(tools, [html`<p>${String(renderPhoto({ storageKey: 'other' }))}</p>`])
  expect(tools.files.getUri).not.toHaveBeenCalled()
})

test('inserts the pages of an attachment', async () => {
  const tools = createTools()
  const pdfKey = await tools.fileSystem.writeTemporary(await buildPdfBytes(3), 'receipt.pdf')
  const { pageCount } = await printBlocks(tools, [
    html`<p>Before</p>`,
    { pdfKey, fallback: html`` },
    html`<p>After</p>`,
  ])
  expect(pageCount).toBe(5)
})

test('prints the fallback of a damaged attachment', async () => {
  const tools = createTools()
  const pdfKey = await tools.fileSystem.writeTemporary('not a PDF', 'receipt.pdf')
  await printBlocks(tools, [{ pdfKey, fallback: html`<p>Receipt left out</p>` }])
  expect(listPrintedHtml(tools)[0]).toContain('Receipt left out')
})

test('leaves only the result among the temporary files', async () => {
  const tools = createTools()
  const { uri } = await printBlocks(tools, buildPhotoBlocks(3))
  expect([...tools.fileSystem.files.keys()]).toEqual([uri])
})

test.each([
  ['US', 612],
  ['GB', 595],
  [null, 595],
])('uses the paper of region %s', (regionCode, width) => {
  expect(getPageLayout(regionCode).width).toBe(width)
})
