import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { findFreePort } from '../../dev/services/http'

/** A loopback proxy to the PostgreSQL server of `databaseUrl`. `url` reaches it through the proxy. */
export async function createDatabaseProxy(databaseUrl, onResponseData = (_chunk) => undefined) {
  const target = new URL(databaseUrl)
  const port = await findFreePort()
  const sockets = new Set()
  const server = createServer((socket) => {
    sockets.add(socket)
    const upstream = connect(Number(target.port || 5432), target.hostname).on(
      'data',
      onResponseData,
    )
    pipeline(socket, upstream, socket, () => sockets.delete(socket))
  })
  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    start: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    /** Cuts every connection and refuses new ones, as a stopped database does. */
    async stop() {
      const closing = once(server.close(), 'close')
      for (const socket of sockets) socket.destroy()
      await closing
    },
  }
}
