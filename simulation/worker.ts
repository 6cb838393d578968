import pg from 'pg'
import { runSeed } from './simulation'

const [apiUrl, databaseUrl] = process.argv.slice(2)
const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 })

process.on('message', async (seed) => {
  const { error, ...result } = await runSeed(seed, apiUrl, pool)
  process.send({ ...result, failure: error?.stack })
})
process.on('disconnect', () => pool.end())
