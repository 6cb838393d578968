import { queryServerDatabase } from './support/backend'
import { expect, test } from './support/fixtures'
import { createReview, NOTES, submitComment } from './support/reviews'
import { checkScreen } from './support/screens'

const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n')

test('shows Greek, Chinese, Arabic and HTML-like notes as typed', async ({ browser, page }) => {
  await page.goto((await createReview(browser)).url)
  await expect(page.locator('.note')).toHaveText(Object.values(NOTES))
  await expect(page.getByText(NOTES.Floor)).toHaveCSS('direction', 'rtl')
  await checkScreen(page, 'review-page')
})

test('fits a 320 pt phone with a long unbroken comment', async ({ browser, page }) => {
  await page.setViewportSize({ width: 320, height: 640 })
  await page.goto((await createReview(browser)).url)
  await submitComment(page, '1.1 Door', 'W'.repeat(300))
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320)
})

test('opens a photo at full size, rotated and with its ring', async ({ browser, page }) => {
  await page.goto((await createReview(browser)).url)
  await page.getByRole('link', { name: /Sofa, photo 1/ }).click()
  const image = page.getByRole('img', { name: '1.5 Sofa', exact: true })
  await expect(image).toHaveJSProperty('naturalWidth', 1600)
  expect(await image.boundingBox()).toMatchObject({
    width: expect.closeTo(390, 0),
    height: expect.closeTo(520, 0),
  })
  await expect(page.getByRole('img', { name: 'Ring around the defect' })).toBeVisible()
  await checkScreen(page, 'review-page-photo')
})

test('recognises the PDF that it offers', async ({ browser, page }) => {
  const { owner, id, url } = await createReview(browser)
  await owner.call('POST', `/inspections/${id}/pdf`, await owner.upload(PDF_BYTES))
  await page.goto(url)
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('link', { name: 'Get PDF' }).click(),
  ])
  await page.getByLabel('PDF file').setInputFiles(await download.path())
  await page.getByRole('button', { name: 'Check this PDF' }).click()
  await expect(page.getByRole('heading', { name: 'This is the PDF on record' })).toBeVisible()
  await checkScreen(page, 'review-page-pdf-check')
})

test('leads back to the read-only report when the review ends during a comment', async ({
  browser,
  page,
}) => {
  const { url, link } = await createReview(browser)
  await page.goto(url)
  await page.getByLabel('Comment on 1.5 Sofa', { exact: true }).click()
  await page.getByLabel('Your comment on 1.5 Sofa').fill('The seam was already loose.')
  await queryServerDatabase('update review_links set expires_at = created_at where id = $1', [
    link.id,
  ])
  await page.getByRole('button', { name: 'Send comment' }).click()
  await expect(page.getByRole('heading', { name: 'The review has ended' })).toBeVisible()
  await checkScreen(page, 'review-page-ended')
  await page.getByRole('link', { name: 'Back to the report' }).click()
  await expect(page.getByText('Read-only')).toBeVisible()
  await checkScreen(page, 'review-page-read-only')
})

test('explains an unknown link', async ({ page }) => {
  await page.goto(`${process.env.E2E_API_URL}/review/unknown`)
  await expect(page.getByRole('heading', { name: 'This link does not work' })).toBeVisible()
  await checkScreen(page, 'review-page-unknown')
})

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false })

  test('takes a comment', async ({ browser, page }) => {
    await page.goto((await createReview(browser)).url)
    await submitComment(page, 'the whole report', 'The gas reading is missing.')
    await expect(page.getByRole('listitem')).toContainText('Sam Okafor')
  })
})
