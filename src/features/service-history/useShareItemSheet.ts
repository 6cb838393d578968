import type { Schemas } from '@/api/types'
import { confirmAction, runWithProgress } from '@/components/ui'
import { listItemDocuments } from '@/features/documents'
import { usePdfActions } from '@/features/pdf'
import { t } from '@/i18n'
import { getToday } from '@/lib/dates'
import { useAccount } from '@/session'
import type { FileStore } from '@/sync/fileStore'
import { buildItemSheet } from './itemSheet'
import { listItemRecords } from './queries'
import type { Item } from './types'

type Document = Schemas['Document']

async function listUnavailable(files: FileStore, documents: Document[]): Promise<Document[]> {
  const results = await Promise.allSettled(
    documents.map((document) => files.getUri(document.storage_key)),
  )
  return documents.filter((_document, index) => results[index]?.status === 'rejected')
}

function confirmOmission(documents: Document[]): Promise<boolean> {
  return confirmAction({
    title: t('services.sheet.unavailableTitle'),
    message: t('services.sheet.unavailableMessage', {
      titles: documents.map(({ title }) => title).join(', '),
    }),
    confirmLabel: t('services.sheet.proceed'),
  })
}

/** Returns a function that makes the PDF for a repairer or manufacturer, and opens it for sharing. */
export function useShareItemSheet(): (item: Item) => Promise<void> {
  const { database, files } = useAccount()
  const { previewPdf } = usePdfActions()

  return async (item) => {
    const property = await database.find('properties', item.property_id)
    const records = await listItemRecords(database, item.id)
    const documents = await listItemDocuments(database, item.id)
    const proofs = documents.filter(({ kind }) => kind === 'receipt' || kind === 'warranty')
    const unavailable = await runWithProgress(t('pdf.making'), () => listUnavailable(files, proofs))
    if (!property || !unavailable) return
    if (unavailable.length > 0 && !(await confirmOmission(unavailable))) return
    const unavailableIds = unavailable.map(({ id }) => id)
    await previewPdf(
      buildItemSheet({ item, property, records, proofs, unavailableIds, today: getToday() }),
    )
  }
}
