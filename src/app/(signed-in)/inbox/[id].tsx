export { OfferScreen as default } from '@/features/inbox'
