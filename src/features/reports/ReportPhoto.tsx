import { useState, type ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import type { Photo } from '@domain/inspections/types'
import { StoredImage, type Size } from '@/features/media'
import type { FileVariant } from '@/sync/fileStore'
import { useTheme } from '@/theme'
import { computePhotoPlacement } from './photoLayout'

interface ReportPhotoProps {
  photo: Pick<Photo, 'storage_key' | 'width' | 'height' | 'rotation' | 'ring'>
  /** A thumbnail is cropped to fill the frame; the original is shown whole. */
  variant?: FileVariant
  /** Omit it for a photo that only decorates a labelled control. */
  label?: string
  /** Must give the frame its size. */
  style: StyleProp<ViewStyle>
}

function PlacedPhoto({
  photo,
  variant = 'thumbnail',
  label,
  frame,
}: Omit<ReportPhotoProps, 'style'> & { frame: Size }): ReactElement {
  const { tw, colors } = useTheme()
  const geometry = computePhotoGeometry(photo)
  const fit = variant === 'thumbnail' ? 'cover' : 'contain'
  const { left, top, scale } = computePhotoPlacement(geometry, frame, fit)
  const { circle } = geometry
  const ring = circle && {
    cx: left + circle.cx * scale,
    cy: top + circle.cy * scale,
    r: circle.r * scale,
    fill: 'none',
  }
  const ringWidth = variant === 'thumbnail' ? 2 : 3
  // The image turns about its centre, which is also the centre of the displayed area.
  const imageStyle = {
    left: left + ((geometry.width - photo.width) * scale) / 2,
    top: top + ((geometry.height - photo.height) * scale) / 2,
    width: photo.width * scale,
    height: photo.height * scale,
    transform: [{ rotate: `${photo.rotation}deg` }],
  }
  return (
    <>
      <StoredImage
        storageKey={photo.storage_key}
        variant={variant}
        label={label}
        style={[tw`absolute`, imageStyle]}
      />
      {ring && (
        <Svg aria-hidden {...frame} style={tw`absolute`}>
          <Circle {...ring} stroke={colors.white} strokeWidth={ringWidth + 2} />
          <Circle {...ring} stroke={colors.ring} strokeWidth={ringWidth} />
        </Svg>
      )}
    </>
  )
}

/** A photo turned by its `rotation`, with its ring. The stored file is never altered. */
export function ReportPhoto({ style, ...props }: ReportPhotoProps): ReactElement {
  const { tw } = useTheme()
  const [frame, setFrame] = useState<Size>()
  return (
    <View
      style={[tw`overflow-hidden`, style]}
      onLayout={({ nativeEvent: { layout } }) =>
        setFrame({ width: layout.width, height: layout.height })
      }
    >
      {frame && <PlacedPhoto {...props} frame={frame} />}
    </View>
  )
}
