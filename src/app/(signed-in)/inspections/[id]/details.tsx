export { DetailsScreen as default } from '@/features/inspections'
