export const alerts = {
  groups: {
    service_overdue: 'Services overdue',
    service_due: 'Services due',
    warranty_7_days: 'Expiring within 7 days',
    warranty_30_days: 'Expiring within 30 days',
    warranty_90_days: 'Expiring within 90 days',
    warranty_expired: 'Expired',
  },
  filters: {
    all: 'All',
    expiring: 'Expiring · {{count, number}}',
    services: 'Services · {{count, number}}',
    expired: 'Expired',
  },
  endsToday: 'Ends today',
  daysLeft_one: '1 day left',
  daysLeft_other: '{{count}} days left',
  empty: {
    title: 'Nothing needs attention',
    message:
      'Warranties appear here 90 days before they end, and services 30 days before they are due.',
    action: 'See recurring services',
  },
  emptyFilter: { title: 'Nothing here', message: 'Your other alerts are under All.' },
  permission: {
    denied:
      'Notifications are off, so reminders will not reach this phone. Turn them on in Settings.',
    undetermined: 'Turn on reminders to hear before a warranty ends or a service is due.',
  },
  mute: {
    title: 'Mute properties',
    explanation:
      'A muted property has no alerts, reminders or emails for you. Its other members still get theirs.',
    search: 'Search properties',
    count_one: '1 property is muted',
    count_other: '{{count}} properties are muted',
    muted: 'Muted',
    emptyTitle: 'No properties yet',
    emptyMessage: 'Once you have a property, you can mute its alerts here.',
  },
  reminders: {
    warranty: 'Warranty ends in {{count}} days',
    service_zero: 'Service due today',
    service_other: 'Service due in {{count}} days',
    warrantySubject: '{{item}} at {{property}}',
    serviceSubject: '{{title}} for {{item}} at {{property}}',
    combinedTitle: '{{count, number}} reminders',
    line: '{{headline}}: {{subject}}',
    lineWithOthers: '{{headline}}: {{subject}} and {{count, number}} more',
  },
} as const
