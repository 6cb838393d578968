export { getCategoryIcon } from '@/features/labels'
export { confirmDeletion } from './confirmDeletion'
export { getItemIcon, ItemThumbnail } from './ItemThumbnail'
export { ItemsTab } from './ItemsTab'
export {
  buildNewItem,
  createItem,
  deleteItem,
  updateItem,
  type ItemFields,
  type NewItemFields,
} from './mutations'
export { chooseRoom, RoomField } from './roomPicker'
export { WarrantyChip } from './WarrantyChip'
export { describeTimeLeft, WARRANTY_TONES } from './warrantyText'
