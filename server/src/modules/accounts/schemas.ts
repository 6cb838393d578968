import Type, { type Static } from 'typebox'
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@domain/limits'
import { allowNull, Currency, defineComponent, Email, Id, Instant, Name } from '@/http/schemas'

export const User = defineComponent(
  'User',
  Type.Object({
    id: Id,
    email: Type.String(),
    email_verified_at: allowNull(Instant),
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
  password: Type.String({ minLength: MIN_PASSWORD_LENGTH, maxLength: MAX_PASSWORD_LENGTH }),
  display_name: Name,
  default_currency: Type.Optional(Currency),
})
export type SignUpRequest = Static<typeof SignUpRequest>

export const LoginRequest = Type.Object({
  email: Email,
  password: Type.String({ maxLength: MAX_PASSWORD_LENGTH }),
})
export type LoginRequest = Static<typeof LoginRequest>
