export { NewHandoverScreen as default } from '@/features/handovers'
