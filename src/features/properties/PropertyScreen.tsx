import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RecordFallbackScreen, Screen, TabStrip } from '@/components/ui'
import { PendingHandoverCard } from '@/features/handovers'
import { usePlatform } from '@/platform/context'
import { useRecord } from '@/session'
import { useTheme } from '@/theme'
import { PropertyActions } from './PropertyActions'
import { PropertyHeader } from './PropertyHeader'
import { PROPERTY_TABS } from './propertyTabs'
import { showAboutSheet } from './showAboutSheet'

export function PropertyScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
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
    <Screen actions={<PropertyActions property={property} />}>
      <View style={tw`gap-3 px-4 pb-1`}>
        <PropertyHeader property={property} onPress={() => showAboutSheet(property)} />
        <PendingHandoverCard property={property} />
      </View>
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
