export {
  useAccount,
  useCurrentUser,
  useSessionManager,
  useSessionState,
  useSyncStatus,
} from './context'
export { useLiveQuery, useRecord } from './useLiveQuery'
export { useGrowingLimit } from './useGrowingLimit'
