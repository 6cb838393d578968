export { SendReviewScreen as default } from '@/features/reviews'
