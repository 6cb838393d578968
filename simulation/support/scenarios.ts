import { startHandover } from '../../src/features/handovers/mutations'
import { answerOffer } from '../../src/features/inbox/mutations'
import { createItem } from '../../src/features/items/mutations'
import { sendInvite } from '../../src/features/members/mutations'
import { addDraft, addProperty } from './records'

/** A device that has sent one property. */
export async function openOwner(fixture) {
  const device = await fixture.openDevice()
  const property = await addProperty(device)
  await device.synchronise()
  return { device, property }
}

export async function openDraft(device, property) {
  const draft = await addDraft(device, property)
  const clauses = 'where inspection_id = ? order by id'
  const [entry] = await device.account.database.list('inspection_entries', clauses, [draft.id])
  return { draft, entry }
}

export async function addItem({ account }, property, fields = {}) {
  const id = await createItem(account, property.id, { name: 'Boiler', currency: 'GBP', ...fields })
  return account.database.find('items', id)
}

export function offerProperty(sender, property, recipient) {
  const fields = { scope: 'all', item_ids: [], document_ids: [], message: null }
  return startHandover(sender.account, property, { ...fields, to_email: recipient.user.email })
}

/** Sends the sender's offer, and leaves the recipient's acceptance in the outbox. */
export async function queueAcceptance(sender, recipient) {
  await sender.synchronise()
  await recipient.synchronise()
  const [offer] = await recipient.account.database.list('offers')
  await answerOffer(recipient.account, offer, 'accept')
}

export async function shareProperty(owner, property, colleague) {
  const fields = { role: 'editor', message: null, groupName: null }
  await sendInvite(owner.account, {
    ...fields,
    email: colleague.user.email,
    properties: [property],
  })
  await queueAcceptance(owner, colleague)
  await colleague.synchronise()
}

export async function downloadBytes({ account, fileSystem }, storageKey) {
  return Buffer.from(await fileSystem.readBytes(await account.files.getUri(storageKey)))
}
