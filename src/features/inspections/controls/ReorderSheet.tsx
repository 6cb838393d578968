import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import ReorderableList, {
  reorderItems,
  useIsActive,
  useReorderableDrag,
  type ReorderableListReorderEvent,
} from 'react-native-reorderable-list'
import type { Entry, Room } from '@domain/inspections/types'
import { Icon, IconButton, Sheet, showOverlay, Text, useAction } from '@/components/ui'
import type { DatabaseReader } from '@/database/reader'
import { useAccount, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { getRowName, type Draft } from '../mutations/changeWrites'
import { moveRow } from '../mutations/rows'

interface ReorderListProps {
  draft: Draft
  /** Null reorders the rooms themselves. */
  roomId: string | null
}

async function listSiblings(
  database: DatabaseReader,
  inspectionId: string,
  roomId: string | null,
): Promise<(Room | Entry)[]> {
  const order = 'order by position, id'
  if (!roomId)
    return database.list('inspection_rooms', `where inspection_id = ? ${order}`, [inspectionId])
  const entries = await database.list('inspection_entries', `where room_id = ? ${order}`, [roomId])
  return entries.filter((entry) => entry.continues_id === null)
}

interface ReorderRowProps {
  name: string
  index: number
  rowCount: number
  onMove: (event: ReorderableListReorderEvent) => void
}

/** The arrows serve those who cannot drag. */
function ReorderRow({ name, index, rowCount, onMove }: ReorderRowProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const startDrag = useReorderableDrag()
  const isDragged = useIsActive()
  return (
    <View
      style={tw.style(
        'min-h-14 flex-row items-center px-2',
        isDragged ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID={`drag-${name}`}
        onPressIn={startDrag}
        style={tw`w-11 items-center justify-center self-stretch`}
      >
        <Icon icon={GripVertical} />
      </Pressable>
      <Text variant="strong" numberOfLines={2} style={tw`flex-1`}>
        {name}
      </Text>
      <IconButton
        icon={ArrowUp}
        color="accent"
        label={t('inspections.moveUp', { name })}
        isDisabled={index === 0}
        onPress={() => onMove({ from: index, to: index - 1 })}
      />
      <IconButton
        icon={ArrowDown}
        color="accent"
        label={t('inspections.moveDown', { name })}
        isDisabled={index === rowCount - 1}
        onPress={() => onMove({ from: index, to: index + 1 })}
      />
    </View>
  )
}

function ReorderList({ draft, roomId }: ReorderListProps): ReactElement {
  const { tw } = useTheme()
  const account = useAccount()
  const storedRows = useLiveQuery(listSiblings, draft.id, roomId)
  // A dropped row must stay where it was dropped until the query returns the saved order.
  const [preview, setPreview] = useState<{ source: unknown; rows: (Room | Entry)[] }>()
  const rows = (preview?.source === storedRows ? preview?.rows : storedRows) ?? []

  const { run: reorderRows } = useAction(async ({ from, to }: ReorderableListReorderEvent) => {
    const row = rows[from]
    if (!row) return
    setPreview({ source: storedRows, rows: reorderItems(rows, from, to) })
    const table = roomId ? 'inspection_entries' : 'inspection_rooms'
    await moveRow(account, draft, table, { siblings: rows, row, index: to }).catch(
      (error: unknown) => {
        setPreview(undefined)
        throw error
      },
    )
  })

  return (
    <ReorderableList
      shouldUpdateActiveItem
      data={rows}
      keyExtractor={({ id }) => id}
      initialNumToRender={15}
      contentContainerStyle={tw`pb-3`}
      onReorder={reorderRows}
      renderItem={({ item, index }) => (
        <ReorderRow
          name={getRowName(item)}
          index={index}
          rowCount={rows.length}
          onMove={reorderRows}
        />
      )}
    />
  )
}

export function showReorderSheet(title: string, props: ReorderListProps): Promise<void> {
  return showOverlay((close) => (
    <Sheet title={title} onClose={() => close()}>
      <ReorderList {...props} />
    </Sheet>
  ))
}
