import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Gallery } from 'react-native-zoom-toolkit'
import { showOverlay } from '@/components/ui'
import { useTheme } from '@/theme'
import { DarkFrame } from './DarkFrame'
import { StoredImage } from './StoredImage'

export interface Size {
  width: number
  height: number
}

interface PhotoGalleryProps<Photo> {
  photos: Photo[]
  initialIndex?: number
  getKey: (photo: Photo) => string
  /** `size` is the area that the photo may fill. */
  renderPhoto: (photo: Photo, size: Size) => ReactNode
  onIndexChange?: (index: number) => void
}

/** Swipe between photos and pinch to zoom. Fills its parent. */
export function PhotoGallery<Photo>({
  photos,
  getKey,
  renderPhoto,
  ...galleryProps
}: PhotoGalleryProps<Photo>): ReactElement {
  const { tw } = useTheme()
  const [size, setSize] = useState<Size>()
  return (
    <View
      style={tw`flex-1 overflow-hidden`}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && (
        <Gallery
          data={photos}
          keyExtractor={getKey}
          renderItem={(photo) => <View style={size}>{renderPhoto(photo, size)}</View>}
          {...galleryProps}
        />
      )}
    </View>
  )
}

interface ZoomableImagesProps extends Pick<
  PhotoGalleryProps<string>,
  'initialIndex' | 'onIndexChange'
> {
  storageKeys: string[]
  label: string
}

export function ZoomableImages({
  storageKeys,
  label,
  ...galleryProps
}: ZoomableImagesProps): ReactElement {
  const { tw } = useTheme()
  return (
    <PhotoGallery
      photos={storageKeys}
      getKey={(storageKey) => storageKey}
      renderPhoto={(storageKey) => (
        <StoredImage
          storageKey={storageKey}
          variant="original"
          label={label}
          contentFit="contain"
          style={tw`flex-1 bg-transparent`}
        />
      )}
      {...galleryProps}
    />
  )
}

function PhotoViewer({
  onClose,
  ...props
}: ZoomableImagesProps & { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const [index, setIndex] = useState(props.initialIndex ?? 0)
  const limit = props.storageKeys.length
  const title =
    limit > 1
      ? `${props.label} · ${t('media.photoCount', { count: index + 1, limit })}`
      : props.label
  return (
    <DarkFrame title={title} onClose={onClose}>
      <ZoomableImages {...props} onIndexChange={setIndex} />
    </DarkFrame>
  )
}

export function showPhotos(label: string, storageKeys: string[], initialIndex = 0): Promise<void> {
  return showOverlay((close) => (
    <PhotoViewer
      label={label}
      storageKeys={storageKeys}
      initialIndex={initialIndex}
      onClose={() => close()}
    />
  ))
}
