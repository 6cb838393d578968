import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getBaselineLabel } from '@domain/inspections/descriptions'
import type { Photo } from '@domain/inspections/types'
import { Text } from '@/components/ui'
import { showReportPhotos } from '@/features/reports'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { Thumbnails } from './Thumbnails'

interface EarlierEvidenceProps {
  name: string
  note: string | null | undefined
  photos: Photo[]
  isCompact?: boolean
}

/** The note and photos that the earlier report has for an entry, a check or a room. */
export function EarlierEvidence({
  name,
  note,
  photos,
  isCompact,
}: EarlierEvidenceProps): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { baseline } = useDraftScope()
  if (!baseline || (!note && photos.length === 0)) return null

  const title = t('inspections.photos.earlierName', { name })
  const openPhoto = (index: number): Promise<void> =>
    showReportPhotos(
      photos.map((photo) => ({ title, photo })),
      index,
    )
  return (
    <View style={tw`gap-1.5 rounded-input border border-outline p-2.5`}>
      <Text variant="overline">{`${getBaselineLabel(baseline)} · ${formatDate(baseline.date)}`}</Text>
      {!!note && (
        <Text variant="detail" color="body" numberOfLines={isCompact ? 2 : undefined}>
          {note}
        </Text>
      )}
      {photos.length > 0 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Thumbnails name={title} photos={photos} isSmall={isCompact} onOpen={openPhoto} />
        </View>
      )}
    </View>
  )
}
