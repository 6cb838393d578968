export { EditScheduleScreen as default } from '@/features/service-history'
