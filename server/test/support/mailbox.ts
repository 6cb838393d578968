import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

/** A real SMTP listener on loopback. While `isDown` is set, it refuses connections. */
export async function startMailbox(serverOptions = {}) {
  const messages = []
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onConnect: (_session, callback) => callback(mailbox.isDown ? new Error('Down') : undefined),
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream))
      callback()
    },
    ...serverOptions,
  })
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve))
  const mailbox = {
    url: `smtp://127.0.0.1:${server.server.address().port}`,
    isDown: false,
    listMessages: (address) => messages.filter((message) => message.to.text === address),
    close: () => new Promise((resolve) => server.close(resolve)),
  }
  return mailbox
}
