import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { ForbiddenScreen, RecordFallbackScreen } from '@/components/ui'
import { useAccount, useLiveQuery } from '@/session'
import { findItemServices, findScheduleDetail, type ScheduleDetail } from './queries'
import { canEditRecords } from './rules'
import { ScheduleForm } from './ScheduleForm'
import { createSchedule, updateSchedule } from './scheduleMutations'

export function NewScheduleScreen(): ReactElement {
  const account = useAccount()
  const services = useLiveQuery(
    findItemServices,
    useLocalSearchParams<{ itemId?: string }>().itemId ?? '',
  )
  if (!services) return <RecordFallbackScreen record={services} />
  if (!canEditRecords(services.property)) return <ForbiddenScreen />
  return (
    <ScheduleForm
      services={services}
      onSave={(fields) => createSchedule(account, services.item, fields)}
    />
  )
}

function ScheduleEditor({ detail }: { detail: ScheduleDetail }): ReactElement {
  const account = useAccount()
  const [original] = useState(detail.schedule)
  return (
    <ScheduleForm
      services={detail}
      schedule={original}
      lastServiceDate={detail.records[0]?.date}
      onSave={(fields) => updateSchedule(account, original, fields)}
    />
  )
}

export function EditScheduleScreen(): ReactElement {
  const detail = useLiveQuery(findScheduleDetail, useLocalSearchParams<{ id: string }>().id)
  if (!detail) return <RecordFallbackScreen record={detail} />
  if (!canEditRecords(detail.property)) return <ForbiddenScreen />
  return <ScheduleEditor detail={detail} />
}
