import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getWarrantyStatus, type WarrantyCover } from '@domain/warranty'
import { StatusChip } from '@/components/ui'
import { getToday } from '@/lib/dates'
import { describeTimeLeft, WARRANTY_TONES } from './warrantyText'

/** The status in words; an expiring warranty shows its days left. */
export function WarrantyChip({ item }: { item: WarrantyCover }): ReactElement {
  const { t } = useTranslation()
  const today = getToday()
  const status = getWarrantyStatus(item, today)
  const label =
    status === 'expiring' && item.effective_warranty_end
      ? describeTimeLeft(item.effective_warranty_end, today)
      : t(`items.statuses.${status}`)
  return <StatusChip label={label} tone={WARRANTY_TONES[status]} />
}
