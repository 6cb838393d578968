import { router } from 'expo-router'
import Package from 'lucide-react-native/icons/package'
import type { ReactElement } from 'react'
import { Row } from '@/components/ui'
import { joinDetails } from '@/lib/text'
import type { Item, Property } from './types'

export function ItemLinkRow({ item, property }: { item: Item; property: Property }): ReactElement {
  return (
    <Row
      icon={Package}
      title={item.name}
      subtitle={joinDetails(property.name, item.room)}
      hasChevron
      onPress={() => router.navigate(`/items/${item.id}`)}
    />
  )
}
