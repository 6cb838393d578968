import Type, { type Static } from 'typebox'
import { ALERT_GROUPS, ALERT_KINDS } from '@domain/alerts'
import { allowNull, CalendarDate, defineComponent, defineEnum, Id, PageQuery } from '@/http/schemas'

export const Alert = defineComponent(
  'Alert',
  Type.Object({
    id: { ...Id, description: "The item's id for a warranty; the schedule's id for a service" },
    kind: defineEnum(ALERT_KINDS),
    group: defineEnum(ALERT_GROUPS),
    due_date: CalendarDate,
    days_remaining: Type.Integer(),
    title: allowNull(Type.String()),
    item_id: Id,
    item_name: Type.String(),
    property_id: Id,
    property_name: Type.String(),
  }),
)
export type Alert = Static<typeof Alert>

export const AlertQuery = Type.Object({
  limit: PageQuery.properties.limit,
  cursor: Type.Optional(Type.String({ pattern: '^\\d{4}-\\d\\d-\\d\\d_[0-9a-f-]{36}$' })),
  today: Type.Optional({ ...CalendarDate, description: "The caller's date; defaults to UTC's" }),
})
export type AlertQuery = Static<typeof AlertQuery>

export const AlertPage = Type.Object({
  data: Type.Array(Alert),
  next_cursor: allowNull(Type.String()),
})
export type AlertPage = Static<typeof AlertPage>

export const TokenParams = Type.Object({ token: Type.String() })
