import { router } from 'expo-router'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Plus from 'lucide-react-native/icons/plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Outline } from '@domain/inspections/outline'
import {
  Button,
  ButtonRow,
  IconButton,
  RecordFallbackScreen,
  Row,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  Text,
  UpdatedAt,
} from '@/components/ui'
import { FinalReportScreen } from '@/features/reports'
import { useSyncRefreshControl } from '@/features/sync-status'
import { formatDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { useTheme } from '@/theme'
import { AddButton } from '../controls/AddButton'
import { DraftRoute, useDraftScope } from '../draftScope'
import { listUnratedEntries } from '../editingRules'
import { BaselineDownloadStatus } from '../photos/BaselineDownloadStatus'
import { chooseNewRoom } from '../rooms/roomActions'
import { CheckTiles } from './CheckTiles'
import { showDraftMenu } from './draftMenu'
import { DraftNotices } from './DraftNotices'
import { ProgressCard } from './ProgressCard'
import { RoomRow } from './RoomRow'
import { useOverview } from './useOverview'

function OverviewFooter({ outline }: { outline: Outline }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const scope = useDraftScope()
  const { draft } = scope
  const { rooms, meters, keys, alarms } = outline
  if ([...rooms, ...meters, ...keys, ...alarms].length === 0) {
    return (
      <Button
        icon={Plus}
        label={t('inspections.overview.addFirstRoom')}
        onPress={() => chooseNewRoom(scope)}
      />
    )
  }
  const nextRoom = rooms.find(({ entries }) => listUnratedEntries(entries).length > 0)?.room
  const openReview = (): void => router.push(`/inspections/${draft.id}/finalise`)
  if (!nextRoom)
    return <Button label={t('inspections.overview.reviewAndSign')} onPress={openReview} />
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('inspections.overview.review')}
        style={tw`grow`}
        onPress={openReview}
      />
      <Button
        label={t('common.continue')}
        style={tw`grow`}
        onPress={() => router.push(`/inspections/${draft.id}/rooms/${nextRoom.id}`)}
      />
    </ButtonRow>
  )
}

function DraftOverview(): ReactElement {
  const { t } = useTranslation()
  const scope = useDraftScope()
  const { draft, baseline, canEdit } = scope
  const overview = useOverview()
  const refreshControl = useSyncRefreshControl()
  if (!overview) return <RecordFallbackScreen record={overview} />

  const { outline, lastEditTime } = overview
  const hasRooms = outline.rooms.length > 0
  const attendeeCount = draft.attendees.length
  return (
    <ScrollScreen
      title={draft.title}
      refreshControl={refreshControl}
      actions={
        canEdit && (
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => showDraftMenu(scope, outline)}
          />
        )
      }
      footer={canEdit && <OverviewFooter outline={outline} />}
    >
      <DraftNotices outline={outline} />
      <ProgressCard outline={outline} />
      {baseline && <BaselineDownloadStatus baseline={baseline} />}
      <CheckTiles outline={outline} />
      <SectionHeader title={t('inspections.overview.rooms')} />
      {hasRooms ? (
        <RowGroup>
          {outline.rooms.map((outlineRoom) => (
            <RoomRow key={outlineRoom.room.id} outlineRoom={outlineRoom} />
          ))}
        </RowGroup>
      ) : (
        <Text color="secondary">
          {t(canEdit ? 'inspections.overview.noRooms' : 'inspections.start.empty')}
        </Text>
      )}
      {canEdit && (
        <AddButton label={t('inspections.overview.addRoom')} onPress={() => chooseNewRoom(scope)} />
      )}
      <RowGroup>
        <Row
          hasChevron
          icon={Users}
          title={t('inspections.details.title')}
          subtitle={joinDetails(
            formatDate(draft.date),
            draft.inspector_name,
            attendeeCount > 0 && t('inspections.details.attendeeCount', { count: attendeeCount }),
          )}
          onPress={() => router.push(`/inspections/${draft.id}/details`)}
        />
      </RowGroup>
      <UpdatedAt
        instant={lastEditTime && lastEditTime > draft.updated_at ? lastEditTime : draft.updated_at}
      />
    </ScrollScreen>
  )
}

export function InspectionScreen(): ReactElement {
  return (
    <DraftRoute FinalScreen={FinalReportScreen}>
      <DraftOverview />
    </DraftRoute>
  )
}
