import Type, { type Static } from 'typebox'
import { MEMBERSHIP_STATUSES, ROLES } from '@domain/properties'
import { allowNull, defineComponent, defineEnum, Id, Instant } from '@/http/schemas'

export const Membership = defineComponent(
  'Membership',
  Type.Object({
    id: Id,
    property_id: Id,
    user_id: allowNull(Id),
    display_name: allowNull(Type.String()),
    invite_email: Type.String(),
    role: defineEnum(ROLES),
    status: defineEnum(MEMBERSHIP_STATUSES),
    invited_by: allowNull(Id),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type Membership = Static<typeof Membership>
