import Type, { type Static } from 'typebox'
import { MAX_ADDRESS_LENGTH } from '@domain/limits'
import { PERMISSIONS, PROPERTY_TYPES, ROLES } from '@domain/properties'
import {
  allowNull,
  createFields,
  defineComponent,
  defineEnum,
  Id,
  Instant,
  Name,
  Note,
  updateFields,
} from '@/http/schemas'

const EditableFields = Type.Object({
  name: Name,
  type: defineEnum(PROPERTY_TYPES),
  address: allowNull(Type.String({ maxLength: MAX_ADDRESS_LENGTH })),
  notes: allowNull(Note),
  cover_key: allowNull(Id),
})
const optionalFields = Type.Partial(EditableFields).properties

export const Property = defineComponent(
  'Property',
  Type.Object({
    id: Id,
    owner_id: Id,
    ...EditableFields.properties,
    role: defineEnum(ROLES),
    permissions: Type.Array(defineEnum(PERMISSIONS)),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type Property = Static<typeof Property>

export const PropertyCreate = Type.Object({ ...createFields, ...optionalFields, name: Name })
export type PropertyCreate = Static<typeof PropertyCreate>

export const PropertyUpdate = Type.Object({ ...updateFields, ...optionalFields })
export type PropertyUpdate = Static<typeof PropertyUpdate>
