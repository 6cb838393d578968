import { router } from 'expo-router'
import Reply from 'lucide-react-native/icons/reply'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, Text } from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useTheme } from '@/theme'
import type { CommentThread, LocalComment } from './queries'

function CommentBubble({ comment }: { comment: LocalComment }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View
      style={tw.style(
        'gap-0.5 rounded-input px-3 py-2.5',
        comment.is_reply ? 'ml-6 bg-accent-tint' : 'bg-raised',
      )}
    >
      <View style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2`}>
        <Text variant="label" style={tw`shrink`}>
          {comment.author_name ?? t('reviews.comments.formerMember')}
        </Text>
        <Text variant="detail" style={tw`shrink`}>
          {comment.isUnsent ? t('reviews.statuses.waiting') : formatDateTime(comment.created_at)}
        </Text>
      </View>
      <Text selectable>{comment.body}</Text>
    </View>
  )
}

interface ThreadCommentsProps {
  thread: CommentThread
  isReplying?: boolean
}

export function ThreadComments({ thread, isReplying }: ThreadCommentsProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { id, link, comments, canReply } = thread
  return (
    <View style={tw`gap-2`}>
      {comments.map((comment) => (
        <CommentBubble key={comment.id} comment={comment} />
      ))}
      {canReply && !isReplying && (
        <Button
          isCompact
          variant="plain"
          icon={Reply}
          label={t('reviews.comments.reply')}
          style={tw`-mb-2 -ml-4 -mt-1 self-start`}
          onPress={() =>
            router.push(`/inspections/${link.inspection_id}/review-reply?thread=${id}`)
          }
        />
      )}
    </View>
  )
}
