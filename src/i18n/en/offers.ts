export const offers = {
  statuses: {
    pending: 'Pending',
    accepted: 'Accepted',
    declined: 'Declined',
    cancelled: 'Cancelled',
    expired: 'Expired',
  },
  daysLeft_one: '{{count}} day left',
  daysLeft_other: '{{count}} days left',
  hoursLeft_one: '{{count}} hour left',
  hoursLeft_other: '{{count}} hours left',
  sending: 'Sending',
  email: 'Their email',
  emailHint: 'They don’t need an account yet.',
  message: 'Message (optional)',
  queued: 'Saved. It will be sent when you have a connection.',
  verify: 'Verify your email address first, so that they know this comes from you.',
} as const
