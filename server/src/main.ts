import closeWithGrace from 'close-with-grace'
import { buildApp } from '@/app'
import { readConfiguration } from '@/configuration'
import { connectDatabase } from '@/database/connection'
import type { Dependencies } from '@/dependencies'
import { createWorkerPoolExtractor } from '@/extraction/workerPool'
import { startJobRunner } from '@/jobs/runner'
import { createMailer } from '@/mail/mailer'
import { createFileStorage } from '@/storage/fileStorage'

const SHUTDOWN_TIMEOUT_MS = 20_000

const configuration = readConfiguration(process.env)
const dependencies: Dependencies = {
  configuration,
  database: await connectDatabase(configuration.DATABASE_URL),
  mailer: createMailer(configuration),
  storage: await createFileStorage(configuration.STORAGE_DIRECTORY),
  extractor: createWorkerPoolExtractor({ workerCount: configuration.EXTRACTION_WORKER_COUNT }),
  clock: { now: () => new Date() },
}

const app = await buildApp(dependencies)
const jobRunner = await startJobRunner(dependencies, app.log)

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
  if (err) app.log.error({ err }, 'Shutting down after an unhandled error')
  else app.log.info({ signal }, 'Shutting down')
  await Promise.all([app.close(), jobRunner.stop()])
  await dependencies.extractor.close()
  await dependencies.database.$client.end()
})

await app.listen({ host: configuration.HOST, port: configuration.PORT })
