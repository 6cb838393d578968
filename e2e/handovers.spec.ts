import { addMember, createUser, queryServerDatabase, waitForMail } from './support/backend'
import { expect, test } from './support/fixtures'
import { createParties } from './support/sharing'

const PDF_BYTES = Buffer.from('%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n')

async function enterRecipient(phone, kindPattern, recipient) {
  await phone.tap(kindPattern)
  await phone.fill('Their email', recipient.email)
}

async function sendToNewOwner(phone, recipient) {
  await enterRecipient(phone, /^New owner/, recipient)
  for (const nextHeading of ['What transfers?', 'Add a message', 'Check and send']) {
    await phone.tap('Continue')
    await phone.expectText(nextHeading)
  }
  await phone.tap('Send handover')
}

async function moveBackInTime(handoverId, dayCount) {
  for (const table of ['offers', 'handovers']) {
    await queryServerDatabase(
      `update ${table} set created_at = created_at - $2::interval, expires_at = expires_at - $2::interval
       where id = $1`,
      [handoverId, `${dayCount} days`],
    )
  }
}

test('acceptance 9: the recipient becomes owner and the sender viewer', async ({ openPhone }) => {
  const { owner, recipient, property, path } = await createParties()
  const agent = await createUser({ display_name: 'Priya Nair' })
  await addMember(property.id, agent, 'manager')
  await addMember(property.id, await createUser({ display_name: 'Tom Hale' }), 'editor')
  const ownerPhone = await openPhone(owner, `/handovers/new?propertyId=${property.id}`)
  await enterRecipient(ownerPhone, /^New owner/, recipient)
  await ownerPhone.checkScreen('handover-recipient')
  await ownerPhone.tap('Continue')
  await expect(ownerPhone.getControl(/^Everything/)).toBeChecked()
  await ownerPhone.checkScreen('handover-everything')
  await ownerPhone.tap('Continue')
  await ownerPhone.fill('Message (optional)', 'Welcome home. The boiler is serviced every October.')
  await ownerPhone.checkScreen('handover-message')
  await ownerPhone.tap('Continue')
  await ownerPhone.expectText('2 other members lose access')
  await ownerPhone.checkScreen('handover-confirm')
  await ownerPhone.tap('Send handover')
  await ownerPhone.expectText('Waiting for an answer')
  await ownerPhone.checkScreen('handover-pending')

  const phone = await openPhone(recipient, '/inbox')
  await phone.tap('Review and accept')
  await phone.tap(/Priya Nair/)
  await phone.checkScreen('inbox-handover')
  await phone.tap('Accept')
  await phone.tap('Open property')
  await phone.tap('Members')
  await phone.expectText('Sam Reed (you)')

  const { data: members } = await recipient.call('GET', `${path}/members`)
  expect(Object.fromEntries(members.map((member) => [member.display_name, member.role]))).toEqual({
    'Sam Reed': 'owner',
    'Robin Hale': 'viewer',
    'Priya Nair': 'manager',
  })
  await ownerPhone.synchronise()
  await ownerPhone.expectText('They now own the property, and you are a viewer.')
  await ownerPhone.checkScreen('handover-accepted')
})

test('acceptance 10: after 15 days it is expired and a new one can start', async ({
  openPhone,
}) => {
  const { owner, recipient, path } = await createParties()
  const { id } = await owner.call('POST', `${path}/handover`, {
    to_email: recipient.email,
    scope: 'all',
  })
  await moveBackInTime(id, 15)
  const phone = await openPhone(owner, `/handovers/${id}`)
  await phone.expectText('Expired')
  await phone.checkScreen('handover-expired')

  await phone.tap('Start a new handover')
  await sendToNewOwner(phone, recipient)
  await phone.expectText('Waiting for an answer')

  await owner.call('POST', `${path}/members`, {
    invite_email: recipient.email,
    role: 'editor',
    message: 'Have a look around first.',
  })
  const recipientPhone = await openPhone(recipient, '/inbox')
  await recipientPhone.expectText('Expired')
  await expect(recipientPhone.getControl('Review and accept')).toHaveCount(1)
  await recipientPhone.checkScreen('inbox-list')
})

