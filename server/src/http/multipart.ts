import type { Readable } from 'node:stream'
import type { Multipart } from '@fastify/multipart'
import { MAX_FILE_BYTES } from '@domain/limits'
import { ApiError } from './apiError'

interface UploadForm<Content> {
  content: Content
  fields: Record<string, unknown>
}

/** Reads a multipart body with one file, whose stream `readFile` must consume. */
export async function readUploadForm<Content extends object | string>(
  parts: AsyncIterable<Multipart>,
  readFile: (file: Readable) => Promise<Content>,
): Promise<UploadForm<Content>> {
  let content: Content | undefined
  const fields: Record<string, unknown> = {}
  try {
    for await (const part of parts) {
      if (part.type === 'field') {
        fields[part.fieldname] = part.value
        continue
      }
      content = await readFile(part.file)
      if (part.file.truncated) {
        throw new ApiError(
          413,
          'file_too_large',
          `file exceeds the limit of ${MAX_FILE_BYTES} bytes`,
        )
      }
    }
  } catch (error) {
    // An error without a `syscall` comes from the multipart parser, not from the disk.
    if (error instanceof ApiError || !(error instanceof Error) || 'syscall' in error) throw error
    throw new ApiError(400, 'validation_failed', `Invalid multipart body: ${error.message}`)
  }
  if (!content) throw new ApiError(400, 'validation_failed', 'The multipart body has no file part')
  return { content, fields }
}
