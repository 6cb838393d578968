import { sql } from 'drizzle-orm'
import type { Queryable } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import type { Mail } from './mailer'
import { renderMailHtml, renderMailText, type MailContent } from './template'

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- graphile-worker types payloads here
  namespace GraphileWorker {
    interface Tasks {
      send_mail: Mail
    }
  }
}

/** The mail is sent, with retries, only if `transaction` commits. */
export async function enqueueMail(
  transaction: Queryable,
  { to, subject, headers, ...content }: Pick<Mail, 'to' | 'subject' | 'headers'> & MailContent,
): Promise<void> {
  const mail: Mail = {
    to,
    subject,
    headers,
    html: renderMailHtml(content),
    text: renderMailText(content),
  }
  await transaction.execute(
    sql`select graphile_worker.add_job('send_mail', ${JSON.stringify(mail)}::json)`,
  )
}

/** The queue would keep a job that has used up its attempts, with its address and text, for ever. */
export async function deleteUndeliverableMail({ database }: Dependencies): Promise<void> {
  await database.execute(sql`
    select graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where task_identifier = 'send_mail' and attempts >= max_attempts and locked_at is null
    ))
  `)
}
