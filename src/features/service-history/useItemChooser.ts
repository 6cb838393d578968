import { chooseOption, showToast } from '@/components/ui'
import { listEditableProperties } from '@/database/propertyQueries'
import type { DatabaseReader } from '@/database/reader'
import { t } from '@/i18n'
import { joinDetails } from '@/lib/text'
import { useAccount, useLiveQuery } from '@/session'
import { listPropertyItems } from './queries'
import type { Property } from './types'

async function chooseItemId(
  database: DatabaseReader,
  properties: Property[],
): Promise<string | undefined> {
  const propertyOptions = properties.map(({ id, name, address }) => ({
    value: id,
    label: name,
    detail: address,
  }))
  const propertyId =
    properties.length === 1
      ? properties[0]?.id
      : await chooseOption({ title: t('services.chooseProperty'), options: propertyOptions })
  if (!propertyId) return undefined

  const items = await listPropertyItems(database, propertyId)
  if (items.length === 0) {
    showToast(t('services.noItems'), 'error')
    return undefined
  }
  const options = items.map((item) => ({
    value: item.id,
    label: item.name,
    detail: joinDetails(item.brand_name, item.room),
  }))
  return chooseOption({ title: t('services.chooseItem'), options })
}

/**
 * Returns a function that asks for an item of `propertyId`, or of any property when that is null.
 * Returns undefined when the user can edit none of them.
 */
export function useItemChooser(
  propertyId: string | null,
): (() => Promise<string | undefined>) | undefined {
  const { database } = useAccount()
  const properties = useLiveQuery(listEditableProperties)?.filter(
    ({ id }) => !propertyId || id === propertyId,
  )
  return properties?.length ? () => chooseItemId(database, properties) : undefined
}
