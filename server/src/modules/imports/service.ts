import { isAmbiguityError } from '@domain/imports'
import type { Queryable } from '@/database/connection'
import { ApiError } from '@/http/apiError'
import { resolveLabelNames } from '@/modules/labels/resolution'
import { brands, categories } from '@/modules/labels/tables'
import { authoriseWrite } from '@/modules/members/access'
import type { WriteContext } from '@/modules/writes/transaction'
import type { ParsedImport } from './readImport'
import { insertImportedItems, listItemIdentities, type ItemIdentity } from './repository'
import { countInvalidRows } from './rowErrors'
import type { ImportedItem, ImportOptions, ImportResult } from './schemas'

function getIdentityKey({ name, serial, room, purchase_date, price }: ItemIdentity): string {
  return JSON.stringify([name, serial || null, room || null, purchase_date, price]).toLowerCase()
}

/** A stored item matches one row at most: of four equal chairs, three are new when one is stored. */
export async function listDuplicateIndexes(
  database: Queryable,
  propertyId: string,
  items: ImportedItem[],
): Promise<number[]> {
  const unmatchedCounts = new Map<string, number>()
  for (const key of (await listItemIdentities(database, propertyId)).map(getIdentityKey)) {
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1)
  }
  return items.map(getIdentityKey).flatMap((key, index) => {
    const unmatchedCount = unmatchedCounts.get(key)
    if (!unmatchedCount) return []
    unmatchedCounts.set(key, unmatchedCount - 1)
    return index
  })
}

/** `skip_invalid_rows` never skips a row that only needs a question answered. */
function assertImportable(
  { items, validation_errors }: ParsedImport,
  options: ImportOptions,
): void {
  const canSkip = options.skip_invalid_rows && items.length > 0
  const blockingError = canSkip ? validation_errors.find(isAmbiguityError) : validation_errors[0]
  if (blockingError) throw new ApiError(422, 'import_invalid', blockingError.message)
}

export async function importItems(
  context: WriteContext,
  propertyId: string,
  parsedImport: ParsedImport,
  options: ImportOptions,
): Promise<ImportResult> {
  await authoriseWrite(context, propertyId, 'edit_records')
  assertImportable(parsedImport, options)

  const skippedIndexes = new Set(
    options.skip_duplicates
      ? await listDuplicateIndexes(context.transaction, propertyId, parsedImport.items)
      : [],
  )
  const items = parsedImport.items.filter((_, index) => !skippedIndexes.has(index))
  const categoriesByName = await resolveLabelNames(
    context,
    categories,
    items.map((item) => item.category_name),
  )
  const brandsByName = await resolveLabelNames(
    context,
    brands,
    items.map((item) => item.brand_name),
  )
  const rows = items.map((item) => {
    const category = categoriesByName.get(item.category_name ?? '')
    const brand = brandsByName.get(item.brand_name ?? '')
    return {
      ...item,
      category_id: category?.id,
      category_name: category?.name ?? null,
      brand_id: brand?.id,
      brand_name: brand?.name ?? null,
    }
  })
  await insertImportedItems(context, propertyId, rows)
  return {
    item_count: rows.length,
    invalid_row_count: countInvalidRows(parsedImport.validation_errors),
    duplicate_count: skippedIndexes.size,
  }
}
