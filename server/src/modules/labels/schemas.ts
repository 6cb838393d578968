import Type, { type Static } from 'typebox'
import { createFields, defineComponent, Id, Instant, Label, updateFields } from '@/http/schemas'

export const LabelRecord = defineComponent(
  'Label',
  Type.Object({ id: Id, user_id: Id, name: Label, updated_at: Instant }),
)
export type LabelRecord = Static<typeof LabelRecord>

export const LabelCreate = Type.Object({ ...createFields, name: Label })
export type LabelCreate = Static<typeof LabelCreate>

export const LabelUpdate = Type.Object({ ...updateFields, name: Label })
export type LabelUpdate = Static<typeof LabelUpdate>
