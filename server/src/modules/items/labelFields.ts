import { resolveLabelReference } from '@/modules/labels/resolution'
import { brands, categories } from '@/modules/labels/tables'
import type { WriteContext } from '@/modules/writes/transaction'
import type { Item } from './schemas'

type LabelFields = Partial<Pick<Item, 'category_id' | 'category_name' | 'brand_id' | 'brand_name'>>

/**
 * The label columns to store for a request's `fields`; an undefined column keeps its value. An id
 * that `storedItem` already has is no change, although it can be in another member's list.
 */
export async function resolveLabelFields(
  context: WriteContext,
  fields: LabelFields,
  storedItem?: Item,
): Promise<LabelFields> {
  const keepsCategory = fields.category_id && fields.category_id === storedItem?.category_id
  const category = keepsCategory
    ? undefined
    : await resolveLabelReference(context, categories, {
        idField: 'category_id',
        id: fields.category_id,
        name: fields.category_name,
      })
  const keepsBrand = fields.brand_id && fields.brand_id === storedItem?.brand_id
  const brand = keepsBrand
    ? undefined
    : await resolveLabelReference(context, brands, {
        idField: 'brand_id',
        id: fields.brand_id,
        name: fields.brand_name,
      })
  return {
    category_id: category && category.id,
    category_name: category && category.name,
    brand_id: brand && brand.id,
    brand_name: brand && brand.name,
  }
}
