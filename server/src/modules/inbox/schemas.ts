import Type, { type Static } from 'typebox'
import { DOCUMENT_KINDS } from '@domain/inventory'
import { PROPERTY_TYPES, ROLES } from '@domain/properties'
import { HANDOVER_SCOPES, MAX_MESSAGE_LENGTH, OFFER_KINDS, OFFER_STATUSES } from '@domain/sharing'
import { allowNull, defineComponent, defineEnum, Id, Instant } from '@/http/schemas'

export const OfferMessage = Type.Optional(allowNull(Type.String({ maxLength: MAX_MESSAGE_LENGTH })))

const OfferedProperty = Type.Object({
  id: Id,
  name: Type.String(),
  type: defineEnum(PROPERTY_TYPES),
  address: allowNull(Type.String()),
  role: defineEnum(ROLES),
})
export type OfferedProperty = Static<typeof OfferedProperty>

export const HandoverPreview = defineComponent(
  'HandoverPreview',
  Type.Object({
    scope: defineEnum(HANDOVER_SCOPES),
    items: Type.Array(
      Type.Object({
        id: Id,
        name: Type.String(),
        room: allowNull(Type.String()),
        category_name: allowNull(Type.String()),
      }),
    ),
    documents: Type.Array(
      Type.Object({ id: Id, title: Type.String(), kind: defineEnum(DOCUMENT_KINDS) }),
    ),
    service_record_count: Type.Integer(),
    inspection_count: Type.Integer(),
    members: Type.Array(
      Type.Object({
        id: Id,
        display_name: Type.String(),
        email: Type.String(),
        role: defineEnum(ROLES),
      }),
      { description: 'The other active members, whom `keep_member_ids` can name' },
    ),
  }),
)
export type HandoverPreview = Static<typeof HandoverPreview>

const offerFields = {
  id: Id,
  kind: defineEnum(OFFER_KINDS),
  status: defineEnum(OFFER_STATUSES),
  recipient_id: Id,
  sender_name: Type.String(),
  sender_email: Type.String(),
  message: allowNull(Type.String()),
  group_name: allowNull(Type.String()),
  properties: Type.Array(OfferedProperty),
  preview: allowNull(HandoverPreview),
  received_property_id: allowNull(Id),
  created_at: Instant,
  expires_at: Instant,
  responded_at: allowNull(Instant),
}

/** An invite or a handover as its recipient sees it. `id` is the invite's or the handover's id. */
export const Offer = defineComponent('Offer', Type.Object(offerFields))
export type Offer = Static<typeof Offer>

/** Each offer also has its membership's or handover's fields, for the first of its `properties`. */
export const Inbox = Type.Object({
  invites: Type.Array(
    Type.Object({
      ...offerFields,
      property_id: Id,
      invite_email: Type.String(),
      role: defineEnum(ROLES),
    }),
  ),
  handovers: Type.Array(
    Type.Object({
      ...offerFields,
      property_id: Id,
      to_email: Type.String(),
      scope: defineEnum(HANDOVER_SCOPES),
    }),
  ),
})
export type Inbox = Static<typeof Inbox>

export const OfferResult = Type.Object({ id: Id, status: defineEnum(OFFER_STATUSES) })
export type OfferResult = Static<typeof OfferResult>
