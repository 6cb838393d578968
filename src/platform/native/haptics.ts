import { impactAsync, notificationAsync, selectionAsync } from 'expo-haptics'
import type { Haptics } from '../types'

export const haptics: Haptics = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(),
  playSuccess: () => void notificationAsync(),
}
