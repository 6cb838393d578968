import { Directory, File, Paths, UploadType } from 'expo-file-system'
import { createId } from '@/lib/ids'
import type { FileSystem } from '../types'
import { computeSha256 } from './sha256'

const TEMPORARY_DIRECTORY_NAME = 'temporary'
/** Expo's modules write here and never clean up. A picked photo's copy still has its GPS tags. */
const LIBRARY_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  'Print',
]

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

/** Each file gets its own directory, so that it can keep the name that a recipient will see. */
export function createTemporaryFile(fileName: string): File {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, createId())
  directory.create({ intermediates: true })
  return new File(directory, fileName)
}

export const fileSystem: FileSystem = {
  async findUri(path) {
    const file = new File(Paths.document, path)
    return file.exists ? file.uri : null
  },
  async listNames(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return directory.exists ? directory.list().map((entry) => entry.name) : []
  },
  async copyToDocuments(uri, path) {
    const destination = new File(Paths.document, path)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    // An interrupted copy must not leave a partial file under the final name.
    const partialFile = new File(Paths.document, `${path}.partial`)
    await new File(uri).copy(partialFile, { overwrite: true })
    await partialFile.move(destination, { overwrite: true })
  },
  remove: async (path) => deleteIfPresent(new File(Paths.document, path)),
  removeDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  readBytes: (uri) => new File(uri).bytes(),
  readBase64: (uri) => new File(uri).base64(),
  computeSha256,
  async writeTemporary(content, fileName) {
    const file = createTemporaryFile(fileName)
    file.create()
    file.write(content)
    return file.uri
  },
  removeTemporary: async (uri) => deleteIfPresent(new File(uri)),
  async clearTemporary() {
    for (const name of [TEMPORARY_DIRECTORY_NAME, ...LIBRARY_DIRECTORY_NAMES]) {
      deleteIfPresent(new Directory(Paths.cache, name))
    }
  },
  upload: (uri, fields, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      // A background session waits for connectivity, which would defeat the progress timeout.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    }),
  async download(fileName, { url, headers, signal, onProgress }) {
    const file = await File.downloadFileAsync(url, createTemporaryFile(fileName), {
      headers,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    })
    return file.uri
  },
}
