export { StartScreen as default } from '@/features/inspections'
