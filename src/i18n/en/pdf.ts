export const pdf = {
  making: 'Making the PDF',
  fetchingPhotos: 'Getting photos: {{count}} of {{total}}',
  addingPhotos: 'Adding photos: {{count}} of {{total}}',
  printing: 'Laying out the pages',
  shrinking: 'Making the photos smaller to fit 20 MB',
  pageNumber: 'Page {{number}} of {{total}}',
  share: 'Share PDF',
  brand: 'Lintel',
} as const
