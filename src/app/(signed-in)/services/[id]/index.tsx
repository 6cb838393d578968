export { RecordScreen as default } from '@/features/service-history'
