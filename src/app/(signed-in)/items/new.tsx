export { NewItemScreen as default } from '@/features/item-detail'
