import { randomUUID } from 'node:crypto'
import { unzipSync } from 'fflate'
import { addMember, createUser, queryServerDatabase } from './support/backend'
import { expect, test } from './support/fixtures'
import { confirmFinalise, createMoveIn, finaliseByApi, signReport } from './support/reports'

const PULL_PATTERN = '**/sync/pull'

/** Other tests share the server, so the phone is given an older epoch instead of the server a new one. */
async function openRestoredPhone(openPhone) {
  const draft = await createMoveIn()
  const { user, property } = draft
  const { content_hash } = await finaliseByApi(draft)
  await user.call('POST', `/properties/${property.id}/items`, { name: 'Combi boiler' })
  const phone = await openPhone(user, '/sync')
  await phone.expectText('Everything is up to date')
  await phone.page.route(
    PULL_PATTERN,
    async (route) => {
      const response = await route.fetch()
      await queryServerDatabase('delete from scopes where id = $1', [property.id])
      await route.fulfill({ response, json: { ...(await response.json()), epoch: randomUUID() } })
    },
    { times: 1 },
  )
  await phone.tap('Sync now')
  await phone.expectText('The server was restored')
  return { ...draft, phone, content_hash }
}

test('uploads a signed report that a restored server lacks', async ({ openPhone }) => {
  const { phone, user, path, content_hash } = await openRestoredPhone(openPhone)
  await phone.checkScreen('sync-recovery')
  await phone.tap('Upload to the server')
  await phone.expectText('Everything is up to date')
  expect(await user.call('GET', path)).toMatchObject({ status: 'final', content_hash })
})

test('exports what a restored server lacks before it is discarded', async ({ openPhone }) => {
  const { phone } = await openRestoredPhone(openPhone)
  await phone.tap('Export')
  const names = Object.keys(unzipSync((await phone.readShareSheet()).bytes))
  expect(names).toContainEqual(expect.stringMatching(/^signed-report/))
  await phone.tap('Discard')
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click()
  await phone.expectText('Everything is up to date')
})

test('keeps a signed report that was refused, and sends it when access returns', async ({
  openPhone,
}) => {
  const { user, property, path } = await createMoveIn()
  const editor = await createUser()
  const setRole = (role) =>
    queryServerDatabase('update memberships set role = $1 where user_id = $2', [role, editor.id])
  await addMember(property.id, editor, 'editor')
  const phone = await openPhone(editor, `${path}/finalise`)
  await phone.tap(/Preview PDF/)
  await phone.getControl('Share PDF').waitFor()
  await phone.tap('Back')
  await phone.setAirplaneMode(true)
  await signReport(phone)
  await confirmFinalise(phone)
  await setRole('viewer')
  await phone.setAirplaneMode(false)
  await phone.open('/sync')
  await phone.expectText('The signed report and its photos are safe on this phone.')
  await phone.checkScreen('sync-refused-report')

  await setRole('editor')
  await phone.getControl('Apply again').first().click()
  await expect.poll(async () => (await user.call('GET', path)).status).toBe('final')
})
