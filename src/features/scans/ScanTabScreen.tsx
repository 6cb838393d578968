import { FlashList } from '@shopify/flash-list'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Row, RowGroup, RowGroupCell, Screen, SectionHeader, Skeleton } from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listScans } from './queries'
import { ReceiptCamera } from './ReceiptCamera'
import { ScanRow } from './ScanRow'
import type { Scan } from './types'

function getSection(scan: Scan | undefined): 'saved' | 'unsaved' | undefined {
  return scan && (scan.status === 'saved' ? 'saved' : 'unsaved')
}

function NoScans(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`pt-3`}>
      <RowGroup>
        <Row
          icon={ReceiptText}
          title={t('scans.list.emptyTitle')}
          subtitle={t('scans.list.emptyMessage')}
        />
      </RowGroup>
    </View>
  )
}

export function ScanTabScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const scans = useLiveQuery(listScans)
  const refreshControl = useSyncRefreshControl()

  function renderScan({ item: scan, index }: { item: Scan; index: number }): ReactElement {
    const section = getSection(scan)
    const isFirst = section !== getSection(scans?.[index - 1])
    return (
      <>
        {section && isFirst && (
          <View style={tw`py-2`}>
            <SectionHeader title={t(`scans.list.${section}`)} />
          </View>
        )}
        <RowGroupCell isFirst={isFirst} isLast={section !== getSection(scans?.[index + 1])}>
          <ScanRow scan={scan} />
        </RowGroupCell>
      </>
    )
  }

  return (
    <Screen title={t('common.tabs.scan')} isTabRoot>
      <FlashList
        data={scans}
        keyExtractor={({ id }) => id}
        renderItem={renderScan}
        ListHeaderComponent={ReceiptCamera}
        ListEmptyComponent={scans ? <NoScans /> : <Skeleton rowCount={1} />}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={tw`px-4 pb-6 pt-1`}
      />
    </Screen>
  )
}
