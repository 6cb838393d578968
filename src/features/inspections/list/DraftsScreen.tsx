import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { chooseOption, Screen } from '@/components/ui'
import { listEditableProperties } from '@/database/propertyQueries'
import { useLiveQuery } from '@/session'
import { InspectionList } from './InspectionList'

export function DraftsScreen(): ReactElement {
  const { t } = useTranslation()
  const properties = useLiveQuery(listEditableProperties) ?? []

  async function chooseProperty(): Promise<void> {
    const propertyId = await chooseOption({
      title: t('inspections.list.chooseProperty'),
      options: properties.map(({ id, name, address }) => ({
        value: id,
        label: name,
        detail: address,
      })),
    })
    if (propertyId) router.push(`/inspections/new?propertyId=${propertyId}`)
  }

  return (
    <Screen title={t('inspections.list.draftsTitle')}>
      <InspectionList
        propertyId={null}
        emptyTitle={t('inspections.list.noDraftsTitle')}
        emptyMessage={t('inspections.list.noDraftsMessage')}
        onStart={properties.length > 0 ? chooseProperty : undefined}
      />
    </Screen>
  )
}
