import type { PermissionStatus } from '../types'

/** "Denied" means that only Settings can grant it; Android allows a second prompt. */
export function toPermissionStatus(response: {
  granted: boolean
  canAskAgain: boolean
}): PermissionStatus {
  if (response.granted) return 'granted'
  return response.canAskAgain ? 'undetermined' : 'denied'
}
