import Type, { type Static } from 'typebox'
import { DOCUMENT_KINDS } from '@domain/inventory'
import { ALLOWED_MIME_TYPES, MAX_BATCH_SIZE, MAX_TEXT_LENGTH } from '@domain/limits'
import {
  allowNull,
  createFields,
  defineComponent,
  defineEnum,
  Id,
  Instant,
  updateFields,
} from '@/http/schemas'

const Title = Type.String({ maxLength: MAX_TEXT_LENGTH, pattern: '\\S' })
const Kind = defineEnum(DOCUMENT_KINDS)

const documentFields = {
  id: Id,
  property_id: Id,
  kind: Kind,
  title: Title,
  storage_key: Id,
  mime: defineEnum(ALLOWED_MIME_TYPES),
  size_bytes: Type.Integer(),
  uploaded_by: allowNull(Id),
  created_at: Instant,
  updated_at: Instant,
}

/** The pulled record. Its links are pulled as `DocumentLink` records. */
export const Document = defineComponent('Document', Type.Object(documentFields))
export type Document = Static<typeof Document>

/** `item_id` is the first of `item_ids`, which are in the order of linking. */
export const LinkedDocument = defineComponent(
  'LinkedDocument',
  Type.Object({ ...documentFields, item_id: allowNull(Id), item_ids: Type.Array(Id) }),
)
export type LinkedDocument = Static<typeof LinkedDocument>

export const DocumentLink = defineComponent(
  'DocumentLink',
  Type.Object({ id: Id, property_id: Id, document_id: Id, item_id: Id, updated_at: Instant }),
)
export type DocumentLink = Static<typeof DocumentLink>

const NewLink = Type.Object({ id: Type.Optional(Id), item_id: Id })
export type NewLink = Static<typeof NewLink>
const NewLinks = Type.Array(NewLink, { maxItems: MAX_BATCH_SIZE })

export const DocumentCreate = Type.Object({
  ...createFields,
  title: Title,
  storage_key: Id,
  kind: Type.Optional(Kind),
  item_id: Type.Optional(allowNull(Id)),
  links: Type.Optional(NewLinks),
})
export type DocumentCreate = Static<typeof DocumentCreate>

export const DocumentUpdate = Type.Object({
  ...updateFields,
  title: Type.Optional(Title),
  kind: Type.Optional(Kind),
  item_id: Type.Optional(allowNull(Id)),
})
export type DocumentUpdate = Static<typeof DocumentUpdate>

export const DocumentLinkChanges = Type.Object({
  links: Type.Optional(NewLinks),
  unlinked_item_ids: Type.Optional(Type.Array(Id, { maxItems: MAX_BATCH_SIZE })),
})
export type DocumentLinkChanges = Static<typeof DocumentLinkChanges>
