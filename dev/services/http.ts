import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import type { AddressInfo } from 'node:net'

export interface RunningService {
  url: string
  stop(): Promise<void>
}

/** Port 0 picks a free one. */
export async function listenOnLoopback(
  listener: RequestListener,
  port: number,
): Promise<RunningService> {
  const server = createServer(listener).listen(port, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections()
    },
  }
}

export async function findFreePort(): Promise<number> {
  const service = await listenOnLoopback(() => undefined, 0)
  await service.stop()
  return Number(new URL(service.url).port)
}
