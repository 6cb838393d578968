import { FlashList } from '@shopify/flash-list'
import FileText from 'lucide-react-native/icons/file-text'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DOCUMENT_KINDS, type DocumentKind } from '@domain/inventory'
import type { Schemas } from '@/api/types'
import {
  Button,
  ChipRow,
  ChoiceChip,
  EmptyState,
  Footer,
  RowGroupCell,
  Skeleton,
} from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useGrowingLimit, useLiveQuery } from '@/session'
import { listUnsentIds } from '@/sync/queries'
import { useTheme } from '@/theme'
import { DocumentRow } from './DocumentRow'
import { DOCUMENT_KIND_ICONS } from './presentation'
import { listDocuments } from './queries'
import { useAddDocuments } from './useAddDocuments'

export function DocumentsTab({ property }: { property: Schemas['Property'] }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const refreshControl = useSyncRefreshControl()
  const addDocuments = useAddDocuments(property.id)
  const [kind, setKind] = useState<DocumentKind | null>(null)
  const { limit, growLimit } = useGrowingLimit()
  const list = useLiveQuery(listDocuments, property.id, kind, limit)
  const unsentIds = useLiveQuery(listUnsentIds, 'documents')
  const canEdit = property.permissions.includes('edit_records')
  const addAction = { label: t('documents.add'), onPress: () => addDocuments(kind ?? 'other') }

  if (!list) return <Skeleton />
  if (!list.hasDocuments) {
    return (
      <EmptyState
        icon={FileText}
        title={t('documents.empty.title')}
        message={t(canEdit ? 'documents.empty.message' : 'documents.empty.readOnlyMessage')}
        action={canEdit ? { ...addAction, isAdd: true } : undefined}
      />
    )
  }

  const { documents } = list
  return (
    <View style={tw`flex-1`}>
      <FlashList
        data={documents}
        extraData={unsentIds}
        keyExtractor={({ id }) => id}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => growLimit(documents.length)}
        contentContainerStyle={tw`px-4 pb-10`}
        ListHeaderComponent={
          <View style={tw`py-2`}>
            <ChipRow isScrollable>
              {[null, ...DOCUMENT_KINDS].map((value) => (
                <ChoiceChip
                  key={value ?? 'all'}
                  label={t(value ? `documents.filters.${value}` : 'common.all')}
                  isSelected={value === kind}
                  onPress={() => setKind(value)}
                />
              ))}
            </ChipRow>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={DOCUMENT_KIND_ICONS[kind ?? 'other']}
            title={t('documents.empty.filteredTitle')}
            message={t('documents.empty.filteredMessage')}
          />
        }
        renderItem={({ item: document, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === documents.length - 1}>
            <DocumentRow document={document} isUnsent={unsentIds?.includes(document.id)} />
          </RowGroupCell>
        )}
      />
      {canEdit && (
        <Footer>
          <Button icon={Plus} {...addAction} />
        </Footer>
      )}
    </View>
  )
}
