export { EditRecordScreen as default } from '@/features/service-history'
