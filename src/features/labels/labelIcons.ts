import type { LucideIcon } from 'lucide-react-native'
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke'
import Bath from 'lucide-react-native/icons/bath'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Drill from 'lucide-react-native/icons/drill'
import Droplets from 'lucide-react-native/icons/droplets'
import Folder from 'lucide-react-native/icons/folder'
import Gem from 'lucide-react-native/icons/gem'
import Heater from 'lucide-react-native/icons/heater'
import Lamp from 'lucide-react-native/icons/lamp'
import Package from 'lucide-react-native/icons/package'
import Refrigerator from 'lucide-react-native/icons/refrigerator'
import Sofa from 'lucide-react-native/icons/sofa'
import Sprout from 'lucide-react-native/icons/sprout'
import Tv from 'lucide-react-native/icons/tv'
import WashingMachine from 'lucide-react-native/icons/washing-machine'
import type { DEFAULT_CATEGORY_NAMES } from '@domain/inventory'
import type { LabelTable } from './queries'

const CATEGORY_ICONS = new Map<string, LucideIcon>(
  Object.entries({
    appliances: Refrigerator,
    bathroom: Bath,
    electronics: Tv,
    furniture: Sofa,
    garden: Sprout,
    heating: Heater,
    jewellery: Gem,
    laundry: WashingMachine,
    lighting: Lamp,
    plumbing: Droplets,
    safety: AlarmSmoke,
    tools: Drill,
  } satisfies Record<Lowercase<(typeof DEFAULT_CATEGORY_NAMES)[number]>, LucideIcon>),
)

export function getCategoryIcon(categoryName: string | null): LucideIcon {
  return CATEGORY_ICONS.get(categoryName?.toLowerCase() ?? '') ?? Package
}

export function getLabelIcon(table: LabelTable, name: string | null): LucideIcon {
  if (table === 'categories') return getCategoryIcon(name)
  return table === 'brands' ? Bookmark : Folder
}
