import { router } from 'expo-router'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Lock from 'lucide-react-native/icons/lock'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, IconTile, ProgressBar, StatusChip, Text } from '@/components/ui'
import { ReviewChips } from '@/features/reviews'
import { formatDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { useTheme } from '@/theme'
import { formatProgress, TEMPLATE_ICONS } from '../labels'
import type { InspectionListItem } from '../queries'

function InspectionChip({
  item: { inspection, isSuperseded },
}: {
  item: InspectionListItem
}): ReactElement {
  const { t } = useTranslation()
  if (isSuperseded) return <StatusChip label={t('inspections.superseded')} />
  if (inspection.status === 'final')
    return <StatusChip tone="success" icon={Lock} label={t('inspections.final')} />
  if (inspection.holds_late_edits)
    return <StatusChip tone="warning" label={t('inspections.lateEdits')} />
  return (
    <StatusChip
      label={t(inspection.supersedes_id ? 'inspections.correction' : 'inspections.draft')}
    />
  )
}

interface InspectionCardProps {
  item: InspectionListItem
  hasPropertyName: boolean
}

export const InspectionCard = memo(function InspectionCard({
  item,
  hasPropertyName,
}: InspectionCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const isOffline = useSyncStatus(selectIsOffline)
  const { inspection, propertyName, checkedCount, entryCount, isUnsent } = item
  const { counts } = inspection
  const progress = formatProgress(checkedCount, entryCount)
  return (
    <Card style={tw`gap-3`} onPress={() => router.push(`/inspections/${inspection.id}`)}>
      <View style={tw`flex-row items-center gap-3`}>
        <IconTile icon={TEMPLATE_ICONS[inspection.template]} />
        <View style={tw`flex-1`}>
          <Text variant="strong" numberOfLines={2}>
            {hasPropertyName ? propertyName : inspection.title}
          </Text>
          <Text variant="detail" numberOfLines={2}>
            {joinDetails(hasPropertyName && inspection.title, formatDate(inspection.date))}
          </Text>
        </View>
        <InspectionChip item={item} />
      </View>
      {counts ? (
        <Text variant="caption">
          {joinDetails(
            t('inspections.roomCount', { count: counts.room_count }),
            t('inspections.entryCount', { count: counts.entry_count }),
            counts.photo_count > 0 && t('inspections.photoCount', { count: counts.photo_count }),
            !!inspection.baseline_id &&
              t('inspections.changeCount', { count: counts.change_count }),
          )}
        </Text>
      ) : (
        <View style={tw`gap-1.5`}>
          <View aria-hidden>
            <ProgressBar fraction={checkedCount / entryCount} label={progress} />
          </View>
          <Text variant="caption">{progress}</Text>
        </View>
      )}
      {inspection.status === 'final' && <ReviewChips inspectionId={inspection.id} />}
      {isUnsent && isOffline && (
        <View style={tw`flex-row`}>
          <StatusChip tone="warning" icon={CloudOff} label={t('common.waitingForConnection')} />
        </View>
      )}
    </Card>
  )
})
