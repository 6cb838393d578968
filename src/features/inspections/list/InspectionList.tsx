import { FlashList } from '@shopify/flash-list'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, EmptyState, Footer, SectionHeader, Skeleton } from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listInspections } from '../queries'
import { InspectionCard } from './InspectionCard'

const PAGE_SIZE = 50

interface InspectionListProps {
  /** Null lists the drafts of every property. */
  propertyId: string | null
  emptyTitle: string
  emptyMessage: string
  /** Absent when the user cannot start an inspection. */
  onStart?: () => unknown
}

export function InspectionList({
  propertyId,
  emptyTitle,
  emptyMessage,
  onStart,
}: InspectionListProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [limit, setLimit] = useState(PAGE_SIZE)
  const items = useLiveQuery(listInspections, propertyId, limit)
  const refreshControl = useSyncRefreshControl()
  const startLabel = t('inspections.list.new')
  if (!items) return <Skeleton />

  if (items.length === 0) {
    const action = onStart && { label: startLabel, onPress: onStart, isAdd: true }
    return (
      <EmptyState icon={ClipboardCheck} title={emptyTitle} message={emptyMessage} action={action} />
    )
  }
  return (
    <View style={tw`flex-1`}>
      <FlashList
        data={items}
        keyExtractor={({ inspection }) => inspection.id}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => items.length === limit && setLimit(limit + PAGE_SIZE)}
        contentContainerStyle={tw`px-4 pb-3 pt-2`}
        renderItem={({ item, index }) => {
          const { status } = item.inspection
          const isSectionStart = !!propertyId && status !== items[index - 1]?.inspection.status
          return (
            <View style={tw`gap-3 pb-3`}>
              {isSectionStart && <SectionHeader title={t(`inspections.list.sections.${status}`)} />}
              <InspectionCard item={item} hasPropertyName={!propertyId} />
            </View>
          )
        }}
      />
      {onStart && (
        <Footer>
          <Button icon={Plus} label={startLabel} onPress={onStart} />
        </Footer>
      )}
    </View>
  )
}
