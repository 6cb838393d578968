// These screens compose service history and alerts, which both import features/items. They are a
// feature of their own so that those imports form no cycle.
export { EditItemScreen, NewItemScreen } from './formScreens'
export { ItemScreen } from './ItemScreen'
export { toWarrantyFields, toWarrantyValues, warrantySchema } from './itemFormSchema'
export { WarrantyFields } from './WarrantyFields'
