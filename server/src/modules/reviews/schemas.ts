import Type, { type Static } from 'typebox'
import { MAX_COMMENT_LENGTH, MAX_REVIEW_DAYS } from '@domain/reviews'
import { allowNull, createFields, defineComponent, Email, Id, Instant, Name } from '@/http/schemas'

const CommentBody = Type.String({ maxLength: MAX_COMMENT_LENGTH, pattern: '\\S' })

export const ReviewLink = defineComponent(
  'ReviewLink',
  Type.Object({
    id: Id,
    property_id: Id,
    inspection_id: Id,
    path: allowNull(
      Type.String({
        description:
          "The page's path on this server. Null for a viewer, and for a mailed or revoked link.",
      }),
    ),
    recipient_name: Type.String(),
    recipient_email: allowNull(Type.String()),
    message: allowNull(Type.String()),
    sender_name: allowNull(Type.String()),
    expires_at: Instant,
    opened_at: allowNull(Instant),
    acknowledged_at: allowNull(Instant),
    acknowledged_name: allowNull(Type.String()),
    revoked_at: allowNull(Instant),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type ReviewLink = Static<typeof ReviewLink>

export const ReviewLinkCreate = Type.Object({
  id: createFields.id,
  recipient_name: Name,
  recipient_email: Type.Optional(allowNull(Email)),
  message: Type.Optional(allowNull(Type.String({ maxLength: MAX_COMMENT_LENGTH }))),
  day_count: Type.Optional(Type.Integer({ minimum: 1, maximum: MAX_REVIEW_DAYS })),
})
export type ReviewLinkCreate = Static<typeof ReviewLinkCreate>

export const ReviewComment = defineComponent(
  'ReviewComment',
  Type.Object({
    id: Id,
    sequence: Type.Integer(),
    property_id: Id,
    inspection_id: Id,
    link_id: Id,
    entry_id: allowNull(Id),
    entry_label: allowNull(Type.String()),
    body: Type.String(),
    is_reply: Type.Boolean(),
    author_name: allowNull(Type.String()),
    created_at: Instant,
  }),
)
export type ReviewComment = Static<typeof ReviewComment>

export const ReplyCreate = Type.Object({
  id: createFields.id,
  entry_id: Type.Optional(allowNull(Id)),
  body: CommentBody,
})
export type ReplyCreate = Static<typeof ReplyCreate>

export const TokenParams = Type.Object({ token: Type.String({ pattern: '^[\\w-]+$' }) })
export const TokenRecordParams = Type.Object({ ...TokenParams.properties, id: Id })

export const CommentForm = Type.Object({ entry_id: Type.Optional(Id), body: CommentBody })
export type CommentForm = Static<typeof CommentForm>

export const AcknowledgementForm = Type.Object({ name: Name })
