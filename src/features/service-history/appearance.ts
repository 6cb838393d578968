import type { LucideIcon } from 'lucide-react-native'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import PlugZap from 'lucide-react-native/icons/plug-zap'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ServiceType } from '@domain/inventory'
import type { ColorName, Tone } from '@/theme'
import type { DuePeriod } from './rules'

export const SERVICE_TYPE_ICONS: Record<ServiceType, LucideIcon> = {
  repair: Wrench,
  service: CalendarCheck,
  install: PlugZap,
}

export const SERVICE_TYPE_COLORS: Record<ServiceType, ColorName> = {
  repair: 'warning',
  service: 'accent',
  install: 'secondary',
}

export const DUE_PERIOD_TONES: Record<DuePeriod, Tone> = {
  overdue: 'danger',
  soon: 'warning',
  later: 'accent',
}
