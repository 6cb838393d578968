import { sql, type SQL } from 'drizzle-orm'
import { findAlertGroup, SERVICE_ALERT_DAYS } from '@domain/alerts'
import { EXPIRING_WITHIN_DAYS } from '@domain/warranty'
import type { Queryable } from '@/database/connection'
import type { Alert, AlertPage, AlertQuery } from './schemas'

/** A digest reports an expired warranty for this long, which also bounds the digest's catch-up. */
const RECENT_EXPIRY_DAYS = 30

interface AlertFilter {
  /** A condition on the columns of `items`, for warranties only. */
  warranties?: SQL
  alerts?: SQL
  limit?: number
}

async function selectAlerts(
  database: Queryable,
  userId: string,
  today: string,
  filter: AlertFilter,
): Promise<Alert[]> {
  const { rows } = await database.execute<Omit<Alert, 'group'>>(sql`
    select alerts.*, due_date - ${today}::date as days_remaining,
      properties.id as property_id, properties.name as property_name
    from memberships
    join properties on properties.id = memberships.property_id
    left join property_preferences as preferences
      on preferences.property_id = properties.id and preferences.user_id = memberships.user_id
    cross join lateral (
      select id, 'warranty' as kind, effective_warranty_end as due_date, null as title,
        id as item_id, name as item_name
      from items
      where property_id = properties.id
        and effective_warranty_end <= ${today}::date + ${EXPIRING_WITHIN_DAYS}::int
        and ${filter.warranties ?? sql`true`}
      union all
      select schedules.id, 'service', next_due_date, title, item_id, items.name
      from service_schedules as schedules join items on items.id = item_id
      where schedules.property_id = properties.id
        and next_due_date <= ${today}::date + ${SERVICE_ALERT_DAYS}::int
    ) as alerts
    where memberships.user_id = ${userId} and memberships.status = 'active'
      and preferences.muted is not true and ${filter.alerts ?? sql`true`}
    order by due_date, alerts.id
    limit ${filter.limit ?? null}`)
  return rows.flatMap((row) => {
    const group = findAlertGroup(row.kind, row.days_remaining)
    return group ? [{ ...row, group }] : []
  })
}

export async function listAlerts(
  database: Queryable,
  userId: string,
  { today, cursor, limit }: AlertQuery & { today: string },
): Promise<AlertPage> {
  const [cursorDate, cursorId] = cursor?.split('_') ?? []
  const isAfterCursor = cursor
    ? sql`(due_date, alerts.id) > (${cursorDate}::date, ${cursorId}::uuid)`
    : undefined
  const alerts = await selectAlerts(database, userId, today, {
    alerts: isAfterCursor,
    limit: limit + 1,
  })
  const data = alerts.slice(0, limit)
  const lastAlert = alerts.length > limit ? data.at(-1) : undefined
  return { data, next_cursor: lastAlert ? `${lastAlert.due_date}_${lastAlert.id}` : null }
}

/** Omits warranties that ended long ago, or before their item was entered. */
export function listDigestAlerts(
  database: Queryable,
  userId: string,
  today: string,
): Promise<Alert[]> {
  const isRecent = sql`effective_warranty_end >= greatest(
    ${today}::date - ${RECENT_EXPIRY_DAYS}::int, (items.created_at at time zone 'UTC')::date
  )`
  return selectAlerts(database, userId, today, { warranties: isRecent })
}
