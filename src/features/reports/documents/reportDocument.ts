import { html } from '@domain/html'
import { formatReference } from '@domain/inspections/snapshot'
import { prependHeading, type PdfDocument } from '@/features/pdf'
import { t } from '@/i18n'
import { formatDocumentTitle, listVisitValues } from '../format'
import { listChangedChecks, listChanges, listChecks, type Report } from '../report'
import { renderChange } from './changes'
import { renderChecks } from './checks'
import { renderCover, renderHeading } from './cover'
import { renderRoom } from './rooms'
import { renderHash, renderSignatures } from './signatures'
import { REPORT_STYLES } from './styles'
import { renderFigures, renderFindings, renderRatingDefinitions, renderRoomCounts } from './summary'

function markDraft({ contentHash }: Report, document: PdfDocument): PdfDocument {
  if (contentHash) return document
  return {
    ...document,
    title: t('reports.document.prefixedTitle', {
      prefix: t('reports.draft'),
      title: document.title,
    }),
    reference: t('reports.document.draftReference', { reference: document.reference }),
    watermark: t('reports.document.watermark'),
  }
}

export function buildReportDocument(report: Report): PdfDocument {
  const { snapshot, outline } = report
  return markDraft(report, {
    title: formatDocumentTitle(snapshot),
    reference: formatReference(snapshot.id),
    styles: REPORT_STYLES,
    blocks: [
      renderCover(report),
      html`<section class="new-page"><h2>${t('reports.document.summary')}</h2>${renderFigures(report)}</section>`,
      ...renderFindings(report),
      ...renderRoomCounts(report),
      renderRatingDefinitions(),
      ...renderChecks(report, listChecks(outline)),
      ...outline.rooms.flatMap((room) => renderRoom(report, room)),
      ...renderSignatures(report),
    ],
  })
}

/** A snapshot that was signed second, marked so that it cannot pass for the report on record. */
export function buildSecondVersionDocument(report: Report): PdfDocument {
  const document = buildReportDocument(report)
  return {
    ...document,
    title: formatDocumentTitle(report.snapshot, t('reports.document.secondVersion')),
    reference: t('reports.document.secondReference', { reference: document.reference }),
  }
}

export function buildChangesDocument(report: Report): PdfDocument {
  const { snapshot, outline, contentHash } = report
  return markDraft(report, {
    title: formatDocumentTitle(snapshot, t('reports.changes.title')),
    reference: t('reports.document.changesReference', { reference: formatReference(snapshot.id) }),
    styles: REPORT_STYLES,
    blocks: [
      renderHeading(snapshot, t('reports.changes.title'), listVisitValues(report)),
      renderFigures(report),
      ...renderFindings(report),
      ...prependHeading(
        html`<h2>${t('reports.document.beforeAndAfter')}</h2>`,
        listChanges(outline).flatMap((change) => renderChange(report, change)),
      ),
      ...renderChecks(report, listChangedChecks(outline)),
      renderHash(contentHash, t('reports.document.changesNote')),
    ],
  })
}
