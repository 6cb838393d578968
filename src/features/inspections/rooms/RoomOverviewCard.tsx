import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { sortByPosition } from '@domain/inspections/rows'
import type { Photo, Room } from '@domain/inspections/types'
import { Card, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { ExpandableHeader } from '../controls/ExpandableHeader'
import { NoteEditor } from '../controls/NoteEditor'
import { useDraftScope } from '../draftScope'
import { EarlierEvidence } from '../photos/EarlierEvidence'
import { CameraButton, PhotoStrip } from '../photos/PhotoStrip'
import { useRowEditor } from '../useRowEditor'

interface RoomOverviewCardProps {
  room: Room
  photos: Photo[]
  /** The same room in the earlier report. */
  earlierRoomId: string | undefined
}

export const RoomOverviewCard = memo(function RoomOverviewCard({
  room,
  photos,
  earlierRoomId,
}: RoomOverviewCardProps): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { baseline, canEdit } = useDraftScope()
  const { saveFields } = useRowEditor('inspection_rooms', room)
  const [isExpanded, setIsExpanded] = useState(false)
  const parent = { id: room.id, name: room.name, photos }
  const earlierNote = baseline?.rooms.find(({ id }) => id === earlierRoomId)?.note
  const earlierPhotos = baseline?.photos.filter((photo) => photo.parent_id === earlierRoomId) ?? []
  const hasContent = !!(room.note ?? earlierNote) || photos.length + earlierPhotos.length > 0
  if (!canEdit && !hasContent) return null

  return (
    <Card style={tw`gap-2 py-2`}>
      <ExpandableHeader
        title={t('inspections.room.overview')}
        subtitle={t('inspections.room.overviewDetail')}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        {canEdit && !isExpanded && <CameraButton parent={parent} />}
      </ExpandableHeader>
      {(isExpanded || hasContent) && (
        <View style={tw`gap-2 pb-2`}>
          <EarlierEvidence
            name={room.name}
            note={earlierNote}
            photos={sortByPosition(earlierPhotos)}
            isCompact={!isExpanded}
          />
          {isExpanded && <NoteEditor name={room.name} note={room.note} onSave={saveFields} />}
          {!isExpanded && !!room.note && <Text numberOfLines={2}>{room.note}</Text>}
          <PhotoStrip parent={parent} isCompact={!isExpanded} />
        </View>
      )}
    </Card>
  )
})
