import { router, useLocalSearchParams } from 'expo-router'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import ShieldX from 'lucide-react-native/icons/shield-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Card,
  RecordFallbackScreen,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  StatusChip,
  Text,
  UpdatedAt,
  ValueRow,
} from '@/components/ui'
import { DocumentRow } from '@/features/documents'
import { formatDate } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useToday } from '@/lib/useToday'
import { useAccount, useLiveQuery } from '@/session'
import { listUnsentIds } from '@/sync/queries'
import { useTheme } from '@/theme'
import { EditActions } from './EditActions'
import { ItemLinkRow } from './ItemLinkRow'
import { getRecordTitle } from './labels'
import { findRecordDetail, type RecordDetail } from './queries'
import { deleteServiceRecord } from './recordMutations'
import { canEditRecords, getRepairCover } from './rules'
import { ScheduleRow } from './ScheduleRow'

function CostCard({ record, item }: Pick<RecordDetail, 'record' | 'item'>): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const cover = getRepairCover(item, record)
  return (
    <Card isHighlighted style={tw`gap-1`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <Text variant="overline">{t('services.fields.cost')}</Text>
        {cover === 'inside' && (
          <StatusChip icon={ShieldCheck} tone="success" label={t('services.inWarranty')} />
        )}
        {cover === 'outside' && <StatusChip icon={ShieldX} label={t('services.outsideWarranty')} />}
      </View>
      {record.cost === null ? (
        <Text variant="heading">{t('services.record.noCost')}</Text>
      ) : (
        <Text variant="figure">{formatMoney(record.cost, record.currency)}</Text>
      )}
    </Card>
  )
}

export function RecordScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const today = useToday()
  const detail = useLiveQuery(findRecordDetail, useLocalSearchParams<{ id: string }>().id)
  const unsentIds = useLiveQuery(listUnsentIds, 'service_records')
  if (!detail) return <RecordFallbackScreen record={detail} />

  const { record, item, property, schedules, documents } = detail
  const schedule = schedules.find(({ id }) => id === record.schedule_id)
  return (
    <ScrollScreen
      actions={
        canEditRecords(property) && (
          <EditActions
            subject="record"
            onEdit={() => router.push(`/services/${record.id}/edit`)}
            onDelete={() => deleteServiceRecord(account, record)}
          />
        )
      }
    >
      <View>
        <Text variant="title" role="heading">
          {getRecordTitle(record)}
        </Text>
        <Text variant="detail">
          {joinDetails(item.name, unsentIds?.includes(record.id) && t('common.waitingToSync'))}
        </Text>
      </View>
      <CostCard record={record} item={item} />
      <RowGroup>
        <ValueRow label={t('services.fields.date')} value={formatDate(record.date, 'long')} />
        <ValueRow label={t('services.fields.type')} value={t(`services.types.${record.type}`)} />
        {!!record.provider && (
          <ValueRow label={t('services.fields.provider')} value={record.provider} />
        )}
      </RowGroup>
      <RowGroup>
        <ItemLinkRow item={item} property={property} />
        {schedule && <ScheduleRow schedule={schedule} today={today} />}
      </RowGroup>
      {!!record.notes && (
        <>
          <SectionHeader title={t('common.notes')} />
          <Card>
            <Text selectable>{record.notes}</Text>
          </Card>
        </>
      )}
      {documents.length > 0 && (
        <>
          <SectionHeader title={t('services.fields.attachments')} />
          <RowGroup>
            {documents.map((document) => (
              <DocumentRow key={document.id} document={document} />
            ))}
          </RowGroup>
        </>
      )}
      <UpdatedAt instant={record.updated_at} />
    </ScrollScreen>
  )
}
