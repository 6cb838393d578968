import { FlashList } from '@shopify/flash-list'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, EmptyState, Icon, Row, RowGroupCell, Screen, Skeleton } from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { promptNewLabel, showLabelMenu } from './labelActions'
import { getLabelIcon } from './labelIcons'
import { listLabelUsages, type LabelTable } from './queries'

function LabelManagerScreen({ table }: { table: LabelTable }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const refreshControl = useSyncRefreshControl()
  const usages = useLiveQuery(listLabelUsages, table)
  const title = t(`labels.${table}.title`)
  const addAction = {
    label: t(`labels.${table}.add`),
    onPress: () => promptNewLabel(account, table),
  }

  if (!usages?.length) {
    return (
      <Screen title={title}>
        {usages ? (
          <EmptyState
            icon={getLabelIcon(table, null)}
            title={t(`labels.${table}.emptyTitle`)}
            message={t(`labels.${table}.emptyMessage`)}
            action={{ ...addAction, isAdd: true }}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    )
  }
  return (
    <Screen title={title} footer={<Button icon={Plus} {...addAction} />}>
      <FlashList
        data={usages}
        keyExtractor={({ label }) => label.id}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-4 pb-6 pt-1`}
        renderItem={({ item: usage, index }) => (
          <RowGroupCell isFirst={index === 0} isLast={index === usages.length - 1}>
            <Row
              icon={getLabelIcon(table, usage.label.name)}
              title={usage.label.name}
              subtitle={t(`labels.${table}.usage`, { count: usage.usageCount })}
              trailing={<Icon icon={Ellipsis} />}
              onPress={() => showLabelMenu(account, table, usage)}
            />
          </RowGroupCell>
        )}
      />
    </Screen>
  )
}

export function CategoriesScreen(): ReactElement {
  return <LabelManagerScreen table="categories" />
}

export function BrandsScreen(): ReactElement {
  return <LabelManagerScreen table="brands" />
}

export function GroupsScreen(): ReactElement {
  return <LabelManagerScreen table="property_groups" />
}
