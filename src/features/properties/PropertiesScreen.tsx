import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import House from 'lucide-react-native/icons/house'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { EmptyState, IconButton, Row, RowGroupCell, Screen, Skeleton } from '@/components/ui'
import type { DatabaseReader } from '@/database/reader'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { PROPERTY_TYPE_ICONS } from './propertyTypeIcons'

function listProperties(database: DatabaseReader): Promise<Schemas['Property'][]> {
  return database.list('properties', 'order by sort_name')
}

export function PropertiesScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const properties = useLiveQuery(listProperties)
  const refreshControl = useSyncRefreshControl()
  const addProperty = (): void => router.push('/properties/new')

  return (
    <Screen
      isTabRoot
      title={t('properties.title')}
      actions={
        !!properties?.length && (
          <IconButton isFilled icon={Plus} label={t('properties.add')} onPress={addProperty} />
        )
      }
    >
      {!properties && <Skeleton />}
      {properties?.length === 0 && (
        <EmptyState
          icon={House}
          title={t('properties.empty.title')}
          message={t('properties.empty.message')}
          action={{ label: t('properties.empty.action'), onPress: addProperty, isAdd: true }}
        />
      )}
      {!!properties?.length && (
        <FlashList
          data={properties}
          keyExtractor={({ id }) => id}
          refreshControl={refreshControl}
          contentContainerStyle={tw`p-4`}
          renderItem={({ item, index }) => (
            <RowGroupCell isFirst={index === 0} isLast={index === properties.length - 1}>
              <Row
                title={item.name}
                subtitle={item.address}
                icon={PROPERTY_TYPE_ICONS[item.type]}
                hasChevron
                onPress={() => router.push(`/properties/${item.id}`)}
              />
            </RowGroupCell>
          )}
        />
      )}
    </Screen>
  )
}
