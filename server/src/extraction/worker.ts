import sharp from 'sharp'
import workerpool from 'workerpool'
import type { ExtractionRequest } from './extractor'
import { extractReceipt } from './extractReceipt'
import { loadOcrEngine } from './ocr/engine'

// A worker sees each image once, and has one core.
sharp.cache(false)
sharp.concurrency(1)

// tsx turns source maps on, and those of PDF.js take 80 MB.
process.setSourceMapsEnabled(false)

const engine = await loadOcrEngine()
workerpool.worker({ extract: (request: ExtractionRequest) => extractReceipt(engine, request) })
