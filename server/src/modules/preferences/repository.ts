import { and, eq } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import type { PropertyPreference } from './schemas'
import { propertyPreferences } from './tables'

export function listPreferencesByIds(
  database: Queryable,
  propertyIds: string[],
  userId: string,
): Promise<PropertyPreference[]> {
  return database
    .select()
    .from(propertyPreferences)
    .where(
      and(
        eq(propertyPreferences.user_id, userId),
        matchesAnyId(propertyPreferences.property_id, propertyIds),
      ),
    )
}

/** An undefined field keeps its stored value, or takes its default in a new row. */
export async function upsertPreference(
  transaction: Queryable,
  values: typeof propertyPreferences.$inferInsert,
): Promise<PropertyPreference> {
  const rows = await transaction
    .insert(propertyPreferences)
    .values(values)
    .onConflictDoUpdate({
      target: [propertyPreferences.user_id, propertyPreferences.property_id],
      set: values,
    })
    .returning()
  return getSingleRow(rows)
}
