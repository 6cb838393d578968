import { buffer } from 'node:stream/consumers'
import type { Multipart } from '@fastify/multipart'
import { ApiError } from '@/http/apiError'
import { readUploadForm } from '@/http/multipart'
import { parseJsonText } from '@/http/json'
import { createValidator } from '@/plugins/validation'
import { ImportOptions } from './schemas'

// Every multipart field is text, so booleans need coercion.
const validator = createValidator({ coerceTypes: true })
const isImportOptions = validator.compile<ImportOptions>(ImportOptions)

export async function readImportForm(
  parts: AsyncIterable<Multipart>,
): Promise<{ bytes: Buffer; options: ImportOptions }> {
  const { content: bytes, fields: options } = await readUploadForm(parts, buffer)
  if (typeof options.mapping === 'string')
    options.mapping = parseJsonText(options.mapping, 'mapping')
  if (!isImportOptions(options)) {
    const message = validator.errorsText(isImportOptions.errors, { dataVar: 'body' })
    throw new ApiError(400, 'validation_failed', message)
  }
  return { bytes, options }
}
