export { ChecksScreen as default } from '@/features/inspections'
