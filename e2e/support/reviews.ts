import { randomUUID } from 'node:crypto'
import { buildTemplateContent } from '@domain/inspections/drafts'
import { drawRoom } from '../../dev/drawings/room'
import { createUser } from './backend'

export const NOTES = {
  Door: 'Γρατσουνιά στην πόρτα',
  Walls: '墙上有两个钉孔。',
  Floor: 'خدش صغير قرب الباب',
  Ceiling: '<img src=x onerror=alert(1)> & <b>bold</b>',
  Sofa: 'Tear of about 8 cm on the left seat cushion.',
}

async function renderPhoto(browser) {
  const page = await browser.newPage({ viewport: { width: 1600, height: 1200 } })
  await page.setContent(`<body style="margin:0">${drawRoom(0)}`)
  const bytes = await page.screenshot({ type: 'jpeg' })
  await page.close()
  return bytes
}

/** A final report with the entries of `NOTES`. The sofa, 1.5, has a rotated photo with a ring. */
export async function createFinalReport(browser) {
  const owner = await createUser()
  const property = await owner.call('POST', '/properties', { name: 'Flat 3B' })
  const { rooms, entries } = buildTemplateContent(
    [{ name: 'Living room', elements: Object.keys(NOTES) }],
    randomUUID,
  )
  const sofa = entries.at(-1)
  const { storage_key, sha256 } = await owner.upload(await renderPhoto(browser))
  const photo = {
    id: randomUUID(),
    parent_id: sofa.id,
    storage_key,
    sha256,
    width: 1600,
    height: 1200,
    source: 'camera',
    added_at: new Date().toISOString(),
  }
  const { id } = await owner.call('POST', `/properties/${property.id}/inspections`, {
    template: 'move_out',
    title: 'Move-out report',
    attendees: [{ name: 'Sam Okafor', role: 'tenant' }],
    rooms,
    entries: entries.map((entry) => ({
      ...entry,
      note: NOTES[entry.element],
      condition: entry === sofa ? 'damaged' : 'fair',
    })),
    photos: [{ ...photo, rotation: 90, ring: { x: 0.4, y: 0.6, radius: 0.15 } }],
  })
  const snapshot = JSON.stringify(await owner.call('GET', `/inspections/${id}`))
  await owner.call('POST', `/inspections/${id}/finalise`, { signed_name: 'Robin Hale', snapshot })
  return { owner, property, id, sofa, screenPath: `/inspections/${id}/review-link` }
}

/** `createFinalReport`, with a link for the share sheet at `url`. */
export async function createReview(browser) {
  const report = await createFinalReport(browser)
  const link = await report.owner.call('POST', `/inspections/${report.id}/review-links`, {
    recipient_name: 'Sam Okafor',
  })
  return { ...report, link, url: process.env.E2E_API_URL + link.path }
}

export async function submitComment(page, subject, text) {
  await page.getByLabel(`Comment on ${subject}`, { exact: true }).click()
  await page.getByLabel(`Your comment on ${subject}`).fill(text)
  await page.getByRole('button', { name: 'Send comment' }).click()
  await page.getByRole('listitem').filter({ hasText: text }).waitFor()
}
