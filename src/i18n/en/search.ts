export const search = {
  placeholder: 'Search properties, items, serial numbers',
  properties: 'Properties',
  items: 'Items',
  documents: 'Documents',
  services: 'Service records',
  showMore: 'Show more results',
  empty: {
    title: 'Nothing found',
    message: 'Nothing matches “{{query}}”. Try a name, a brand, a serial number or a provider.',
  },
} as const
