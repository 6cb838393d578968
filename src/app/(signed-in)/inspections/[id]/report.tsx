export { FullReportScreen as default } from '@/features/reports'
