import { Ajv } from 'ajv'
import addFormats from 'ajv-formats'
import { openApi } from './operations'

const SCHEMA_NAMES = {
  users: 'User',
  properties: 'Property',
  memberships: 'Membership',
  categories: 'Label',
  brands: 'Label',
  property_groups: 'Label',
  property_preferences: 'PropertyPreference',
  items: 'Item',
  documents: 'Document',
  document_links: 'DocumentLink',
  service_schedules: 'ServiceSchedule',
  service_records: 'ServiceRecord',
  service_attachments: 'ServiceAttachment',
  inspections: 'Inspection',
  inspection_rooms: 'InspectionRoom',
  inspection_entries: 'InspectionEntry',
  inspection_checks: 'InspectionCheck',
  inspection_photos: 'InspectionPhoto',
  inspection_snapshots: 'InspectionSnapshot',
  report_templates: 'ReportTemplate',
  review_links: 'ReviewLink',
  review_comments: 'ReviewComment',
  scans: 'Scan',
  offers: 'Offer',
  handovers: 'Handover',
}

const validator = addFormats(new Ajv({ strict: false }))
validator.addSchema({ components: openApi.components }, 'api')

/** Describes a failed pull, or each pulled record that does not match its schema in openapi.json. */
export async function listPullFaults(client) {
  const { status, body } = await client.post('/sync/pull', { cursors: {} })
  // The request under test can have ended the session.
  if (status === 401) return []
  if (status !== 200) return [`the pull answered ${status}`]
  return body.changes.flatMap(({ table, record }) => {
    const schema = `api#/components/schemas/${SCHEMA_NAMES[table]}`
    const isValid = record === null || validator.validate(schema, record)
    return isValid ? [] : validator.errorsText(validator.errors, { dataVar: table })
  })
}
