import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui'
import { useCurrentUser } from '@/session'
import { useInboxBadgeCount } from './useInboxBadgeCount'

/** Leads a user who signed up for an invite or a handover to the Inbox. */
export function OpenOffersBanner(): ReactElement | null {
  const { t } = useTranslation()
  const count = useInboxBadgeCount()
  const isVerified = !!useCurrentUser().email_verified_at
  if (isVerified && count === 0) return null
  return (
    <Banner
      icon={Inbox}
      tone={isVerified ? 'accent' : 'secondary'}
      message={isVerified ? t('inbox.banner.open', { count }) : t('inbox.banner.unverified')}
      onPress={() => router.navigate('/inbox')}
    />
  )
}
