import Clock from 'lucide-react-native/icons/clock'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import Share from 'lucide-react-native/icons/share'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getReviewAccess } from '@domain/reviews'
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  Checkmark,
  confirmAction,
  Divider,
  StatusChip,
  Text,
} from '@/components/ui'
import { formatDateTime } from '@/lib/dates'
import { useAccount } from '@/session'
import { useTheme, type Tone } from '@/theme'
import { revokeReviewLink } from './mutations'
import type { LocalLink } from './queries'
import { getLinkStatus, type LinkStatus } from './status'

const STATUS_TONES: Record<LinkStatus, Tone> = {
  waiting: 'warning',
  sent: 'secondary',
  opened: 'accent',
  acknowledged: 'success',
  ended: 'secondary',
  revoked: 'danger',
}

function TimelineStep({ label, instant }: { label: string; instant: string | null }): ReactElement {
  const { tw } = useTheme()
  return (
    <View accessible style={tw`flex-row items-center gap-3`}>
      <Checkmark isChecked={!!instant} />
      <View style={tw`flex-1 flex-row flex-wrap items-baseline justify-between gap-x-3`}>
        <Text variant="label" color={instant ? 'title' : 'secondary'} style={tw`shrink`}>
          {label}
        </Text>
        {!!instant && (
          <Text variant="detail" style={tw`shrink`}>
            {formatDateTime(instant)}
          </Text>
        )}
      </View>
    </View>
  )
}

function Timeline({ link }: { link: LocalLink }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { recipient_email, opened_at, acknowledged_at, acknowledged_name, revoked_at } = link
  const isOpen = getReviewAccess(link, new Date()) === 'open'
  const unopenedLabel = t(isOpen ? 'reviews.link.notOpened' : 'reviews.link.neverOpened')
  const unacknowledgedLabel = t(
    isOpen ? 'reviews.link.notAcknowledged' : 'reviews.link.neverAcknowledged',
  )
  const expiryKey = isOpen ? 'reviews.link.openUntil' : 'reviews.link.endedOn'
  return (
    <View style={tw`gap-3`}>
      <TimelineStep
        label={t(recipient_email ? 'reviews.link.emailed' : 'reviews.link.created')}
        instant={link.created_at}
      />
      <TimelineStep
        label={opened_at ? t('reviews.statuses.opened') : unopenedLabel}
        instant={opened_at}
      />
      <TimelineStep
        label={
          acknowledged_name
            ? t('reviews.link.acknowledgedBy', { name: acknowledged_name })
            : unacknowledgedLabel
        }
        instant={acknowledged_at}
      />
      <Divider />
      <Text variant="detail">
        {t(revoked_at ? 'reviews.link.revokedOn' : expiryKey, {
          time: formatDateTime(revoked_at ?? link.expires_at),
        })}
      </Text>
    </View>
  )
}

interface LinkCardProps {
  link: LocalLink
  canEdit: boolean
  isHighlighted: boolean
  onShare: (path: string) => Promise<void>
}

export function LinkCard({ link, canEdit, isHighlighted, onShare }: LinkCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const { path, recipient_name, recipient_email } = link
  const status = getLinkStatus(link, new Date())

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reviews.link.revokeTitle', { name: recipient_name }),
      message: t('reviews.link.revokeMessage'),
      confirmLabel: t('reviews.link.revokeConfirm'),
      isDestructive: true,
    })
    if (isConfirmed) await revokeReviewLink(account, link)
  }

  return (
    <Card isHighlighted={isHighlighted} style={tw`gap-3`}>
      <View style={tw`gap-0.5`}>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1`}>
          <Text variant="heading" style={tw`shrink`}>
            {recipient_name}
          </Text>
          <StatusChip label={t(`reviews.statuses.${status}`)} tone={STATUS_TONES[status]} />
        </View>
        <Text variant="detail">{recipient_email ?? t('reviews.link.sharedChannel')}</Text>
      </View>
      {status === 'waiting' && (
        <Banner
          icon={Clock}
          tone="secondary"
          message={t(
            recipient_email ? 'reviews.link.waitingToEmail' : 'reviews.link.waitingToShare',
          )}
        />
      )}
      {!link.isUnsent && <Timeline link={link} />}
      {link.isRevocationUnsent && (
        <Banner icon={Clock} message={t('reviews.link.waitingToRevoke')} />
      )}
      {canEdit && !link.revoked_at && (
        <ButtonRow>
          {!!path && (
            <Button
              isCompact
              variant="secondary"
              icon={Share}
              label={t('reviews.link.share')}
              style={tw`grow`}
              onPress={() => onShare(path)}
            />
          )}
          <Button
            isCompact
            variant="plain"
            icon={Link2Off}
            label={t('reviews.link.revoke')}
            style={path ? tw`grow` : tw`-mx-4 -my-2`}
            onPress={confirmRevocation}
          />
        </ButtonRow>
      )}
    </Card>
  )
}
