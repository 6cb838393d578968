export { DeletionScreen } from './DeletionScreen'
export { ProfileScreen } from './ProfileScreen'
