import nodemailer from 'nodemailer'
import type { Configuration } from '@/configuration'

export interface Mail {
  to: string
  subject: string
  html: string
  text: string
  headers?: Record<string, string>
}

export interface Mailer {
  send(mail: Mail): Promise<void>
}

export function createMailer(configuration: Configuration): Mailer {
  const url = new URL(configuration.SMTP_URL)
  // With an smtp:// URL, production refuses a server that does not offer STARTTLS.
  if (configuration.NODE_ENV === 'production') {
    url.searchParams.set('requireTLS', 'true')
    url.searchParams.delete('ignoreTLS')
    url.searchParams.delete('opportunisticTLS')
  }
  const transport = nodemailer.createTransport(url.href)
  const from =
    configuration.MAIL_FROM ?? `Lintel <no-reply@${new URL(configuration.PUBLIC_URL).hostname}>`

  return {
    async send({ to, ...content }) {
      await transport.sendMail({ ...content, from, to: { name: '', address: to } })
    },
  }
}
