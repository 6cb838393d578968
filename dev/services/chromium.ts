import { chromium, type Browser } from '@playwright/test'
import which from 'which'
import type { PageLayout } from '@/platform/types'

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

export function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH')
  return path
}

interface ChromiumPrinter {
  print(html: string, layout: PageLayout): Promise<Buffer>
  close(): Promise<void>
}

/** Prints as the phone does: no scripts and no network. Chromium starts on first use. */
export function createChromiumPrinter(): ChromiumPrinter {
  let browser: Promise<Browser> | undefined
  return {
    async print(html, { width, height }) {
      browser ??= chromium.launch({ executablePath: findChromium(), handleSIGINT: false })
      const page = await (await browser).newPage({ javaScriptEnabled: false, offline: true })
      try {
        await page.setContent(html)
        return await page.pdf({
          width: `${width / 72}in`,
          height: `${height / 72}in`,
          printBackground: true,
        })
      } finally {
        await page.close()
      }
    },
    close: async () => (await browser)?.close(),
  }
}
