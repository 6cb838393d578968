import { FlashList, type FlashListProps } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/theme'
import { RowGroupCell, SectionHeader } from './Card'

interface GroupedListProps<Row, Group> extends Pick<
  FlashListProps<Row>,
  'refreshControl' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  /** Sorted so that each group's rows are adjacent. */
  rows: Row[]
  getKey: (row: Row) => string
  getGroup: (row: Row) => Group
  describeGroup: (group: Group) => { title: string; detail?: string }
  renderRow: (row: Row) => ReactElement
  onEndReached?: (rowCount: number) => void
  header?: ReactNode
}

/** A virtualised list in which each group is a card under its own heading. */
export function GroupedList<Row, Group extends string>({
  rows,
  getKey,
  getGroup,
  describeGroup,
  renderRow,
  onEndReached,
  header,
  ...listProps
}: GroupedListProps<Row, Group>): ReactElement {
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()

  function renderCell({ item: row, index }: { item: Row; index: number }): ReactElement {
    const group = getGroup(row)
    const isOutsideGroup = (neighbour: Row | undefined): boolean =>
      !neighbour || getGroup(neighbour) !== group
    const isFirst = isOutsideGroup(rows[index - 1])
    return (
      <View>
        {isFirst && (
          <View style={tw`py-2.5`}>
            <SectionHeader {...describeGroup(group)} />
          </View>
        )}
        <RowGroupCell isFirst={isFirst} isLast={isOutsideGroup(rows[index + 1])}>
          {renderRow(row)}
        </RowGroupCell>
      </View>
    )
  }

  return (
    <FlashList
      {...listProps}
      data={rows}
      keyExtractor={getKey}
      renderItem={renderCell}
      onEndReached={() => onEndReached?.(rows.length)}
      onEndReachedThreshold={1}
      // By default the list follows the visible rows, which hides a new row that sorts first.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={<View style={tw`gap-3 pt-1`}>{header}</View>}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 + bottom }}
    />
  )
}
