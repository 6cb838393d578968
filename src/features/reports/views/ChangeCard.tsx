import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  formatEntryTitle,
  getEntryStatus,
  listEntryDetails,
} from '@domain/inspections/descriptions'
import type { OutlineEntry } from '@domain/inspections/outline'
import type { Entry, Photo } from '@domain/inspections/types'
import { Card, Text, Touchable } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { ChipList } from '../chips'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { ReportPhoto } from '../ReportPhoto'
import { showReportPhotos } from '../ReportPhotoViewer'

interface SidePhotoProps {
  title: string
  photos: Photo[]
  onPress: () => void
}

function SidePhoto({ title, photos, onPress }: SidePhotoProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const frameStyle = [tw`w-full rounded-input bg-raised`, { aspectRatio: 4 / 3 }]
  const photo = photos.find(({ ring }) => ring) ?? photos[0]
  if (!photo) {
    return (
      <View style={[frameStyle, tw`items-center justify-center`]}>
        <Text variant="detail">{t('reports.noPhoto')}</Text>
      </View>
    )
  }
  return (
    <Touchable
      aria-label={`${title}, ${t('reports.photoCount', { count: photos.length })}`}
      onPress={onPress}
    >
      <ReportPhoto photo={photo} style={frameStyle} />
      {photos.length > 1 && (
        <View style={tw`absolute bottom-1.5 right-1.5 rounded-full bg-black px-2 py-0.5`}>
          <Text variant="caption" color="white">
            {t('reports.photo.more', { count: photos.length - 1 })}
          </Text>
        </View>
      )}
    </Touchable>
  )
}

interface SideProps {
  label: string
  date: string
  entry: Entry | null
  children: ReactNode
}

function Side({ label, date, entry, children }: SideProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`flex-1 gap-1.5`}>
      <Text variant="caption">{`${label} · ${formatDate(date)}`}</Text>
      {children}
      {entry ? (
        <ChipList statuses={[getEntryStatus(entry), ...listEntryDetails(entry)]} />
      ) : (
        <Text variant="detail">{t('reports.changeKinds.added')}</Text>
      )}
    </View>
  )
}

interface ChangeCardProps {
  report: Report
  change: OutlineEntry
  children?: ReactNode
}

/** A changed entry, with before and after side by side. */
export function ChangeCard({ report, change, children }: ChangeCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { entry, room, before, photos, beforePhotos } = change
  const { baseline, date, currency } = report.snapshot
  const title = formatEntryTitle(change)
  const beforeTitle = `${title} · ${report.baselineLabel}`
  const afterTitle = `${title} · ${t('reports.now')}`
  const allPhotos = [
    ...beforePhotos.map((photo) => ({ title: beforeTitle, photo })),
    ...photos.map((photo) => ({ title: afterTitle, photo })),
  ]
  const hasPhotos = allPhotos.length > 0

  return (
    <Card style={tw`gap-2.5`}>
      <View style={tw`flex-row items-baseline justify-between gap-3`}>
        <Text variant="heading" role="heading" style={tw`flex-1`}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1} style={tw`max-w-2/5`}>
          {room.name}
        </Text>
      </View>
      <View style={tw`flex-row gap-2.5`}>
        <Side label={report.baselineLabel} entry={before} date={baseline?.date ?? date}>
          {hasPhotos && (
            <SidePhoto
              title={beforeTitle}
              photos={beforePhotos}
              onPress={() => showReportPhotos(allPhotos)}
            />
          )}
        </Side>
        <Side label={t('reports.now')} entry={entry} date={date}>
          {hasPhotos && (
            <SidePhoto
              title={afterTitle}
              photos={photos}
              onPress={() => showReportPhotos(allPhotos, beforePhotos.length)}
            />
          )}
        </Side>
      </View>
      {!!entry.note && <Text selectable>{entry.note}</Text>}
      {!!before?.note && (
        <Text variant="detail">{`${t('reports.earlierNote', { label: report.baselineLabel })}: ${before.note}`}</Text>
      )}
      <ChipList statuses={listChargeStatuses(entry, currency)} />
      {children}
    </Card>
  )
}
