import { zodResolver } from '@hookform/resolvers/zod'
import { router, useLocalSearchParams } from 'expo-router'
import Mail from 'lucide-react-native/icons/mail'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { DEFAULT_REVIEW_DAYS, MAX_COMMENT_LENGTH, MAX_REVIEW_DAYS } from '@domain/reviews'
import type { Schemas } from '@/api/types'
import {
  Button,
  ChoiceField,
  createOptionalText,
  createRequiredText,
  emailText,
  ForbiddenScreen,
  FormTextField,
  RecordFallbackScreen,
  ScrollScreen,
  useDiscardGuard,
} from '@/components/ui'
import { VerifyEmailCard } from '@/features/auth'
import { useAccount, useCurrentUser, useLiveQuery } from '@/session'
import { createReviewLink } from './mutations'
import { findReport } from './queries'

const DAY_COUNTS = [3, DEFAULT_REVIEW_DAYS, 14, MAX_REVIEW_DAYS]
const CHANNELS = ['email', 'share'] as const
const CHANNEL_ICONS = { email: Mail, share: Share }

const commonFields = {
  recipient_name: createRequiredText(MAX_NAME_LENGTH),
  day_count: z.number(),
  message: createOptionalText(MAX_COMMENT_LENGTH),
}
const linkSchema = z.discriminatedUnion('channel', [
  z.object({ ...commonFields, channel: z.literal('email'), recipient_email: emailText }),
  z.object({
    ...commonFields,
    channel: z.literal('share'),
    recipient_email: z.string().transform(() => null),
  }),
])

function SendReviewForm({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const isVerified = !!useCurrentUser().email_verified_at
  const { control, handleSubmit, setFocus, formState } = useForm<
    z.input<typeof linkSchema>,
    unknown,
    z.output<typeof linkSchema>
  >({
    resolver: zodResolver(linkSchema),
    defaultValues: {
      recipient_name: inspection.attendees.find(({ role }) => role === 'tenant')?.name ?? '',
      channel: isVerified ? 'email' : 'share',
      recipient_email: '',
      day_count: DEFAULT_REVIEW_DAYS,
      message: '',
    },
  })
  const channel = useWatch({ control, name: 'channel' })
  const isEmail = channel === 'email'
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const submitForm = handleSubmit(async ({ channel, ...fields }) => {
    const linkId = await createReviewLink(account, inspection, fields)
    allowLeaving()
    router.dismissTo(
      `/inspections/${inspection.id}/review-link?share=${channel === 'share' ? linkId : ''}`,
    )
  })
  const channelOptions = CHANNELS.map((value) => ({
    value,
    label: t(`reviews.form.channels.${value}`),
    icon: CHANNEL_ICONS[value],
  }))
  const dayOptions = DAY_COUNTS.map((count) => ({
    value: count,
    label: t('reviews.form.days', { count }),
  }))

  return (
    <ScrollScreen
      title={t('reviews.send')}
      footer={
        <Button
          label={t(`reviews.form.submit.${channel}`)}
          isDisabled={isEmail && !isVerified}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={control}
        name="recipient_name"
        label={t('reviews.form.name')}
        placeholder={t('reviews.form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType={isEmail ? 'next' : 'done'}
        onSubmitEditing={() => isEmail && setFocus('recipient_email')}
      />
      <Controller
        control={control}
        name="channel"
        render={({ field }) => (
          <ChoiceField
            label={t('reviews.form.channel')}
            hint={isVerified ? undefined : t('reviews.form.unverified')}
            options={channelOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {isEmail && !isVerified && <VerifyEmailCard />}
      {isEmail && (
        <FormTextField
          control={control}
          name="recipient_email"
          label={t('reviews.form.email')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
        />
      )}
      <Controller
        control={control}
        name="day_count"
        render={({ field }) => (
          <ChoiceField
            label={t('reviews.form.dayCount')}
            hint={t('reviews.form.dayHint')}
            options={dayOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="message" label={t('reviews.form.message')} multiline />
    </ScrollScreen>
  )
}

export function SendReviewScreen(): ReactElement {
  const report = useLiveQuery(findReport, useLocalSearchParams<{ id: string }>().id)
  if (!report) return <RecordFallbackScreen record={report} />
  return report.canEdit ? <SendReviewForm inspection={report.inspection} /> : <ForbiddenScreen />
}
