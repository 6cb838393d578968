import { isEntryChecked } from '@domain/inspections/comparison'
import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import { defineTable, numberColumn, textColumn } from '../tableDefinition'

interface DraftRow {
  property_id: string
  inspection_id: string
  position: number
  updated_at: string
}

function getPropertyId(record: { property_id: string }): string {
  return record.property_id
}

const draftRowColumns = {
  inspection_id: textColumn<DraftRow>((row) => row.inspection_id),
  position: numberColumn<DraftRow>((row) => row.position),
  edit_time: textColumn<DraftRow>((row) => row.updated_at),
}

export const inspections = defineTable<Schemas['Inspection']>({
  getScopeId: getPropertyId,
  columns: {
    status: textColumn((inspection) => inspection.status),
    date: textColumn((inspection) => inspection.date),
    supersedes_id: textColumn((inspection) => inspection.supersedes_id),
    created_time: textColumn((inspection) => inspection.created_at),
  },
  indexes: [['status', 'date'], ['supersedes_id']],
})

export const inspection_rooms = defineTable<Schemas['InspectionRoom']>({
  getScopeId: getPropertyId,
  columns: draftRowColumns,
  indexes: [['inspection_id', 'position']],
})

export const inspection_entries = defineTable<Schemas['InspectionEntry']>({
  getScopeId: getPropertyId,
  columns: {
    ...draftRowColumns,
    room_id: textColumn((entry) => entry.room_id),
    // Null for a continuation, which `count` and `sum` then skip.
    is_checked: numberColumn((entry) =>
      entry.continues_id ? null : Number(isEntryChecked(entry)),
    ),
  },
  indexes: [
    ['inspection_id', 'is_checked'],
    ['room_id', 'position'],
  ],
})

export const inspection_checks = defineTable<Schemas['InspectionCheck']>({
  getScopeId: getPropertyId,
  columns: draftRowColumns,
  indexes: [['inspection_id', 'position']],
})

export const inspection_photos = defineTable<Schemas['InspectionPhoto']>({
  getScopeId: getPropertyId,
  columns: { ...draftRowColumns, parent_id: textColumn((photo) => photo.parent_id) },
  indexes: [['inspection_id'], ['parent_id', 'position']],
})

export const inspection_snapshots = defineTable<Schemas['InspectionSnapshot']>({
  getScopeId: getPropertyId,
  columns: { inspection_id: textColumn((snapshot) => snapshot.inspection_id) },
  indexes: [['inspection_id']],
})

export const report_templates = defineTable<Schemas['ReportTemplate']>({
  getScopeId: (template) => template.user_id,
  columns: { sort_name: textColumn((template) => foldText(template.name)) },
  indexes: [],
})
