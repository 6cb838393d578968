import type { LucideIcon } from 'lucide-react-native'
import AirVent from 'lucide-react-native/icons/air-vent'
import BedDouble from 'lucide-react-native/icons/bed-double'
import Bike from 'lucide-react-native/icons/bike'
import Coffee from 'lucide-react-native/icons/coffee'
import CookingPot from 'lucide-react-native/icons/cooking-pot'
import Heater from 'lucide-react-native/icons/heater'
import Laptop from 'lucide-react-native/icons/laptop'
import Microwave from 'lucide-react-native/icons/microwave'
import Refrigerator from 'lucide-react-native/icons/refrigerator'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Speaker from 'lucide-react-native/icons/speaker'
import Tv from 'lucide-react-native/icons/tv'
import WashingMachine from 'lucide-react-native/icons/washing-machine'
import type { ReactElement } from 'react'
import type { Schemas } from '@/api/types'
import { IconTile } from '@/components/ui'
import { getCategoryIcon } from '@/features/labels'
import { StoredImage } from '@/features/media'
import { useTheme } from '@/theme'

type ItemAppearance = Pick<Schemas['Item'], 'name' | 'category_name' | 'photo_key'>

const NAME_ICONS: [RegExp, LucideIcon][] = [
  [/\b(fridge|freezer|refrigerator)\b/i, Refrigerator],
  [/\b(oven|microwave)\b/i, Microwave],
  [/\b(hob|cooker|stove)\b/i, CookingPot],
  [/\b(washing machine|dishwasher|washer|tumble dryer)\b/i, WashingMachine],
  [/\b(boiler|radiator|heater)\b/i, Heater],
  [/\b(air conditioner|heat pump|extractor)\b/i, AirVent],
  [/\b(coffee machine|espresso|kettle)\b/i, Coffee],
  [/\b(television|tv)\b/i, Tv],
  [/\b(laptop|computer)\b/i, Laptop],
  [/\bphone\b/i, Smartphone],
  [/\b(speakers?|soundbar)\b/i, Speaker],
  [/\b(bed|mattress)\b/i, BedDouble],
  [/\b(bike|bicycle)\b/i, Bike],
]

/** The icon of a common object that the item's name mentions, or else its category's icon. */
export function getItemIcon(item: Omit<ItemAppearance, 'photo_key'>): LucideIcon {
  const match = NAME_ICONS.find(([pattern]) => pattern.test(item.name))
  return match?.[1] ?? getCategoryIcon(item.category_name)
}

export function ItemThumbnail({ item }: { item: ItemAppearance }): ReactElement {
  const { tw } = useTheme()
  if (!item.photo_key) return <IconTile icon={getItemIcon(item)} />
  return <StoredImage storageKey={item.photo_key} style={tw`h-10 w-10 rounded-input`} />
}
