import type { Queryable } from '@/database/connection'
import { ApiError, requireFound } from '@/http/apiError'
import { authoriseRead, authoriseWrite } from '@/modules/members/access'
import type { WriteContext } from '@/modules/writes/transaction'
import { findInspection } from './repository'
import type { InspectionRow } from './tables'

/** With `propertyId`, an inspection of another property counts as missing. */
async function getInspection(
  database: Queryable,
  id: string,
  propertyId?: string,
): Promise<InspectionRow> {
  const inspection = await findInspection(database, id)
  const isInProperty = !propertyId || inspection?.property_id === propertyId
  return requireFound(isInProperty ? inspection : undefined, 'inspection', id)
}

export async function authoriseInspectionRead(
  database: Queryable,
  userId: string,
  id: string,
  propertyId?: string,
): Promise<InspectionRow> {
  const inspection = await getInspection(database, id, propertyId)
  await authoriseRead(database, userId, inspection.property_id)
  return inspection
}

/** Returns the inspection as it is after the property's lock was taken. */
export async function authoriseInspectionWrite(
  context: WriteContext,
  id: string,
  propertyId?: string,
): Promise<InspectionRow> {
  const scopeId = propertyId ?? (await getInspection(context.transaction, id)).property_id
  await authoriseWrite(context, scopeId, 'edit_records')
  return getInspection(context.transaction, id, scopeId)
}

export function assertDraft({ id, status }: InspectionRow): void {
  if (status === 'final') throw new ApiError(409, 'inspection_final', `Inspection ${id} is final`)
}

export function assertFinal({ id, status }: InspectionRow): void {
  if (status === 'draft') throw new ApiError(409, 'inspection_draft', `Inspection ${id} is a draft`)
}
