import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { IconTile, Row } from '@/components/ui'
import { StoredImage } from '@/features/media'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import type { Attachment } from './mutations'
import { DOCUMENT_KIND_ICONS } from './presentation'

export function DocumentThumbnail({ document }: { document: Attachment }): ReactElement {
  const { tw } = useTheme()
  if (document.mime === 'application/pdf')
    return <IconTile icon={DOCUMENT_KIND_ICONS[document.kind]} />
  return <StoredImage storageKey={document.storage_key} style={tw`h-10 w-10 rounded-input`} />
}

interface DocumentRowProps {
  document: Schemas['Document']
  isUnsent?: boolean
}

/** Opens the viewer. */
export function DocumentRow({ document, isUnsent }: DocumentRowProps): ReactElement {
  const { t } = useTranslation()
  const status = isUnsent
    ? t('common.waitingToSync')
    : formatDate(toCalendarDate(document.created_at))
  return (
    <Row
      leading={<DocumentThumbnail document={document} />}
      title={document.title}
      subtitle={`${t(`documents.kinds.${document.kind}`)} · ${status}`}
      hasChevron
      onPress={() => router.push(`/documents/${document.id}`)}
    />
  )
}
