import { countDaysLeft, getReviewAccess } from '@domain/reviews'
import { t } from '@/i18n'
import { formatDate, toCalendarDate } from '@/lib/dates'
import type { LocalLink } from './queries'

export type LinkStatus = 'waiting' | 'sent' | 'opened' | 'acknowledged' | 'ended' | 'revoked'

/** An acknowledgement stands after its link has ended or been revoked. */
export function getLinkStatus(link: LocalLink, now: Date): LinkStatus {
  if (link.acknowledged_at) return 'acknowledged'
  const access = getReviewAccess(link, now)
  if (access === 'revoked') return 'revoked'
  if (link.isUnsent) return 'waiting'
  if (access === 'closed') return 'ended'
  return link.opened_at ? 'opened' : 'sent'
}

function describeLink(link: LocalLink, now: Date): string {
  const status = getLinkStatus(link, now)
  const label = t(`reviews.statuses.${status}`)
  const instant = {
    waiting: null,
    sent: link.created_at,
    opened: link.opened_at,
    acknowledged: link.acknowledged_at,
    ended: link.expires_at,
    revoked: link.revoked_at,
  }[status]
  if (!instant) return label

  const date = toCalendarDate(instant)
  const event =
    date === toCalendarDate(now)
      ? t('reviews.summary.today', { status: label })
      : t('reviews.summary.onDate', { status: label, date: formatDate(date) })
  if (status !== 'sent' && status !== 'opened') return event
  return `${event} · ${t('reviews.summary.daysLeft', { count: countDaysLeft(link, now) })}`
}

/** One line for a report's `links`, which are newest first. */
export function describeReview(links: LocalLink[], now: Date): string {
  const currentLinks = links.filter((link) => getLinkStatus(link, now) !== 'revoked')
  const count = currentLinks.filter((link) => link.acknowledged_at).length
  if (count > 0 && currentLinks.length > 1) {
    return t('reviews.summary.acknowledgedCount', { count, total: currentLinks.length })
  }
  const link = currentLinks[0] ?? links[0]
  return link ? describeLink(link, now) : t('reviews.notSent')
}
