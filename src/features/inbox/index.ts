export { InboxScreen } from './InboxScreen'
export { OfferScreen } from './OfferScreen'
export { useInboxBadgeCount } from './useInboxBadgeCount'
