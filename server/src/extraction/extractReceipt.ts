import { ExtractionError } from './extractionError'
import type { ExtractionOutcome, ExtractionRequest } from './extractor'
import type { OcrEngine } from './ocr/engine'
import { parseReceipt } from './parseReceipt'
import { readText } from './readText'

export async function extractReceipt(
  engine: OcrEngine,
  request: ExtractionRequest,
): Promise<ExtractionOutcome> {
  try {
    return { extraction: parseReceipt(await readText(engine, request.path, request.mime), request) }
  } catch (error) {
    if (error instanceof ExtractionError)
      return { failureReason: error.reason, message: error.message }
    throw error
  }
}
