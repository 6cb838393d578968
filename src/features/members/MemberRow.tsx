import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { isInviteExpired } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { Avatar, IconTile, StatusChip } from '@/components/ui'
import { formatTimeLeft, StatusRow, UnsentChip } from '@/features/offers'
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

  if (!invite_expires_at) {
    return (
      <StatusRow
        leading={<Avatar name={name} />}
        title={membership.user_id === userId ? t('members.you', { name }) : name}
        detail={isWaiting ? t('common.waitingForConnection') : invite_email}
        chip={<StatusChip label={roleLabel} tone={role === 'owner' ? 'accent' : 'secondary'} />}
        onPress={onPress}
      />
    )
  }

  const isExpired = isInviteExpired(membership, now)
  const timeLeft = formatTimeLeft(invite_expires_at, now)
  const statusChip = isExpired ? (
    <StatusChip label={t('offers.statuses.expired')} tone="danger" />
  ) : (
    <StatusChip label={t('members.invitedChip')} tone="warning" />
  )
  return (
    <StatusRow
      leading={<IconTile icon={Mail} tone="secondary" />}
      title={name}
      detail={isExpired || isWaiting ? roleLabel : `${roleLabel} · ${timeLeft}`}
      chip={isWaiting ? <UnsentChip /> : statusChip}
      chipLine="detail"
      onPress={onPress}
    />
  )
}
