export const PROPERTY_TYPES = ['house', 'flat', 'commercial'] as const
export type PropertyType = (typeof PROPERTY_TYPES)[number]

/** Ordered from the highest rank to the lowest. */
export const ROLES = ['owner', 'manager', 'editor', 'viewer'] as const
export type Role = (typeof ROLES)[number]

export const PERMISSIONS = [
  'read',
  'edit_records',
  'edit_property',
  'manage_members',
  'hand_over',
  'delete_property',
] as const
export type Permission = (typeof PERMISSIONS)[number]

export const MEMBERSHIP_STATUSES = ['invited', 'active', 'removed'] as const
