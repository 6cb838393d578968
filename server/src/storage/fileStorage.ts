import { randomUUID } from 'node:crypto'
import { mkdir, readdir, rename, rm, stat } from 'node:fs/promises'
import { dirname, join, resolve } from 'node:path'

/** A directory that several server instances can share. */
export interface FileStorage {
  getPath(storageKey: string): string
  getThumbnailPath(storageKey: string): string
  /** A unique path on the same volume, from which `commit` is atomic. */
  createTemporaryPath(): string
  commit(temporaryPath: string, path: string): Promise<void>
  remove(storageKey: string): Promise<void>
  removeTemporaryFiles(modifiedBefore: Date): Promise<void>
}

export async function createFileStorage(directory: string): Promise<FileStorage> {
  const temporaryDirectory = resolve(directory, 'temporary')
  await mkdir(temporaryDirectory, { recursive: true })

  const getPath = (key: string): string => resolve(directory, 'files', key.slice(0, 2), key)
  const getThumbnailPath = (key: string): string =>
    resolve(directory, 'thumbnails', key.slice(0, 2), key)

  return {
    getPath,
    getThumbnailPath,
    createTemporaryPath: () => join(temporaryDirectory, randomUUID()),
    async commit(temporaryPath, path) {
      await mkdir(dirname(path), { recursive: true })
      await rename(temporaryPath, path)
    },
    async remove(storageKey) {
      await rm(getPath(storageKey), { force: true })
      await rm(getThumbnailPath(storageKey), { force: true })
    },
    async removeTemporaryFiles(modifiedBefore) {
      for (const name of await readdir(temporaryDirectory)) {
        const path = join(temporaryDirectory, name)
        const status = await stat(path).catch(() => undefined)
        if (status && status.mtime < modifiedBefore) await rm(path, { force: true })
      }
    },
  }
}
