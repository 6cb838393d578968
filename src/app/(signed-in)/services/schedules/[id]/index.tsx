export { ScheduleScreen as default } from '@/features/service-history'
