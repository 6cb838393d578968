export const DOCUMENT_KINDS = ['receipt', 'warranty', 'contract', 'manual', 'other'] as const
export type DocumentKind = (typeof DOCUMENT_KINDS)[number]

export const SERVICE_TYPES = ['repair', 'service', 'install'] as const
export type ServiceType = (typeof SERVICE_TYPES)[number]

/** The categories of a new account. */
export const DEFAULT_CATEGORY_NAMES = [
  'Appliances',
  'Bathroom',
  'Electronics',
  'Furniture',
  'Garden',
  'Heating',
  'Jewellery',
  'Laundry',
  'Lighting',
  'Plumbing',
  'Safety',
  'Tools',
] as const
