import { once } from 'node:events'
import express from 'express'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'
import { html } from '../../domain/html'
import { findFreePort, listenOnLoopback, type RunningService } from './http'

export interface Message {
  to: string
  subject: string
  text: string
  html: string
}

function renderInbox(messages: Message[]): string {
  return html`<!doctype html><meta charset="utf-8"><title>Lintel mailbox</title>
    <body style="font-family:sans-serif;max-width:680px;margin:24px auto"><h1>Mailbox</h1>
    ${messages.length === 0 && html`<p>No mail yet. Reload after asking for a code.</p>`}
    ${messages.map(
      (message, index) => html`<details ${index === 0 && 'open'} style="margin:12px 0">
        <summary><b>${message.subject}</b> to ${message.to}</summary>
        <iframe sandbox="allow-popups allow-popups-to-escape-sandbox" srcdoc="<base target=_blank>${message.html}" style="width:100%;height:520px;border:0"></iframe>
      </details>`,
    )}`.toString()
}

/** An SMTP listener. `url` shows what it received, newest first, and `url/messages` lists it. */
export async function startMailbox(
  port: number,
  onMessage?: (message: Message) => void,
): Promise<RunningService & { smtpUrl: string }> {
  const messages: Message[] = []
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, session, callback) {
      const mail = await simpleParser(stream)
      const message = {
        to: session.envelope.rcptTo[0]?.address ?? '',
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        html: mail.html || '',
      }
      messages.unshift(message)
      onMessage?.(message)
      callback()
    },
  })
  const smtpPort = await findFreePort()
  await once(smtpServer.listen(smtpPort, '127.0.0.1'), 'listening')

  const app = express()
    .get('/', (_request, response) => response.send(renderInbox(messages)))
    .get('/messages', (_request, response) => response.json(messages))
  const page = await listenOnLoopback(app, port)
  return {
    url: page.url,
    smtpUrl: `smtp://127.0.0.1:${smtpPort}`,
    async stop() {
      smtpServer.close()
      await page.stop()
    },
  }
}
