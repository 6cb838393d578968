import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { isInviteExpired } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { Avatar, Row, StatusChip } from '@/components/ui'
import { formatTimeLeft } from '@/features/offers'
import { useAccount } from '@/session'
import { getMemberName } from './queries'

interface MemberRowProps {
  membership: Schemas['Membership']
  now: string
  isWaiting: boolean
  onPress?: () => unknown
}

export function MemberRow({ membership, now, isWaiting, onPress }: MemberRowProps): ReactElement {
  const { t } = useTranslation()
  const { userId } = useAccount()
  const { role, invite_email, invite_expires_at } = membership
  const name = getMemberName(membership)
  const roleLabel = t(`common.roles.${role}`)
  const waitingLabel = isWaiting ? t('common.waitingForConnection') : undefined

  if (!invite_expires_at) {
    return (
      <Row
        leading={<Avatar name={name} />}
        title={membership.user_id === userId ? t('members.you', { name }) : name}
        subtitle={waitingLabel ?? invite_email}
        trailing={<StatusChip label={roleLabel} tone={role === 'owner' ? 'accent' : 'secondary'} />}
        hasChevron={!!onPress}
        onPress={onPress}
      />
    )
  }

  const isExpired = isInviteExpired(membership, now)
  const detail = waitingLabel ?? (!isExpired && formatTimeLeft(invite_expires_at, now))
  return (
    <Row
      icon={Mail}
      tone="secondary"
      title={name}
      subtitle={[roleLabel, detail].filter(Boolean).join(' · ')}
      trailing={
        <StatusChip
          label={t(isExpired ? 'offers.statuses.expired' : 'members.invitedChip')}
          tone={isExpired ? 'danger' : 'warning'}
        />
      }
      hasChevron={!!onPress}
      onPress={onPress}
    />
  )
}
