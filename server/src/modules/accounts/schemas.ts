import Type, { type Static } from 'typebox'
import { CODE_LENGTH } from '@domain/accounts'
import { ERROR_CODES } from '@domain/errorCodes'
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/limits'
import {
  allowNull,
  Currency,
  defineComponent,
  defineEnum,
  Email,
  Id,
  Instant,
  Name,
  updateFields,
} from '@/http/schemas'

const Password = Type.String({ maxLength: MAX_PASSWORD_LENGTH })
const NewPassword = Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH })
export const Code = Type.String({ pattern: `^\\d{${CODE_LENGTH}}$` })

export const User = defineComponent(
  'User',
  Type.Object({
    id: Id,
    email: Type.String(),
    email_verified_at: allowNull(Instant),
    email_released_at: allowNull(Instant),
    has_password: Type.Boolean(),
    display_name: Type.String(),
    default_currency: Currency,
    is_digest_enabled: Type.Boolean(),
    deletion_requested_at: allowNull(Instant),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type User = Static<typeof User>

export const Session = defineComponent('Session', Type.Object({ token: Type.String(), user: User }))
export type Session = Static<typeof Session>

export const SignUpRequest = Type.Object({
  email: Email,
  password: NewPassword,
  display_name: Name,
  default_currency: Type.Optional(Currency),
})
export type SignUpRequest = Static<typeof SignUpRequest>

export const LoginRequest = Type.Object({ email: Email, password: Password })
export type LoginRequest = Static<typeof LoginRequest>

export const EmailRequest = Type.Object({ email: Email })

const CodeFields = Type.Object({
  email: Email,
  code: Code,
  may_replace_account: Type.Optional(
    Type.Boolean({
      description:
        'If false, an unverified account that the caller has not authenticated as keeps the address, ' +
        'and the answer is 409 password_required. The code stays valid.',
    }),
  ),
  default_currency: Type.Optional(Currency),
})

export const VerifyRequest = Type.Object({
  ...CodeFields.properties,
  password: Type.Optional(Password),
})
export type VerifyRequest = Static<typeof VerifyRequest>

export const PasswordResetRequest = Type.Object({
  ...CodeFields.properties,
  new_password: NewPassword,
})
export type PasswordResetRequest = Static<typeof PasswordResetRequest>

export const PasswordChange = Type.Object({
  current_password: Type.Optional(Password),
  new_password: NewPassword,
})
export type PasswordChange = Static<typeof PasswordChange>

export const ProfileUpdate = Type.Object({
  ...updateFields,
  display_name: Type.Optional(Name),
  default_currency: Type.Optional(Currency),
  is_digest_enabled: Type.Optional(Type.Boolean()),
})
export type ProfileUpdate = Static<typeof ProfileUpdate>

export const BlockingProperty = defineComponent(
  'BlockingProperty',
  Type.Object({ id: Id, name: Type.String(), other_member_count: Type.Integer() }),
)
export type BlockingProperty = Static<typeof BlockingProperty>

export const DeletionCheck = Type.Object({ blocking_properties: Type.Array(BlockingProperty) })

export const DeletionRefusal = Type.Object({
  code: defineEnum(ERROR_CODES),
  message: Type.String(),
  ...Type.Partial(DeletionCheck).properties,
})

export const DeletionSchedule = Type.Object({ delete_after: Instant })
export type DeletionSchedule = Static<typeof DeletionSchedule>
