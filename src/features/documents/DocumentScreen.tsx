import { router, useLocalSearchParams } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Link from 'lucide-react-native/icons/link'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { createFileName } from '@domain/fileNames'
import { FILE_EXTENSIONS } from '@domain/limits'
import type { Schemas } from '@/api/types'
import {
  ChipRow,
  ChoiceChip,
  ErrorState,
  IconButton,
  RecordFallbackScreen,
  Screen,
  StatusChip,
  Text,
  UpdatedAt,
} from '@/components/ui'
import { PdfView, useFileUri, ZoomableImages } from '@/features/media'
import { getErrorMessage } from '@/i18n'
import { getErrorCode } from '@/lib/appError'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { usePlatform } from '@/platform/context'
import { useAccount, useLiveQuery, useRecord } from '@/session'
import { useTheme } from '@/theme'
import { editLinks, showDocumentMenu } from './documentActions'
import { DOCUMENT_KIND_ICONS, formatFileSize } from './presentation'
import { listLinkedItems } from './queries'

type Document = Schemas['Document']

function DocumentContent({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation()
  const { tw, colors } = useTheme()
  const { uri, error, retry } = useFileUri(document.storage_key)

  if (error) {
    const isOffline = getErrorCode(error) === 'unreachable'
    return (
      <ErrorState
        title={t('documents.viewer.unavailableTitle')}
        message={isOffline ? t('documents.viewer.offlineMessage') : getErrorMessage(error)}
        onRetry={retry}
      />
    )
  }
  if (!uri) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accent}
        style={tw`flex-1`}
      />
    )
  }
  if (document.mime === 'application/pdf') return <PdfView uri={uri} />
  return <ZoomableImages storageKeys={[document.storage_key]} label={document.title} />
}

function DocumentSummary({
  document,
  canEdit,
}: {
  document: Document
  canEdit: boolean
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const items = useLiveQuery(listLinkedItems, document.id) ?? []
  const addedOn = t('documents.viewer.addedOn', {
    date: formatDate(toCalendarDate(document.created_at)),
  })
  return (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-2`}>
        <StatusChip
          tone="accent"
          icon={DOCUMENT_KIND_ICONS[document.kind]}
          label={t(`documents.kinds.${document.kind}`)}
        />
        <Text variant="detail">{`${addedOn} · ${formatFileSize(document.size_bytes)}`}</Text>
      </View>
      {(canEdit || items.length > 0) && (
        <ChipRow isScrollable>
          {canEdit && (
            <ChoiceChip
              icon={Link}
              label={t('documents.links.title')}
              onPress={() => editLinks(account, document)}
            />
          )}
          {items.map((item) => (
            <ChoiceChip
              key={item.id}
              label={item.name}
              onPress={() => router.push(`/items/${item.id}`)}
            />
          ))}
        </ChipRow>
      )}
      <UpdatedAt instant={document.updated_at} />
    </>
  )
}

export function DocumentScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const { sharing } = usePlatform()
  const document = useRecord('documents', useLocalSearchParams<{ id: string }>().id)
  const property = useRecord('properties', document?.property_id)
  if (!document) return <RecordFallbackScreen record={document} />
  const canEdit = property?.permissions.includes('edit_records') ?? false

  async function shareDocument({ storage_key, title, mime }: Document): Promise<void> {
    const uri = await account.files.getUri(storage_key)
    await sharing.shareFile(uri, { fileName: createFileName(title, FILE_EXTENSIONS[mime]), mime })
  }

  return (
    <Screen
      title={document.title}
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('common.share')}
            onPress={() => shareDocument(document)}
          />
          {canEdit && (
            <IconButton
              icon={Ellipsis}
              label={t('common.moreActions')}
              onPress={() => showDocumentMenu(account, document)}
            />
          )}
        </>
      }
      footer={<DocumentSummary document={document} canEdit={canEdit} />}
    >
      <DocumentContent document={document} />
    </Screen>
  )
}
