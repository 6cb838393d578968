import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useLocalSearchParams } from 'expo-router'
import { useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { listStateCounts } from '@domain/inspections/descriptions'
import type { OutlineCheck, OutlineEntry, OutlineRoom } from '@domain/inspections/outline'
import {
  ChipRow,
  ChoiceChip,
  RecordFallbackScreen,
  RowGroupCell,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { t } from '@/i18n'
import { useTheme } from '@/theme'
import { ChipList } from './chips'
import { listVisitValues } from './format'
import type { Report } from './report'
import { useReport } from './useReport'
import { CheckView, EntryView } from './views/EntryView'
import { PhotoStrip } from './views/PhotoStrip'
import { ValueGroup } from './views/ValueGroup'

type Cell = { key: string } & (
  | { type: 'overview'; outlineRoom: OutlineRoom }
  | { type: 'entry'; outlineEntry: OutlineEntry }
  | { type: 'check'; outlineCheck: OutlineCheck }
)
type ListItem = Cell | { key: string; type: 'heading'; title: string }

function listRoomItems(outlineRoom: OutlineRoom): ListItem[] {
  const { number, room, photos, entries } = outlineRoom
  const items: ListItem[] = [{ key: room.id, type: 'heading', title: `${number}. ${room.name}` }]
  if (room.note || photos.length > 0 || entries.length === 0) {
    items.push({ key: `${room.id} overview`, type: 'overview', outlineRoom })
  }
  return items.concat(
    entries.map((outlineEntry) => ({ key: outlineEntry.entry.id, type: 'entry', outlineEntry })),
  )
}

function listItems({ outline }: Report): ListItem[] {
  const checkItems = (['meters', 'keys', 'alarms'] as const)
    .filter((kind) => outline[kind].length > 0)
    .flatMap((kind): ListItem[] => [
      { key: kind, type: 'heading', title: t(`reports.${kind}`) },
      ...outline[kind].map((outlineCheck): Cell => ({
        key: outlineCheck.check.id,
        type: 'check',
        outlineCheck,
      })),
    ])
  return [...outline.rooms.flatMap(listRoomItems), ...checkItems]
}

function CellContent({ report, cell }: { report: Report; cell: Cell }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  if (cell.type === 'entry') return <EntryView report={report} outlineEntry={cell.outlineEntry} />
  if (cell.type === 'check') return <CheckView report={report} outlineCheck={cell.outlineCheck} />
  const { room, photos } = cell.outlineRoom
  return (
    <View style={tw`gap-2 py-3`}>
      {!!room.note && <Text selectable>{room.note}</Text>}
      {!room.note && photos.length === 0 && <Text variant="detail">{t('reports.emptyRoom')}</Text>}
      <PhotoStrip title={room.name} photos={photos} />
    </View>
  )
}

function ReportList({ report }: { report: Report }): ReactElement {
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const listRef = useRef<FlashListRef<ListItem>>(null)
  const items = useMemo(() => listItems(report), [report])
  const isCell = (index: number): boolean => (items[index]?.type ?? 'heading') !== 'heading'

  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <ChipRow isScrollable>
          {items.map(
            (item, index) =>
              item.type === 'heading' && (
                <ChoiceChip
                  key={item.key}
                  label={item.title}
                  onPress={() => listRef.current?.scrollToIndex({ index, animated: false })}
                />
              ),
          )}
        </ChipRow>
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        // Cells above a room that was scrolled to are measured late, and must not move it.
        maintainVisibleContentPosition={{ disabled: false }}
        contentContainerStyle={{ ...tw`px-4 pt-1`, paddingBottom: bottom + 24 }}
        ListHeaderComponent={
          <View style={tw`gap-3`}>
            <ValueGroup values={listVisitValues(report)} />
            <ChipList statuses={listStateCounts(report.summary)} />
          </View>
        }
        renderItem={({ item, index }) =>
          item.type === 'heading' ? (
            <View style={tw`py-3`}>
              <SectionHeader title={item.title} />
            </View>
          ) : (
            <RowGroupCell isFirst={!isCell(index - 1)} isLast={!isCell(index + 1)}>
              <CellContent report={report} cell={item} />
            </RowGroupCell>
          )
        }
      />
    </>
  )
}

export function FullReportScreen(): ReactElement {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const report = useReport(id)
  if (!report) return <RecordFallbackScreen record={report} />
  return (
    <Screen title={t('reports.finalReport.fullReport')}>
      <ReportList report={report} />
    </Screen>
  )
}
