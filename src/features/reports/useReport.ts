import { useMemo } from 'react'
import { useLiveQuery } from '@/session'
import { loadReportRecord, type ReportRecord } from './queries'
import { buildReport, type Report } from './report'

export type StoredReport = Report & ReportRecord

/** A draft or a final report. Undefined while loading, and null when it does not exist. */
export function useReport(inspectionId: string): StoredReport | null | undefined {
  const record = useLiveQuery(loadReportRecord, inspectionId)
  return useMemo(
    () => record && { ...record, ...buildReport(record.snapshot, record.contentHash) },
    [record],
  )
}
