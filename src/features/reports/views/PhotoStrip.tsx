import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Photo } from '@domain/inspections/types'
import { Touchable } from '@/components/ui'
import { useTheme } from '@/theme'
import { ReportPhoto } from '../ReportPhoto'
import { showReportPhotos } from '../ReportPhotoViewer'

/** Thumbnails that open full screen. */
export function PhotoStrip({ title, photos }: { title: string; photos: Photo[] }): ReactNode {
  const { t } = useTranslation()
  const { tw } = useTheme()
  if (photos.length === 0) return null
  const titledPhotos = photos.map((photo) => ({ title, photo }))
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          aria-label={t('reports.photo.open', { title, number: index + 1 })}
          onPress={() => showReportPhotos(titledPhotos, index)}
        >
          <ReportPhoto photo={photo} style={tw`h-18 w-18 rounded-input`} />
        </Touchable>
      ))}
    </View>
  )
}
