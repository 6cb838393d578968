import type { Queryable } from '@/database/connection'
import { listUsersByIds } from '@/modules/accounts/repository'
import { listDocumentLinksByIds } from '@/modules/documents/links'
import { listDocumentsByIds } from '@/modules/documents/repository'
import { createContentSource } from '@/modules/inspections/contentRepository'
import { listInspectionsByIds, listSnapshotsByIds } from '@/modules/inspections/repository'
import * as inspectionTables from '@/modules/inspections/tables'
import { listItemsByIds } from '@/modules/items/repository'
import { createLabelSource } from '@/modules/labels/repository'
import { brands, categories, propertyGroups } from '@/modules/labels/tables'
import { listHandoversByIds } from '@/modules/handovers/repository'
import { listOffersByIds } from '@/modules/inbox/repository'
import { listMembershipsByIds } from '@/modules/members/repository'
import { listPreferencesByIds } from '@/modules/preferences/repository'
import { listPropertiesByIds } from '@/modules/properties/repository'
import { listReportTemplatesByIds } from '@/modules/reportTemplates/repository'
import { listCommentsByIds, listLinksByIds } from '@/modules/reviews/repository'
import { listScansByIds } from '@/modules/scans/repository'
import * as services from '@/modules/services/repository'

/** The first of `property_id`, `user_id`, `recipient_id` and `id` that it has names its scope. */
export interface SyncedRecord {
  id: string
  property_id?: string
  user_id?: string | null
  recipient_id?: string
}

/** Loads records in their API shape. An id that it does not return is pulled as a delete. */
type SyncSource = (database: Queryable, ids: string[], userId: string) => Promise<SyncedRecord[]>

/** One entry for each table that the triggers migration passes to `track_changes`. */
export const syncSources: Record<string, SyncSource> = {
  users: listUsersByIds,
  properties: listPropertiesByIds,
  memberships: listMembershipsByIds,
  service_schedules: services.listServiceSchedulesByIds,
  service_records: services.listServiceRecordsByIds,
  service_attachments: services.listServiceAttachmentsByIds,
  categories: createLabelSource(categories),
  brands: createLabelSource(brands),
  property_groups: createLabelSource(propertyGroups),
  property_preferences: listPreferencesByIds,
  items: listItemsByIds,
  documents: listDocumentsByIds,
  document_links: listDocumentLinksByIds,
  inspections: listInspectionsByIds,
  inspection_rooms: createContentSource(inspectionTables.inspectionRooms),
  inspection_entries: createContentSource(inspectionTables.inspectionEntries),
  inspection_checks: createContentSource(inspectionTables.inspectionChecks),
  inspection_photos: createContentSource(inspectionTables.inspectionPhotos),
  inspection_snapshots: listSnapshotsByIds,
  review_links: listLinksByIds,
  review_comments: listCommentsByIds,
  report_templates: listReportTemplatesByIds,
  scans: listScansByIds,
  offers: listOffersByIds,
  handovers: listHandoversByIds,
}
