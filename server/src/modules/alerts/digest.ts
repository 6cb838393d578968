import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm'
import { formatUtcDate } from '@domain/calendarDates'
import type { Configuration } from '@/configuration'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { runForEach } from '@/jobs/runForEach'
import { enqueueMail } from '@/mail/queue'
import { users } from '@/modules/accounts/tables'
import { createAppLink } from '@/modules/links/appLinks'
import { runTransaction } from '@/modules/writes/transaction'
import { composeDigest } from './digestMail'
import { listDigestAlerts } from './repository'
import type { Alert } from './schemas'
import { createUnsubscribeUrl } from './unsubscribe'

/** Records `alerts` as reported, and returns those that no earlier or concurrent run recorded. */
async function claimAlerts(
  transaction: Queryable,
  userId: string,
  alerts: Alert[],
): Promise<Alert[]> {
  const { rows } = await transaction.execute<{ alert_id: string }>(sql`
    insert into digest_entries (user_id, item_id, alert_id, due_date, alert_group)
    select ${userId}, item_id, id, due_date, "group"
    from json_to_recordset(${JSON.stringify(alerts, ['id', 'item_id', 'due_date', 'group'])})
      as alerts (id uuid, item_id uuid, due_date date, "group" alert_group)
    on conflict do nothing
    returning alert_id`)
  const claimedIds = new Set(rows.map((row) => row.alert_id))
  return alerts.filter((alert) => claimedIds.has(alert.id))
}

async function enqueueDigest(
  transaction: Queryable,
  configuration: Configuration,
  user: { id: string; email: string },
  today: string,
): Promise<void> {
  const currentAlerts = await listDigestAlerts(transaction, user.id, today)
  const newAlerts = await claimAlerts(transaction, user.id, currentAlerts)
  if (newAlerts.length === 0) return

  const unsubscribeUrl = await createUnsubscribeUrl(transaction, configuration, user.id)
  await enqueueMail(transaction, {
    ...composeDigest(newAlerts),
    to: user.email,
    action: { label: 'See all alerts', url: createAppLink(configuration, 'alerts') },
    footerLink: { label: 'Unsubscribe', url: unsubscribeUrl },
    headers: {
      'List-Unsubscribe': `<${unsubscribeUrl}>`,
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  })
}

export async function sendDigests({ database, configuration, clock }: Dependencies): Promise<void> {
  const today = formatUtcDate(clock.now())
  const recipients = await database
    .select({ id: users.id, email: users.email })
    .from(users)
    .where(
      and(
        eq(users.is_digest_enabled, true),
        isNotNull(users.email_verified_at),
        isNull(users.deletion_requested_at),
      ),
    )
  await runForEach(recipients, (user) =>
    runTransaction(database, (transaction) =>
      enqueueDigest(transaction, configuration, user, today),
    ),
  )
}
