import { fireEvent, screen } from '@testing-library/react-native'
import { buildReviewComment, buildReviewLink } from '@test/builders/reviews'
import { renderApp } from '@test/renderApp'
import { buildProperty, buildUser, openTestAccount } from '@test/testAccount'
import { createId } from '@/lib/ids'
import { createReply, createReviewLink, revokeReviewLink } from './mutations'
import { listEntryThreads, listLinks, listThreads, loadReviewAddendum } from './queries'

function buildReview(propertyFields) {
  const property = buildProperty(propertyFields)
  const inspection = {
    id: createId(),
    property_id: property.id,
    status: 'final',
    title: 'Move-out report',
    attendees: [],
  }
  const link = buildReviewLink(inspection)
  const comment = buildReviewComment(link, {
    entry_id: createId(),
    entry_label: '2.4 Sofa, Living room',
  })
  const records = {
    properties: [property],
    inspections: [inspection],
    review_links: [link],
    review_comments: [comment],
  }
  return { inspection, link, comment, records, path: `/inspections/${inspection.id}` }
}

async function openReviewWithUnsentReply() {
  const review = buildReview()
  const { account } = await openTestAccount(review.records)
  const [thread] = await listThreads(account.database, review.inspection.id)
  await createReply(account, thread, 'Robin Hale', 'Noted')
  return { ...review, account }
}

test('shows an unsent reply after the comment that it answers', async () => {
  const { account, comment } = await openReviewWithUnsentReply()
  expect(await listEntryThreads(account.database, comment.entry_id)).toMatchObject([
    {
      comments: [
        { id: comment.id, isUnsent: false },
        { body: 'Noted', isUnsent: true },
      ],
    },
  ])
})

test('leaves unsent links and replies out of the addendum', async () => {
  const { account, inspection, link, comment } = await openReviewWithUnsentReply()
  await createReviewLink(account, inspection, { recipient_name: 'Alex', day_count: 7 })
  expect(await loadReviewAddendum(account.database, inspection.id)).toMatchObject([
    { link, threads: [{ entryLabel: comment.entry_label, comments: [comment] }] },
  ])
})

test("keeps two recipients' comments on one entry apart", async () => {
  const { inspection, comment, records } = buildReview()
  const otherLink = buildReviewLink(inspection, { recipient_name: 'Alex' })
  records.review_links.push(otherLink)
  records.review_comments.push(buildReviewComment(otherLink, { entry_id: comment.entry_id }))
  const { account } = await openTestAccount(records)
  expect(await listEntryThreads(account.database, comment.entry_id)).toHaveLength(2)
})

test('marks a revocation that the server does not have yet', async () => {
  const { inspection, link, records } = buildReview()
  const { account } = await openTestAccount(records)
  await revokeReviewLink(account, link)
  expect(await listLinks(account.database, inspection.id)).toMatchObject([
    { isRevocationUnsent: true },
  ])
})

test('shows a viewer the comments and no controls', async () => {
  const { comment, records, path } = buildReview({ role: 'viewer', permissions: ['read'] })
  await renderApp(`${path}/review-link`, { records })
  expect(await screen.findByText(comment.body)).toBeVisible()
  expect(screen.queryByText(/^(Reply|Revoke|Share link|Send another link)$/)).toBeNull()
})

test('shows errors beside an empty name and address', async () => {
  const { records, path } = buildReview()
  await renderApp(`${path}/send-review`, { records })
  fireEvent.press(await screen.findByText('Send email'))
  expect(await screen.findByText('Fill this in')).toBeVisible()
  expect(screen.getByText(/^Enter an email address/)).toBeVisible()
})

test('starts an unverified sender on the share sheet', async () => {
  const { records, path } = buildReview()
  await renderApp(`${path}/send-review`, { records, user: buildUser({ email_verified_at: null }) })
  expect(await screen.findByText('Create link and share')).toBeVisible()
})
