export { TimelineScreen as default } from '@/features/service-history'
