import type { LucideIcon } from 'lucide-react-native'
import Building from 'lucide-react-native/icons/building'
import House from 'lucide-react-native/icons/house'
import Store from 'lucide-react-native/icons/store'
import { PROPERTY_TYPES, type PropertyType } from '@domain/properties'
import { t } from '@/i18n'

const ICONS: Record<PropertyType, LucideIcon> = { house: House, flat: Building, commercial: Store }

export function listTypeOptions(): { value: PropertyType; label: string; icon: LucideIcon }[] {
  return PROPERTY_TYPES.map((value) => ({
    value,
    label: t(`properties.types.${value}`),
    icon: ICONS[value],
  }))
}
