import { html, type SafeHtml } from '@domain/html'
import type { Signer } from '@domain/inspections/types'
import { prependHeading, renderGrid } from '@/features/pdf'
import { t } from '@/i18n'
import { formatZonedTime } from '../format'
import type { Report } from '../report'

function renderSigner(signer: Signer): SafeHtml {
  const { width, height, path } = signer.signature
  return html`<div class="card">
    <svg class="signature" viewBox="0 0 ${width} ${height}"><path d="${path}"/></svg>
    <div><h3><bdi>${signer.name}</bdi></h3><p class="secondary detail">${t(`reports.roles.${signer.role}`)} · ${formatZonedTime(signer.signed_at)}</p></div>
  </div>`
}

export function renderHash(contentHash: string | null, note: string): SafeHtml {
  if (!contentHash) return html`<p class="card hash">${t('reports.document.unsigned')}</p>`
  return html`<div class="card hash">
    <p class="label">${t('reports.hash')}</p>
    <p class="figure">${contentHash}</p>
    <p class="secondary detail">${note}</p>
  </div>`
}

/** One block, so that the signatures and the hash share a page whenever they fit on one. */
export function renderSignatures({ snapshot, contentHash }: Report): SafeHtml[] {
  return prependHeading(html`<h2>${t('reports.document.signatures')}</h2>`, [
    html`<p>${t('reports.declaration')}</p>
      ${renderGrid(snapshot.signers.map(renderSigner), 2)}
      ${renderHash(contentHash, t('reports.document.hashNote'))}`,
  ])
}
