export { DueScreen as default } from '@/features/service-history'
