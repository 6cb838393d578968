import { randomUUID } from 'node:crypto'
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sharp from 'sharp'
import { afterAll, describe, expect, it } from 'vitest'
import { createWorkerPoolExtractor } from '@/extraction/workerPool'
import { createJpeg } from '../support/clients'
import {
  createPasswordProtectedPdf,
  drawReceiptPdf,
  drawReceiptPng,
  drawScannedPdf,
} from '../support/receipts'

const EXPECTED_FIELDS = {
  seller: 'Harbour Electrical Ltd',
  purchase_date: '2026-03-23',
  total: '342.49',
  currency: 'GBP',
}

const extractor = createWorkerPoolExtractor({ workerCount: 1 })
const directory = await mkdtemp(join(tmpdir(), 'lintel-receipts-'))
afterAll(async () => {
  await extractor.close()
  await rm(directory, { recursive: true })
})

async function extract(bytes, mime) {
  const path = join(directory, randomUUID())
  await writeFile(path, await bytes)
  return extractor.tryExtract({ path, mime, defaultCurrency: 'USD', now: '2026-06-15T12:00:00Z' })
}

function photographReceipt(degrees) {
  return sharp(drawReceiptPng()).rotate(degrees, { background: 'tan' }).jpeg().toBuffer()
}

describe('the OCR extractor', () => {
  it.each([
    ['a PNG', drawReceiptPng, 'image/png'],
    ['a greyscale PNG', () => sharp(drawReceiptPng()).toColourspace('b-w').toBuffer(), 'image/png'],
    [
      'a HEIC photo',
      () => readFile(new URL('../fixtures/receipt.heic', import.meta.url)),
      'image/heic',
    ],
    ['a skewed photo', () => photographReceipt(12), 'image/jpeg'],
    ['a photo turned clockwise', () => photographReceipt(90), 'image/jpeg'],
    ['a photo turned anticlockwise', () => photographReceipt(264), 'image/jpeg'],
    ['an upside-down photo', () => photographReceipt(180), 'image/jpeg'],
    ['a PDF with a text layer', drawReceiptPdf, 'application/pdf'],
    ['a scanned PDF', drawScannedPdf, 'application/pdf'],
    [
      'a scanned PDF whose own text is wrong',
      () => drawScannedPdf('Harbor Elcctrlcal TOTAL 842.49'),
      'application/pdf',
    ],
  ])('reads %s', async (_, createBytes, mime) => {
    expect(await extract(createBytes(), mime)).toMatchObject({
      extraction: { fields: EXPECTED_FIELDS },
    })
  })

  it.each([
    ['a photo without text', createJpeg, 'image/jpeg', 'no_receipt'],
    ['a photo of a sign', () => drawReceiptPng('Fire exit\nKeep clear'), 'image/png', 'no_receipt'],
    [
      'an image one pixel high',
      () => createJpeg({ width: 9000, height: 1 }),
      'image/jpeg',
      'no_receipt',
    ],
    ['a truncated image', () => drawReceiptPng().subarray(0, 2000), 'image/png', 'corrupt_file'],
    ['a corrupt PDF', () => '%PDF-1.4\nnothing follows', 'application/pdf', 'corrupt_file'],
    ['a locked PDF', createPasswordProtectedPdf, 'application/pdf', 'password_protected'],
    [
      'an image of 56 megapixels',
      () => createJpeg({ width: 8000, height: 7000 }),
      'image/jpeg',
      'image_too_large',
    ],
  ])('gives the reason for refusing %s', async (_, createBytes, mime, failureReason) => {
    expect(await extract(createBytes(), mime)).toEqual({
      failureReason,
      message: expect.any(String),
    })
  })
})
