import Type, { type Static } from 'typebox'
import { MAX_BATCH_SIZE, MAX_SELECTION_SIZE } from '@domain/limits'
import { HANDOVER_SCOPES, OFFER_STATUSES } from '@domain/sharing'
import {
  allowNull,
  createFields,
  defineComponent,
  defineEnum,
  Email,
  Id,
  Instant,
} from '@/http/schemas'
import { OfferMessage } from '@/modules/inbox/schemas'

export const Handover = defineComponent(
  'Handover',
  Type.Object({
    id: Id,
    property_id: Id,
    from_user: Id,
    to_email: Type.String(),
    scope: defineEnum(HANDOVER_SCOPES),
    item_ids: Type.Array(Id),
    document_ids: Type.Array(Id),
    message: allowNull(Type.String()),
    status: defineEnum(OFFER_STATUSES),
    created_at: Instant,
    expires_at: Instant,
    responded_at: allowNull(Instant),
    updated_at: Instant,
  }),
)
export type Handover = Static<typeof Handover>

const Selection = Type.Optional(Type.Array(Id, { maxItems: MAX_SELECTION_SIZE }))

export const HandoverCreate = Type.Object({
  ...createFields,
  to_email: Email,
  scope: defineEnum(HANDOVER_SCOPES),
  item_ids: Selection,
  document_ids: Selection,
  message: OfferMessage,
})
export type HandoverCreate = Static<typeof HandoverCreate>

/** Nullable, because Fastify validates a missing body as null. */
export const HandoverAcceptance = allowNull(
  Type.Object({ keep_member_ids: Type.Optional(Type.Array(Id, { maxItems: MAX_BATCH_SIZE })) }),
)

export const HandoverResult = Type.Object({ property_id: Id })
export type HandoverResult = Static<typeof HandoverResult>
