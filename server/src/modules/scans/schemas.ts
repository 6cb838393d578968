import Type, { type Static } from 'typebox'
import { ALLOWED_MIME_TYPES } from '@domain/limits'
import { MAX_LINE_ITEMS, SCAN_FAILURE_REASONS, SCAN_STATUSES } from '@domain/scans'
import {
  allowNull,
  Amount,
  CalendarDate,
  createFields,
  Currency,
  defineComponent,
  defineEnum,
  Id,
  Instant,
  updateFields,
} from '@/http/schemas'
import { DocumentCreate } from '@/modules/documents/schemas'
import { ItemCreate } from '@/modules/items/schemas'

const Status = defineEnum(SCAN_STATUSES)
const FailureReason = allowNull(defineEnum(SCAN_FAILURE_REASONS))
const Probability = Type.Number({ minimum: 0, maximum: 1 })

const LineItem = Type.Object({ description: Type.String(), price: Amount })
export type LineItem = Static<typeof LineItem>

const Fields = Type.Object({
  seller: allowNull(Type.String()),
  purchase_date: allowNull(CalendarDate),
  alternative_purchase_date: allowNull(CalendarDate),
  total: allowNull(Amount),
  currency: Currency,
  line_items: Type.Array(LineItem),
  brand: allowNull(Type.String()),
  serial: allowNull(Type.String()),
  warranty_months: allowNull(Type.Integer()),
})

const Confidence = Type.Object({
  seller: Probability,
  purchase_date: Probability,
  total: Probability,
  currency: Probability,
  line_items: Probability,
  brand: Probability,
  serial: Probability,
  warranty_months: Probability,
})

const Extraction = Type.Object({ fields: Fields, confidence: Confidence })
export type Extraction = Static<typeof Extraction>

export const Scan = defineComponent(
  'Scan',
  Type.Object({
    id: Id,
    user_id: Id,
    storage_key: allowNull(Id),
    mime: defineEnum(ALLOWED_MIME_TYPES),
    size_bytes: Type.Integer(),
    status: Status,
    extracted: allowNull(Extraction),
    error: FailureReason,
    document_id: allowNull(Id),
    created_at: Instant,
    updated_at: Instant,
  }),
)
export type Scan = Static<typeof Scan>

export const ScanCreate = Type.Object({ ...createFields, storage_key: Id })
export type ScanCreate = Static<typeof ScanCreate>

/** For an unreadable receipt, `status` is `failed`, `error` says why, and the rest is null. */
export const ExtractionResult = Type.Object({
  status: Status,
  error: FailureReason,
  fields: allowNull(Fields),
  confidence: allowNull(Confidence),
})
export type ExtractionResult = Static<typeof ExtractionResult>

/** Every item is linked to the document. `link_id` names that link. */
export const ScanConfirmation = Type.Object({
  ...updateFields,
  property_id: Id,
  document: Type.Pick(DocumentCreate, ['id', 'title']),
  items: Type.Array(Type.Object({ ...ItemCreate.properties, link_id: Type.Optional(Id) }), {
    minItems: 1,
    maxItems: MAX_LINE_ITEMS,
  }),
})
export type ScanConfirmation = Static<typeof ScanConfirmation>
