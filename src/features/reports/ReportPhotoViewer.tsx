import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Photo } from '@domain/inspections/types'
import { showOverlay, Text } from '@/components/ui'
import { DarkFrame, PhotoGallery } from '@/features/media'
import { useTheme } from '@/theme'
import { formatPhotoTime } from './format'
import { ReportPhoto } from './ReportPhoto'

export interface TitledPhoto {
  title: string
  photo: Photo
}

interface ViewerProps {
  photos: TitledPhoto[]
  initialIndex: number
  /** Controls for the photo on screen. */
  renderTools?: (photo: Photo) => ReactNode
  onClose: () => void
}

function PhotoDetails({ photo, position }: { photo: Photo; position: string }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const provenance = [formatPhotoTime(photo), t(`reports.photo.${photo.source}`), photo.author_name]
  return (
    <View style={tw`min-h-24 gap-1 p-4`}>
      <Text variant="label" color="white">
        {position}
      </Text>
      {!!photo.caption && <Text color="white">{photo.caption}</Text>}
      <Text variant="detail" color="white">
        {provenance.filter(Boolean).join(' · ')}
      </Text>
    </View>
  )
}

export function ReportPhotoViewer({
  photos,
  initialIndex,
  renderTools,
  onClose,
}: ViewerProps): ReactElement {
  const { t } = useTranslation()
  const [selectedIndex, setSelectedIndex] = useState(initialIndex)
  const index = Math.min(selectedIndex, photos.length - 1)
  const current = photos[index]
  return (
    <DarkFrame title={current?.title ?? ''} onClose={onClose}>
      {/* The gallery keeps its own scroll offset, so it restarts when a photo is removed. */}
      <PhotoGallery
        key={photos.length}
        photos={photos}
        initialIndex={index}
        getKey={({ photo }) => photo.id}
        renderPhoto={({ photo, title }, size) => (
          <ReportPhoto photo={photo} variant="original" label={title} style={size} />
        )}
        onIndexChange={setSelectedIndex}
      />
      {current && (
        <PhotoDetails
          photo={current.photo}
          position={t('reports.photo.position', { number: index + 1, total: photos.length })}
        />
      )}
      {current && renderTools?.(current.photo)}
    </DarkFrame>
  )
}

/** Opens read-only photos full screen, each with its caption, time, source and author. */
export function showReportPhotos(photos: TitledPhoto[], initialIndex = 0): Promise<void> {
  return showOverlay((close) => (
    <ReportPhotoViewer photos={photos} initialIndex={initialIndex} onClose={() => close()} />
  ))
}
