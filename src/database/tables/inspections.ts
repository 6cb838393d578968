import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import { toSearchText } from '../search'
import { defineTable, textColumn } from '../tableDefinition'

export const inspections = defineTable<Schemas['Inspection']>({
  getScopeId: (inspection) => inspection.property_id,
  columns: {
    status: textColumn((inspection) => inspection.status),
    date: textColumn((inspection) => inspection.date),
    search_text: textColumn((inspection) => toSearchText(inspection.title)),
    baseline_id: textColumn((inspection) => inspection.baseline_id),
    supersedes_id: textColumn((inspection) => inspection.supersedes_id),
  },
  indexes: [['scope_id', 'date'], ['status'], ['supersedes_id']],
})

export const inspection_rooms = defineTable<Schemas['InspectionRoom']>({
  getScopeId: (room) => room.property_id,
  columns: { inspection_id: textColumn((room) => room.inspection_id) },
  indexes: [['inspection_id']],
})

export const inspection_entries = defineTable<Schemas['InspectionEntry']>({
  getScopeId: (entry) => entry.property_id,
  columns: {
    inspection_id: textColumn((entry) => entry.inspection_id),
    room_id: textColumn((entry) => entry.room_id),
  },
  indexes: [['inspection_id'], ['room_id']],
})

export const inspection_checks = defineTable<Schemas['InspectionCheck']>({
  getScopeId: (check) => check.property_id,
  columns: { inspection_id: textColumn((check) => check.inspection_id) },
  indexes: [['inspection_id']],
})

export const inspection_photos = defineTable<Schemas['InspectionPhoto']>({
  getScopeId: (photo) => photo.property_id,
  columns: {
    inspection_id: textColumn((photo) => photo.inspection_id),
    parent_id: textColumn((photo) => photo.parent_id),
  },
  indexes: [['inspection_id'], ['parent_id']],
})

export const inspection_snapshots = defineTable<Schemas['InspectionSnapshot']>({
  getScopeId: (snapshot) => snapshot.property_id,
  columns: { inspection_id: textColumn((snapshot) => snapshot.inspection_id) },
  indexes: [['inspection_id']],
})

export const report_templates = defineTable<Schemas['ReportTemplate']>({
  getScopeId: (template) => template.user_id,
  columns: { sort_name: textColumn((template) => foldText(template.name)) },
  indexes: [],
})
