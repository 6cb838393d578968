import type { Href } from 'expo-router'
import type { LucideIcon } from 'lucide-react-native'
import FileText from 'lucide-react-native/icons/file-text'
import House from 'lucide-react-native/icons/house'
import Package from 'lucide-react-native/icons/package'
import Wrench from 'lucide-react-native/icons/wrench'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import type { SearchResults } from './queries'

interface Result {
  id: string
  title: string
  details: (string | null | undefined)[]
  path: Href
}

export interface ResultRow extends Result {
  icon: LucideIcon
  /** Set on the first row of each kind. */
  heading: string | null
  isLast: boolean
}

function toSection(heading: string, icon: LucideIcon, results: Result[]): ResultRow[] {
  return results.map((result, index) => ({
    ...result,
    icon,
    heading: index === 0 ? heading : null,
    isLast: index === results.length - 1,
  }))
}

export function toResultRows({
  properties,
  items,
  documents,
  serviceRecords,
  propertyNames,
}: SearchResults): ResultRow[] {
  return [
    ...toSection(
      t('search.properties'),
      House,
      properties.map(({ id, name, address }) => ({
        id,
        title: name,
        details: [address],
        path: `/properties/${id}`,
      })),
    ),
    ...toSection(
      t('search.items'),
      Package,
      items.map((item) => ({
        id: item.id,
        title: item.name,
        details: [propertyNames[item.property_id], item.brand_name, item.serial],
        path: `/items/${item.id}`,
      })),
    ),
    ...toSection(
      t('search.documents'),
      FileText,
      documents.map(({ id, title, property_id }) => ({
        id,
        title,
        details: [propertyNames[property_id]],
        path: `/documents/${id}`,
      })),
    ),
    ...toSection(
      t('search.services'),
      Wrench,
      serviceRecords.map((record) => ({
        id: record.id,
        title: record.title ?? record.provider ?? '',
        details: [
          propertyNames[record.property_id],
          record.title && record.provider,
          formatDate(record.date),
        ],
        path: `/services/${record.id}`,
      })),
    ),
  ]
}
