import { FlashList } from '@shopify/flash-list'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import {
  EmptyState,
  RowGroupCell,
  Screen,
  SearchField,
  Skeleton,
  SwitchRow,
  Text,
} from '@/components/ui'
import { setPropertyPreference } from '@/features/labels'
import { useAccount, useGrowingLimit, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listMutedPropertyIds, searchProperties } from './queries'

const MIN_SEARCHABLE_COUNT = 8

function PropertySwitches(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const account = useAccount()
  const [query, setQuery] = useState('')
  const { limit, growLimit } = useGrowingLimit()
  const matches = useLiveQuery(searchProperties, query, limit)
  const mutedIds = useLiveQuery(listMutedPropertyIds)
  if (!matches || !mutedIds) return <Skeleton />

  const { properties, totalCount } = matches
  if (totalCount === 0)
    return (
      <EmptyState
        icon={BellOff}
        title={t('alerts.mute.emptyTitle')}
        message={t('alerts.mute.emptyMessage')}
      />
    )
  return (
    <>
      <View style={tw`gap-3 px-4 pb-3`}>
        <Text variant="detail">{t('alerts.mute.explanation')}</Text>
        {totalCount >= MIN_SEARCHABLE_COUNT && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('alerts.mute.search')}
          />
        )}
      </View>
      <FlashList
        data={properties}
        extraData={mutedIds}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={() => growLimit(properties.length)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 + bottom }}
        ListEmptyComponent={
          <Text color="secondary" style={tw`py-6 text-center`}>
            {t('common.noMatches')}
          </Text>
        }
        renderItem={({ item: property, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === properties.length - 1}>
            <SwitchRow
              title={property.name}
              subtitle={mutedIds.includes(property.id) ? t('alerts.mute.muted') : property.address}
              value={mutedIds.includes(property.id)}
              onChange={(muted) => setPropertyPreference(account, property, { muted })}
            />
          </RowGroupCell>
        )}
      />
    </>
  )
}

export function MuteScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={t('alerts.mute.title')}>
      <PropertySwitches />
    </Screen>
  )
}
