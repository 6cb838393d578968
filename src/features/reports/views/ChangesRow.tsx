import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Row } from '@/components/ui'

export function ChangesRow({ inspectionId }: { inspectionId: string }): ReactElement {
  const { t } = useTranslation()
  return (
    <Row
      title={t('reports.changes.all')}
      subtitle={t('reports.changes.subtitle')}
      hasChevron
      onPress={() => router.push(`/inspections/${inspectionId}/changes`)}
    />
  )
}
