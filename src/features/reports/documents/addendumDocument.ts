import { html, type SafeHtml } from '@domain/html'
import type { LabelledValue } from '@domain/inspections/descriptions'
import { formatReference } from '@domain/inspections/snapshot'
import { prependHeading, renderFacts, renderNote, type PdfDocument } from '@/features/pdf'
import type { AddendumReview, CommentThread } from '@/features/reviews'
import { t } from '@/i18n'
import { formatDocumentTitle, formatZonedTime } from '../format'
import type { Report } from '../report'
import { renderHeading } from './cover'
import { renderHash } from './signatures'
import { REPORT_STYLES } from './styles'

function listLinkValues(link: AddendumReview['link']): LabelledValue[] {
  const { opened_at, acknowledged_at, acknowledged_name: name, revoked_at } = link
  const acknowledgement = acknowledged_at
    ? t('reports.addendum.acknowledgedBy', {
        time: formatZonedTime(acknowledged_at),
        name: name ?? link.recipient_name,
      })
    : t('reports.addendum.notAcknowledged')
  return [
    { label: t('reports.addendum.email'), value: link.recipient_email ?? '' },
    { label: t('reports.addendum.sent'), value: formatZonedTime(link.created_at) },
    {
      label: t('reports.addendum.opened'),
      value: opened_at ? formatZonedTime(opened_at) : t('reports.addendum.notOpened'),
    },
    { label: t('reports.addendum.deadline'), value: formatZonedTime(link.expires_at) },
    { label: t('reports.addendum.revoked'), value: revoked_at ? formatZonedTime(revoked_at) : '' },
    { label: t('reports.addendum.acknowledged'), value: acknowledgement },
  ]
}

function renderThread({ entryLabel, comments }: CommentThread): SafeHtml[] {
  const blocks = comments.map(
    ({
      author_name,
      is_reply,
      created_at,
      body,
    }) => html`<div class="line"><div class="${is_reply && 'reply'}">
      <p class="secondary detail"><b><bdi>${author_name ?? t('reports.addendum.reply')}</bdi></b> · ${formatZonedTime(created_at)}</p>
      ${renderNote(body)}
    </div></div>`,
  )
  const heading = html`<h3 class="subheading"><bdi dir="ltr">${entryLabel ?? t('reports.addendum.wholeReport')}</bdi></h3>`
  return prependHeading(heading, blocks)
}

function renderReview({ link, threads }: AddendumReview): SafeHtml[] {
  return prependHeading(
    html`<h2 class="room">${t('reports.addendum.recipient', { name: link.recipient_name })}</h2>${renderFacts(listLinkValues(link))}`,
    threads.length > 0
      ? threads.flatMap(renderThread)
      : [html`<p class="subheading secondary">${t('reports.addendum.noComments')}</p>`],
  )
}

/** A PDF of its own, tied to the signed report by its reference and hash. */
export function buildAddendumDocument(
  { snapshot, contentHash }: Report,
  reviews: AddendumReview[],
  printedAt: string,
): PdfDocument {
  const reference = formatReference(snapshot.id)
  const title = t('reports.finalReport.addendum')
  return {
    title: formatDocumentTitle(snapshot, title),
    reference: t('reports.addendum.reference', { reference }),
    styles: REPORT_STYLES,
    blocks: [
      renderHeading(snapshot, title, [
        { label: t('reports.reference'), value: reference },
        { label: t('reports.addendum.madeAt'), value: formatZonedTime(printedAt) },
      ]),
      renderHash(contentHash, t('reports.addendum.note')),
      ...reviews.flatMap(renderReview),
    ],
  }
}
