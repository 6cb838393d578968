import Type, { type Static } from 'typebox'
import { MAX_BATCH_SIZE } from '@domain/limits'
import { MEMBERSHIP_STATUSES, ROLES } from '@domain/properties'
import { ASSIGNABLE_ROLES } from '@domain/sharing'
import {
  allowNull,
  createFields,
  defineComponent,
  defineEnum,
  Email,
  Id,
  Instant,
  Label,
  updateFields,
} from '@/http/schemas'
import { OfferMessage } from '@/modules/inbox/schemas'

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
    invite_id: allowNull(Id),
    invite_expires_at: allowNull(Instant),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type Membership = Static<typeof Membership>

const inviteFields = {
  ...createFields,
  invite_email: Email,
  role: defineEnum(ASSIGNABLE_ROLES),
  message: OfferMessage,
}

export const MembershipCreate = Type.Object(inviteFields)
export type MembershipCreate = Static<typeof MembershipCreate>

export const MembershipUpdate = Type.Object({ ...updateFields, role: defineEnum(ASSIGNABLE_ROLES) })
export type MembershipUpdate = Static<typeof MembershipUpdate>

export const InviteCreate = Type.Object({
  ...inviteFields,
  group_name: Type.Optional(allowNull(Label)),
  memberships: Type.Array(Type.Object({ id: Type.Optional(Id), property_id: Id }), {
    minItems: 1,
    maxItems: MAX_BATCH_SIZE,
    description: 'One for each property that the invite covers',
  }),
})
export type InviteCreate = Static<typeof InviteCreate>

export const Invite = Type.Object({ id: Id, memberships: Type.Array(Membership) })
export type Invite = Static<typeof Invite>
