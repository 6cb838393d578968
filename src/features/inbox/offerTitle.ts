import type { Schemas } from '@/api/types'
import { t } from '@/i18n'

export function formatOfferTitle({ properties, group_name: group }: Schemas['Offer']): string {
  const [firstProperty] = properties
  const count = properties.length
  if (firstProperty && count === 1) return firstProperty.name
  return group ? t('inbox.groupTitle', { group, count }) : t('inbox.propertiesTitle', { count })
}
