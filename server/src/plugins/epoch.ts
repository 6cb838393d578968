import fastifyPlugin from 'fastify-plugin'
import { getSingleRow } from '@/database/queries'
import { ApiError } from '@/http/apiError'
import { databaseEpoch } from '@/modules/sync/tables'

const EPOCH_HEADER = 'lintel-epoch'

/** Refuses a write from a phone that has not pulled since the database was restored. */
export const epochPlugin = fastifyPlugin(async (app) => {
  // The epoch changes only while every instance is stopped, so a match needs no query.
  let knownEpoch: string | undefined

  app.addHook('onRequest', async (request) => {
    const epoch = request.headers[EPOCH_HEADER]
    if (!epoch || epoch === knownEpoch) return
    knownEpoch = getSingleRow(await app.dependencies.database.select().from(databaseEpoch)).epoch
    if (epoch === knownEpoch) return
    throw new ApiError(409, 'epoch_changed', `${EPOCH_HEADER} is not the database's; pull first`)
  })
})
