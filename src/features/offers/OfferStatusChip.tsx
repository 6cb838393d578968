import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getOfferStatus, type OfferStatus } from '@domain/sharing'
import { StatusChip } from '@/components/ui'
import { useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import type { Tone } from '@/theme'
import { formatTimeLeft } from './time'

export const STATUS_TONES: Record<OfferStatus, Tone> = {
  pending: 'accent',
  accepted: 'success',
  declined: 'danger',
  cancelled: 'secondary',
  expired: 'warning',
}

export function UnsentChip(): ReactElement {
  const { t } = useTranslation()
  return useSyncStatus(selectIsOffline) ? (
    <StatusChip tone="warning" icon={CloudOff} label={t('common.waitingForConnection')} />
  ) : (
    <StatusChip label={t('offers.sending')} />
  )
}

interface OfferStatusChipProps {
  offer: { status: OfferStatus; expires_at: string }
  now: string
  isUnsent?: boolean
}

/** A pending offer shows its time left, and a closed one its outcome. */
export function OfferStatusChip({ offer, now, isUnsent }: OfferStatusChipProps): ReactElement {
  const { t } = useTranslation()
  if (isUnsent) return <UnsentChip />
  const status = getOfferStatus(offer, now)
  const tone = STATUS_TONES[status]
  return status === 'pending' ? (
    <StatusChip tone={tone} icon={Clock} label={formatTimeLeft(offer.expires_at, now)} />
  ) : (
    <StatusChip tone={tone} label={t(`offers.statuses.${status}`)} />
  )
}
