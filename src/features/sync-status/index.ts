export { SyncBannerProvider } from './SyncBannerProvider'
export { SyncScreen } from './SyncScreen'
export { useSyncRefreshControl } from './useSyncRefreshControl'
