import { getBaselineLabel } from '@domain/inspections/descriptions'
import { buildOutline, type Outline } from '@domain/inspections/outline'
import { parseSnapshot } from '@domain/inspections/snapshot'
import type { Snapshot } from '@domain/inspections/types'
import { getReviewAccess } from '@domain/reviews'
import type { Configuration } from '@/configuration'
import type { Dependencies } from '@/dependencies'
import type { FileRow } from '@/modules/files/tables'
import { getSnapshotRow } from '@/modules/inspections/repository'
import type { InspectionSnapshot } from '@/modules/inspections/schemas'
import { authoriseToken } from '../recipient'
import {
  findRecordedPdf,
  findSignedFile,
  getReviewPath,
  hasFinalCorrection,
  listLinkComments,
} from '../repository'
import type { ReviewComment } from '../schemas'
import type { ReviewLinkRow } from '../tables'

export interface PagePaths {
  reportPath: string
  assetsPath: string
}

/** Everything that the pages of one link show. */
export interface ReviewView extends PagePaths {
  link: ReviewLinkRow
  isOpen: boolean
  isSuperseded: boolean
  record: InspectionSnapshot
  snapshot: Snapshot
  outline: Outline
  /** What the earlier report of a comparison is called, such as "Move-in". */
  baselineLabel: string
  cover: FileRow | undefined
  pdf: FileRow | undefined
  /** This link's comments only: recipients do not see each other's. */
  comments: ReviewComment[]
}

/** Paths and not URLs, so that a page works under every host name that reaches the server. */
export function getPagePaths({ PUBLIC_URL }: Configuration, token: string): PagePaths {
  const prefix = new URL(PUBLIC_URL).pathname.replace(/\/$/, '')
  return { reportPath: prefix + getReviewPath(token), assetsPath: `${prefix}/review-assets` }
}

export async function loadReviewView(
  { database, configuration, clock }: Dependencies,
  token: string,
): Promise<ReviewView> {
  const link = await authoriseToken(database, token)
  const { inspection_id } = link
  const record = await getSnapshotRow(database, inspection_id)
  const snapshot = parseSnapshot(record.content)
  const { baseline, property } = snapshot
  const [isSuperseded, cover, pdf, comments] = await Promise.all([
    hasFinalCorrection(database, inspection_id),
    property.cover_key ? findSignedFile(database, inspection_id, property.cover_key) : undefined,
    findRecordedPdf(database, inspection_id),
    listLinkComments(database, link.id),
  ])
  return {
    ...getPagePaths(configuration, token),
    link,
    isOpen: getReviewAccess(link, clock.now()) === 'open',
    isSuperseded,
    record,
    snapshot,
    outline: buildOutline(snapshot),
    baselineLabel: getBaselineLabel(baseline),
    cover,
    pdf,
    comments,
  }
}
