export { MessageQuote } from './MessageQuote'
export { OfferStatusChip, STATUS_TONES, UnsentChip } from './OfferStatusChip'
export {
  createOfferFields,
  OfflineNotice,
  RecipientEmailField,
  VerifySenderScreen,
} from './sending'
export { formatTimeLeft, useCurrentInstant } from './time'
export { useSentToast, useUnsentIds } from './unsent'
