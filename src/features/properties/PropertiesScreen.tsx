import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton, Screen, SearchField, Skeleton } from '@/components/ui'
import { OpenOffersBanner } from '@/features/inbox'
import { SearchResultList } from '@/features/search'
import { useToday } from '@/lib/useToday'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { NoProperties } from './NoProperties'
import { PropertyList } from './PropertyList'
import { summarisePortfolio } from './queries'

export function PropertiesScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const today = useToday()
  const summary = useLiveQuery(summarisePortfolio, today)
  const [query, setQuery] = useState('')

  if (!summary?.propertyCount) {
    return (
      <Screen isTabRoot title={t('properties.title')}>
        <View style={tw`px-4`}>{summary && <OpenOffersBanner />}</View>
        {summary ? <NoProperties /> : <Skeleton />}
      </Screen>
    )
  }

  const actions = (
    <>
      <IconButton
        icon={Wrench}
        label={t('properties.serviceHistory')}
        onPress={() => router.push('/services')}
      />
      <IconButton
        isFilled
        icon={Plus}
        label={t('properties.add')}
        onPress={() => router.push('/properties/new')}
      />
    </>
  )
  return (
    <Screen isTabRoot title={t('properties.title')} actions={actions}>
      <View style={tw`px-4 pb-2`}>
        <SearchField value={query} onChangeText={setQuery} placeholder={t('search.placeholder')} />
      </View>
      {query.trim() ? (
        <SearchResultList query={query.trim()} />
      ) : (
        <PropertyList summary={summary} today={today} />
      )}
    </Screen>
  )
}
