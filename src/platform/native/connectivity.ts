import NetInfo from '@react-native-community/netinfo'
import type { Connectivity } from '../types'

export function createConnectivity(): Connectivity {
  // The default probe contacts a third party. Sync itself finds out whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false })
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  }
}
