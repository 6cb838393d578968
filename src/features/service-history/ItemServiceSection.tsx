import { router } from 'expo-router'
import CalendarSync from 'lucide-react-native/icons/calendar-sync'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, Row, RowGroup, SectionHeader, Text } from '@/components/ui'
import { formatTotals } from '@/lib/money'
import { useLiveQuery } from '@/session'
import { ItemScheduleSection } from './ItemScheduleSection'
import { findItemServices, listItemRecords } from './queries'
import { RecordRow } from './RecordRow'
import { RepairCostCard } from './RepairCostCard'
import { canEditRecords } from './rules'
import { sumCosts } from './spend'
import type { Item } from './types'

const MAX_RECORD_ROW_COUNT = 5

/** Sibling blocks for the column of a `ScrollScreen`. */
export function ItemServiceSection({ item }: { item: Item }): ReactElement | null {
  const { t } = useTranslation()
  const services = useLiveQuery(findItemServices, item.id)
  const records = useLiveQuery(listItemRecords, item.id)
  if (!services || !records) return null

  const total = formatTotals(sumCosts(records))
  const repairs = records.filter((record) => record.type === 'repair')
  const timelineLabel =
    records.length > MAX_RECORD_ROW_COUNT
      ? t('services.item.seeAll', { count: records.length })
      : t('services.item.seeTimeline')

  return (
    <>
      <ItemScheduleSection itemId={item.id} period="later" />
      <SectionHeader
        title={t('services.history')}
        detail={total && t('services.item.total', { amount: total })}
      />
      {records.length === 0 ? (
        <Card>
          <Text color="secondary">{t('services.item.empty')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {records.slice(0, MAX_RECORD_ROW_COUNT).map((record) => (
            <RecordRow key={record.id} record={record} item={item} />
          ))}
          <Button
            variant="plain"
            isCompact
            label={timelineLabel}
            onPress={() => router.push(`/services?itemId=${item.id}`)}
          />
        </RowGroup>
      )}
      {repairs.length > 0 && <RepairCostCard item={item} repairs={repairs} />}
      {canEditRecords(services.property) && (
        <RowGroup>
          <Row
            icon={CalendarSync}
            title={t('services.addSchedule')}
            subtitle={t('services.item.scheduleHint')}
            onPress={() => router.push(`/services/schedules/new?itemId=${item.id}`)}
          />
        </RowGroup>
      )}
    </>
  )
}
