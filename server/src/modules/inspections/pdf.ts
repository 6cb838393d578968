import { ApiError } from '@/http/apiError'
import { authoriseFileReferences } from '@/modules/files/access'
import type { WriteContext } from '@/modules/writes/transaction'
import { assertFinal, authoriseInspectionWrite } from './access'
import { updateInspectionRow } from './repository'
import type { PdfRequest } from './schemas'
import type { InspectionRow } from './tables'

export async function recordPdf(
  context: WriteContext,
  id: string,
  { storage_key, content_hash }: PdfRequest,
): Promise<InspectionRow> {
  const inspection = await authoriseInspectionWrite(context, id)
  assertFinal(inspection)
  // The PDF of a snapshot that arrived second can be printed again from that snapshot.
  const isOfAnotherSnapshot = content_hash && content_hash !== inspection.content_hash
  if (isOfAnotherSnapshot || inspection.pdf_key === storage_key) return inspection

  if (inspection.finalised_by && inspection.finalised_by !== context.user.id) {
    throw new ApiError(403, 'forbidden', `Only the finaliser of inspection ${id} records its PDF`)
  }
  if (inspection.pdf_key) {
    throw new ApiError(409, 'inspection_final', `Inspection ${id} already has a PDF on record`)
  }
  const file = (await authoriseFileReferences(context, [storage_key])).get(storage_key)
  if (file?.mime !== 'application/pdf') {
    throw new ApiError(415, 'unsupported_file_type', `File ${storage_key} is not a PDF`)
  }
  return updateInspectionRow(context.transaction, id, { pdf_key: storage_key })
}
