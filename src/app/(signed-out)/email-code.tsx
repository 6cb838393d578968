export { EmailCodeScreen as default } from '@/features/auth'
