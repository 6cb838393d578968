import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import Package from 'lucide-react-native/icons/package'
import type { Schemas } from '@/api/types'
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
  return items.map(({ id, name, room }) => ({ id, title: name, subtitle: room, icon: Package }))
}

export function toDocumentRows(documents: Preview['documents']): RecordRow[] {
  return documents.map(({ id, title, kind }) => ({
    id,
    title,
    subtitle: t(`documents.kinds.${kind}`),
    icon: FileText,
  }))
}
