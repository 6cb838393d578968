import { createUser } from './clients'
import { createInventory } from './inventory'

/** An owner with a property, and a second account that has no access to it yet. */
export async function createParties(server, recipientFields) {
  const inventory = await createInventory(server)
  const { owner, path } = inventory
  const recipient = await createUser(server, { display_name: 'Sam Reed', ...recipientFields })
  return {
    ...inventory,
    recipient,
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

export async function createPendingHandover(server, recipientFields) {
  const parties = await createParties(server, recipientFields)
  const handover = (await parties.handOver({ message: 'Enjoy the house' })).body
  const handoverPath = `/handovers/${handover.id}`
  return {
    ...parties,
    handover,
    handoverPath,
    accept: (body) => parties.recipient.post(`${handoverPath}/accept`, body),
    getStatus: async () => (await parties.owner.get(handoverPath)).body.status,
  }
}
