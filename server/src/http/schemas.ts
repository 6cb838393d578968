import Type, { type Static, type TObject, type TSchema, type TUnsafe } from 'typebox'
import { EMAIL_PATTERN, MAX_EMAIL_LENGTH } from '@domain/accounts'
import { ERROR_CODES } from '@domain/errorCodes'
import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'

/** The named schemas of the OpenAPI document. */
export const componentSchemas: object[] = []

/** Names a schema in the OpenAPI document and returns a reference to it. */
export function defineComponent<Schema extends TSchema>(
  name: string,
  schema: Schema,
): TUnsafe<Static<Schema>> {
  componentSchemas.push({ ...schema, $id: name })
  return Type.Unsafe<Static<Schema>>({ $ref: `${name}#` })
}

/** Uses a type array, because `anyOf` makes the response serialiser validate every value. */
export function allowNull<Schema extends TSchema>(schema: Schema): TUnsafe<Static<Schema> | null> {
  const source: { type?: unknown; enum?: unknown[] } = schema
  if (!source.type) return Type.Unsafe({ anyOf: [schema, { type: 'null' }] })
  return Type.Unsafe({
    ...schema,
    type: [source.type, 'null'],
    ...(source.enum && { enum: [...source.enum, null] }),
  })
}

export function defineEnum<Value extends string>(values: readonly Value[]): TUnsafe<Value> {
  return Type.Unsafe<Value>({ type: 'string', enum: values })
}

export const Id = Type.String({ pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$' })
export const Instant = Type.String({ format: 'date-time', pattern: '^(19|2\\d)\\d\\d-' })
export const CalendarDate = Type.String({ format: 'date', pattern: '^(1[89]|2\\d)\\d\\d-' })
/** A date plus a period, which can pass the last year of `CalendarDate`. */
export const DerivedDate = Type.String({ format: 'date' })
export const Amount = Type.String({ pattern: '^\\d{1,10}(\\.\\d{1,2})?$' })
export const Currency = Type.String({ pattern: '^[A-Z]{3}$' })
export const Email = Type.String({ maxLength: MAX_EMAIL_LENGTH, pattern: EMAIL_PATTERN.source })
export const Name = Type.String({ maxLength: MAX_NAME_LENGTH, pattern: '\\S' })
export const Label = Type.String({ maxLength: MAX_LABEL_LENGTH, pattern: '\\S' })
export const ShortText = Type.String({ maxLength: MAX_TEXT_LENGTH })
export const Note = Type.String({ maxLength: MAX_NOTE_LENGTH })
export const NoContent = Type.Null({ description: 'No content' })

export const IdParams = Type.Object({ id: Id })
export const RecordParams = Type.Object({ id: Id, record_id: Id })

/** The optional fields of every create and every update. */
export const createFields = { id: Type.Optional(Id), updated_at: Type.Optional(Instant) }
export const updateFields = { updated_at: Type.Optional(Instant) }

export const ErrorResponse = defineComponent(
  'Error',
  Type.Object({
    code: defineEnum(ERROR_CODES),
    message: Type.String(),
    field_errors: Type.Optional(Type.Record(Type.String(), Type.String())),
  }),
)

export const PageQuery = Type.Object({
  limit: Type.Integer({ minimum: 1, maximum: 1000, default: 1000 }),
  cursor: Type.Optional(Id),
})
export type PageQuery = Static<typeof PageQuery>

export function definePage<Schema extends TSchema>(
  record: Schema,
): TObject<{ data: Type.TArray<Schema>; next_cursor: TUnsafe<string | null> }> {
  return Type.Object({ data: Type.Array(record), next_cursor: allowNull(Id) })
}
