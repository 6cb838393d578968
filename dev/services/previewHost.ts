import { join } from 'node:path'
import cors from 'cors'
import express from 'express'
import { createChromiumPrinter } from './chromium'
import { listenOnLoopback, type RunningService } from './http'
import { PREVIEW_DIRECTORY, PROJECT_DIRECTORY } from './paths'

export const PREVIEW_BUILD_DIRECTORY = join(PREVIEW_DIRECTORY, 'dist')

/** Serves what the preview's stand-ins need from outside the browser, and the exported preview. */
export async function startPreviewHost(port: number, apiUrl: string): Promise<RunningService> {
  const printer = createChromiumPrinter()
  const app = express()
    .use(cors({ origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ }))
    .use('/preview/sql', express.static(join(PROJECT_DIRECTORY, 'node_modules/sql.js/dist')))
    .get('/preview/configuration', (_request, response) => response.json({ apiUrl }))
    .post('/preview/print', express.json({ limit: '50mb' }), async ({ body }, response) => {
      response.type('pdf').send(await printer.print(body.html, body.layout))
    })
    .use(express.static(PREVIEW_BUILD_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: PREVIEW_BUILD_DIRECTORY }))

  const service = await listenOnLoopback(app, port)
  return {
    url: service.url,
    stop: async () => void (await Promise.all([service.stop(), printer.close()])),
  }
}
