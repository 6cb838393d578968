import { test as baseTest, expect } from '@playwright/test'
import { createPhone } from './phone'

export { expect }

export const test = baseTest.extend({
  /** `openPhone(user, path, options)` opens a new device, signed in when `user` is given. `now` sets its clock. */
  openPhone: async ({ browser }, provide) => {
    const contexts = []
    const crashes = []
    await provide(async (user, path = '/', { now, ...contextOptions } = {}) => {
      const localStorage = user
        ? [{ name: 'secure.session', value: JSON.stringify(user.session) }]
        : []
      const origins = [{ origin: process.env.E2E_PREVIEW_URL, localStorage }]
      const context = await browser.newContext({
        storageState: { cookies: [], origins },
        ...contextOptions,
      })
      contexts.push(context)
      if (now) await context.clock.setSystemTime(now)
      const phone = createPhone(await context.newPage())
      phone.page.on('pageerror', (error) => crashes.push(error.stack ?? error.message))
      await phone.open(path)
      return phone
    })
    await Promise.all(contexts.map((context) => context.close()))
    expect(crashes).toEqual([])
  },
})
