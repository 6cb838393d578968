import { splitIntoChunks } from '@domain/arrays'
import { html, type SafeHtml } from '@domain/html'
import type { LabelledValue, Status } from '@domain/inspections/descriptions'
import { LOGO_PATH } from '@domain/logo'
import { t } from '@/i18n'

export function renderBrand(): SafeHtml {
  return html`<p class="brand"><svg viewBox="0 0 48 48"><path d="${LOGO_PATH}"/></svg>${t('pdf.brand')}</p>`
}

export function renderChip({ label, tone }: Status): SafeHtml {
  return html`<span class="chip ${tone}">${label}</span> `
}

/** A user's text, with its own line breaks and writing direction. */
export function renderNote(text: string | null): SafeHtml {
  return html`${text && html`<p class="note">${text}</p>`}`
}

/** Labelled values side by side. An empty value is left out. */
export function renderFacts(facts: LabelledValue[]): SafeHtml {
  const cells = facts
    .filter(({ value }) => value)
    .map(
      ({ label, value, isFigure }) =>
        html`<div><dt class="label">${label}</dt><dd class="${isFigure && 'figure'}"><bdi>${value}</bdi></dd></div>`,
    )
  return html`${cells.length > 0 && html`<dl class="facts">${cells}</dl>`}`
}

/** A card of large figures. */
export function renderStats(stats: (LabelledValue & Partial<Pick<Status, 'tone'>>)[]): SafeHtml {
  const cells = stats.map(
    ({ label, value, tone }) =>
      html`<div><dd class="${tone}">${value}</dd><dt class="secondary">${label}</dt></div>`,
  )
  return html`<dl class="card stats">${cells}</dl>`
}

/** One block for each row of equal columns, so that no page break splits a cell. */
export function renderGrid(cells: SafeHtml[], columnCount: number): SafeHtml[] {
  return splitIntoChunks(cells, columnCount).map((row) => {
    const padding = Array.from({ length: columnCount - row.length }, () => html`<div></div>`)
    return html`<div class="photos">${row}${padding}</div>`
  })
}

/** Joins `heading` to the first block, so that it never ends a page. No blocks give no heading. */
export function prependHeading(heading: SafeHtml, [first, ...rest]: SafeHtml[]): SafeHtml[] {
  return first ? [html`<div class="keep">${heading}${first}</div>`, ...rest] : []
}
