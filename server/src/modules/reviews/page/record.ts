import { html, type SafeHtml } from '@domain/html'
import { formatReference } from '@domain/inspections/snapshot'
import type { Signer } from '@domain/inspections/types'
import { PARTY_ROLE_LABELS } from '@domain/inspections/wording'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { renderThread } from './comments'
import { renderChip, renderFacts, renderSection, renderTime } from './parts'
import type { ReviewView } from './view'

function renderSigner({ name, role, signature, signed_at }: Signer): SafeHtml {
  return html`<div class="entry row">
    <div><h3><bdi>${name}</bdi></h3><p class="secondary">${PARTY_ROLE_LABELS[role]} · ${renderTime(signed_at)}</p></div>
    <svg class="signature" viewBox="0 0 ${signature.width} ${signature.height}" role="img" aria-label="Signature of ${name}"><path d="${signature.path}"/></svg>
  </div>`
}

export function renderSignatures({ snapshot, record }: ReviewView): SafeHtml {
  const signers = snapshot.signers.length
    ? snapshot.signers.map(renderSigner)
    : html`<h3 class="entry"><bdi>${record.signed_name}</bdi></h3>`
  return renderSection('signatures', 'Signed by', html`<div class="card list">${signers}</div>`)
}

function renderAcknowledgement({ link, isOpen, reportPath }: ReviewView): SafeHtml {
  if (link.acknowledged_at) {
    return html`<header class="row"><h3>Thank you</h3>${renderChip('Acknowledged', 'success')}</header>
      <p><bdi>${link.acknowledged_name}</bdi> acknowledged this report on ${renderTime(link.acknowledged_at)}.</p>`
  }
  if (!isOpen) return html`<p>This report was not acknowledged before the review ended.</p>`
  return html`<h3>Acknowledge the report</h3>
    <p>This confirms that you have read it. Your comments stay on record beside it, so add anything that you disagree with.</p>
    <form method="post" action="${reportPath}/acknowledgement">
      <label>Your full name<input name="name" dir="auto" autocomplete="name" maxlength="${MAX_NAME_LENGTH}" pattern=".*\\S.*" required></label>
      <button class="button">Acknowledge</button>
    </form>`
}

export function renderResponse(view: ReviewView): SafeHtml {
  const hasThread = view.isOpen || view.comments.some((comment) => comment.entry_id === null)
  return renderSection(
    'response',
    'Your response',
    html`${
      hasThread &&
      html`<div class="card"><h3>About the whole report</h3>
        <p class="secondary">For meters, keys, or anything that is not listed above.</p>
        ${renderThread(view, null, 'the whole report')}
      </div>`
    }
    <div class="card" id="acknowledge">${renderAcknowledgement(view)}</div>`,
  )
}

export function renderHash(label: string, hash: string): SafeHtml {
  return html`<p class="secondary hash">${label}<code>${hash}</code></p>`
}

export function renderRecord({ record, pdf, reportPath }: ReviewView): SafeHtml {
  const pdfCheck = html`<div class="card">
    <h3>Check a PDF</h3>
    <p>Were you sent a copy? See whether it is exactly the one on record. Your file is not kept.</p>
    <form method="post" action="${reportPath}/pdf-check" enctype="multipart/form-data">
      <label>PDF file<input type="file" name="file" accept="application/pdf" required></label>
      <button class="button outlined">Check this PDF</button>
    </form>
  </div>`
  return renderSection(
    'record',
    'On record',
    html`<div class="card">
      <p>The signed report cannot be changed by anyone. Comments are kept separately.</p>
      ${renderFacts([
        ['Reference', formatReference(record.inspection_id)],
        ['Received by Lintel', renderTime(record.received_at)],
      ])}
      ${renderHash('SHA-256 of the report', record.content_hash)}
      ${pdf && renderHash('SHA-256 of the PDF', pdf.sha256)}
    </div>
    ${pdf && pdfCheck}`,
  )
}
