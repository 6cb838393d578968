import { signUpDemoUser } from './seed/client'
import { LARGE_PORTFOLIO, seedLargePortfolio } from './seed/largePortfolio'
import { DEMO_PASSWORD, LARGE_PORTFOLIO_LOGIN } from './seed/logins'
import { readDatabaseUrl } from './services/database'

async function seedManagerAccount(): Promise<void> {
  const databaseUrl = readDatabaseUrl()
  const client = await signUpDemoUser(
    `http://localhost:${process.env.PORT ?? 3000}`,
    databaseUrl,
    LARGE_PORTFOLIO_LOGIN,
  )
  await seedLargePortfolio(client, databaseUrl, LARGE_PORTFOLIO)
  console.log(`Sign in as ${LARGE_PORTFOLIO_LOGIN.email} with the password "${DEMO_PASSWORD}".`)
}

seedManagerAccount().catch((error: Error) => {
  console.error(
    `${error.message}. This needs \`npm run dev\` running, and works once for each database.`,
  )
  process.exitCode = 1
})
