import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { Row } from '@/components/ui'
import { formatMoney } from '@/lib/money'
import { ItemThumbnail } from './ItemThumbnail'
import type { ItemGrouping } from './queries'
import { WarrantyChip } from './WarrantyChip'

interface ItemListRowProps {
  item: Schemas['Item']
  grouping: ItemGrouping
  isUnsent: boolean
  /** Undefined while the list is not selecting. */
  isChecked: boolean | undefined
  onPress: () => void
  onLongPress?: () => void
}

export function ItemListRow({
  item,
  grouping,
  isUnsent,
  ...rowProps
}: ItemListRowProps): ReactElement {
  const { t } = useTranslation()
  const details = [
    item.brand_name,
    grouping === 'category' && item.room,
    item.price && formatMoney(item.price, item.currency, true),
    isUnsent && t('common.waitingToSync'),
  ]
  const hasWarranty = !!item.effective_warranty_end || item.has_lifetime_warranty
  return (
    <Row
      leading={<ItemThumbnail item={item} />}
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={hasWarranty && <WarrantyChip item={item} />}
      {...rowProps}
    />
  )
}
