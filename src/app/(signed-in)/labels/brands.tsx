export { BrandsScreen as default } from '@/features/labels'
