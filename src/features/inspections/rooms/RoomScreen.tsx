import { useLocalSearchParams } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { tallyEntries } from '@domain/inspections/summary'
import {
  goBack,
  IconButton,
  ProgressBar,
  RecordFallbackScreen,
  renderFormScrollView,
  Screen,
  Text,
} from '@/components/ui'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { AddButton } from '../controls/AddButton'
import { DraftRoute, useDraftScope } from '../draftScope'
import { formatProgress } from '../labels'
import { loadRoom } from '../outlineQueries'
import { chooseNewEntry } from './entryActions'
import { EntryCard } from './EntryCard'
import { ReadOnlyEntryCard } from './ReadOnlyEntryCard'
import { showRoomMenu } from './roomActions'
import { RoomFooter } from './RoomFooter'
import { RoomOverviewCard } from './RoomOverviewCard'

function RoomEditor({ roomId }: { roomId: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const scope = useDraftScope()
  const view = useLiveQuery(loadRoom, scope.draft.id, roomId, scope.baseline)
  const [activeEntryId, setActiveEntryId] = useState<string>()
  if (!view) return <RecordFallbackScreen record={view} />

  const { room, entries, photos } = view
  const { checkedCount, entryCount } = tallyEntries(entries)
  return (
    <Screen
      title={room.name}
      actions={
        <>
          <Text variant="caption" style={tw`px-2`}>
            {t('inspections.room.position', { number: view.number, total: view.roomCount })}
          </Text>
          {scope.canEdit && (
            <IconButton
              icon={Ellipsis}
              label={t('inspections.actionsFor', { name: room.name })}
              onPress={() => showRoomMenu(scope, view, goBack)}
            />
          )}
        </>
      }
      footer={<RoomFooter view={view} />}
    >
      <View style={tw`px-4 pb-2`}>
        <ProgressBar
          fraction={checkedCount / entryCount}
          tone={checkedCount === entryCount ? 'success' : 'accent'}
          label={formatProgress(checkedCount, entryCount)}
        />
      </View>
      {/* FlashList would recycle a card, with the note that is being typed, for another entry. */}
      <FlatList
        data={entries}
        keyExtractor={({ entry }) => entry.id}
        renderScrollComponent={renderFormScrollView}
        removeClippedSubviews={false}
        contentContainerStyle={tw`gap-3 px-4 pb-6 pt-1`}
        ListHeaderComponent={
          <RoomOverviewCard
            room={room}
            photos={photos}
            earlierRoomId={entries.find(({ before }) => before)?.before?.room_id}
          />
        }
        ListEmptyComponent={
          <Text color="secondary" style={tw`px-6 py-8 text-center`}>
            {t(scope.canEdit ? 'inspections.room.noEntries' : 'inspections.overview.noEntries')}
          </Text>
        }
        ListFooterComponent={
          scope.canEdit ? (
            <AddButton
              label={t('inspections.room.addEntry')}
              onPress={() => chooseNewEntry(scope, view)}
            />
          ) : null
        }
        renderItem={({ item }) =>
          !scope.canEdit ? (
            <ReadOnlyEntryCard item={item} />
          ) : (
            <EntryCard
              item={item}
              isActive={item.entry.id === activeEntryId}
              onActivate={setActiveEntryId}
            />
          )
        }
      />
    </Screen>
  )
}

export function RoomScreen(): ReactElement {
  const { roomId } = useLocalSearchParams<{ roomId: string }>()
  return (
    <DraftRoute>
      <RoomEditor key={roomId} roomId={roomId} />
    </DraftRoute>
  )
}
