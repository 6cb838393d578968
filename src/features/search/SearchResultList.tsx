import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, EmptyState, Row, RowGroupCell, SectionHeader, Skeleton } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { RESULTS_PER_KIND, searchPortfolio } from './queries'
import { toResultRows } from './resultRows'

export function SearchResultList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [expansion, setExpansion] = useState({ query, limit: RESULTS_PER_KIND })
  const limit = expansion.query === query ? expansion.limit : RESULTS_PER_KIND
  const results = useLiveQuery(searchPortfolio, query, limit)
  if (!results) return <Skeleton />

  const rows = toResultRows(results)
  if (rows.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title={t('search.empty.title')}
        message={t('search.empty.message', { query })}
      />
    )
  const hasMore = [
    results.properties,
    results.items,
    results.documents,
    results.serviceRecords,
  ].some(({ length }) => length === limit)

  return (
    <FlashList
      data={rows}
      keyExtractor={({ id }) => id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-6`}
      ListFooterComponent={
        hasMore ? (
          <Button
            variant="plain"
            label={t('search.showMore')}
            onPress={() => setExpansion({ query, limit: limit * 4 })}
          />
        ) : null
      }
      renderItem={({ item: row }) => (
        <>
          {!!row.heading && (
            <View style={tw`py-2`}>
              <SectionHeader title={row.heading} />
            </View>
          )}
          <RowGroupCell isFirst={!!row.heading} isLast={row.isLast}>
            <Row
              title={row.title}
              subtitle={row.details.filter(Boolean).join(' · ')}
              icon={row.icon}
              hasChevron
              onPress={() => router.push(row.path)}
            />
          </RowGroupCell>
        </>
      )}
    />
  )
}
