import type { DocumentKind } from '@domain/inventory'
import { showToast } from '@/components/ui'
import { t } from '@/i18n'
import { useAccount } from '@/session'
import { createDocuments, updateDocument, type Attachment } from './mutations'
import { promptDocumentDetails } from './promptDocumentDetails'
import { useAttachmentMenu } from './useAttachmentMenu'

/** Saves each picked file as a document at once, then offers to name it if it was the only one. */
export function useAddDocuments(
  propertyId: string,
  itemIds: string[] = [],
): (kind: DocumentKind) => Promise<void> {
  const account = useAccount()
  const openAttachmentMenu = useAttachmentMenu()

  return async (kind) => {
    const attachments: Attachment[] = []
    await openAttachmentMenu({
      title: t('documents.add'),
      kind,
      async onAttachment(attachment) {
        await createDocuments(account, propertyId, [attachment], itemIds)
        attachments.push(attachment)
      },
    })
    const [attachment] = attachments
    if (!attachment) return
    const details = attachments.length === 1 && (await promptDocumentDetails(attachment))
    if (details) await updateDocument(account, { ...attachment, property_id: propertyId }, details)
    showToast(t('documents.added', { count: attachments.length }))
  }
}
