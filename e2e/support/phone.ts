import { expect } from '@playwright/test'
import { checkScreen } from './screens'

/** One device: a browser context of its own, with the preview's stand-ins. */
export function createPhone(page) {
  const apiPattern = `${process.env.E2E_API_URL}/**`
  const findControl = (name, roles) => {
    const options = { name, exact: typeof name === 'string' }
    return roles
      .map((role) => page.getByRole(role, options))
      .reduce((all, locator) => all.or(locator))
  }

  const phone = {
    page,
    /** Also restarts the app, since only stored data survives it. */
    open: (path = '/') => page.goto(process.env.E2E_PREVIEW_URL + path),
    getControl: (name) =>
      findControl(name, ['button', 'tab', 'checkbox', 'radio', 'switch', 'link']),
    getField: (label) => findControl(label, ['textbox', 'searchbox']),
    getText: (text) =>
      page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true }),
    /** `name` is a control's whole accessible name, or a RegExp. */
    tap: (name) => phone.getControl(name).click(),
    fill: (label, value) => phone.getField(label).fill(value),
    expectText: (text) => expect(phone.getText(text).first()).toBeVisible(),
    checkScreen: (name) => checkScreen(page, name),

    setDeviceState: (changes) => page.evaluate((state) => window.device.setState(state), changes),
    getDeviceState: () => page.evaluate(() => window.device.getState()),
    async setAirplaneMode(isAirplaneMode) {
      if (isAirplaneMode) await page.route(apiPattern, (route) => route.abort())
      else await page.unroute(apiPattern)
      await phone.setDeviceState({ isAirplaneMode })
    },
    /** Returning to the foreground starts a sync. */
    synchronise: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    async chooseDate(label, date) {
      await phone.tap(new RegExp(`^${label}:`))
      await page.getByLabel('Date picker').fill(date)
      await phone.tap('Done')
    },
    /** Taps the control that opens a picker. `files` are paths or `{ name, mimeType, buffer }`. */
    async pickFiles(controlName, files) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        phone.tap(controlName),
      ])
      await chooser.setFiles(files)
    },
    setCameraImages: (jpegBuffers) =>
      page.evaluate(
        (images) => Object.assign(window.device, { cameraImages: images }).cameraImages.length,
        jpegBuffers.map((buffer) => `data:image/jpeg;base64,${buffer.toString('base64')}`),
      ),
    /** Waits for the share sheet, closes it, and resolves to `{ fileName, bytes }` or `{ text }`. */
    async readShareSheet() {
      const sheet = page.getByRole('dialog', { name: 'Share sheet' })
      await sheet.waitFor({ timeout: 120_000 })
      const { uri, ...share } = await page.evaluate(() => window.device.shares.at(-1))
      const [download] = uri
        ? await Promise.all([page.waitForEvent('download'), phone.tap('Save file')])
        : []
      const bytes = download && Buffer.concat(await (await download.createReadStream()).toArray())
      await sheet.getByRole('button', { name: 'Close' }).click()
      return { ...share, bytes }
    },
  }
  return phone
}
