import Link from 'lucide-react-native/icons/link'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { Schemas } from '@/api/types'
import { confirmAction, goBack, showMenu, showToast } from '@/components/ui'
import { t } from '@/i18n'
import type { Account } from '@/sync/account'
import { chooseLinkedItems } from './chooseLinkedItems'
import { changeLinkedItems, deleteDocument, updateDocument } from './mutations'
import { promptDocumentDetails } from './promptDocumentDetails'
import { listLinkedItems } from './queries'

type Document = Schemas['Document']

export async function editLinks(account: Account, document: Document): Promise<void> {
  const originalItemIds = (await listLinkedItems(account.database, document.id)).map(({ id }) => id)
  const itemIds = await chooseLinkedItems(document, originalItemIds)
  if (itemIds) await changeLinkedItems(account, document, originalItemIds, itemIds)
}

async function editDetails(account: Account, document: Document): Promise<void> {
  const details = await promptDocumentDetails(document)
  if (details) await updateDocument(account, document, details)
}

async function confirmDelete(account: Account, document: Document): Promise<void> {
  const isConfirmed = await confirmAction({
    title: t('documents.deleteTitle', { title: document.title }),
    message: t('documents.deleteMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  })
  if (!isConfirmed) return
  goBack()
  await deleteDocument(account, document)
  showToast(t('documents.deleted'))
}

export function showDocumentMenu(account: Account, document: Document): Promise<void> {
  return showMenu(document.title, [
    {
      label: t('documents.editDetails'),
      icon: Pencil,
      onPress: () => editDetails(account, document),
    },
    { label: t('documents.links.title'), icon: Link, onPress: () => editLinks(account, document) },
    {
      label: t('common.delete'),
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDelete(account, document),
    },
  ])
}
