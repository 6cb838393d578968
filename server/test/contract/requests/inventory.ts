import { EDITORS, MANAGERS, MEMBERS, OWNER, PRIVATE, SIGNED_IN } from '../access'
import { JPEG_BYTES } from '../fixtures'
import { EDIT_TIME, getCreateFields, getRecordParams, PAGE, PROPERTY } from './shared'

const PROPERTY_FIELDS = {
  name: 'Flat A',
  type: 'flat',
  address: '14 Alder Road',
  notes: 'Top floor',
  cover_key: '{ownPhoto.storage_key}',
}
const ITEM_FIELDS = {
  name: 'Dishwasher',
  category_id: '{ownCategory.id}',
  brand_id: '{ownBrand.id}',
  room: 'Kitchen',
  purchase_date: '2024-03-10',
  price: '499.00',
  currency: 'GBP',
  seller: 'Currys',
  serial: 'FD-9912',
  model_number: 'SMS6',
  notes: 'Plumbed in',
  photo_key: '{ownPhoto.storage_key}',
  warranty_months: 24,
  has_lifetime_warranty: false,
}
const DOCUMENT_FIELDS = { title: 'Manual', kind: 'manual', item_id: '{item.id}' }
const LINKS = [{ id: '{new.documentLink}', item_id: '{item.id}' }]
const SERVICE_FIELDS = {
  schedule_id: '{schedule.id}',
  date: '2026-06-12',
  type: 'repair',
  title: 'New pump',
  provider: 'Hale Heating',
  cost: '120.00',
  currency: 'GBP',
  notes: 'Under warranty',
  document_ids: ['{document.id}'],
}
const SCHEDULE_FIELDS = {
  title: 'Descale',
  interval_months: 6,
  earliest_due_date: '2026-09-01',
  provider: 'Hale Heating',
}
const IMPORT_REQUEST = {
  access: EDITORS,
  params: PROPERTY,
  multipart: {
    file: Buffer.from('Name,Price,Purchase date\nKettle,19.99,01/02/2024\n'),
    mapping: ['name', 'price', 'purchase_date'],
    has_header: true,
    date_order: 'day_first',
    decimal_separator: '.',
    currency: 'GBP',
    skip_invalid_rows: true,
    skip_duplicates: true,
    keep_invalid_values: true,
  },
}
const EXPORT_REQUEST = { access: MEMBERS, query: { property_id: '{property.id}' } }
const FILE_REQUEST = { access: MEMBERS, params: { key: '{document.storage_key}' } }
const SCAN_REQUEST = { access: PRIVATE, params: { id: '{scan.id}' } }
const ITEM_FILTER = { ...PAGE, item_id: '{item.id}' }

function buildCreate(fixture, fields) {
  return { access: EDITORS, params: PROPERTY, body: { ...getCreateFields(fixture), ...fields } }
}

function buildUpdate(fixture, fields) {
  return { access: EDITORS, params: getRecordParams(fixture), body: { ...EDIT_TIME, ...fields } }
}

