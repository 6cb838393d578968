import axios from 'axios'
import { createStore, del, get, keys, set } from 'idb-keyval'
import { computeSha256 } from '@/platform/native/sha256'
import type { FileSystem } from '@/platform/types'
import { assertFreeSpace } from './device'

const documents = createStore('preview-documents', 'files')
const objectUrls = new Map<string, string>()

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}

async function listPaths(directoryPath: string): Promise<string[]> {
  return (await keys<string>(documents)).filter((path) => path.startsWith(`${directoryPath}/`))
}

async function removeFile(path: string): Promise<void> {
  objectUrls.delete(path)
  await del(path, documents)
}

/** Documents live in IndexedDB, and temporary files are object URLs. */
export const fileSystem: FileSystem = {
  async findUri(path) {
    const blob = objectUrls.has(path) ? undefined : await get<Blob>(path, documents)
    if (blob) objectUrls.set(path, URL.createObjectURL(blob))
    return objectUrls.get(path) ?? null
  },
  listNames: async (directoryPath) =>
    (await listPaths(directoryPath)).map((path) => path.slice(directoryPath.length + 1)),
  async copyToDocuments(uri, path) {
    assertFreeSpace()
    await set(path, await readBlob(uri), documents)
  },
  remove: removeFile,
  removeDirectory: async (path) =>
    void (await Promise.all((await listPaths(path)).map(removeFile))),
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  async readBase64(uri) {
    const reader = new FileReader()
    reader.readAsDataURL(await readBlob(uri))
    await new Promise((resolve) => reader.addEventListener('load', resolve))
    return String(reader.result).replace(/^.*,/, '')
  },
  computeSha256,
  async writeTemporary(content) {
    assertFreeSpace()
    return URL.createObjectURL(
      new Blob([typeof content === 'string' ? content : new Uint8Array(content)]),
    )
  },
  removeTemporary: async (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  clearTemporary: async () => undefined,
  async upload(uri, fields, { url, headers, signal, onProgress }) {
    const response = await axios.postForm<string>(
      url,
      { ...fields, file: await readBlob(uri) },
      {
        headers,
        signal,
        responseType: 'text',
        validateStatus: null,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      },
    )
    return {
      status: response.status,
      headers: Object.fromEntries(Object.entries(response.headers)),
      body: response.data,
    }
  },
  async download(_fileName, { url, headers, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    })
    return URL.createObjectURL(response.data)
  },
}
