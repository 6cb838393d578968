import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import type { Entry, Room } from '@domain/inspections/types'
import { Divider, IconButton, Row, Sheet, showOverlay } from '@/components/ui'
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

function ReorderList({ draft, roomId }: ReorderListProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const siblings = useLiveQuery(listSiblings, draft.id, roomId) ?? []
  const table = roomId ? 'inspection_entries' : 'inspection_rooms'
  return (
    <FlatList
      data={siblings}
      keyExtractor={({ id }) => id}
      initialNumToRender={15}
      contentContainerStyle={tw`px-4 pb-3`}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: row, index }) => {
        const name = getRowName(row)
        const moveBy = (offset: number): Promise<void> =>
          moveRow(account, draft, table, { siblings, row, index: index + offset })
        return (
          <Row
            title={name}
            trailing={
              <View style={tw`-my-2 flex-row`}>
                <IconButton
                  icon={ArrowUp}
                  color="accent"
                  label={t('inspections.moveUp', { name })}
                  isDisabled={index === 0}
                  onPress={() => moveBy(-1)}
                />
                <IconButton
                  icon={ArrowDown}
                  color="accent"
                  label={t('inspections.moveDown', { name })}
                  isDisabled={index === siblings.length - 1}
                  onPress={() => moveBy(1)}
                />
              </View>
            }
          />
        )
      }}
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
