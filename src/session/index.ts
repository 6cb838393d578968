export {
  useAccount,
  useCurrentUser,
  useSessionManager,
  useSessionState,
  useSyncStatus,
} from './context'
export { useLiveQuery, useRecord } from './useLiveQuery'
