import type { LucideIcon } from 'lucide-react-native'
import BookOpen from 'lucide-react-native/icons/book-open'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import FileText from 'lucide-react-native/icons/file-text'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { DocumentKind } from '@domain/inventory'
import { MAX_TEXT_LENGTH } from '@domain/limits'
import { t } from '@/i18n'
import { formatDate, getToday } from '@/lib/dates'

const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

export const DOCUMENT_KIND_ICONS: Record<DocumentKind, LucideIcon> = {
  receipt: ReceiptText,
  warranty: ShieldCheck,
  contract: FilePenLine,
  manual: BookOpen,
  other: FileText,
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < MEGABYTE
    ? t('documents.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
    : t('documents.megabytes', { size: Math.round((sizeBytes / MEGABYTE) * 10) / 10 })
}

/** A picked file's name without its extension, or the kind and today's date for a photo. */
export function createDefaultTitle(kind: DocumentKind, fileName = ''): string {
  const stem = fileName
    .replace(/\.\w+$/, '')
    .slice(0, MAX_TEXT_LENGTH)
    .trim()
  if (stem) return stem
  const date = formatDate(getToday())
  return kind === 'other'
    ? t('documents.photoTitle', { date })
    : t('documents.kindTitle', { kind: t(`documents.kinds.${kind}`), date })
}