test('a tenant gets only the selection of a handover made offline', async ({ openPhone }) => {
  const { owner, recipient, property, path, items } = await createParties()
  const { storage_key } = await owner.upload(PDF_BYTES)
  await owner.call('POST', `${path}/documents`, {
    title: 'Boiler manual',
    kind: 'manual',
    storage_key,
    item_id: items[0].id,
  })
  const ownerPhone = await openPhone(owner, `/handovers/new?propertyId=${property.id}`)
  await enterRecipient(ownerPhone, /^Tenant/, recipient)
  await ownerPhone.setAirplaneMode(true)
  await ownerPhone.tap('Continue')
  await ownerPhone.tap('Select all')
  await ownerPhone.tap(/^Wall safe/)
  await ownerPhone.checkScreen('handover-selection')
  await ownerPhone.tap('Add 1 linked document')
  await ownerPhone.tap('Continue')
  await ownerPhone.expectText('Add a message')
  await ownerPhone.tap('Continue')
  await ownerPhone.expectText('Check and send')
  await ownerPhone.checkScreen('handover-confirm-selection')
  await ownerPhone.tap('Send handover')
  await ownerPhone.expectText('Waiting for connection')
  await ownerPhone.checkScreen('handover-unsent')
  await ownerPhone.setAirplaneMode(false)
  await waitForMail(recipient.email, /is handing over Alder House/)

  const phone = await openPhone(recipient)
  await phone.expectText('An invite or handover is waiting for you')
  await phone.checkScreen('properties-empty-offer')
  await phone.tap('An invite or handover is waiting for you')
  await phone.tap('Review and accept')
  await phone.expectText('Boiler manual')
  await phone.tap('Show all 5 items')
  await phone.checkScreen('inbox-handover-items')
  await phone.tap('Close')
  await phone.tap('Accept')
  await phone.tap('Open property')
  await phone.expectText('Combi boiler')
  await expect(phone.getText('Wall safe')).toHaveCount(0)
  expect((await owner.call('GET', path)).role).toBe('owner')
})

test('a handover that is cancelled offline never reaches the server', async ({ openPhone }) => {
  const { owner, recipient, path } = await createParties()
  const phone = await openPhone(owner, path)
  await phone.expectText('Combi boiler')
  await phone.setAirplaneMode(true)
  await phone.tap('More actions')
  await phone.tap(/^Hand over/)
  await sendToNewOwner(phone, recipient)
  await phone.tap('Cancel handover')
  await phone.expectText('Cancel this handover?')
  await phone.tap('Cancel handover')
  await phone.expectText('Handover cancelled before it was sent')
  await phone.setAirplaneMode(false)
  await phone.open('/sync')
  await phone.expectText('Everything is up to date')
  expect(await recipient.call('GET', '/inbox')).toEqual({ invites: [], handovers: [] })
})

test('the sender cancels a pending handover', async ({ openPhone }) => {
  const { owner, recipient, property, path } = await createParties()
  await owner.call('POST', `${path}/handover`, { to_email: recipient.email, scope: 'all' })
  const phone = await openPhone(owner, '/inbox')
  await phone.expectText('Your handovers')
  await phone.checkScreen('inbox-sent')
  await phone.open(`/handovers/new?propertyId=${property.id}`)
  await phone.expectText('A handover is already waiting')
  await phone.checkScreen('handover-blocked')
  await phone.open(path)
  await phone.expectText('14 days left')
  await phone.checkScreen('handover-card')
  await phone.tap(/^Handover to/)
  await phone.tap('Cancel handover')
  await phone.expectText('Cancel this handover?')
  await phone.tap('Cancel handover')
  await phone.expectText('Handover cancelled')
  await waitForMail(recipient.email, /was cancelled/)
})
