import { writeFile } from 'node:fs/promises'
import Fastify from 'fastify'
import { registerRoutes } from '@/modules/routes'
import { openApiPlugin } from '@/plugins/openApi'

// Route schemas are static, so describing them needs no database, mailer or storage.
const app = Fastify()
await app.register(openApiPlugin)
await registerRoutes(app)
await app.ready()
await writeFile('openapi.json', `${JSON.stringify(app.swagger(), null, 2)}\n`)
