import { createHash, randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { rm } from 'node:fs/promises'
import { pipeline } from 'node:stream/promises'
import type { Multipart, MultipartFile } from '@fastify/multipart'
import { eq } from 'drizzle-orm'
import { fileTypeFromFile } from 'file-type'
import Value from 'typebox/value'
import { ALLOWED_MIME_TYPES, MAX_FILE_BYTES, toAllowedMimeType } from '@domain/limits'
import { getSingleRow } from '@/database/queries'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { Id } from '@/http/schemas'
import { assertValidImage } from './images'
import { files, type FileRow } from './tables'

type Content = Pick<FileRow, 'sha256' | 'size_bytes'>

async function writeContent({ file }: MultipartFile, path: string): Promise<Content> {
  const hash = createHash('sha256')
  const output = createWriteStream(path, { flush: true })
  await pipeline(
    file,
    async function* hashChunks(chunks: AsyncIterable<Buffer>) {
      for await (const chunk of chunks) {
        hash.update(chunk)
        yield chunk
      }
    },
    output,
  )
  if (file.truncated) {
    throw new ApiError(413, 'file_too_large', `file exceeds the limit of ${MAX_FILE_BYTES} bytes`)
  }
  return { sha256: hash.digest('hex'), size_bytes: output.bytesWritten }
}

async function readParts(
  parts: AsyncIterable<Multipart>,
  path: string,
): Promise<Content & { id: string }> {
  let id: unknown = randomUUID()
  let content: Content | undefined
  try {
    for await (const part of parts) {
      if (part.type === 'file') content = await writeContent(part, path)
      else if (part.fieldname === 'id') id = part.value
    }
  } catch (error) {
    // An error without a `syscall` comes from the multipart parser, not from the disk.
    if (error instanceof ApiError || !(error instanceof Error) || 'syscall' in error) throw error
    throw new ApiError(400, 'validation_failed', `Invalid multipart body: ${error.message}`)
  }
  if (!content) throw new ApiError(400, 'validation_failed', 'The multipart body has no file part')
  if (!Value.Check(Id, id)) throw new ApiError(400, 'validation_failed', 'id must be a UUID')
  return { ...content, id }
}

async function detectMime(path: string): Promise<FileRow['mime']> {
  const detectedMime = (await fileTypeFromFile(path))?.mime
  const mime = toAllowedMimeType(detectedMime)
  if (!mime) {
    const message = `file is ${detectedMime ?? 'of no known type'}; expected ${ALLOWED_MIME_TYPES.join(', ')}`
    throw new ApiError(415, 'unsupported_file_type', message)
  }
  if (mime !== 'application/pdf') await assertValidImage(path)
  return mime
}

/** Stores the bytes unchanged. Repeating an upload with the same id and content succeeds again. */
export async function storeUpload(
  { database, storage, clock }: Dependencies,
  userId: string,
  parts: AsyncIterable<Multipart>,
): Promise<FileRow> {
  const temporaryPath = storage.createTemporaryPath()
  try {
    const content = await readParts(parts, temporaryPath)
    const mime = await detectMime(temporaryPath)
    return await database.transaction(async (transaction) => {
      await transaction
        .insert(files)
        .values({ ...content, mime, uploaded_by: userId, created_at: clock.now().toISOString() })
        .onConflictDoNothing()
      const file = getSingleRow(
        await transaction.select().from(files).where(eq(files.id, content.id)).for('key share'),
      )
      if (file.sha256 !== content.sha256) {
        throw new ApiError(409, 'conflict', `id ${content.id} belongs to a different file`)
      }
      // The bytes move before the commit, so that a row never exists without its content.
      await storage.commit(temporaryPath, storage.getPath(file.id))
      return file
    })
  } finally {
    await rm(temporaryPath, { force: true })
  }
}
