import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  formatEntryTitle,
  getCheckStatus,
  getEntryStatus,
  listCheckValues,
  listEntryDetails,
  type Status,
} from '@domain/inspections/descriptions'
import type { OutlineCheck, OutlineEntry } from '@domain/inspections/outline'
import type { Photo } from '@domain/inspections/types'
import { StatusChip, Text } from '@/components/ui'
import { EntryComments } from '@/features/reviews'
import { useTheme } from '@/theme'
import { ChipList } from '../chips'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { PhotoStrip } from './PhotoStrip'

function RowHeader({
  title,
  detail,
  status,
}: {
  title: string
  detail?: string | null
  status: Status | null
}): ReactElement {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-center justify-between gap-3`}>
      <View style={tw`flex-1`}>
        <Text variant="strong">{title}</Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
      {status && <StatusChip {...status} />}
    </View>
  )
}

interface EvidenceProps {
  report: Report
  title: string
  note: string | null
  earlierNote?: string | null
  photos: Photo[]
  beforePhotos: Photo[]
}

function Evidence({
  report,
  title,
  note,
  earlierNote,
  photos,
  beforePhotos,
}: EvidenceProps): ReactElement {
  const { tw } = useTheme()
  const hasEarlierNote = !!earlierNote && earlierNote !== note
  return (
    <>
      {!!note && <Text selectable>{note}</Text>}
      <PhotoStrip title={title} photos={photos} />
      {(hasEarlierNote || beforePhotos.length > 0) && (
        <View style={tw`gap-1.5 rounded-input bg-raised p-3`}>
          <Text variant="overline">{report.baselineLabel}</Text>
          {hasEarlierNote && <Text variant="detail">{earlierNote}</Text>}
          <PhotoStrip title={`${title} · ${report.baselineLabel}`} photos={beforePhotos} />
        </View>
      )}
    </>
  )
}

interface EntryViewProps {
  report: Report
  outlineEntry: OutlineEntry
  /** For a list that is not grouped by room. */
  hasRoomName?: boolean
}

export function EntryView({ report, outlineEntry, hasRoomName }: EntryViewProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { entry, room, before } = outlineEntry
  const title = formatEntryTitle(outlineEntry)
  const earlierRating =
    before &&
    t('reports.earlierValue', { label: report.baselineLabel, value: getEntryStatus(before).label })
  return (
    <View style={tw`gap-2 py-3`}>
      <RowHeader
        title={title}
        detail={hasRoomName ? room.name : earlierRating}
        status={entry.continues_id ? null : getEntryStatus(entry)}
      />
      <ChipList
        statuses={[
          ...listEntryDetails(entry),
          ...listChargeStatuses(entry, report.snapshot.currency),
        ]}
      />
      <Evidence
        report={report}
        title={title}
        note={entry.note}
        earlierNote={before?.note}
        {...outlineEntry}
      />
      {!!report.contentHash && (
        <EntryComments entryId={entry.id} inspectionId={report.snapshot.id} />
      )}
    </View>
  )
}

export function CheckView({
  report,
  outlineCheck,
}: {
  report: Report
  outlineCheck: OutlineCheck
}): ReactElement {
  const { tw } = useTheme()
  const { check, before } = outlineCheck
  return (
    <View style={tw`gap-2 py-3`}>
      <RowHeader title={check.name} status={getCheckStatus(outlineCheck)} />
      {listCheckValues(outlineCheck, report.baselineLabel).map(({ label, value, isFigure }) => (
        <View key={label} style={tw`flex-row items-baseline gap-4`}>
          <Text variant="detail">{label}</Text>
          <Text variant={isFigure ? 'mono' : 'label'} selectable style={tw`flex-1 text-right`}>
            {value}
          </Text>
        </View>
      ))}
      <ChipList statuses={listChargeStatuses(check, report.snapshot.currency)} />
      <Evidence
        report={report}
        title={check.name}
        note={check.note}
        earlierNote={before?.note}
        {...outlineCheck}
      />
    </View>
  )
}