export const inventoryRequests = {
  listProperties: { access: SIGNED_IN, query: PAGE },
  createProperty: {
    access: SIGNED_IN,
    body: { ...getCreateFields('property'), ...PROPERTY_FIELDS },
  },
  getProperty: { access: MEMBERS, params: PROPERTY },
  updateProperty: {
    access: MANAGERS,
    params: PROPERTY,
    body: { ...EDIT_TIME, ...PROPERTY_FIELDS },
  },
  deleteProperty: { access: OWNER, params: PROPERTY },
  setPropertyPreference: {
    access: MEMBERS,
    params: PROPERTY,
    body: { ...EDIT_TIME, group_id: '{ownGroup.id}', group_name: 'Old town', muted: true },
  },

  listItems: { access: MEMBERS, params: PROPERTY, query: PAGE },
  getItem: { access: MEMBERS, params: getRecordParams('item') },
  createItem: buildCreate('item', ITEM_FIELDS),
  updateItem: buildUpdate('item', {
    ...ITEM_FIELDS,
    brand_id: null,
    brand_name: 'Miele',
    warranty_end: '2027-01-01',
  }),
  deleteItem: { access: EDITORS, params: getRecordParams('item') },
  updateItems: {
    access: EDITORS,
    params: PROPERTY,
    body: { ...EDIT_TIME, item_ids: ['{item.id}'], room: 'Loft', category_id: '{ownCategory.id}' },
  },
  deleteItems: { access: EDITORS, params: PROPERTY, body: { item_ids: ['{item.id}'] } },

  previewImport: IMPORT_REQUEST,
  importItems: IMPORT_REQUEST,
  getExportSummary: EXPORT_REQUEST,
  exportItems: EXPORT_REQUEST,
  exportServiceHistory: EXPORT_REQUEST,
  exportArchive: EXPORT_REQUEST,

  listDocuments: { access: MEMBERS, params: PROPERTY, query: PAGE },
  getDocument: { access: MEMBERS, params: getRecordParams('document') },
  createDocument: buildCreate('document', {
    ...DOCUMENT_FIELDS,
    storage_key: '{ownPdf.storage_key}',
    links: LINKS,
  }),
  updateDocument: buildUpdate('document', DOCUMENT_FIELDS),
  deleteDocument: { access: EDITORS, params: getRecordParams('document') },
  changeDocumentLinks: {
    access: EDITORS,
    params: getRecordParams('document'),
    body: { links: LINKS, unlinked_item_ids: ['{item.id}'] },
  },

  uploadFile: { access: SIGNED_IN, multipart: { id: '{new.file}', file: JPEG_BYTES } },
  getFile: FILE_REQUEST,
  getThumbnail: FILE_REQUEST,

  listServiceRecords: { access: MEMBERS, params: PROPERTY, query: ITEM_FILTER },
  getServiceRecord: { access: MEMBERS, params: getRecordParams('serviceRecord') },
  createServiceRecord: buildCreate('serviceRecord', { item_id: '{item.id}', ...SERVICE_FIELDS }),
  updateServiceRecord: buildUpdate('serviceRecord', SERVICE_FIELDS),
  deleteServiceRecord: { access: EDITORS, params: getRecordParams('serviceRecord') },
  createServiceAttachment: buildCreate('attachment', {
    service_record_id: '{serviceRecord.id}',
    document_id: '{document.id}',
  }),
  deleteServiceAttachment: { access: EDITORS, params: getRecordParams('attachment') },
  listServiceSchedules: { access: MEMBERS, params: PROPERTY, query: ITEM_FILTER },
  getServiceSchedule: { access: MEMBERS, params: getRecordParams('schedule') },
  createServiceSchedule: buildCreate('schedule', { item_id: '{item.id}', ...SCHEDULE_FIELDS }),
  updateServiceSchedule: buildUpdate('schedule', SCHEDULE_FIELDS),
  deleteServiceSchedule: { access: EDITORS, params: getRecordParams('schedule') },

  listScans: { access: SIGNED_IN, query: PAGE },
  createScan: {
    access: SIGNED_IN,
    body: { ...getCreateFields('scan'), storage_key: '{ownPhoto.storage_key}' },
  },
  getScan: SCAN_REQUEST,
  extractScan: SCAN_REQUEST,
  deleteScan: SCAN_REQUEST,
  confirmScan: {
    access: EDITORS,
    params: { id: '{ownScan.id}' },
    body: {
      property_id: '{property.id}',
      document: { id: '{new.document}', title: 'Receipt' },
      items: [
        {
          ...getCreateFields('item'),
          link_id: '{new.documentLink}',
          name: 'Kettle',
          category_id: '{ownCategory.id}',
          price: '19.99',
        },
      ],
    },
  },
}
