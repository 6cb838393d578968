import { fireEvent, screen } from '@testing-library/react-native'
import { buildOffer } from '@test/builders/sharing'
import { renderApp } from '@test/renderApp'
import { buildUser, CREATED_AT, openTestAccount } from '@test/testAccount'
import { countOpenOffers } from './queries'

const user = buildUser()

test('counts only open offers for the badge', async () => {
  const offers = [{}, { status: 'declined' }, { expires_at: CREATED_AT }].map((fields) =>
    buildOffer(user, fields),
  )
  const { account } = await openTestAccount({ offers })
  expect(await countOpenOffers(account.database, new Date().toISOString())).toBe(1)
})

test('leads an account without properties to its open offer', async () => {
  await renderApp('/', { user, records: { offers: [buildOffer(user)] } })
  fireEvent.press(await screen.findByText('An invite or handover is waiting for you'))
  expect(await screen.findByText('Waiting for you')).toBeVisible()
})

test('says that an offline acceptance is waiting', async () => {
  const offer = buildOffer(user)
  await renderApp(`/inbox/${offer.id}`, { user, records: { offers: [offer] } })
  fireEvent.press(await screen.findByText('Accept'))
  expect(await screen.findByText('Waiting for connection')).toBeVisible()
})

test('shows a pending offer as expired once its time has passed', async () => {
  const offer = buildOffer(user, { expires_at: CREATED_AT })
  await renderApp(`/inbox/${offer.id}`, { user, records: { offers: [offer] } })
  expect(await screen.findByText('Expired')).toBeVisible()
  expect(screen.queryByText('Accept')).toBeNull()
})
