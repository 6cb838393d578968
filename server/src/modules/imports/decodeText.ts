import { isUtf8 } from 'node:buffer'
import { fileTypeFromBuffer } from 'file-type'
import { ApiError } from '@/http/apiError'

const REMEDY = 'save it as "CSV UTF-8"'
/** `cfb` is the container of an .xls file. */
const WORKBOOK_EXTENSIONS = ['xlsx', 'xlsm', 'xltx', 'cfb', 'ods', 'numbers']
const DOCUMENT_MIME = /^image\/|^application\/(pdf|zip|vnd\.)/

async function createUnreadableError(bytes: Buffer): Promise<ApiError> {
  const { ext = '', mime = '' } = (await fileTypeFromBuffer(bytes)) ?? {}
  if (WORKBOOK_EXTENSIONS.includes(ext)) {
    return new ApiError(415, 'import_workbook', `file is a spreadsheet workbook; ${REMEDY}`)
  }
  if (DOCUMENT_MIME.test(mime)) {
    return new ApiError(415, 'import_not_csv', `file is ${mime}; expected text/csv`)
  }
  return new ApiError(415, 'import_not_utf8', `file is not UTF-8 text, or has NUL bytes; ${REMEDY}`)
}

/** Drops a byte-order mark. A NUL byte is valid UTF-8, but PostgreSQL cannot store it. */
export async function decodeText(bytes: Buffer): Promise<string> {
  if (!isUtf8(bytes) || bytes.includes(0)) throw await createUnreadableError(bytes)
  return new TextDecoder().decode(bytes)
}
