import { createServerDraft, getRating, takePhotos } from './support/drafts'
import { expect, test } from './support/fixtures'
import { confirmFinalise, drawPhoto, signReport } from './support/reports'

const CHECKS = [
  {
    kind: 'meter',
    name: 'Electricity',
    meter_type: 'electricity',
    unit: 'kWh',
    reading: '18240',
    location: 'Hall cupboard',
  },
  { kind: 'key', name: 'Front door', issued_count: 3 },
  { kind: 'alarm', name: 'Smoke alarm', location: 'Hall ceiling', test_result: 'working' },
]

async function createMoveIn(options) {
  const moveIn = await createServerDraft({
    checks: CHECKS,
    editEntry: ({ element }) => ({
      condition: 'good',
      note: element === 'Sofa' ? 'As new, with two cushions.' : null,
    }),
    ...options,
  })
  await moveIn.finalise()
  return moveIn
}

async function startMoveOut(openPhone) {
  const moveIn = await createMoveIn()
  const phone = await openPhone(moveIn.owner, moveIn.startPath)
  await phone.tap('Start inspection')
  return phone
}

test('shows the earlier rating, note and photo with no signal', async ({ openPhone }) => {
  const moveIn = await createMoveIn({ photos: [await drawPhoto(0)] })
  const phone = await openPhone(moveIn.owner, moveIn.startPath)
  await phone.expectText('The earlier photo is on this phone, ready for no signal.')
  await phone.checkScreen('inspections-start-comparison')
  await phone.setAirplaneMode(true)
  await phone.tap('Start inspection')
  await phone.tap('Continue')
  await phone.expectText('Move-in: Good')
  await phone.expectText('As new, with two cushions.')
  await phone.checkScreen('inspections-room-comparison')
  await phone.tap('Photo 1 of Sofa, earlier')
  const image = phone.page.getByRole('dialog').locator('img')
  await expect.poll(() => image.evaluate((element) => element.naturalWidth)).toBe(1600)
})

test('shows the usage since the earlier meter reading', async ({ openPhone }) => {
  const phone = await startMoveOut(openPhone)
  await phone.tap(/^Meters/)
  await phone.fill('Reading', '20115')
  await phone.expectText('Move-in: 18240 · 1875 used since then')
  await phone.checkScreen('inspections-meters')
})

test('counts the keys that were not returned', async ({ openPhone }) => {
  const phone = await startMoveOut(openPhone)
  await phone.tap(/^Keys/)
  await phone.tap('Increase Returned')
  await phone.expectText('2 not returned')
  await phone.checkScreen('inspections-keys')
})

test('counts a tested alarm on the overview', async ({ openPhone }) => {
  const phone = await startMoveOut(openPhone)
  await phone.tap(/^Alarms/)
  await phone.tap('Working')
  await phone.checkScreen('inspections-alarms')
  await phone.tap('Done')
  await expect(phone.getControl(/^Alarms\s*1 of 1/)).toBeVisible()
})

test('signs a 150-entry move-out with 5 changes in at most 60 taps', async ({ openPhone }) => {
  const rooms = Array.from({ length: 12 }, (_, roomIndex) => ({
    name: `Room ${roomIndex + 1}`,
    elements: [
      'Walls',
      ...Array.from({ length: 11 + (roomIndex % 2) }, (__, index) => `Fitting ${index + 1}`),
    ],
  }))
  const moveIn = await createMoveIn({ rooms })
  const phone = await openPhone(moveIn.owner, moveIn.tabPath)
  const { page } = phone
  await phone.expectText('Move-in report')
  await page.evaluate(() => {
    window.tapCount = 0
    const countTap = ({ target }) =>
      target.closest('[aria-label="Take photo"]') || window.tapCount++
    document.addEventListener('pointerdown', countTap, true)
  })

  await phone.tap('New inspection')
  await phone.tap('Start inspection')
  await phone.tap('Continue')
  for (const [index, { name }] of rooms.entries()) {
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible()
    if (index < 5) {
      await getRating(phone, 'Walls', 'Damaged').click()
      await phone.getField('Note on Walls').click()
      await page.keyboard.type('Deep gouge by the door.')
      await takePhotos(phone, 'Walls', 1)
      await phone.tap('Tenant')
    }
    if (index === 0) await phone.checkScreen('inspections-room-change')
    await phone.tap('Rest unchanged')
    await expect(phone.getControl('Undo')).toBeVisible()
    await phone.tap(index < rooms.length - 1 ? 'Next room' : 'Done')
  }
  await phone.expectText('150 of 150 checked')
  await phone.checkScreen('inspections-overview-comparison')
  await phone.tap('Review and sign')
  await signReport(phone)
  await confirmFinalise(phone)

  const tapCount = await page.evaluate(() => window.tapCount)
  expect(tapCount).toBeLessThanOrEqual(60)
  const path = `/properties/${moveIn.property.id}/inspections`
  const findMoveOut = async () =>
    (await moveIn.owner.call('GET', path)).data.find(({ id }) => id !== moveIn.id)
  await expect.poll(findMoveOut).toMatchObject({
    status: 'final',
    counts: { entry_count: 150, change_count: 5, photo_count: 5 },
  })
})
