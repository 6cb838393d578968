import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { RecordFallbackScreen, Screen, TabStrip } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useRecord } from '@/session'
import { PROPERTY_TABS } from './propertyTabs'

export function PropertyScreen(): ReactElement {
  const { t } = useTranslation()
  const { Pager } = usePlatform()
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>()
  const property = useRecord('properties', id)
  const [index, setIndex] = useState(
    Math.max(
      PROPERTY_TABS.findIndex(({ key }) => key === tab),
      0,
    ),
  )
  if (!property) return <RecordFallbackScreen record={property} />

  return (
    <Screen title={property.name}>
      <TabStrip
        labels={PROPERTY_TABS.map(({ key }) => t(`properties.tabs.${key}`))}
        index={index}
        onIndexChange={setIndex}
      />
      <Pager index={index} onIndexChange={setIndex}>
        {PROPERTY_TABS.map(({ key, Content }) => (
          <Content key={key} property={property} />
        ))}
      </Pager>
    </Screen>
  )
}
