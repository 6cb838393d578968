export { ScanTabScreen as default } from '@/features/scans'
