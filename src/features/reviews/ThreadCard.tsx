import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { STATE_LABELS, STATE_TONES } from '@domain/inspections/wording'
import { Card, StatusChip, Text } from '@/components/ui'
import { StoredImage } from '@/features/media'
import { useTheme } from '@/theme'
import type { CommentThread, EntryPreview } from './queries'
import { ThreadComments } from './ThreadComments'

interface ThreadCardProps {
  thread: CommentThread
  previews: Record<string, EntryPreview> | undefined
  isReplying?: boolean
}

/** A thread under the entry that it is about. */
export function ThreadCard({ thread, previews, isReplying }: ThreadCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const preview = thread.entryId ? previews?.[thread.entryId] : undefined
  const photo = preview?.photo
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        {photo && (
          <StoredImage
            storageKey={photo.storage_key}
            style={[
              tw`h-12 w-12 rounded-input`,
              { transform: [{ rotate: `${photo.rotation}deg` }] },
            ]}
          />
        )}
        <View style={tw`flex-1`}>
          <Text variant="heading">
            {preview?.title ?? thread.entryLabel ?? t('reviews.comments.wholeReport')}
          </Text>
          {preview && <Text variant="detail">{preview.roomName}</Text>}
        </View>
        {preview && (
          <StatusChip label={STATE_LABELS[preview.state]} tone={STATE_TONES[preview.state]} />
        )}
      </View>
      {!!preview?.note && <Text numberOfLines={isReplying ? undefined : 4}>{preview.note}</Text>}
      <ThreadComments thread={thread} isReplying={isReplying} />
    </Card>
  )
}
