import { randomUUID } from 'node:crypto'
import { expect, test } from 'vitest'
import { createMember, createUser, pullAll, selectRecords } from '../support/clients'
import { createOwnedDraft } from '../support/inspections'
import { createLink, createReview, createVisitor } from '../support/reviews'
import { listMails } from '../support/sharing'
import { DAY_MS, MINUTE_MS, setUpTestServer } from '../support/testServer'

const server = setUpTestServer()

async function createMailedReview() {
  const review = await createReview(server)
  const email = `${randomUUID()}@lintel.example`
  const fields = { recipient_email: email, message: '<b>Hello</b>' }
  const link = (await createLink(review.owner, review.id, fields)).body
  const listRecipientMails = () => listMails(server, { user: { email } })
  const [mail] = await listRecipientMails()
  const visitor = createVisitor(server, /\/review\/[\w-]{43}/.exec(mail.text)[0])
  return { ...review, link, mail, visitor, listRecipientMails }
}

function sendReply(client, link, fields = {}) {
  return client.post(`/review-links/${link.id}/replies`, { body: 'Noted, thanks', ...fields })
}

test('keeps a link open for 7 days by default', async () => {
  const { link } = await createReview(server)
  expect(link.expires_at).toBe('2026-06-22T12:00:00.000Z')
})

test('keeps a link open for the chosen number of days', async () => {
  const { owner, id } = await createReview(server)
  const { body } = await createLink(owner, id, { day_count: 14 })
  expect(body.expires_at).toBe('2026-06-29T12:00:00.000Z')
})

test('returns the existing link for a repeated create', async () => {
  const { owner, id, link } = await createReview(server)
  expect((await createLink(owner, id, { id: link.id })).body).toEqual(link)
})

test('refuses a link to a draft', async () => {
  const { owner, id } = await createOwnedDraft(server)
  expect((await createLink(owner, id)).body.code).toBe('inspection_draft')
})

test('mails a link that opens the report', async () => {
  const { visitor } = await createMailedReview()
  expect((await visitor.get()).body).toContain('Torn cushion')
})

test("keeps the sender's message as text in the mail", async () => {
  const { mail } = await createMailedReview()
  expect(mail.html).toContain('&#60;b&#62;Hello')
})

test('does not show a mailed link to its sender', async () => {
  const { link } = await createMailedReview()
  expect(link.path).toBeNull()
})

test('refuses to mail for an unverified sender', async () => {
  const { owner, id } = await createReview(server)
  await server.query('update users set email_verified_at = null where id = $1', [owner.user.id])
  const { body } = await createLink(owner, id, { recipient_email: 'sam@lintel.example' })
  expect(body.code).toBe('email_not_verified')
})

test('shows a viewer the status of a link and never its token', async () => {
  const { property, id, link } = await createReview(server)
  const viewer = await createMember(server, property.id, 'viewer')
  const pull = await pullAll(viewer)
  const list = await viewer.get(`/inspections/${id}/review-links`)
  expect(selectRecords(pull, 'review_links')).toEqual([{ ...link, path: null }])
  expect(JSON.stringify([pull, list.body])).not.toContain(link.path.split('/').at(-1))
})

test('refuses every review write from a viewer', async () => {
  const { property, id, link } = await createReview(server)
  const viewer = await createMember(server, property.id, 'viewer')
  const responses = [
    await createLink(viewer, id, { id: link.id }),
    await viewer.post(`/review-links/${link.id}/revoke`),
    await sendReply(viewer, link),
  ]
  expect(responses.map(({ status }) => status)).toEqual([403, 403, 403])
})

test.each(['', '/pdf', '/files/KEY', '/files/KEY/thumbnail', '/photos/ID'])(
  'serves nothing at "%s" of a revoked link',
  async (suffix) => {
    const { owner, link, photo, visitor } = await createReview(server)
    await owner.post(`/review-links/${link.id}/revoke`)
    const path = suffix.replace('KEY', photo.storage_key).replace('ID', photo.id)
    expect((await visitor.get(path)).body).toContain('This link does not work')
  },
)

