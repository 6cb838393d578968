import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { ForbiddenScreen, goBack, RecordFallbackScreen } from '@/components/ui'
import { useAccount, useRecord } from '@/session'
import { createProperty, updateProperty } from './mutations'
import { PropertyForm } from './PropertyForm'

export function NewPropertyScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  return (
    <PropertyForm
      title={t('properties.form.newTitle')}
      onSave={(fields) => createProperty(account, fields)}
      onSaved={goBack}
    />
  )
}

function PropertyEditor({ property }: { property: Schemas['Property'] }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const [original] = useState(property)
  return (
    <PropertyForm
      title={t('properties.form.editTitle')}
      initialFields={original}
      onSave={(fields) => updateProperty(account, original, fields)}
      onSaved={goBack}
    />
  )
}

export function EditPropertyScreen(): ReactElement {
  const property = useRecord('properties', useLocalSearchParams<{ id: string }>().id)
  if (!property) return <RecordFallbackScreen record={property} />
  if (!property.permissions.includes('edit_property')) return <ForbiddenScreen />
  return <PropertyEditor property={property} />
}
