export { EditPropertyScreen as default } from '@/features/properties'
