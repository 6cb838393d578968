import { Image, type ImageProps } from 'expo-image'
import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Icon } from '@/components/ui'
import type { FileVariant } from '@/sync/fileStore'
import { useTheme } from '@/theme'
import { useFileUri } from './useFileUri'

interface StoredImageProps extends Pick<ImageProps, 'contentFit' | 'onLoad'> {
  storageKey: string
  variant?: FileVariant
  /** Omit it for an image that only decorates a labelled control. */
  label?: string
  style: StyleProp<ViewStyle>
}

export function StoredImage({
  storageKey,
  variant = 'thumbnail',
  label = '',
  style,
  ...imageProps
}: StoredImageProps): ReactElement {
  const { tw } = useTheme()
  const { uri, error } = useFileUri(storageKey, variant)
  return (
    <View style={[tw`items-center justify-center overflow-hidden bg-raised`, style]}>
      {!!uri && (
        <Image
          source={{ uri }}
          accessible={!!label}
          accessibilityLabel={label}
          recyclingKey={storageKey}
          cachePolicy="memory"
          style={tw`h-full w-full`}
          {...imageProps}
        />
      )}
      {!!error && <Icon icon={ImageOff} />}
    </View>
  )
}
