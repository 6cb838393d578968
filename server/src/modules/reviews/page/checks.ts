import { html, type SafeHtml } from '@domain/html'
import { getCheckStatus, listCheckValues } from '@domain/inspections/descriptions'
import type { OutlineCheck } from '@domain/inspections/outline'
import { renderEarlierRecord } from './entries'
import {
  renderChargeChips,
  renderFacts,
  renderNote,
  renderPhotos,
  renderSection,
  renderStatus,
  type Fact,
} from './parts'
import type { ReviewView } from './view'

function renderCheck(view: ReviewView, outlineCheck: OutlineCheck): SafeHtml {
  const { check, before, photos, beforePhotos } = outlineCheck
  const status = getCheckStatus(outlineCheck)
  const facts = listCheckValues(outlineCheck, view.baselineLabel).map(
    ({ label, value, isFigure }): Fact => [
      label,
      isFigure ? html`<span class="figure">${value}</span>` : value,
    ],
  )
  return html`<article class="entry" id="row-${check.id}">
    <header class="row"><h3><bdi>${check.name}</bdi></h3>${status && renderStatus(status)}</header>
    ${renderFacts(facts)}
    <div class="chips">${renderChargeChips(view, check)}</div>
    ${renderNote(check.note)}${renderPhotos(view, photos, check.name)}
    ${renderEarlierRecord(view, before?.note ?? null, beforePhotos, check.name)}
  </article>`
}

export function renderChecks(view: ReviewView): SafeHtml[] {
  const { meters, keys, alarms } = view.outline
  return Object.entries({ Meters: meters, Keys: keys, Alarms: alarms })
    .filter(([, checks]) => checks.length > 0)
    .map(([title, checks]) =>
      renderSection(
        title.toLowerCase(),
        title,
        html`<div class="card list">${checks.map((check) => renderCheck(view, check))}</div>`,
      ),
    )
}
