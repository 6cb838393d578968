export { HandoverScreen as default } from '@/features/handovers'
