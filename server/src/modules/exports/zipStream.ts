import { createReadStream } from 'node:fs'
import { addAbortSignal, PassThrough, type Readable } from 'node:stream'
import { finished } from 'node:stream/promises'
import { ZipFile } from 'yazl'
import type { FileStorage } from '@/storage/fileStorage'

export type ArchiveEntry = { path: string; text: string } | { path: string; storageKey: string }

/**
 * Takes the next entry only when the previous one has been read, so the client's speed sets the pace
 * and one file is open at a time. A failure destroys the stream: a partial ZIP never looks complete.
 */
export function createZipStream(
  entries: AsyncIterable<ArchiveEntry>,
  storage: FileStorage,
  modifiedAt: Date,
): Readable {
  const zip = new ZipFile()
  const output = zip.outputStream.pipe(new PassThrough())
  const controller = new AbortController()
  output.on('close', () => controller.abort())

  async function writeEntries(): Promise<void> {
    for await (const entry of entries) {
      const isText = 'text' in entry
      const source = isText
        ? new PassThrough().end(entry.text)
        : createReadStream(storage.getPath(entry.storageKey))
      // Photos and PDFs are compressed already.
      zip.addReadStream(source, entry.path, { compress: isText, mtime: modifiedAt })
      await finished(addAbortSignal(controller.signal, source))
    }
    zip.end()
  }

  writeEntries().catch((error: Error) => output.destroy(error))
  return output
}
