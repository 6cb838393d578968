export { CorrectEmailScreen as default } from '@/features/auth'
