export { FinaliseScreen as default } from '@/features/reports'
