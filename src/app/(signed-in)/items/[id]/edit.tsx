export { EditItemScreen as default } from '@/features/item-detail'
