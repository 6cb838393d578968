export { NewRecordScreen as default } from '@/features/service-history'
