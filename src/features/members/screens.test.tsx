import { fireEvent, screen } from '@testing-library/react-native'
import { buildMembership } from '@test/builders/sharing'
import { renderApp } from '@test/renderApp'
import { buildProperty, buildUser } from '@test/testAccount'

function renderInviteForm(property, options = {}) {
  return renderApp(`/members/invite?propertyId=${property.id}`, {
    records: { properties: [property], memberships: [buildMembership(property)] },
    ...options,
  })
}

test.each([
  ['SAM@lintel.example', 'This person is already a member.'],
  ['robin@lintel.example', 'That is your own address. Enter the other person’s.'],
])('shows why %s cannot be invited', async (email, expectedError) => {
  await renderInviteForm(buildProperty())
  fireEvent.changeText(await screen.findByLabelText('Their email'), email)
  fireEvent.press(screen.getByText('Send invite'))
  expect(await screen.findByText(expectedError)).toBeVisible()
})

test('asks an unverified sender to verify first', async () => {
  await renderInviteForm(buildProperty(), { user: buildUser({ email_verified_at: null }) })
  expect(await screen.findByText(/^Verify your email address first/)).toBeVisible()
})

test('does not show the invite form to an editor', async () => {
  await renderInviteForm(buildProperty({ role: 'editor', permissions: ['read', 'edit_records'] }))
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})

test('lets a manager open only the members with a lower role', async () => {
  const property = buildProperty({ role: 'manager', permissions: ['read', 'manage_members'] })
  const memberships = ['owner', 'manager', 'editor'].map((role) =>
    buildMembership(property, { role, display_name: `The ${role}` }),
  )
  await renderApp(`/properties/${property.id}?tab=members`, {
    records: { properties: [property], memberships },
  })
  expect(await screen.findByRole('button', { name: /The editor/ })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: /The (owner|manager)/ })).toBeNull()
})
