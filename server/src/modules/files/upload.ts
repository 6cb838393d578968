import { createHash, randomUUID } from 'node:crypto'
import { createWriteStream } from 'node:fs'
import { rm } from 'node:fs/promises'
import type { Readable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import type { Multipart } from '@fastify/multipart'
import { eq } from 'drizzle-orm'
import { fileTypeFromFile } from 'file-type'
import Value from 'typebox/value'
import { ALLOWED_MIME_TYPES, toAllowedMimeType } from '@domain/limits'
import type { Dependencies } from '@/dependencies'
import { ApiError } from '@/http/apiError'
import { readUploadForm } from '@/http/multipart'
import { Id } from '@/http/schemas'
import { assertValidImage } from './images'
import { files, type FileRow } from './tables'

type Content = Pick<FileRow, 'sha256' | 'size_bytes'>

async function writeContent(file: Readable, path: string): Promise<Content> {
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
  return { sha256: hash.digest('hex'), size_bytes: output.bytesWritten }
}

async function readParts(
  parts: AsyncIterable<Multipart>,
  path: string,
): Promise<Content & { id: string }> {
  const { content, fields } = await readUploadForm(parts, (file) => writeContent(file, path))
  const { id = randomUUID() } = fields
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
      // A repeat proves that the caller has the bytes, and so may refer to them again.
      const [file] = await transaction
        .insert(files)
        .values({ ...content, mime, uploaded_by: userId, created_at: clock.now().toISOString() })
        .onConflictDoUpdate({
          target: files.id,
          set: { uploaded_by: userId, unreferenced_since: null },
          setWhere: eq(files.sha256, content.sha256),
        })
        .returning()
      if (!file) throw new ApiError(409, 'conflict', `id ${content.id} belongs to a different file`)
      // The bytes move before the commit, so that a row never exists without its content.
      await storage.commit(temporaryPath, storage.getPath(file.id))
      return file
    })
  } finally {
    await rm(temporaryPath, { force: true })
  }
}
