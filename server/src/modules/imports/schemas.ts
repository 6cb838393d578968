import Type, { type Static } from 'typebox'
import { DATE_ORDERS, IMPORT_FIELDS, MAX_IMPORT_COLUMNS, ROW_ERROR_CODES } from '@domain/imports'
import { allowNull, CalendarDate, Currency, defineComponent, defineEnum } from '@/http/schemas'
import { EditableFields } from '@/modules/items/schemas'

const MappedField = allowNull(defineEnum(IMPORT_FIELDS))
const DateOrder = defineEnum(DATE_ORDERS)
const DecimalSeparator = defineEnum(['.', ','] as const)

/** The multipart fields besides `file`. `mapping` is sent as JSON text. */
export const ImportOptions = Type.Object({
  mapping: Type.Optional(Type.Array(MappedField, { maxItems: MAX_IMPORT_COLUMNS })),
  has_header: Type.Optional(Type.Boolean()),
  date_order: Type.Optional(DateOrder),
  decimal_separator: Type.Optional(DecimalSeparator),
  currency: Type.Optional(Currency),
  keep_invalid_values: Type.Optional(
    Type.Boolean({
      description: 'Moves an invalid value into the notes instead of refusing its row',
    }),
  ),
  skip_invalid_rows: Type.Optional(Type.Boolean()),
  skip_duplicates: Type.Optional(Type.Boolean()),
})
export type ImportOptions = Static<typeof ImportOptions>
defineComponent('ImportOptions', ImportOptions)

export const ImportedItem = defineComponent(
  'ImportedItem',
  Type.Omit(EditableFields, ['category_id', 'brand_id', 'photo_key']),
)
export type ImportedItem = Static<typeof ImportedItem>

export const RowError = defineComponent(
  'ImportRowError',
  Type.Object({
    row: Type.Integer({ description: 'The row number that a spreadsheet shows, from 1' }),
    column: allowNull(Type.String({ description: 'The header; null for a whole row' })),
    field: MappedField,
    column_index: allowNull(Type.Integer()),
    value: allowNull(Type.String()),
    code: defineEnum(ROW_ERROR_CODES),
    max_length: Type.Optional(Type.Integer()),
    message: Type.String(),
  }),
)
export type RowError = Static<typeof RowError>

const DateQuestion = Type.Object({
  answer: allowNull(DateOrder),
  example: Type.String(),
  day_first: CalendarDate,
  month_first: CalendarDate,
})
export type DateQuestion = Static<typeof DateQuestion>

const DecimalQuestion = Type.Object({ answer: allowNull(DecimalSeparator), example: Type.String() })
export type DecimalQuestion = Static<typeof DecimalQuestion>

export const ImportPreview = defineComponent(
  'ImportPreview',
  Type.Object({
    items: Type.Array(ImportedItem, { description: 'The rows without errors, in file order' }),
    validation_errors: Type.Array(RowError),
    duplicate_indexes: Type.Array(Type.Integer(), {
      description: 'The indexes in `items` of those that the property already has',
    }),
    columns: Type.Array(
      Type.Object({ header: Type.String(), field: MappedField, example: allowNull(Type.String()) }),
    ),
    currency: Type.String({ description: 'The currency of rows that name none' }),
    date_question: allowNull(DateQuestion),
    decimal_question: allowNull(DecimalQuestion),
  }),
)
export type ImportPreview = Static<typeof ImportPreview>

export const ImportResult = defineComponent(
  'ImportResult',
  Type.Object({
    item_count: Type.Integer(),
    invalid_row_count: Type.Integer(),
    duplicate_count: Type.Integer({ description: 'The number of skipped duplicates' }),
  }),
)
export type ImportResult = Static<typeof ImportResult>
