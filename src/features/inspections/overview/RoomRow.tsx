import { router } from 'expo-router'
import Check from 'lucide-react-native/icons/check'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { OutlineRoom } from '@domain/inspections/outline'
import { tallyEntries, type EntryTally } from '@domain/inspections/summary'
import { Row, StatusChip, useAction } from '@/components/ui'
import { joinDetails } from '@/lib/text'
import { useDraftScope } from '../draftScope'
import { countRoomPhotos, showRoomMenu } from '../rooms/roomActions'

function RoomChip({ tally }: { tally: EntryTally }): ReactElement | null {
  const { t } = useTranslation()
  const { changeCount, checkedCount, entryCount, countsByState } = tally
  if (changeCount > 0) {
    const tone = countsByState.damaged + countsByState.missing > 0 ? 'danger' : 'warning'
    return <StatusChip tone={tone} label={t('inspections.changeCount', { count: changeCount })} />
  }
  if (entryCount === 0 || checkedCount < entryCount) return null
  return <StatusChip tone="success" icon={Check} label={t('common.done')} />
}

export const RoomRow = memo(function RoomRow({
  outlineRoom,
}: {
  outlineRoom: OutlineRoom
}): ReactElement {
  const { t } = useTranslation()
  const scope = useDraftScope()
  const menu = useAction(() => showRoomMenu(scope, outlineRoom))
  const { room, entries } = outlineRoom
  const tally = tallyEntries(entries)
  const photoCount = countRoomPhotos(outlineRoom)
  const isStarted = tally.checkedCount + photoCount > 0
  const subtitle = isStarted
    ? joinDetails(
        t('inspections.fraction', { done: tally.checkedCount, total: tally.entryCount }),
        photoCount > 0 && t('inspections.photoCount', { count: photoCount }),
      )
    : joinDetails(
        t('inspections.overview.notStarted'),
        t('inspections.entryCount', { count: tally.entryCount }),
      )
  return (
    <Row
      hasChevron
      title={room.name}
      subtitle={subtitle}
      trailing={<RoomChip tally={tally} />}
      onPress={() => router.push(`/inspections/${scope.draft.id}/rooms/${room.id}`)}
      onLongPress={scope.canEdit ? () => menu.run() : undefined}
    />
  )
})
