import Type, { type Static } from 'typebox'
import { defineComponent, Id } from '@/http/schemas'

/** Without `property_id`, an export covers every property of which the caller is a member. */
export const ExportQuery = Type.Object({ property_id: Type.Optional(Id) })
export type ExportQuery = Static<typeof ExportQuery>

export const ExportSummary = defineComponent(
  'ExportSummary',
  Type.Object({
    item_count: Type.Integer(),
    service_record_count: Type.Integer(),
    file_count: Type.Integer(),
    file_bytes: Type.Integer({ description: "The stored files' size, close to the archive's" }),
  }),
)
export type ExportSummary = Static<typeof ExportSummary>
