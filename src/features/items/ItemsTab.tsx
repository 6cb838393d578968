import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Refrigerator from 'lucide-react-native/icons/refrigerator'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { toggleElement } from '@domain/arrays'
import type { Schemas } from '@/api/types'
import {
  Button,
  EmptyState,
  Footer,
  RowGroupCell,
  SectionHeader,
  Skeleton,
  useHardwareBack,
} from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useToday } from '@/lib/useToday'
import { useGrowingLimit, useLiveQuery } from '@/session'
import { listUnsentIds } from '@/sync/queries'
import { useTheme } from '@/theme'
import { ItemListRow } from './ItemListRow'
import { ItemListToolbar, openImport, type ItemListOptions } from './ItemListToolbar'
import { countItemsUpTo, listItemEntries, type ItemListEntry } from './queries'
import { SelectionBar } from './SelectionBar'

const MIN_SEARCHABLE_COUNT = 10
const DEFAULT_OPTIONS: ItemListOptions = { grouping: 'room', status: null, searchText: '' }

export function ItemsTab({ property }: { property: Schemas['Property'] }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const refreshControl = useSyncRefreshControl()
  const [options, setOptions] = useState(DEFAULT_OPTIONS)
  const [selection, setSelection] = useState<string[] | null>(null)
  const { limit, growLimit } = useGrowingLimit()

  const { grouping, status, searchText } = options
  const filter = { propertyId: property.id, status, searchText, today: useToday() }
  const list = useLiveQuery(listItemEntries, filter, grouping, limit)
  const itemCount = useLiveQuery(countItemsUpTo, property.id, MIN_SEARCHABLE_COUNT)
  const unsentIds = useLiveQuery(listUnsentIds, 'items')

  const canEdit = property.permissions.includes('edit_records')
  const selectedIds = canEdit ? selection : null
  useHardwareBack(!!selectedIds, () => setSelection(null))
  const addAction = {
    label: t('items.add'),
    onPress: () => router.push(`/items/new?propertyId=${property.id}`),
  }

  function renderEntry({ item: entry }: { item: ItemListEntry }): ReactElement {
    if (entry.type === 'section') {
      const name = entry.name ?? t(grouping === 'room' ? 'items.noRoom' : 'labels.categories.none')
      return (
        <View style={tw`pb-2 pt-1`}>
          <SectionHeader title={`${name} · ${entry.itemCount.toLocaleString()}`} />
        </View>
      )
    }
    const { item } = entry
    const toggleItem = (): void => setSelection(toggleElement(selectedIds ?? [], item.id))
    return (
      <RowGroupCell isFirst={entry.isFirst} isLast={entry.isLast}>
        <ItemListRow
          item={item}
          grouping={grouping}
          isUnsent={unsentIds?.includes(item.id) ?? false}
          isChecked={selectedIds?.includes(item.id)}
          onPress={selectedIds ? toggleItem : () => router.push(`/items/${item.id}`)}
          onLongPress={canEdit ? toggleItem : undefined}
        />
      </RowGroupCell>
    )
  }

  if (!list || itemCount === undefined) return <Skeleton />
  if (itemCount === 0) {
    return (
      <EmptyState
        icon={Refrigerator}
        title={t('items.list.emptyTitle')}
        message={t(canEdit ? 'items.list.emptyMessage' : 'items.list.readOnlyMessage')}
        action={canEdit ? { ...addAction, isAdd: true } : undefined}
      >
        {canEdit && (
          <Button
            variant="plain"
            label={t('items.importCsv')}
            onPress={() => openImport(property.id)}
          />
        )}
      </EmptyState>
    )
  }

  return (
    <View style={tw`flex-1`}>
      <FlashList
        data={list.entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => growLimit(list.loadedItemCount)}
        contentContainerStyle={tw`px-4 pb-10`}
        ListHeaderComponent={
          <ItemListToolbar
            propertyId={property.id}
            options={options}
            onChange={setOptions}
            isSearchable={itemCount >= MIN_SEARCHABLE_COUNT || !!searchText}
            onStartSelection={canEdit && !selectedIds ? () => setSelection([]) : undefined}
          />
        }
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('items.list.noMatchesTitle')}
            message={t('items.list.noMatchesMessage')}
          >
            <Button
              variant="plain"
              label={t('items.list.showAll')}
              onPress={() => setOptions({ ...DEFAULT_OPTIONS, grouping })}
            />
          </EmptyState>
        }
      />
      {canEdit && (
        <Footer>
          {selectedIds ? (
            <SelectionBar filter={filter} itemIds={selectedIds} onChange={setSelection} />
          ) : (
            <Button icon={Plus} {...addAction} />
          )}
        </Footer>
      )}
    </View>
  )
}
