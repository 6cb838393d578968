export { DraftsScreen as default } from '@/features/inspections'
