import pLimit from 'p-limit'
import { createFileName } from '@domain/fileNames'
import { SafeHtml } from '@domain/html'
import { MAX_FILE_BYTES } from '@domain/limits'
import type { TaskControls } from '@/components/ui'
import { t } from '@/i18n'
import { AppError, getErrorCode } from '@/lib/appError'
import { PdfAssembler } from './PdfAssembler'
import { encodePhoto, insertPhotoSources, listPhotos, sumPhotoAreas, type PdfPhoto } from './photos'
import type { CreatedPdf, PdfAttachment, PdfDocument, PdfTools } from './types'

const MAX_PHOTO_EDGE = 900
const MIN_PHOTO_EDGE = 240
const PHOTO_BUDGET_BYTES = 0.85 * MAX_FILE_BYTES
/** A detailed 4:3 photo takes about this many bytes times the square of its long edge. */
const BYTES_PER_SQUARED_EDGE = 0.11
const PHOTO_CONCURRENCY = 3

/** The fractions of the progress bar at which the steps end. */
const FETCH_END = 0.1
const PRINT_END = 0.9

interface Job extends TaskControls {
  tools: PdfTools
  document: PdfDocument
  photos: PdfPhoto[]
}

function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('createPdf was cancelled through its signal')
}

async function fetchPhoto(
  { files }: PdfTools,
  { storageKey, isOptional }: PdfPhoto,
): Promise<string | null> {
  try {
    return await files.getUri(storageKey)
  } catch (error) {
    if (isOptional) return files.findUri(storageKey, 'thumbnail')
    if (getErrorCode(error) !== 'unreachable') throw error
    throw new AppError('photos_unavailable', `Photo ${storageKey} is not on the device`)
  }
}

/** Local URIs by storage key. An optional photo that cannot be fetched is absent. */
async function fetchPhotos({
  tools,
  photos,
  signal,
  reportProgress,
}: Job): Promise<Map<string, string>> {
  const uris = new Map<string, string>()
  const limit = pLimit(PHOTO_CONCURRENCY)
  const total = photos.length
  let count = 0
  await limit
    .map(photos, async (photo) => {
      assertNotCancelled(signal)
      const uri = await fetchPhoto(tools, photo)
      if (uri) uris.set(photo.storageKey, uri)
      count++
      reportProgress((FETCH_END * count) / total, t('pdf.fetchingPhotos', { count, total }))
    })
    .finally(limit.clearQueue)
  return uris
}

async function addAttachment(
  { tools }: Job,
  assembler: PdfAssembler,
  { pdfKey, fallback }: PdfAttachment,
): Promise<void> {
  const pages = await tools.files
    .getUri(pdfKey)
    .then((uri) => assembler.importPages(uri))
    .catch(() => null)
  if (pages) await assembler.addPages(pages)
  else await assembler.addMarkup(String(fallback), countBytes(String(fallback)))
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length
}

async function assemblePdf(
  job: Job,
  photoUris: Map<string, string>,
  photoEdge: number,
): ReturnType<PdfAssembler['finish']> {
  const { tools, document, signal, reportProgress } = job
  const assembler = await PdfAssembler.create(tools, document)
  const limit = pLimit(PHOTO_CONCURRENCY)
  const total = job.photos.length
  let count = 0

  for (const block of document.blocks) {
    assertNotCancelled(signal)
    if (!(block instanceof SafeHtml)) {
      await addAttachment(job, assembler, block)
      continue
    }
    const markup = String(block)
    const sources = await limit.map(listPhotos(markup), async (photo) => {
      const uri = photoUris.get(photo.storageKey)
      const source = uri ? await encodePhoto(tools, uri, photo, photoEdge) : null
      count++
      const fraction = FETCH_END + ((PRINT_END - FETCH_END) * count) / total
      reportProgress(fraction, t('pdf.addingPhotos', { count, total }))
      return source
    })
    const sizeBytes = sources.reduce(
      (sum, source) => sum + (source?.length ?? 0),
      countBytes(markup),
    )
    await assembler.addMarkup(insertPhotoSources(markup, sources), sizeBytes)
  }
  assertNotCancelled(signal)
  reportProgress(PRINT_END, t('pdf.printing'))
  return assembler.finish()
}

function clampPhotoEdge(edge: number): number {
  return Math.floor(Math.min(MAX_PHOTO_EDGE, Math.max(MIN_PHOTO_EDGE, edge)))
}

/**
 * Prints `document` to a temporary file, and again with smaller photos while it exceeds
 * `MAX_FILE_BYTES`. It stays larger if attachments or photos of `MIN_PHOTO_EDGE` do not fit.
 */
export async function createPdf(
  tools: PdfTools,
  document: PdfDocument,
  controls: TaskControls,
): Promise<CreatedPdf> {
  const { title, blocks } = document
  const photos = blocks.flatMap((block) =>
    block instanceof SafeHtml ? listPhotos(String(block)) : [],
  )
  const job = { ...controls, tools, document, photos }
  const photoUris = await fetchPhotos(job)
  const canShrink = photos.length > 0 && blocks.every((block) => block instanceof SafeHtml)

  const bytesPerPhoto = PHOTO_BUDGET_BYTES / sumPhotoAreas(photos)
  let photoEdge = clampPhotoEdge(Math.sqrt(bytesPerPhoto / BYTES_PER_SQUARED_EDGE))
  let pdf = await assemblePdf(job, photoUris, photoEdge)
  while (canShrink && pdf.bytes.length > MAX_FILE_BYTES && photoEdge > MIN_PHOTO_EDGE) {
    photoEdge = clampPhotoEdge(photoEdge * Math.sqrt(PHOTO_BUDGET_BYTES / pdf.bytes.length))
    const reportProgress = (fraction: number): void =>
      controls.reportProgress(fraction, t('pdf.shrinking'))
    pdf = await assemblePdf({ ...job, reportProgress }, photoUris, photoEdge)
  }
  assertNotCancelled(controls.signal)
  const uri = await tools.fileSystem.writeTemporary(pdf.bytes, createFileName(title, 'pdf'))
  return { title, uri, sizeBytes: pdf.bytes.length, pageCount: pdf.pageCount }
}
