import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Photo } from '@domain/inspections/types'
import { Touchable } from '@/components/ui'
import { ReportPhoto } from '@/features/reports'
import { useTheme } from '@/theme'

interface ThumbnailsProps {
  name: string
  photos: Photo[]
  isSmall?: boolean
  onOpen: (index: number) => unknown
}

/** The caller lays them out. */
export function Thumbnails({ name, photos, isSmall, onOpen }: ThumbnailsProps): ReactElement[] {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return photos.map((photo, index) => (
    <Touchable
      key={photo.id}
      aria-label={t('inspections.photos.open', { number: index + 1, name })}
      onPress={() => onOpen(index)}
    >
      <ReportPhoto
        photo={photo}
        style={tw.style('rounded-input', isSmall ? 'h-11 w-11' : 'h-18 w-18')}
      />
    </Touchable>
  ))
}
