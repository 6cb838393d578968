export { InboxScreen } from './InboxScreen'
export { OfferScreen } from './OfferScreen'
export { OpenOffersBanner } from './OpenOffersBanner'
export { useInboxBadgeCount } from './useInboxBadgeCount'
