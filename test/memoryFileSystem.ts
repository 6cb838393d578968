import { createHash, randomUUID } from 'node:crypto'

/** The `FileSystem` interface over a Map. Transfers use real HTTP. */
export function createMemoryFileSystem(sendRequest = fetch) {
  const files = new Map()
  const toUri = (path) => `documents:///${path}`
  const listUris = (prefix) => [...files.keys()].filter((uri) => uri.startsWith(prefix))

  const fileSystem = {
    files,
    findUri: async (path) => (files.has(toUri(path)) ? toUri(path) : null),
    listNames: async (path) => listUris(`${toUri(path)}/`).map((uri) => uri.split('/').at(-1)),
    copyToDocuments: async (uri, path) =>
      void files.set(toUri(path), await fileSystem.readBytes(uri)),
    remove: async (path) => void files.delete(toUri(path)),
    removeDirectory: async (path) =>
      listUris(`${toUri(path)}/`).forEach((uri) => files.delete(uri)),
    async readBytes(uri) {
      if (!files.has(uri)) throw new Error(`No file at ${uri}`)
      return files.get(uri)
    },
    readBase64: async (uri) => Buffer.from(await fileSystem.readBytes(uri)).toString('base64'),
    computeSha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    async writeTemporary(content, fileName) {
      const uri = `temporary:///${randomUUID()}/${fileName}`
      files.set(uri, new Uint8Array(Buffer.from(content)))
      return uri
    },
    removeTemporary: async (uri) => void files.delete(uri),
    clearTemporary: async () => listUris('temporary:').forEach((uri) => files.delete(uri)),
    async upload(uri, fields, { url, headers, signal }) {
      const body = new FormData()
      for (const [name, value] of Object.entries(fields)) body.append(name, value)
      body.append('file', new Blob([await fileSystem.readBytes(uri)]), 'upload')
      const response = await sendRequest(url, { method: 'POST', headers, body, signal })
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: await response.text(),
      }
    },
    async download(fileName, { url, headers, signal }) {
      const response = await sendRequest(url, { headers, signal })
      if (!response.ok) throw new Error(`GET ${url} answered ${response.status}`)
      return fileSystem.writeTemporary(await response.arrayBuffer(), fileName)
    },
  }
  return fileSystem
}
