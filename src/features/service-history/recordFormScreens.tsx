import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ForbiddenScreen, RecordFallbackScreen } from '@/components/ui'
import { getToday } from '@/lib/dates'
import { useAccount, useLiveQuery } from '@/session'
import { findItemServices, findRecordDetail, type RecordDetail } from './queries'
import { RecordForm } from './RecordForm'
import { createServiceRecord, updateServiceRecord } from './recordMutations'
import { canEditRecords } from './rules'

export function NewRecordScreen(): ReactElement {
  const account = useAccount()
  const { itemId = '', scheduleId } = useLocalSearchParams<{
    itemId?: string
    scheduleId?: string
  }>()
  const services = useLiveQuery(findItemServices, itemId)
  if (!services) return <RecordFallbackScreen record={services} />
  if (!canEditRecords(services.property)) return <ForbiddenScreen />

  const schedule = services.schedules.find(({ id }) => id === scheduleId)
  return (
    <RecordForm
      services={services}
      initialFields={{
        type: schedule ? 'service' : 'repair',
        title: schedule?.title ?? null,
        date: getToday(),
        provider: schedule?.provider ?? null,
        cost: null,
        currency: services.item.currency,
        schedule_id: schedule?.id ?? null,
        notes: null,
      }}
      onSave={(fields, attachments) =>
        createServiceRecord(account, services.item, fields, attachments)
      }
    />
  )
}

function RecordEditor({ detail }: { detail: RecordDetail }): ReactElement {
  const account = useAccount()
  const [{ record, documents }] = useState(detail)
  return (
    <RecordForm
      services={detail}
      recordId={record.id}
      initialFields={record}
      initialAttachments={documents}
      onSave={(fields, attachments) =>
        updateServiceRecord(account, record, fields, documents, attachments)
      }
    />
  )
}

export function EditRecordScreen(): ReactElement {
  const detail = useLiveQuery(findRecordDetail, useLocalSearchParams<{ id: string }>().id)
  if (!detail) return <RecordFallbackScreen record={detail} />
  if (!canEditRecords(detail.property)) return <ForbiddenScreen />
  return <RecordEditor detail={detail} />
}
