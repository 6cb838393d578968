export { GroupsScreen as default } from '@/features/labels'
