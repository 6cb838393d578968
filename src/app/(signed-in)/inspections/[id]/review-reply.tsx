export { ReplyScreen as default } from '@/features/reviews'
