import type { LucideIcon } from 'lucide-react-native'
import type { Schemas } from '@/api/types'
import { DOCUMENT_KIND_ICONS } from '@/features/documents'
import { getItemIcon } from '@/features/items'
import { t } from '@/i18n'

type Preview = Schemas['HandoverPreview']

/** An item or a document as the selection list and the preview show it. */
export interface RecordRow {
  id: string
  title: string
  subtitle: string | null
  icon: LucideIcon
}

export function toItemRows(items: Preview['items']): RecordRow[] {
  return items.map((item) => ({
    id: item.id,
    title: item.name,
    subtitle: item.room,
    icon: getItemIcon(item),
  }))
}

export function toDocumentRows(documents: Preview['documents']): RecordRow[] {
  return documents.map(({ id, title, kind }) => ({
    id,
    title,
    subtitle: t(`documents.kinds.${kind}`),
    icon: DOCUMENT_KIND_ICONS[kind],
  }))
}
