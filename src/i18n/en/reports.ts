export const reports = {
  photo: {
    addedOn: 'Added on {{date}}',
    camera: 'Camera',
    library: 'Photo library',
    position: 'Photo {{number}} of {{total}}',
  },
  writes: { create: 'Start report “{{title}}”' },
} as const
