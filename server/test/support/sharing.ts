import { createProperty, createUser } from './clients'

/** An owner with a property, and a second account that has no access to it yet. */
export async function createParties(server, recipientFields) {
  const owner = await createUser(server, { display_name: 'Olive Grant' })
  const property = await createProperty(owner, { address: '14 Alder Road', notes: 'Alarm 4821' })
  const recipient = await createUser(server, { display_name: 'Sam Reed', ...recipientFields })
  const path = `/properties/${property.id}`
  return {
    owner,
    property,
    recipient,
    path,
    invite: (fields, sender = owner) =>
      sender.post(`${path}/members`, {
        invite_email: recipient.user.email,
        role: 'editor',
        ...fields,
      }),
    handOver: (fields, sender = owner) =>
      sender.post(`${path}/handover`, { to_email: recipient.user.email, scope: 'all', ...fields }),
  }
}

export async function getRole(client, propertyId) {
  return (await client.get(`/properties/${propertyId}`)).body.role
}

export async function listMails(server, client) {
  await server.runQueuedJobs()
  return server.mailbox.listMessages(client.user.email)
}
