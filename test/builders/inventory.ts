import { getEffectiveWarrantyEnd } from '@domain/warranty'
import { EMPTY_ITEM_FIELDS } from '@/features/items/mutations'
import { createId } from '@/lib/ids'
import { CREATED_AT } from '../testAccount'

const TIMESTAMPS = { created_at: CREATED_AT, updated_at: CREATED_AT }

export function buildItem(property, fields = {}) {
  const item = {
    id: createId(),
    property_id: property.id,
    name: 'Combi boiler',
    currency: 'GBP',
    ...EMPTY_ITEM_FIELDS,
    created_by: null,
    ...TIMESTAMPS,
    ...fields,
  }
  return { effective_warranty_end: getEffectiveWarrantyEnd(item), ...item }
}

export function buildDocument(property, fields = {}) {
  return {
    id: createId(),
    property_id: property.id,
    kind: 'receipt',
    title: 'Boiler receipt',
    storage_key: createId(),
    mime: 'application/pdf',
    size_bytes: 48_000,
    uploaded_by: null,
    ...TIMESTAMPS,
    ...fields,
  }
}

export function buildDocumentLink(document, item) {
  return {
    id: createId(),
    property_id: document.property_id,
    document_id: document.id,
    item_id: item.id,
    updated_at: CREATED_AT,
  }
}

export function buildLabel(user, name) {
  return { id: createId(), user_id: user.id, name, updated_at: CREATED_AT }
}
