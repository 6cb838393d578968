import Type, { type Static } from 'typebox'
import { MAX_NAME_LENGTH, MAX_SELECTION_SIZE } from '@domain/limits'
import { MAX_WARRANTY_MONTHS } from '@domain/warranty'
import {
  allowNull,
  Amount,
  CalendarDate,
  createFields,
  Currency,
  defineComponent,
  DerivedDate,
  Id,
  Instant,
  Label,
  Name,
  Note,
  ShortText,
  updateFields,
} from '@/http/schemas'

export const EditableFields = Type.Object({
  name: Name,
  category_id: allowNull(Id),
  category_name: allowNull(Label),
  brand_id: allowNull(Id),
  brand_name: allowNull(Label),
  room: allowNull(Type.String({ maxLength: MAX_NAME_LENGTH })),
  purchase_date: allowNull(CalendarDate),
  price: allowNull(Amount),
  currency: Currency,
  seller: allowNull(ShortText),
  serial: allowNull(ShortText),
  model_number: allowNull(ShortText),
  notes: allowNull(Note),
  photo_key: allowNull(Id),
  warranty_months: allowNull(Type.Integer({ minimum: 0, maximum: MAX_WARRANTY_MONTHS })),
  warranty_end: allowNull(CalendarDate),
  has_lifetime_warranty: Type.Boolean(),
})
const optionalFields = Type.Partial(EditableFields).properties

export const Item = defineComponent(
  'Item',
  Type.Object({
    id: Id,
    property_id: Id,
    ...EditableFields.properties,
    effective_warranty_end: allowNull(DerivedDate),
    created_by: allowNull(Id),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type Item = Static<typeof Item>

export const ItemCreate = Type.Object({ ...createFields, ...optionalFields, name: Name })
export type ItemCreate = Static<typeof ItemCreate>

export const ItemUpdate = Type.Object({ ...updateFields, ...optionalFields })
export type ItemUpdate = Static<typeof ItemUpdate>

export const ItemSelection = Type.Object({
  item_ids: Type.Array(Id, { minItems: 1, maxItems: MAX_SELECTION_SIZE }),
})
export type ItemSelection = Static<typeof ItemSelection>

export const ItemBulkUpdate = Type.Object({
  ...updateFields,
  ...ItemSelection.properties,
  room: optionalFields.room,
  category_id: optionalFields.category_id,
  category_name: optionalFields.category_name,
})
export type ItemBulkUpdate = Static<typeof ItemBulkUpdate>

export const ItemCount = Type.Object({ item_count: Type.Integer() })
export type ItemCount = Static<typeof ItemCount>
