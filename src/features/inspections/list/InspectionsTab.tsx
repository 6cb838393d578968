import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { InspectionList } from './InspectionList'

export function InspectionsTab({ property }: { property: Schemas['Property'] }): ReactElement {
  const { t } = useTranslation()
  const canEdit = property.permissions.includes('edit_records')
  return (
    <InspectionList
      propertyId={property.id}
      emptyTitle={t('inspections.list.emptyTitle')}
      emptyMessage={t(
        canEdit ? 'inspections.list.emptyMessage' : 'inspections.list.emptyViewerMessage',
      )}
      onStart={
        canEdit ? () => router.push(`/inspections/new?propertyId=${property.id}`) : undefined
      }
    />
  )
}
