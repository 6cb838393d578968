import Type, { type Static } from 'typebox'
import { MAX_ROOMS_PER_REPORT } from '@domain/inspections/limits'
import { createFields, defineComponent, Id, Instant, Name, updateFields } from '@/http/schemas'

const EditableFields = Type.Object({
  name: Name,
  rooms: Type.Array(Type.Object({ name: Name, elements: Type.Array(Name) }), {
    maxItems: MAX_ROOMS_PER_REPORT,
  }),
})

export const ReportTemplate = defineComponent(
  'ReportTemplate',
  Type.Object({
    id: Id,
    user_id: Id,
    ...EditableFields.properties,
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type ReportTemplate = Static<typeof ReportTemplate>

export const ReportTemplateCreate = Type.Object({ ...createFields, ...EditableFields.properties })
export type ReportTemplateCreate = Static<typeof ReportTemplateCreate>

export const ReportTemplateUpdate = Type.Object({
  ...updateFields,
  ...Type.Partial(EditableFields).properties,
})
export type ReportTemplateUpdate = Static<typeof ReportTemplateUpdate>
