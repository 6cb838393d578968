import type { Schemas } from '@/api/types'
import { showSheet, Text, UpdatedAt } from '@/components/ui'
import { PropertyCover } from './PropertyCover'
import { PropertyTotals } from './PropertyHeader'

export function showAboutSheet(property: Schemas['Property']): Promise<void> {
  return showSheet(property.name, () => (
    <>
      <PropertyCover property={property} variant="original" style={{ height: 160 }} />
      {!!property.address && (
        <Text variant="strong" selectable>
          {property.address}
        </Text>
      )}
      {!!property.notes && <Text selectable>{property.notes}</Text>}
      <PropertyTotals propertyId={property.id} />
      <UpdatedAt instant={property.updated_at} />
    </>
  ))
}
