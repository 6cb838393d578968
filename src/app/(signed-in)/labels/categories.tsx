export { CategoriesScreen as default } from '@/features/labels'
