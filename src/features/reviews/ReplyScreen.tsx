import { zodResolver } from '@hookform/resolvers/zod'
import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MAX_COMMENT_LENGTH } from '@domain/reviews'
import {
  Button,
  createRequiredText,
  ForbiddenScreen,
  FormTextField,
  goBack,
  RecordFallbackScreen,
  ScrollScreen,
  useDiscardGuard,
} from '@/components/ui'
import { useAccount, useCurrentUser, useLiveQuery } from '@/session'
import { createReply } from './mutations'
import { findThread, loadEntryPreviews, type CommentThread } from './queries'
import { ThreadCard } from './ThreadCard'

const replySchema = z.object({ body: createRequiredText(MAX_COMMENT_LENGTH) })

function ReplyForm({ thread }: { thread: CommentThread }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  const previews = useLiveQuery(loadEntryPreviews, thread.link.inspection_id)
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { body: '' },
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const submitForm = handleSubmit(async ({ body }) => {
    await createReply(account, thread, user.display_name, body)
    allowLeaving()
    goBack()
  })
  const name = thread.link.recipient_name

  return (
    <ScrollScreen
      title={t('reviews.comments.replyTitle', { name })}
      footer={<Button label={t('reviews.comments.send')} onPress={submitForm} />}
    >
      <ThreadCard thread={thread} previews={previews} isReplying />
      <FormTextField
        control={control}
        name="body"
        label={t('reviews.comments.replyLabel')}
        hint={t('reviews.comments.replyHint', { name })}
        multiline
        autoFocus
      />
    </ScrollScreen>
  )
}

export function ReplyScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ id: string; thread: string }>()
  const thread = useLiveQuery(findThread, parameters.id, parameters.thread)
  if (!thread) return <RecordFallbackScreen record={thread} />
  return thread.canReply ? <ReplyForm thread={thread} /> : <ForbiddenScreen />
}
