import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { RowGroupCell, SectionHeader, TabStrip, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { Decisions, FileSettings } from './questions'
import { ColumnRow, ItemRow, ProblemRow } from './rows'
import { listProblems, summarisePreview } from './rules'
import type { ImportPreview, ReviewProps } from './types'

const TABS = ['columns', 'items', 'problems'] as const
type Tab = (typeof TABS)[number]

type ListEntry =
  | { tab: 'columns' }
  | { tab: 'items'; item: Schemas['ImportedItem']; isDuplicate: boolean }
  | { tab: 'problems'; error: Schemas['ImportRowError'] }

function listEntries(preview: ImportPreview, tab: Tab): ListEntry[] {
  if (tab === 'columns') return preview.columns.map(() => ({ tab }))
  if (tab === 'problems') return listProblems(preview).map((error) => ({ tab, error }))
  const duplicateIndexes = new Set(preview.duplicate_indexes)
  return preview.items.map((item, index) => ({
    tab,
    item,
    isDuplicate: duplicateIndexes.has(index),
  }))
}

/** One virtualised list, so that the summary scrolls away and 10,000 rows stay smooth. */
export function Review({
  fileCard,
  ...props
}: ReviewProps & { fileCard: ReactElement }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { preview, options } = props
  const [tab, setTab] = useState<Tab>('columns')
  const entries = listEntries(preview, tab)
  const { hasOpenQuestion } = summarisePreview(preview, options)

  function renderEntry(entry: ListEntry, index: number): ReactElement {
    if (entry.tab === 'columns') return <ColumnRow {...props} columnIndex={index} />
    if (entry.tab === 'problems') return <ProblemRow error={entry.error} />
    return <ItemRow item={entry.item} isDuplicate={entry.isDuplicate} />
  }

  const emptyMessage = t(tab === 'items' ? 'transfer.import.noItems' : 'transfer.import.noProblems')
  return (
    <FlashList
      data={entries}
      extraData={options}
      getItemType={(entry) => entry.tab}
      renderItem={({ item: entry, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === entries.length - 1}>
          {renderEntry(entry, index)}
        </RowGroupCell>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-6`}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-3 pt-1`}>
          {fileCard}
          <Decisions {...props} />
          <View style={tw`-mx-4`}>
            <TabStrip
              labels={TABS.map((name) => t(`transfer.import.tabs.${name}`))}
              index={TABS.indexOf(tab)}
              onIndexChange={(index) => setTab(TABS[index] ?? tab)}
            />
          </View>
          {tab === 'columns' && (
            <SectionHeader
              title={t('transfer.import.columnsHeading.title')}
              detail={t('transfer.import.columnsHeading.detail')}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <Text color="secondary" style={tw`py-6 text-center`}>
          {hasOpenQuestion ? t('transfer.import.answerFirst') : emptyMessage}
        </Text>
      }
      ListFooterComponent={
        tab === 'columns' ? (
          <View style={tw`gap-3 pt-3`}>
            <FileSettings {...props} />
          </View>
        ) : null
      }
    />
  )
}
