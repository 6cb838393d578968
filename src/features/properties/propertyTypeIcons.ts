import type { LucideIcon } from 'lucide-react-native'
import Building from 'lucide-react-native/icons/building'
import House from 'lucide-react-native/icons/house'
import Store from 'lucide-react-native/icons/store'
import type { PropertyType } from '@domain/properties'

export const PROPERTY_TYPE_ICONS: Record<PropertyType, LucideIcon> = {
  house: House,
  flat: Building,
  commercial: Store,
}
