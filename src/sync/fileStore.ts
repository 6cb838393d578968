import { filetypemime } from 'magic-bytes.js'
import pLimit from 'p-limit'
import { MAX_FILE_BYTES, toAllowedMimeType, type AllowedMimeType } from '@domain/limits'
import type { ApiClient } from '@/api/client'
import type { LocalDatabase } from '@/database/localDatabase'
import type { WriteBatch } from '@/database/writeBatch'
import { AppError } from '@/lib/appError'
import { createId } from '@/lib/ids'
import type { FileSystem } from '@/platform/types'
import { listUnsentSummaries } from './outboxRows'
import type { WriteSummary } from './writes'

const DOWNLOAD_CONCURRENCY = 4
const SIGNATURE_BYTE_COUNT = 64
const ABANDONED_FILE_AGE_MS = 7 * 24 * 60 * 60 * 1000

export type FileVariant = 'original' | 'thumbnail'

export interface SavedFile {
  storageKey: string
  mime: AllowedMimeType
  sizeBytes: number
  sha256: string
}

export function assertFileSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_FILE_BYTES) {
    throw new AppError(
      'file_too_large',
      `File has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}`,
    )
  }
}

function findMimeType(bytes: Uint8Array): AllowedMimeType | undefined {
  return filetypemime(bytes.subarray(0, SIGNATURE_BYTE_COUNT)).map(toAllowedMimeType).find(Boolean)
}

export function detectMimeType(bytes: Uint8Array): AllowedMimeType {
  const mime = findMimeType(bytes)
  if (!mime) throw new AppError('unsupported_file_type', 'The file is neither an image nor a PDF')
  return mime
}

/** One account's files on the device: new ones that wait for upload, and downloaded copies. */
export class FileStore {
  private readonly limitDownloads = pLimit(DOWNLOAD_CONCURRENCY)
  private readonly activeDownloads = new Map<string, Promise<string>>()

  constructor(
    private readonly directory: string,
    private readonly fileSystem: FileSystem,
    private readonly database: LocalDatabase,
    private readonly api: ApiClient,
  ) {}

  /** Copies a file to permanent storage. It is uploaded once a write refers to its storage key. */
  async save(uri: string): Promise<SavedFile> {
    const bytes = await this.fileSystem.readBytes(uri)
    assertFileSize(bytes.length)
    const mime = detectMimeType(bytes)
    const storageKey = createId()
    await this.fileSystem.copyToDocuments(uri, this.getPath(storageKey, 'original'))
    await this.database.write((batch) =>
      batch.putRows('uploads', [{ id: storageKey, mime, saved_time: this.api.getServerTime() }]),
    )
    return {
      storageKey,
      mime,
      sizeBytes: bytes.length,
      sha256: await this.fileSystem.computeSha256(bytes),
    }
  }

  /** The device's copy, without the network. The original serves as its own thumbnail. */
  async findUri(storageKey: string, variant: FileVariant = 'original'): Promise<string | null> {
    const uri = await this.fileSystem.findUri(this.getPath(storageKey, variant))
    return uri ?? (variant === 'thumbnail' ? this.findUri(storageKey) : null)
  }

  /** Downloads the file on first use; after that it opens offline. */
  async getUri(storageKey: string, variant: FileVariant = 'original'): Promise<string> {
    const uri = await this.findUri(storageKey, variant)
    if (uri) return uri
    const path = this.getPath(storageKey, variant)
    const download =
      this.activeDownloads.get(path) ??
      this.limitDownloads(() => this.download(storageKey, variant)).finally(() =>
        this.activeDownloads.delete(path),
      )
    this.activeDownloads.set(path, download)
    return download
  }

  async listPendingKeys(): Promise<string[]> {
    return (await this.database.query<{ id: string }>('select id from uploads')).map(({ id }) => id)
  }

  async upload(storageKey: string): Promise<void> {
    await this.api.upload('/files', await this.requireUri(storageKey, 'original'), {
      id: storageKey,
    })
    await this.database.write((batch) => batch.deleteRows('uploads', [storageKey]))
  }

  /** Uploads again each file on the device that `writes` refer to, for a server that lost it. */
  async requeueUploads(batch: WriteBatch, writes: WriteSummary[]): Promise<void> {
    const referencedIds = new Set(writes.flatMap(({ dependencies }) => dependencies.referencedIds))
    const storedKeys = await this.fileSystem.listNames(`${this.directory}/original`)
    for (const id of storedKeys.filter((key) => referencedIds.has(key))) {
      const bytes = await this.fileSystem.readBytes(await this.requireUri(id, 'original'))
      const saved_time = this.api.getServerTime()
      batch.putRows('uploads', [{ id, mime: detectMimeType(bytes), saved_time }])
    }
  }

  /** Removes the files with these keys, except those that an unsent write refers to. */
  async removeCopies(storageKeys: ReadonlySet<string>): Promise<void> {
    const writes = await listUnsentSummaries(this.database)
    const retainedKeys = new Set(writes.flatMap(({ dependencies }) => dependencies.referencedIds))
    const isRemovable = (key: string): boolean => storageKeys.has(key) && !retainedKeys.has(key)

    const pendingKeys = (await this.listPendingKeys()).filter(isRemovable)
    await this.database.write((batch) => batch.deleteRows('uploads', pendingKeys))
    for (const variant of ['original', 'thumbnail'] as const) {
      const keys = await this.fileSystem.listNames(`${this.directory}/${variant}`)
      for (const key of keys.filter(isRemovable))
        await this.fileSystem.remove(this.getPath(key, variant))
    }
  }

  /** Removes files that were picked for a form that was never saved. */
  async removeAbandonedFiles(): Promise<void> {
    const rows = await this.database.query<{ id: string }>(
      'select id from uploads where saved_time < ?',
      [this.api.getServerTime() - ABANDONED_FILE_AGE_MS],
    )
    if (rows.length > 0) await this.removeCopies(new Set(rows.map(({ id }) => id)))
  }

  clear(): Promise<void> {
    return this.fileSystem.removeDirectory(this.directory)
  }

  private getPath(storageKey: string, variant: FileVariant): string {
    return `${this.directory}/${variant}/${storageKey}`
  }

  private async requireUri(storageKey: string, variant: FileVariant): Promise<string> {
    const uri = await this.findUri(storageKey, variant)
    if (!uri) throw new AppError('file_missing', `File ${storageKey} is not on the device`)
    return uri
  }

  private async download(storageKey: string, variant: FileVariant): Promise<string> {
    const apiPath = `/files/${storageKey}${variant === 'thumbnail' ? '/thumbnail' : ''}`
    const temporaryUri = await this.api.download(apiPath, storageKey)
    try {
      // A Wi-Fi sign-in page answers 200 with HTML, which must not be kept as the file.
      if (!findMimeType(await this.fileSystem.readBytes(temporaryUri)))
        throw new AppError('unreachable', `${apiPath} answered with neither an image nor a PDF`)
      await this.fileSystem.copyToDocuments(temporaryUri, this.getPath(storageKey, variant))
    } finally {
      await this.fileSystem.removeTemporary(temporaryUri)
    }
    return this.requireUri(storageKey, variant)
  }
}
