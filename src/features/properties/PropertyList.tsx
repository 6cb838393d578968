import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import Funnel from 'lucide-react-native/icons/funnel'
import UserPlus from 'lucide-react-native/icons/user-plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState } from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { AttentionCard } from './AttentionCard'
import { PropertyCard } from './PropertyCard'
import { PropertyFilterBar } from './PropertyFilterBar'
import { DEFAULT_FILTER, listPropertyCards, type PortfolioSummary } from './queries'

export const PROPERTY_PAGE_SIZE = 12

export function PropertyList({
  summary,
  today,
}: {
  summary: PortfolioSummary
  today: string
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [filter, setFilter] = useState(DEFAULT_FILTER)
  const [limit, setLimit] = useState(PROPERTY_PAGE_SIZE)
  const cards = useLiveQuery(listPropertyCards, filter, today, limit)
  const groupId = typeof filter.collection === 'object' ? filter.collection.groupId : null
  const canInviteToGroup =
    !!groupId && !!cards?.some(({ property }) => property.permissions.includes('manage_members'))

  return (
    <FlashList
      data={cards}
      keyExtractor={({ property }) => property.id}
      renderItem={({ item }) => <PropertyCard card={item} today={today} />}
      onEndReached={() => cards?.length === limit && setLimit(limit * 2)}
      refreshControl={useSyncRefreshControl()}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-6`}
      ListHeaderComponent={
        <>
          <PropertyFilterBar filter={filter} onChange={setFilter} />
          {filter.collection === 'all' && <AttentionCard summary={summary} />}
        </>
      }
      ListEmptyComponent={
        cards && (
          <EmptyState
            icon={Funnel}
            title={t('properties.filter.emptyTitle')}
            message={t('properties.filter.emptyMessage')}
            action={{
              label: t('properties.filter.reset'),
              onPress: () => setFilter(DEFAULT_FILTER),
            }}
          />
        )
      }
      ListFooterComponent={
        canInviteToGroup ? (
          <Button
            variant="plain"
            icon={UserPlus}
            label={t('properties.filter.inviteToGroup')}
            onPress={() => router.push(`/members/invite?groupId=${groupId}`)}
            style={tw`mt-2`}
          />
        ) : null
      }
    />
  )
}
