import type { ItemLabelColumns } from './labelledItems'
import { brands, categories, propertyGroups, type LabelTable } from './tables'

export interface LabelList {
  table: LabelTable
  path: string
  /** The nouns of the list's operation ids. */
  singularName: string
  pluralName: string
  itemColumns?: ItemLabelColumns
}

export const LABEL_LISTS: LabelList[] = [
  {
    table: categories,
    path: '/categories',
    singularName: 'Category',
    pluralName: 'Categories',
    itemColumns: { id: 'category_id', name: 'category_name' },
  },
  {
    table: brands,
    path: '/brands',
    singularName: 'Brand',
    pluralName: 'Brands',
    itemColumns: { id: 'brand_id', name: 'brand_name' },
  },
  { table: propertyGroups, path: '/groups', singularName: 'Group', pluralName: 'Groups' },
]
