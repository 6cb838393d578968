import { html, type SafeHtml } from '@domain/html'
import { MAX_COMMENT_LENGTH } from '@domain/reviews'
import type { ReviewComment } from '../schemas'
import { renderNote, renderTime } from './parts'
import type { ReviewView } from './view'

const COMMENT_ICON = html`<svg viewBox="0 0 24 24" aria-hidden="true"><path d="M5 4h14a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H8l-5 4V6a2 2 0 0 1 2-2z"/></svg>`

export function getCommentAnchor(entryId: string | null): string {
  return `comments-${entryId ?? 'report'}`
}

function renderComment({ is_reply, author_name, created_at, body }: ReviewComment): SafeHtml {
  return html`<li class="${is_reply ? 'comment reply' : 'comment'}">
    <p class="secondary"><b><bdi>${author_name ?? 'Former member'}</bdi></b>${is_reply && ' replied'} · ${renderTime(created_at)}</p>
    ${renderNote(body)}
  </li>`
}

function renderComposer(view: ReviewView, entryId: string | null, subject: string): SafeHtml {
  return html`<details class="composer" name="composer">
    <summary aria-label="Comment on ${subject}">${COMMENT_ICON}Comment</summary>
    <form method="post" action="${view.reportPath}/comments">
      ${entryId && html`<input type="hidden" name="entry_id" value="${entryId}">`}
      <label>Your comment on <bdi>${subject}</bdi><textarea name="body" rows="3" dir="auto" maxlength="${MAX_COMMENT_LENGTH}" required></textarea></label>
      <button class="button outlined">Send comment</button>
    </form>
  </details>`
}

/** The comments on one entry, or on the whole report if `entryId` is null. */
export function renderThread(view: ReviewView, entryId: string | null, subject: string): SafeHtml {
  const comments = view.comments.filter((comment) => comment.entry_id === entryId)
  return html`${comments.length > 0 && html`<ol class="thread" id="${getCommentAnchor(entryId)}">${comments.map(renderComment)}</ol>`}
    ${view.isOpen && renderComposer(view, entryId, subject)}`
}
