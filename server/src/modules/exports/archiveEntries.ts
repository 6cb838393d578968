import { buildOutline } from '@domain/inspections/outline'
import { formatEntryTitle } from '@domain/inspections/descriptions'
import type { DocumentKind } from '@domain/inventory'
import { FILE_EXTENSIONS } from '@domain/limits'
import type { Database } from '@/database/connection'
import type { User } from '@/modules/accounts/schemas'
import { getSnapshotRow } from '@/modules/inspections/repository'
import { getReport } from '@/modules/inspections/service'
import { ArchivePaths } from './archivePaths'
import {
  ACCOUNT_COLUMNS,
  CHECK_COLUMNS,
  DOCUMENT_COLUMNS,
  ENTRY_COLUMNS,
  ITEM_COLUMNS,
  PROPERTY_COLUMNS,
  SCHEDULE_COLUMNS,
  SERVICE_RECORD_COLUMNS,
} from './columns'
import { formatCsv } from './csv'
import {
  listDocumentRows,
  listInspectionIds,
  listItemRows,
  listScanRows,
  listScheduleRows,
  listServiceRecordRows,
  loadMimeTypes,
  type PropertyRow,
} from './repository'
import type { ArchiveEntry } from './zipStream'

type Entries = AsyncGenerator<ArchiveEntry>

interface ArchiveContext {
  database: Database
  user: User
  paths: ArchivePaths
}

const DOCUMENT_DIRECTORIES: Record<DocumentKind, string> = {
  receipt: 'Receipts',
  warranty: 'Warranties',
  contract: 'Contracts',
  manual: 'Manuals',
  other: 'Other',
}

interface TitledFile {
  title: string
  storageKey: string | null
}

async function* generateFiles(
  { database, paths }: ArchiveContext,
  directory: string,
  titledFiles: TitledFile[],
): Entries {
  const mimeTypes = await loadMimeTypes(
    database,
    titledFiles.flatMap(({ storageKey }) => storageKey ?? []),
  )
  for (const { title, storageKey } of titledFiles) {
    const mime = storageKey && mimeTypes.get(storageKey)
    if (mime) yield { path: paths.reserveFile(directory, title, FILE_EXTENSIONS[mime]), storageKey }
  }
}

async function* generateDocuments(
  { database, paths }: ArchiveContext,
  propertyDirectory: string,
  propertyId: string,
): Entries {
  const indexRows = []
  for (const document of await listDocumentRows(database, propertyId)) {
    const { kind, title, mime, storage_key: storageKey } = document
    const path = paths.reserveFile(
      `${propertyDirectory}Documents/${DOCUMENT_DIRECTORIES[kind]}/`,
      title,
      FILE_EXTENSIONS[mime],
    )
    indexRows.push({ ...document, path: path.slice(propertyDirectory.length) })
    yield { path, storageKey }
  }
  yield { path: `${propertyDirectory}Documents.csv`, text: formatCsv(DOCUMENT_COLUMNS, indexRows) }
}

async function* generateReport(
  context: ArchiveContext,
  parentDirectory: string,
  id: string,
): Entries {
  const { database, user, paths } = context
  const report = await getReport(database, user.id, id)
  const isFinal = report.status === 'final'
  const title = `${report.date} ${isFinal ? '' : 'Draft - '}${report.title}`
  const directory = paths.reserveDirectory(parentDirectory, title)
  const outline = buildOutline(report)
  const checks = [...outline.meters, ...outline.keys, ...outline.alarms]

  const entries = outline.entries.map((entry) => ({ ...entry, currency: report.currency }))
  yield { path: `${directory}Entries.csv`, text: formatCsv(ENTRY_COLUMNS, entries) }
  if (checks.length > 0) {
    yield {
      path: `${directory}Meters, keys and alarms.csv`,
      text: formatCsv(CHECK_COLUMNS, checks),
    }
  }
  if (report.pdf_key) yield { path: `${directory}Report.pdf`, storageKey: report.pdf_key }
  // The stored text is exported unchanged, so that its SHA-256 is the one that the report prints.
  if (isFinal)
    yield {
      path: `${directory}Signed record.json`,
      text: (await getSnapshotRow(database, id)).content,
    }

  const photoGroups = [
    ...outline.rooms.map(({ number, room, photos }) => ({
      title: `${number} ${room.name}`,
      photos,
    })),
    ...outline.entries.map((entry) => ({ title: formatEntryTitle(entry), photos: entry.photos })),
    ...checks.map(({ check, photos }) => ({ title: check.name, photos })),
  ]
  const photoFiles = photoGroups.flatMap((group) =>
    group.photos.map((photo) => ({ title: group.title, storageKey: photo.storage_key })),
  )
  yield* generateFiles(context, `${directory}Photos/`, photoFiles)
}

async function* generateProperty(
  context: ArchiveContext,
  parentDirectory: string,
  property: PropertyRow,
): Entries {
  const { database, paths } = context
  const directory = paths.reserveDirectory(parentDirectory, property.name)
  yield { path: `${directory}Property.csv`, text: formatCsv(PROPERTY_COLUMNS, [property]) }
  const items = await listItemRows(database, [property.id])
  yield { path: `${directory}Items.csv`, text: formatCsv(ITEM_COLUMNS, items) }
  const records = await listServiceRecordRows(database, [property.id])
  yield {
    path: `${directory}Service history.csv`,
    text: formatCsv(SERVICE_RECORD_COLUMNS, records),
  }
  const schedules = await listScheduleRows(database, property.id)
  yield { path: `${directory}Recurring services.csv`, text: formatCsv(SCHEDULE_COLUMNS, schedules) }

  yield* generateDocuments(context, directory, property.id)
  yield* generateFiles(context, `${directory}Photos/`, [
    { title: property.name, storageKey: property.cover_key },
    ...items.map((item) => ({ title: item.name, storageKey: item.photo_key })),
  ])
  for (const id of await listInspectionIds(database, property.id)) {
    yield* generateReport(context, `${directory}Reports/`, id)
  }
}

export function generatePropertyEntries(
  database: Database,
  user: User,
  property: PropertyRow,
): Entries {
  return generateProperty({ database, user, paths: new ArchivePaths() }, '', property)
}

/** Reads one property and one report at a time, so memory does not grow with the account. */
export async function* generateAccountEntries(
  database: Database,
  user: User,
  properties: PropertyRow[],
): Entries {
  const context = { database, user, paths: new ArchivePaths() }
  yield { path: 'Account.csv', text: formatCsv(ACCOUNT_COLUMNS, [user]) }
  yield { path: 'Properties.csv', text: formatCsv(PROPERTY_COLUMNS, properties) }
  for (const property of properties) yield* generateProperty(context, 'Properties/', property)

  const scanFiles = (await listScanRows(database, user.id)).map((scan) => ({
    title: `Receipt ${scan.created_at.slice(0, 10)}`,
    storageKey: scan.storage_key,
  }))
  yield* generateFiles(context, 'Unsaved scans/', scanFiles)
}
