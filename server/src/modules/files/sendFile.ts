import { open } from 'node:fs/promises'
import type { FastifyReply } from 'fastify'
import Type from 'typebox'

export const BinaryResponse = {
  description: 'The content of the file',
  content: { 'application/octet-stream': { schema: Type.Unsafe<unknown>({ type: 'string' }) } },
}

export async function sendFile(
  reply: FastifyReply,
  path: string,
  mime: string,
  cacheControl = 'private, no-cache',
): Promise<void> {
  const handle = await open(path)
  const { size } = await handle.stat()
  await reply
    .type(mime)
    .header('content-length', size)
    .header('cache-control', cacheControl)
    .send(handle.createReadStream())
}
