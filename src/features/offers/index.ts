export { MessageQuote } from './MessageQuote'
export { OfferStatusChip, STATUS_TONES, UnsentChip } from './OfferStatusChip'
export {
  createOfferFields,
  
  RecipientEmailField,
  VerifySenderScreen,
} from './sending'
export { StatusRow } from './StatusRow'
export { formatTimeLeft, useCurrentInstant } from './time'
export { useIsUnsent, useSentToast, useWaitingIds } from './unsent'