test('revokes links when the property is handed over', async () => {
  const { owner, property, visitor } = await createReview(server)
  const buyer = await createUser(server)
  const request = { to_email: buyer.user.email, scope: 'all' }
  const handover = (await owner.post(`/properties/${property.id}/handover`, request)).body
  await buyer.post(`/handovers/${handover.id}/accept`)
  expect((await visitor.get()).status).toBe(404)
})

test('syncs a comment and its reply in order', async () => {
  const { owner, link, sofa, visitor } = await createReview(server)
  await visitor.submit('/comments', { entry_id: sofa.id, body: 'It was torn already' })
  await sendReply(owner, link, { entry_id: sofa.id })
  expect(selectRecords(await pullAll(owner), 'review_comments')).toMatchObject([
    { author_name: 'Sam Okafor', is_reply: false, entry_label: '2.2 Sofa, Living room' },
    { author_name: 'Robin Hale', is_reply: true, body: 'Noted, thanks' },
  ])
})

test('shows a reply on the page after the link has closed', async () => {
  const { owner, link, visitor } = await createReview(server)
  server.clock.advance(8 * DAY_MS)
  await sendReply(owner, link)
  expect((await visitor.get()).body).toContain('Noted, thanks')
})

test('refuses a reply on a revoked link', async () => {
  const { owner, link } = await createReview(server)
  await owner.post(`/review-links/${link.id}/revoke`)
  expect((await sendReply(owner, link)).body.code).toBe('review_closed')
})

test('mails a reply to the recipient', async () => {
  const { owner, link, listRecipientMails } = await createMailedReview()
  await sendReply(owner, link)
  expect((await listRecipientMails()).at(-1).text).toContain('Noted, thanks')
})

test('mails the sender once for each run of comments', async () => {
  const { owner, visitor } = await createReview(server)
  await visitor.submit('/comments', { body: 'First' })
  await visitor.submit('/comments', { body: 'Second' })
  server.clock.advance(31 * MINUTE_MS)
  await visitor.submit('/comments', { body: 'Third' })
  const mails = (await listMails(server, owner)).filter((mail) => /commented/.test(mail.subject))
  expect(mails.map((mail) => /First|Second|Third/.exec(mail.text)[0])).toEqual(['First', 'Third'])
})

test('mails the sender an acknowledgement', async () => {
  const { owner, visitor } = await createReview(server)
  await visitor.submit('/acknowledgement', { name: 'Samuel Okafor' })
  expect((await listMails(server, owner)).map((mail) => mail.subject)).toContain(
    'Samuel Okafor acknowledged “Move-in report” for Alder House',
  )
})

test('does not mail a sender who has left the property', async () => {
  const { owner, property, id } = await createReview(server)
  const editor = await createMember(server, property.id, 'editor')
  const { path } = (await createLink(editor, id)).body
  await owner.delete(`/properties/${property.id}/members/${editor.membershipId}`)
  await createVisitor(server, path).submit('/comments', { body: 'Private remark' })
  const texts = (await listMails(server, editor)).map((mail) => mail.text)
  expect(texts.join()).not.toContain('Private remark')
})

test.each([
  ['viewer', 'editor', expect.stringContaining('/review/')],
  ['editor', 'viewer', null],
])('pulls the path again when a member changes from %s to %s', async (role, newRole, path) => {
  const { owner, property } = await createReview(server)
  const member = await createMember(server, property.id, role)
  const { cursors } = await pullAll(member)
  await owner.patch(`/properties/${property.id}/members/${member.membershipId}`, { role: newRole })
  expect(selectRecords(await pullAll(member, cursors), 'review_links')).toMatchObject([{ path }])
})

test.each([
  ['review_links', 'sender_name'],
  ['review_comments', 'author_name'],
])('pulls %s again when its %s changes', async (table, field) => {
  const { owner, link } = await createReview(server)
  await owner.post(`/review-links/${link.id}/replies`, { body: 'Noted' })
  const { cursors } = await pullAll(owner)
  await owner.patch('/me', { display_name: 'Robin Reed' })
  expect(selectRecords(await pullAll(owner, cursors), table)).toMatchObject([
    { [field]: 'Robin Reed' },
  ])
})
