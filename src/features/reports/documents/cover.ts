import { html, type SafeHtml } from '@domain/html'
import type { LabelledValue } from '@domain/inspections/descriptions'
import { formatReference } from '@domain/inspections/snapshot'
import type { Snapshot } from '@domain/inspections/types'
import { LOGO_PATH } from '@domain/logo'
import { renderBrand, renderFacts, renderNote, renderPhoto } from '@/features/pdf'
import { t } from '@/i18n'
import { listVisitValues } from '../format'
import type { Report } from '../report'

/** The property's photo, or else the first overview photo, over the mark that shows without one. */
function renderCoverPhoto({ snapshot, outline }: Report): SafeHtml {
  const mark = html`<svg viewBox="0 0 48 48"><path d="${LOGO_PATH}"/></svg>`
  const { cover_key } = snapshot.property
  if (cover_key)
    return renderPhoto({ storageKey: cover_key, isLarge: true, isOptional: true }, mark)
  const [overview] = outline.rooms.flatMap(({ photos }) => photos)
  if (!overview) return html`<div class="photo">${mark}</div>`
  return renderPhoto({
    storageKey: overview.storage_key,
    rotation: overview.rotation,
    isLarge: true,
  })
}

export function renderCover(report: Report): SafeHtml {
  const { id, title, template, property, supersedes_id } = report.snapshot
  const rows = [
    { label: t('reports.document.reportType'), value: t(`reports.templates.${template}`) },
    ...listVisitValues(report),
    {
      label: t('reports.document.corrects'),
      value: supersedes_id && formatReference(supersedes_id),
    },
    { label: t('reports.reference'), value: formatReference(id) },
  ].map(({ label, value }) => value && html`<tr><td>${label}</td><td><bdi>${value}</bdi></td></tr>`)
  return html`<section class="cover">
    ${renderBrand()}${renderCoverPhoto(report)}
    <p class="label type"><bdi>${title}</bdi></p>
    <h1><bdi>${property.name}</bdi></h1>
    <div class="address secondary">${renderNote(property.address)}</div>
    <table>${rows}</table>
  </section>`
}

/** The top of a short document about a report, in place of a cover page. */
export function renderHeading(
  snapshot: Snapshot,
  title: string,
  values: LabelledValue[],
): SafeHtml {
  const { name, address } = snapshot.property
  return html`${renderBrand()}<header class="heading">
    <p class="label accent">${title}</p>
    <h1><bdi>${snapshot.title}</bdi>, <bdi>${name}</bdi></h1>
    <div class="secondary">${renderNote(address)}</div>
  </header>${renderFacts(values)}`
}
