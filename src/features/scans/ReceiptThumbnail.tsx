import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui'
import { StoredImage } from '@/features/media'
import { useTheme } from '@/theme'
import type { Scan } from './types'

interface ReceiptThumbnailProps {
  storageKey: string | null | undefined
  mime: Scan['mime']
  isLarge?: boolean
}

export function ReceiptThumbnail({
  storageKey,
  mime,
  isLarge,
}: ReceiptThumbnailProps): ReactElement {
  const { tw } = useTheme()
  const frame = tw.style(
    'border border-outline',
    isLarge ? 'h-64 w-48 rounded-card' : 'h-17 w-13 rounded-lg',
  )
  if (storageKey && mime !== 'application/pdf') {
    return (
      <StoredImage
        storageKey={storageKey}
        variant={isLarge ? 'original' : 'thumbnail'}
        style={frame}
      />
    )
  }
  return (
    <View style={[frame, tw`items-center justify-center bg-accent-tint`]}>
      <Icon icon={FileText} size={isLarge ? 64 : 24} color="accent" />
    </View>
  )
}
