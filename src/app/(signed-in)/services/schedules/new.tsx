export { NewScheduleScreen as default } from '@/features/service-history'
