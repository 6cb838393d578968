import { PDF_BYTES, SIGNER } from '../../support/inspections'
import { START_TIME } from '../../support/testServer'
import { ANYONE, EDITORS, MEMBERS, OWNER, PRIVATE, SIGNED_IN } from '../access'
import { EDIT_TIME, getCreateFields, getRecordParams, PAGE, PROPERTY } from './shared'

const DETAILS = {
  template: 'routine',
  title: 'Summer visit',
  date: '2026-06-15',
  inspector_name: 'Robin Hale',
  attendees: [{ name: 'Sam Okafor', role: 'tenant' }],
  currency: 'GBP',
}
const ROOM = { id: '{new.room}', position: 0, name: 'Kitchen', note: 'Bright' }
const ENTRY = {
  id: '{new.entry}',
  position: 0,
  room_id: ROOM.id,
  element: 'Oven',
  condition: 'poor',
  cleanliness: 'dirty',
  quantity: 1,
  is_missing: false,
  note: 'Burnt on',
  item_id: '{item.id}',
  liability: 'tenant',
  cost: '45.00',
  baseline_id: null,
  continues_id: null,
}
const CHECK = {
  id: '{new.check}',
  kind: 'meter',
  name: 'Gas',
  location: 'Porch',
  meter_type: 'gas',
  reading: '01234.5',
  issued_count: 2,
}
const PHOTO = {
  id: '{new.photo}',
  position: 0,
  parent_id: ENTRY.id,
  storage_key: '{ownPhoto.storage_key}',
  sha256: '{ownPhoto.sha256}',
  width: 64,
  height: 48,
  source: 'camera',
  captured_at: '2026-06-15T12:30:00+01:00',
  added_at: START_TIME,
  author_id: null,
  author_name: 'Robin Hale',
  caption: 'Door glass',
  rotation: 90,
  ring: { x: 0.5, y: 0.5, radius: 0.2 },
}
const SNAPSHOT = {
  format_version: 1,
  id: '{draft.id}',
  property: { ...PROPERTY, name: 'Alder House', type: 'house', address: null, cover_key: null },
  ...DETAILS,
  supersedes_id: null,
  rooms: [ROOM],
  entries: [ENTRY],
  checks: [],
  photos: [PHOTO],
  baseline: null,
  signers: [SIGNER],
  finalised_at: START_TIME,
}
const TEMPLATE_FIELDS = { name: 'Studio', rooms: [{ name: 'Hall', elements: ['Door'] }] }
const DRAFT = { id: '{draft.id}' }
const REPORT = { id: '{report.id}' }
const TEMPLATE = { id: '{template.id}' }
const REVIEW_LINK = { id: '{reviewLink.id}' }
const TOKEN = { token: '{reviewLink.token}' }
const COMMENT = { entry_id: '{report.entry_id}', body: 'It was like that before' }
const REVIEW_FILE_REQUEST = { access: ANYONE, params: { ...TOKEN, id: '{report.storage_key}' } }

function buildChange(action, table, fields) {
  return { write_id: `{new.${action}_${table}}`, action, table, ...fields }
}

export const inspectionRequests = {
  listInspections: { access: MEMBERS, params: PROPERTY, query: PAGE },
  getInspection: { access: MEMBERS, params: DRAFT },
  getPropertyInspection: { access: MEMBERS, params: getRecordParams('draft') },
  createInspection: {
    access: EDITORS,
    params: PROPERTY,
    body: {
      ...getCreateFields('draft'),
      ...DETAILS,
      baseline_id: '{draft.id}',
      supersedes_id: '{draft.id}',
      rooms: [ROOM],
      entries: [ENTRY],
      checks: [CHECK],
      photos: [PHOTO],
    },
  },
  updateInspection: {
    access: EDITORS,
    params: getRecordParams('draft'),
    body: { ...EDIT_TIME, ...DETAILS },
  },
  deleteInspection: { access: EDITORS, params: getRecordParams('draft') },
  applyInspectionChanges: {
    access: EDITORS,
    params: DRAFT,
    body: {
      changes: [
        buildChange('upsert', 'inspections', { id: '{new.details}', ...EDIT_TIME, ...DETAILS }),
        buildChange('upsert', 'inspection_entries', ENTRY),
        buildChange('upsert', 'inspection_photos', PHOTO),
        buildChange('delete', 'inspection_rooms', { id: ROOM.id, photo_ids: [PHOTO.id] }),
      ],
    },
  },
  finaliseInspection: {
    access: EDITORS,
    params: DRAFT,
    body: { signed_name: SIGNER.name, snapshot: SNAPSHOT },
  },
  // Only the finaliser records the PDF, and the owner finalised this report.
  recordInspectionPdf: {
    access: OWNER,
    params: REPORT,
    body: { storage_key: '{ownPdf.storage_key}' },
  },

  listReportTemplates: { access: SIGNED_IN, query: PAGE },
  createReportTemplate: {
    access: SIGNED_IN,
    body: { ...getCreateFields('template'), ...TEMPLATE_FIELDS },
  },
  updateReportTemplate: {
    access: PRIVATE,
    params: TEMPLATE,
    body: { ...EDIT_TIME, ...TEMPLATE_FIELDS },
  },
  deleteReportTemplate: { access: PRIVATE, params: TEMPLATE },

  listReviewLinks: { access: MEMBERS, params: REPORT },
  createReviewLink: {
    access: EDITORS,
    params: REPORT,
    body: {
      id: '{new.reviewLink}',
      recipient_name: 'Sam Okafor',
      recipient_email: '{stranger.email}',
      message: 'Please read this',
      day_count: 7,
    },
  },
  revokeReviewLink: { access: EDITORS, params: REVIEW_LINK },
  createReviewReply: {
    access: EDITORS,
    params: REVIEW_LINK,
    body: { id: '{new.reply}', ...COMMENT },
  },

  getReviewPage: { access: ANYONE, params: TOKEN },
  getReviewPhotoPage: { access: ANYONE, params: { ...TOKEN, id: '{report.photo_id}' } },
  getReviewPhoto: REVIEW_FILE_REQUEST,
  getReviewThumbnail: REVIEW_FILE_REQUEST,
  getReviewPdf: { access: ANYONE, requires: 'recordedPdf', params: TOKEN },
  getReviewScript: { access: ANYONE },
  getReviewFont: { access: ANYONE, params: { name: 'title' } },
  recordReviewOpening: { access: ANYONE, params: TOKEN },
  submitReviewComment: { access: ANYONE, params: TOKEN, form: COMMENT },
  acknowledgeReview: { access: ANYONE, params: TOKEN, form: { name: 'Sam Okafor' } },
  checkReviewPdf: { access: ANYONE, params: TOKEN, multipart: { file: PDF_BYTES } },
}
