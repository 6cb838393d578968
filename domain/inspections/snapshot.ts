import { repairContent } from './repair'
import { pickContent, pickDetails } from './rows'
import {
  SNAPSHOT_FORMAT_VERSION,
  type Baseline,
  type GenerateId,
  type ReportContent,
  type ReportDetails,
  type ReportProperty,
  type Signer,
  type Snapshot,
} from './types'

/** An `inspection_snapshots` record. */
export interface SignedText {
  content: string
  content_hash: string
}

export interface SnapshotSources {
  inspection: ReportDetails & { id: string; supersedes_id: string | null }
  property: ReportProperty
  content: ReportContent
  /** `toBaseline` of the earlier report, in a comparison. */
  baseline: Baseline | null
  signers?: Signer[]
  finalisedAt?: string
}

/** Takes synced records as they are. Without `signers` and `finalisedAt`, it describes a draft. */
export function buildSnapshot(sources: SnapshotSources, generateId: GenerateId): Snapshot {
  const { inspection, content, baseline, signers = [], finalisedAt = null } = sources
  const { id, name, type, address, cover_key } = sources.property
  return {
    format_version: SNAPSHOT_FORMAT_VERSION,
    id: inspection.id,
    property: { id, name, type, address, cover_key },
    ...pickDetails(inspection),
    supersedes_id: inspection.supersedes_id,
    ...pickContent(repairContent(content, generateId)),
    baseline,
    signers,
    finalised_at: finalisedAt,
  }
}

/** For text that `buildSnapshot` produced or the server validated; it checks only the version. */
export function parseSnapshot(text: string): Snapshot {
  const snapshot: Snapshot = JSON.parse(text)
  if (snapshot.format_version !== SNAPSHOT_FORMAT_VERSION) {
    throw new Error(
      `format_version is ${snapshot.format_version}; expected ${SNAPSHOT_FORMAT_VERSION}`,
    )
  }
  return snapshot
}

export function toBaseline({ content, content_hash }: SignedText): Baseline {
  const snapshot = parseSnapshot(content)
  const { id, template, title, date } = snapshot
  return { id, template, title, date, content_hash, ...pickContent(snapshot) }
}

/** The storage keys of the report's photos, the earlier report's photos and the cover photo. */
export function listStorageKeys({ photos, baseline, property }: Snapshot): string[] {
  const keys = [...photos, ...(baseline?.photos ?? [])].map((photo) => photo.storage_key)
  return [...new Set(property.cover_key ? [...keys, property.cover_key] : keys)]
}

/** A short reference for people to quote, such as `LIN-3F2A9C1E`. */
export function formatReference(inspectionId: string): string {
  return `LIN-${inspectionId.slice(-8).toUpperCase()}`
}
