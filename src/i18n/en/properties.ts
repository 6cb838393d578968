export const properties = {
  title: 'Properties',
  add: 'Add property',
  types: { house: 'House', flat: 'Flat', commercial: 'Commercial' },
  empty: {
    title: 'Everything about a home, in one place',
    message:
      'Keep receipts, warranties and inspection reports together, ready to share or hand over.',
    action: 'Add your first property',
  },
  form: {
    newTitle: 'New property',
    editTitle: 'Edit property',
    namePlaceholder: 'Alder House, Flat 3B',
    type: 'Type',
    address: 'Address',
    cover: 'Cover photo',
    save: 'Save property',
  },
  tabs: { items: 'Items', documents: 'Documents', inspections: 'Inspections', members: 'Members' },
  writes: {
    create: 'Add property “{{name}}”',
    update: 'Edit property “{{name}}”',
    delete: 'Delete property “{{name}}”',
  },
} as const
