import type { FastifyRequest } from 'fastify'
import type { ErrorCode } from '@domain/errorCodes'
import { html } from '@domain/html'
import { MAX_COMMENT_LENGTH } from '@domain/reviews'
import type { PageContent } from '@/http/page'
import { renderChip } from './parts'
import { renderHash } from './record'
import { buildStyles } from './styles'
import type { PagePaths } from './view'

interface Message {
  title: string
  text: string
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, Message>> = {
  not_found: {
    title: 'This link does not work',
    text: 'It may be incomplete, or the sender may have withdrawn it. Ask them for a new one.',
  },
  review_closed: {
    title: 'The review has ended',
    text: 'You can still read the report. To add something, ask the sender for a new link.',
  },
  review_limit_reached: {
    title: 'No more comments fit',
    text: 'This link has reached its limit. Ask the sender for a new one.',
  },
  validation_failed: {
    title: 'That could not be used',
    text: `Check the link or what you entered, and try again. A comment needs some text and can have up to ${MAX_COMMENT_LENGTH} characters.`,
  },
  rate_limited: { title: 'Too many requests', text: 'Wait a few minutes, then try again.' },
}
const FALLBACK_MESSAGE = { title: 'Something went wrong', text: 'Go back and try again shortly.' }

function findTypedComment(form: unknown): string | undefined {
  const hasBody = typeof form === 'object' && form !== null && 'body' in form
  return hasBody && typeof form.body === 'string' ? form.body.trim() : undefined
}

/** Repeats the comment in `request`, if it has one, so that the typed text is not lost. */
export function renderErrorPage(
  { reportPath, assetsPath }: PagePaths,
  code: ErrorCode,
  request: Pick<FastifyRequest, 'method' | 'body'>,
): PageContent {
  const { title, text } = ERROR_MESSAGES[code] ?? FALLBACK_MESSAGE
  const comment = findTypedComment(request.body)
  const isFromReport = request.method === 'POST' && code !== 'not_found'
  return {
    title,
    styles: buildStyles(assetsPath),
    body: html`<section class="card centred"><h1>${title}</h1><p>${text}</p></section>
      ${comment && html`<section class="card"><h2>Your comment was not sent</h2><p dir="auto" style="white-space:pre-wrap">${comment}</p></section>`}
      ${isFromReport && html`<div class="actions"><a class="button" href="${reportPath}">Back to the report</a></div>`}`,
  }
}

function describePdfCheck(recordedHash: string | undefined, isMatch: boolean): Message {
  if (!recordedHash) {
    return { title: 'No PDF is on record yet', text: 'Try again once the report has its PDF.' }
  }
  if (isMatch) {
    return { title: 'This is the PDF on record', text: 'Your file is identical, byte for byte.' }
  }
  return {
    title: 'This is not the PDF on record',
    text: 'Your file differs. It may have been edited or saved again by another program, or it may be a changes-only copy or one with an addendum.',
  }
}

export function renderPdfCheckPage(
  { reportPath, assetsPath }: PagePaths,
  recordedHash: string | undefined,
  uploadHash: string | null,
): PageContent {
  const isMatch = uploadHash === recordedHash
  const { title, text } = describePdfCheck(recordedHash, isMatch)
  return {
    title,
    styles: buildStyles(assetsPath),
    body: html`<section class="card">
      <p>${isMatch ? renderChip('Match', 'success') : renderChip('No match', 'danger')}</p>
      <h1>${title}</h1>
      <p>${text}</p>
      ${uploadHash && renderHash('SHA-256 of your file', uploadHash)}
      ${recordedHash && renderHash('SHA-256 of the PDF on record', recordedHash)}
    </section>
    <div class="actions"><a class="button" href="${reportPath}#record">Back to the report</a></div>`,
  }
}
