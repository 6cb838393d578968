import { fireEvent, screen } from '@testing-library/react-native'
import { renderApp } from '@test/renderApp'
import { buildProperty } from '@test/testAccount'

function renderWizard(property = buildProperty()) {
  return renderApp(`/handovers/new?propertyId=${property.id}`, {
    records: { properties: [property] },
  })
}

async function openContentsStep(...recipientKinds) {
  await renderWizard()
  for (const kind of recipientKinds) fireEvent.press(await screen.findByText(kind))
  fireEvent.changeText(screen.getByLabelText('Their email'), 'sam@lintel.example')
  fireEvent.press(screen.getByText('Continue'))
  await screen.findByText('What transfers?')
}

test('requires the kind of recipient', async () => {
  await renderWizard()
  fireEvent.press(await screen.findByText('Continue'))
  expect(await screen.findByText('Choose who it is for')).toBeVisible()
})

test('does not offer the whole property after switching to a tenant', async () => {
  await openContentsStep('New owner', 'Tenant')
  expect(screen.getByText('Items · 0')).toBeVisible()
  expect(screen.queryByText('Everything')).toBeNull()
})

test('refuses an empty selection', async () => {
  await openContentsStep('Tenant')
  fireEvent.press(screen.getByText('Continue'))
  expect(await screen.findByText('Choose at least one item or document')).toBeVisible()
})

test('is not shown to a manager', async () => {
  await renderWizard(buildProperty({ role: 'manager', permissions: ['read', 'manage_members'] }))
  expect(await screen.findByText('You do not have permission')).toBeVisible()
})
