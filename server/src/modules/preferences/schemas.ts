import Type, { type Static } from 'typebox'
import { allowNull, defineComponent, Id, Instant, Label, updateFields } from '@/http/schemas'

export const PropertyPreference = defineComponent(
  'PropertyPreference',
  Type.Object({
    id: Id,
    user_id: Id,
    property_id: Id,
    group_id: allowNull(Id),
    muted: Type.Boolean(),
    updated_at: Instant,
  }),
)
export type PropertyPreference = Static<typeof PropertyPreference>

export const PropertyPreferenceUpdate = Type.Object({
  ...updateFields,
  group_id: Type.Optional(allowNull(Id)),
  group_name: Type.Optional(allowNull(Label)),
  muted: Type.Optional(Type.Boolean()),
})
export type PropertyPreferenceUpdate = Static<typeof PropertyPreferenceUpdate>
