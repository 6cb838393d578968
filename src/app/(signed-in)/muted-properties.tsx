export { MuteScreen as default } from '@/features/alerts'
