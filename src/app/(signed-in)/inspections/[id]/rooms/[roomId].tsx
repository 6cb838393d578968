export { RoomScreen as default } from '@/features/inspections'
