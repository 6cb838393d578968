import { and, count, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import { getSingleRow, matchesAnyId } from '@/database/queries'
import { users } from '@/modules/accounts/tables'
import { files, type FileRow } from '@/modules/files/tables'
import { inspectionFiles, inspections } from '@/modules/inspections/tables'
import { ROLE_PERMISSIONS } from '@/modules/members/access'
import { isActiveMembershipOf } from '@/modules/members/repository'
import { memberships } from '@/modules/members/tables'
import type { ReviewComment, ReviewLink } from './schemas'
import { reviewComments, reviewLinks, type ReviewLinkRow } from './tables'

export function getReviewPath(token: string): string {
  return `/review/${token}`
}

/** Only the recipient has a mailed link, so its acknowledgement came from their mailbox. */
async function selectLinks(
  database: Queryable,
  userId: string,
  condition: SQL,
): Promise<ReviewLink[]> {
  const rows = await database
    .select({ link: reviewLinks, sender_name: users.display_name, role: memberships.role })
    .from(reviewLinks)
    .innerJoin(memberships, eq(memberships.property_id, reviewLinks.property_id))
    .leftJoin(users, eq(users.id, reviewLinks.sent_by))
    .where(and(condition, isActiveMembershipOf(userId)))
    .orderBy(reviewLinks.created_at)
  return rows.map(({ link: { token, sent_by, ...link }, sender_name, role }) => {
    const canShare =
      ROLE_PERMISSIONS[role].includes('edit_records') && !link.recipient_email && !link.revoked_at
    return { ...link, sender_name, path: canShare ? getReviewPath(token) : null }
  })
}

export function listLinksByIds(
  database: Queryable,
  ids: string[],
  userId: string,
): Promise<ReviewLink[]> {
  return selectLinks(database, userId, matchesAnyId(reviewLinks.id, ids))
}

export function listInspectionLinks(
  database: Queryable,
  inspectionId: string,
  userId: string,
): Promise<ReviewLink[]> {
  return selectLinks(database, userId, eq(reviewLinks.inspection_id, inspectionId))
}

export async function findLinkRow(
  database: Queryable,
  column: 'id' | 'token',
  value: string,
): Promise<ReviewLinkRow | undefined> {
  const [link] = await database.select().from(reviewLinks).where(eq(reviewLinks[column], value))
  return link
}

export async function insertLink(
  transaction: Queryable,
  values: typeof reviewLinks.$inferInsert,
): Promise<ReviewLinkRow> {
  return getSingleRow(await transaction.insert(reviewLinks).values(values).returning())
}

export async function updateLinkRow(
  transaction: Queryable,
  id: string,
  values: Partial<ReviewLinkRow>,
): Promise<void> {
  await transaction.update(reviewLinks).set(values).where(eq(reviewLinks.id, id))
}

/** The caller holds the property's lock. */
export async function revokeReviewLinks(
  transaction: Queryable,
  propertyId: string,
  now: string,
): Promise<void> {
  await transaction
    .update(reviewLinks)
    .set({ revoked_at: now, updated_at: now })
    .where(and(eq(reviewLinks.property_id, propertyId), isNull(reviewLinks.revoked_at)))
}

/** Rewrites the links whose `path` depends on the reader's role, so that members pull them again. */
export async function republishShareableLinks(
  transaction: Queryable,
  propertyId: string,
): Promise<void> {
  const { property_id, recipient_email, revoked_at } = reviewLinks
  await transaction
    .update(reviewLinks)
    .set({ property_id: propertyId })
    .where(and(eq(property_id, propertyId), isNull(recipient_email), isNull(revoked_at)))
}

/** Rewrites the links and replies that carry the user's name, so that members pull the new one. */
export async function republishReviewsBy(transaction: Queryable, userId: string): Promise<void> {
  await transaction
    .update(reviewLinks)
    .set({ sent_by: userId })
    .where(eq(reviewLinks.sent_by, userId))
  await transaction
    .update(reviewComments)
    .set({ author_id: userId })
    .where(eq(reviewComments.author_id, userId))
}

function selectComments(database: Queryable, condition: SQL): Promise<ReviewComment[]> {
  const { author_id, ...columns } = getTableColumns(reviewComments)
  const author_name = sql<string | null>`case when ${reviewComments.is_reply}
    then ${users.display_name} else ${reviewLinks.recipient_name} end`
  return database
    .select({ ...columns, author_name })
    .from(reviewComments)
    .innerJoin(reviewLinks, eq(reviewLinks.id, reviewComments.link_id))
    .leftJoin(users, eq(users.id, author_id))
    .where(condition)
    .orderBy(reviewComments.sequence)
}

export function listCommentsByIds(database: Queryable, ids: string[]): Promise<ReviewComment[]> {
  return selectComments(database, matchesAnyId(reviewComments.id, ids))
}

export function listLinkComments(database: Queryable, linkId: string): Promise<ReviewComment[]> {
  return selectComments(database, eq(reviewComments.link_id, linkId))
}

export async function insertComment(
  transaction: Queryable,
  values: typeof reviewComments.$inferInsert,
): Promise<void> {
  await transaction.insert(reviewComments).values(values)
}

/** A file that the inspection's signed snapshot contains. */
export async function findSignedFile(
  database: Queryable,
  inspectionId: string,
  storageKey: string,
): Promise<FileRow | undefined> {
  const [file] = await database
    .select(getTableColumns(files))
    .from(inspectionFiles)
    .innerJoin(files, eq(files.id, inspectionFiles.storage_key))
    .where(
      and(
        eq(inspectionFiles.inspection_id, inspectionId),
        eq(inspectionFiles.storage_key, storageKey),
        eq(inspectionFiles.is_signed, true),
      ),
    )
  return file
}

export async function findRecordedPdf(
  database: Queryable,
  inspectionId: string,
): Promise<FileRow | undefined> {
  const [file] = await database
    .select(getTableColumns(files))
    .from(inspections)
    .innerJoin(files, eq(files.id, inspections.pdf_key))
    .where(eq(inspections.id, inspectionId))
  return file
}

export async function hasFinalCorrection(
  database: Queryable,
  inspectionId: string,
): Promise<boolean> {
  const rows = await database
    .select({ correctionCount: count() })
    .from(inspections)
    .where(and(eq(inspections.supersedes_id, inspectionId), eq(inspections.status, 'final')))
  return getSingleRow(rows).correctionCount > 0
}
