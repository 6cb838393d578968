import { buildTemplateContent } from '@domain/inspections/drafts'
import type { InspectionTemplate } from '@domain/inspections/enums'
import { createCheck } from '@domain/inspections/rows'
import type { ReportContent, TemplateRoom } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import { createId } from '@/lib/ids'
import { listStandardChecks } from '../presets'

type Inspection = Schemas['Inspection']

/** Where a new report's rooms come from. `standard` is no rooms for a blank report. */
export type StartingPoint = { kind: 'standard' } | { kind: 'report' | 'template'; id: string }

export function canCompare(template: InspectionTemplate): boolean {
  return template === 'move_out' || template === 'routine'
}

/** Leaves out the reports that a final correction replaced. */
export function listCurrentReports(finalReports: Inspection[]): Inspection[] {
  const supersededIds = new Set(finalReports.map((report) => report.supersedes_id))
  return finalReports.filter(({ id }) => !supersededIds.has(id))
}

/** The move-in of the tenancy that has not ended yet. `reports` is newest first. */
export function findOpenMoveIn(reports: Inspection[]): Inspection | undefined {
  const latest = reports.find(({ template }) => template === 'move_in' || template === 'move_out')
  return latest?.template === 'move_in' ? latest : undefined
}

export function buildStartingContent(
  rooms: TemplateRoom[],
  template: InspectionTemplate,
): ReportContent {
  const checks = listStandardChecks(template).map((preset, position) =>
    createCheck({ ...preset, id: createId(), position }),
  )
  return { ...buildTemplateContent(rooms, createId), checks }
}
