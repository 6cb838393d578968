import { createEmail, waitForMail } from './support/backend'
import { expect, test } from './support/fixtures'
import { createFinalReport, createReview, submitComment } from './support/reviews'

test('emails a report, and shows that the tenant opened and acknowledged it', async ({
  browser,
  page,
  openPhone,
}) => {
  const { owner, screenPath } = await createFinalReport(browser)
  const email = createEmail()
  const phone = await openPhone(owner, screenPath)
  await phone.expectText('Agree the report with the tenant')
  await phone.checkScreen('reviews-empty')
  await phone.tap('Send for review')
  await phone.fill('Their email address', email)
  await phone.checkScreen('reviews-form')
  await phone.tap('Send email')
  await phone.expectText('Not opened yet')
  await phone.checkScreen('reviews-sent')

  await page.goto(/http\S+\/review\/[\w-]+/.exec((await waitForMail(email)).text)[0])
  await expect(async () => {
    await phone.synchronise()
    await expect(phone.getText('Not opened yet')).toBeHidden({ timeout: 1000 })
  }).toPass()
  await page.getByRole('link', { name: 'Acknowledge' }).click()
  await page.getByLabel('Your full name').fill('Samuel Okafor')
  await page.getByRole('button', { name: 'Acknowledge' }).click()
  await waitForMail(owner.email, /Samuel Okafor acknowledged/)
  await phone.synchronise()
  await phone.expectText('Acknowledged by Samuel Okafor')
  await phone.checkScreen('reviews-acknowledged')
})

test('shares a link that was made offline once the signal returns', async ({
  browser,
  page,
  openPhone,
}) => {
  const { owner, screenPath } = await createFinalReport(browser)
  const phone = await openPhone(owner, screenPath)
  await phone.tap('Send for review')
  await phone.setAirplaneMode(true)
  await phone.tap('WhatsApp or other app')
  await phone.tap('Create link and share')
  await phone.expectText('Waiting to send')
  await phone.checkScreen('reviews-waiting')
  await phone.setAirplaneMode(false)

  await page.goto(/http\S+$/.exec((await phone.readShareSheet()).text)[0])
  await expect(page.getByRole('heading', { name: 'For Sam Okafor' })).toBeVisible()
  await expect(phone.getControl('Share link')).toBeVisible()
})

test('shows a comment beside its entry, and the reply on the page', async ({
  browser,
  page,
  openPhone,
}) => {
  const { owner, screenPath, url } = await createReview(browser)
  await page.goto(url)
  await submitComment(page, '1.5 Sofa', 'The seam was already loose when I moved in.')
  const phone = await openPhone(owner, screenPath)
  await phone.expectText('1.5 Sofa')
  await phone.tap('Reply')
  await phone.fill('Your reply', 'The move-in photo shows it intact.')
  await phone.checkScreen('reviews-reply')
  await phone.tap('Send reply')
  await phone.getControl('Reply').scrollIntoViewIfNeeded()
  await phone.checkScreen('reviews-comments')
  await expect(async () => {
    await page.reload()
    expect(await page.locator('.reply').textContent({ timeout: 1000 })).toContain('shows it intact')
  }).toPass()
})

test('leads from the list of reports to a comment on the final report', async ({
  browser,
  page,
  openPhone,
}) => {
  const { owner, property, url } = await createReview(browser)
  await page.goto(url)
  await submitComment(page, '1.5 Sofa', 'The seam was already loose.')
  const phone = await openPhone(owner, `/properties/${property.id}?tab=inspections`)
  await phone.expectText('1 comment')
  await phone.checkScreen('reviews-report-card')
  await phone.tap(/^Move-out report/)
  await phone.expectText('The seam was already loose.')
  await phone.checkScreen('reviews-final-report')
})

test('revokes a link', async ({ browser, page, openPhone }) => {
  const { owner, screenPath, url } = await createReview(browser)
  const phone = await openPhone(owner, screenPath)
  await phone.tap('Revoke')
  await phone.checkScreen('reviews-revoke')
  await phone.tap('Revoke link')
  await expect.poll(async () => (await page.goto(url)).status()).toBe(404)
  await phone.expectText('Revoked')
  await phone.checkScreen('reviews-revoked')
})
