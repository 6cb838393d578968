import { join } from 'node:path'
import AxeBuilder from '@axe-core/playwright'
import { expect } from '@playwright/test'

// These rules concern a web page's structure or keyboard, which a phone screen does not have.
const WEB_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'meta-viewport',
  'bypass',
]

async function waitForPaint(page) {
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))
    // A lazy image on a covered screen would never load.
    for (const image of document.images) image.loading = 'eager'
    await Promise.allSettled([...document.images].map((image) => image.decode()))
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 }))
  })
}

async function expectAccessible(page, name) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa'])
    .disableRules(WEB_ONLY_RULES)
    .exclude('iframe')
    .setLegacyMode()
    .analyze()
  const summaries = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 160)} ${node.any[0]?.message ?? ''}`),
  )
  expect.soft(summaries, `Accessibility of ${name}`).toEqual([])
}

/** Checks accessibility. With SCREENSHOT_DIRECTORY, also saves both themes at both widths. */
export async function checkScreen(page, name) {
  await waitForPaint(page)
  await expectAccessible(page, name)
  if (!process.env.SCREENSHOT_DIRECTORY) return

  for (const [colorScheme, width] of [
    ['dark', 390],
    ['dark', 320],
    ['light', 320],
    ['light', 390],
  ]) {
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width, height: width === 320 ? 640 : 844 })
    await waitForPaint(page)
    await page.screenshot({
      path: join(process.env.SCREENSHOT_DIRECTORY, `${name}.${colorScheme}-${width}.png`),
    })
    if (colorScheme === 'dark' && width === 390) await expectAccessible(page, `${name} (dark)`)
  }
}
