import { html, type SafeHtml } from '@domain/html'
import { getCheckStatus, listCheckValues } from '@domain/inspections/descriptions'
import type { OutlineCheck } from '@domain/inspections/outline'
import { prependHeading, renderChip, renderFacts, renderNote } from '@/features/pdf'
import { t } from '@/i18n'
import { listChargeStatuses } from '../format'
import type { Report } from '../report'
import { renderPhotoGrid } from './photos'

function renderCheck({ baselineLabel, snapshot }: Report, outlineCheck: OutlineCheck): SafeHtml {
  const { check } = outlineCheck
  const status = getCheckStatus(outlineCheck)
  const statuses = [...(status ? [status] : []), ...listChargeStatuses(check, snapshot.currency)]
  return html`<div class="line">
    <div class="columns">
      <b class="name"><bdi>${check.name}</bdi></b>
      <div>${renderFacts(listCheckValues(outlineCheck, baselineLabel))}${renderNote(check.note)}</div>
      <p class="fit">${statuses.map(renderChip)}</p>
    </div>
  </div>`
}

export function renderChecks(report: Report, checks: OutlineCheck[]): SafeHtml[] {
  const photoGroups = checks.flatMap(({ check, beforePhotos, photos }) => [
    { subject: `${check.name} (${report.baselineLabel})`, photos: beforePhotos },
    { subject: check.name, photos },
  ])
  return prependHeading(html`<h2>${t('reports.checks')}</h2>`, [
    ...checks.map((check) => renderCheck(report, check)),
    ...renderPhotoGrid(photoGroups),
  ])
}
