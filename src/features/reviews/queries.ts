import { groupBy, indexById } from '@domain/arrays'
import { buildOutline } from '@domain/inspections/outline'
import { parseSnapshot } from '@domain/inspections/snapshot'
import { getEntryState, type EntryState } from '@domain/inspections/summary'
import type { Photo } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import { listUnsentIds } from '@/sync/queries'

export type LocalLink = Schemas['ReviewLink'] & {
  /** The server has not created it yet. */
  isUnsent: boolean
  /** It still works, since the server has not received its revocation. */
  isRevocationUnsent: boolean
}
export type LocalComment = Schemas['ReviewComment'] & { isUnsent: boolean }

export interface ReviewedReport {
  inspection: Schemas['Inspection']
  propertyName: string
  canEdit: boolean
}

/** One recipient's comments on one entry, or on the whole report, with the replies. */
export interface CommentThread {
  /** The id of its first comment. */
  id: string
  link: Schemas['ReviewLink']
  entryId: string | null
  /** Such as "2.4 Sofa, Living room". Null for the whole report. */
  entryLabel: string | null
  comments: LocalComment[]
  canReply: boolean
}

/** What the signed report says about an entry that has comments. */
export interface EntryPreview {
  title: string
  roomName: string
  state: EntryState
  note: string | null
  photo: Photo | undefined
}

export interface AddendumReview {
  link: Schemas['ReviewLink']
  threads: CommentThread[]
}

export async function findReport(
  database: DatabaseReader,
  inspectionId: string,
): Promise<ReviewedReport | null> {
  const inspection = await database.find('inspections', inspectionId)
  const property = inspection && (await database.find('properties', inspection.property_id))
  if (!inspection || !property) return null
  return {
    inspection,
    propertyName: property.name,
    canEdit: property.permissions.includes('edit_records'),
  }
}

/** Newest first. */
export async function listLinks(
  database: DatabaseReader,
  inspectionId: string,
): Promise<LocalLink[]> {
  const clauses = 'where inspection_id = ? order by created_time desc, id desc'
  const links = await database.list('review_links', clauses, [inspectionId])
  const rows = await database.query<{ record_id: string; record: string }>(
    "select record_id, record from server_records where table_name = 'review_links'",
  )
  const serverVersions = new Map(rows.map((row) => [row.record_id, row.record]))
  return links.map((link) => {
    const isUnsent = serverVersions.get(link.id) === 'null'
    const isRevocationUnsent = !!link.revoked_at && !isUnsent && serverVersions.has(link.id)
    return { ...link, isUnsent, isRevocationUnsent }
  })
}

export async function countComments(
  database: DatabaseReader,
  inspectionId: string,
): Promise<number> {
  const comments = await database.list('review_comments', 'where inspection_id = ?', [inspectionId])
  return comments.filter((comment) => !comment.is_reply).length
}

async function selectThreads(
  database: DatabaseReader,
  condition: string,
  parameters: string[],
): Promise<CommentThread[]> {
  const comments = await database.list(
    'review_comments',
    `where ${condition} order by sequence`,
    parameters,
  )
  const [firstComment] = comments
  if (!firstComment) return []
  const linkIds = [...new Set(comments.map((comment) => comment.link_id))]
  const linksById = indexById(await database.listByIds('review_links', linkIds))
  const unsentIds = new Set(await listUnsentIds(database, 'review_comments'))
  const report = await findReport(database, firstComment.inspection_id)

  const groups = groupBy(comments, (comment) => `${comment.link_id} ${comment.entry_id}`)
  return [...groups.values()].flatMap((group) => {
    const [opener] = group
    const link = opener && linksById.get(opener.link_id)
    if (!opener || !link) return []
    return {
      id: opener.id,
      link,
      entryId: opener.entry_id,
      entryLabel: opener.entry_label,
      comments: group.map((comment) => ({ ...comment, isUnsent: unsentIds.has(comment.id) })),
      canReply: !!report?.canEdit && !link.revoked_at,
    }
  })
}

/** In the order in which the threads were started. */
export function listThreads(
  database: DatabaseReader,
  inspectionId: string,
): Promise<CommentThread[]> {
  return selectThreads(database, 'inspection_id = ?', [inspectionId])
}

export function listEntryThreads(
  database: DatabaseReader,
  entryId: string,
  inspectionId: string | undefined,
): Promise<CommentThread[]> {
  return inspectionId
    ? selectThreads(database, 'entry_id = ? and inspection_id = ?', [entryId, inspectionId])
    : selectThreads(database, 'entry_id = ?', [entryId])
}

export async function findThread(
  database: DatabaseReader,
  inspectionId: string,
  threadId: string,
): Promise<CommentThread | null> {
  return (await listThreads(database, inspectionId)).find(({ id }) => id === threadId) ?? null
}

/** By entry id. */
export async function loadEntryPreviews(
  database: DatabaseReader,
  inspectionId: string,
): Promise<Record<string, EntryPreview>> {
  const record = await database.find('inspection_snapshots', inspectionId)
  const entries = record ? buildOutline(parseSnapshot(record.content)).entries : []
  return Object.fromEntries(
    entries.map(({ number, entry, room, photos }) => [
      entry.id,
      {
        title: `${number} ${entry.element}`,
        roomName: room.name,
        state: getEntryState(entry),
        note: entry.note,
        photo: photos[0],
      },
    ]),
  )
}

/** The links and comments that the server has, oldest first. Empty if the report was never sent. */
export async function loadReviewAddendum(
  database: DatabaseReader,
  inspectionId: string,
): Promise<AddendumReview[]> {
  const links = await listLinks(database, inspectionId)
  const threads = (await listThreads(database, inspectionId)).map((thread) => ({
    ...thread,
    comments: thread.comments.filter((comment) => !comment.isUnsent),
  }))
  return links
    .filter((link) => !link.isUnsent)
    .reverse()
    .map((link) => ({ link, threads: threads.filter((thread) => thread.link.id === link.id) }))
}
