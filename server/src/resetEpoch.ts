import { sql } from 'drizzle-orm'
import { readDatabaseUrl } from '@/configuration'
import { connectDatabase } from '@/database/connection'
import { databaseEpoch } from '@/modules/sync/tables'

// After a restore, phones hold cursors for versions that the database no longer has.
const database = await connectDatabase(readDatabaseUrl(process.env))
await database.update(databaseEpoch).set({ epoch: sql`gen_random_uuid()` })
await database.$client.end()
console.log('Replaced the database epoch. Every phone will pull all of its records again.')
