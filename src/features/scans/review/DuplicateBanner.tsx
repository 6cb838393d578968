import { router } from 'expo-router'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner, optionalAmountText } from '@/components/ui'
import { useLiveQuery, useRecord } from '@/session'
import { findDuplicate } from '../queries'
import type { ReviewInput } from './reviewValues'

export function DuplicateBanner({ values }: { values: ReviewInput }): ReactElement | null {
  const { t } = useTranslation()
  const purchases = values.items.map(({ price, serial }) => ({
    purchaseDate: values.purchase_date,
    price: optionalAmountText.safeParse(price).data ?? null,
    serial,
  }))
  const item = useLiveQuery(findDuplicate, purchases)
  const property = useRecord('properties', item?.property_id)
  if (!item || !property) return null
  return (
    <Banner
      icon={Copy}
      message={t('scans.review.duplicate', { name: item.name, property: property.name })}
      onPress={() => router.push(`/items/${item.id}`)}
    />
  )
}
