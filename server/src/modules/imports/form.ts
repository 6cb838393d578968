import type { Multipart } from '@fastify/multipart'
import { MAX_FILE_BYTES } from '@domain/limits'
import { ApiError } from '@/http/apiError'
import { createValidator } from '@/plugins/validation'
import { ImportOptions } from './schemas'

// Every multipart field is text, so booleans need coercion.
const validator = createValidator({ coerceTypes: true })
const isImportOptions = validator.compile<ImportOptions>(ImportOptions)

function convertMultipartError(error: unknown): ApiError {
  if (error instanceof Error && 'code' in error && error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError(413, 'file_too_large', `file exceeds the limit of ${MAX_FILE_BYTES} bytes`)
  }
  return new ApiError(400, 'validation_failed', `Invalid multipart body: ${String(error)}`)
}

export async function readImportForm(
  parts: AsyncIterable<Multipart>,
): Promise<{ bytes: Buffer; options: ImportOptions }> {
  let bytes: Buffer | undefined
  const options: Record<string, unknown> = {}
  try {
    for await (const part of parts) {
      if (part.type === 'file') bytes = await part.toBuffer()
      else if (part.fieldname === 'mapping') options.mapping = JSON.parse(String(part.value))
      else options[part.fieldname] = part.value
    }
  } catch (error) {
    throw convertMultipartError(error)
  }
  if (!bytes) throw new ApiError(400, 'validation_failed', 'The multipart body has no file part')
  if (!isImportOptions(options)) {
    const message = validator.errorsText(isImportOptions.errors, { dataVar: 'body' })
    throw new ApiError(400, 'validation_failed', message)
  }
  return { bytes, options }
}
