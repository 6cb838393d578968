import type { Configuration } from '@/configuration'
import type { Database } from '@/database/connection'
import type { ReceiptExtractor } from '@/extraction/extractor'
import type { Mailer } from '@/mail/mailer'
import type { FileStorage } from '@/storage/fileStorage'

export interface Clock {
  now(): Date
}

/** Everything that routes and jobs need from outside the process. */
export interface Dependencies {
  configuration: Configuration
  database: Database
  mailer: Mailer
  storage: FileStorage
  extractor: ReceiptExtractor
  clock: Clock
}

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies
  }
}
