import { createDocuments, deleteDocument, toAttachment } from '../src/features/documents/mutations'
import { cancelHandover, startHandover } from '../src/features/handovers/mutations'
import { answerOffer } from '../src/features/inbox/mutations'
import { deleteDraft, updateDetails } from '../src/features/inspections/mutations/drafts'
import { addEntry, deleteRow, updateRow } from '../src/features/inspections/mutations/rows'
import { createItem, deleteItem, updateItem } from '../src/features/items/mutations'
import { changeRole, removeMember, sendInvite } from '../src/features/members/mutations'
import { deleteProperty, updateProperty } from '../src/features/properties/mutations'
import * as serviceRecords from '../src/features/service-history/recordMutations'
import { addDraft, addEntryPhoto, addProperty, savePhoto, signDraft } from './support/records'

// An action does what a screen would let the user do, through the app's own mutation. It resolves to
// the intent that `invariants.ts` checks, or to undefined when the device has no suitable record.
// `marker` is a text that no other action uses.

const ROLES = ['manager', 'manager', 'editor', 'viewer']

/** `token` occurs in the request, and in a server row once the write is applied. */
const expectValue = (id, token, parentId) => ({ id, token, parentId })
const expectDelete = (id) => ({ id, token: id, fields: { is_deleted: true }, isDelete: true })
const expectFields = (id, fields) => ({ id, token: id, fields })

/** Runs `execute` on a random record of a property in which the user has `permission`. */
function withRecord(table, permission, execute, isSuitable = () => true) {
  return async (context) => {
    const { database } = context.account
    const properties = await database.list('properties')
    const findProperty = (record) =>
      properties.find(
        ({ id, permissions }) =>
          id === (record.property_id ?? record.id) && permissions.includes(permission),
      )
    const records = await database.list(table, 'order by id')
    const record = context.random.pickElement(
      records.filter((each) => findProperty(each) && isSuitable(each, context)),
    )
    return record && execute(record, { ...context, property: findProperty(record) })
  }
}

const withEditable = (table, execute) => withRecord(table, 'edit_records', execute)
const withDraft = (execute) =>
  withRecord('inspections', 'edit_records', execute, ({ status }) => status === 'draft')
const withColleague = (execute) =>
  withRecord(
    'memberships',
    'manage_members',
    execute,
    ({ role, invite_email }, { otherUser }) => role !== 'owner' && invite_email === otherUser.email,
  )

function withDraftRow(table, execute) {
  return withDraft(async (draft, context) => {
    const clauses = 'where inspection_id = ? order by id'
    const rows = await context.account.database.list(table, clauses, [draft.id])
    const row = context.random.pickElement(rows)
    return row && execute(row, { ...context, draft })
  })
}

const inventoryActions = {
  createProperty: async ({ device, marker }) =>
    expectValue((await addProperty(device, marker)).id, marker),
  editProperty: withRecord('properties', 'edit_property', async (property, { account, marker }) => {
    await updateProperty(account, property, { notes: marker })
    return expectValue(property.id, marker)
  }),
  deleteProperty: withRecord('properties', 'delete_property', async (property, { account }) => {
    await deleteProperty(account, property)
    return expectDelete(property.id)
  }),
  createItem: withEditable('properties', async ({ id }, { device, account, random, marker }) => {
    const itemId = await createItem(account, id, {
      name: marker,
      currency: 'GBP',
      brand_name: random.pickElement(['Bosch', 'Miele', null]),
      photo_key: random.drawBoolean(0.3) ? (await savePhoto(device)).storageKey : null,
    })
    return expectValue(itemId, marker)
  }),
  editItem: withEditable('items', async (item, { account, marker }) => {
    await updateItem(account, item, { notes: marker })
    return expectValue(item.id, marker)
  }),
  deleteItem: withEditable('items', async (item, { account }) => {
    await deleteItem(account, item)
    return expectDelete(item.id)
  }),
  createDocument: withEditable('items', async (item, { device, account, marker }) => {
    const attachment = toAttachment(await savePhoto(device), { title: marker, kind: 'receipt' })
    await createDocuments(account, item.property_id, [attachment], [item.id])
    return expectValue(attachment.id, marker)
  }),
  deleteDocument: withEditable('documents', async (document, { account }) => {
    await deleteDocument(account, document)
    return expectDelete(document.id)
  }),
  createServiceRecord: withEditable('items', async (item, { account, marker }) => {
    const id = await serviceRecords.createServiceRecord(account, item, {
      type: 'repair',
      title: marker,
      date: '2026-01-05',
      provider: null,
      cost: '80.00',
      currency: 'GBP',
      schedule_id: null,
      notes: null,
    })
    return expectValue(id, marker)
  }),
  editServiceRecord: withEditable('service_records', async (record, { account, marker }) => {
    await serviceRecords.updateServiceRecord(account, record, { notes: marker })
    return expectValue(record.id, marker)
  }),
}

const inspectionActions = {
  createDraft: withEditable('properties', async (property, { device, marker }) =>
    expectValue((await addDraft(device, property, marker)).id, marker),
  ),
  editDraft: withDraft(async (draft, { account, marker }) => {
    await updateDetails(account, draft, { inspector_name: marker })
    return expectValue(draft.id, marker)
  }),
  deleteDraft: withDraft(async (draft, { account }) => {
    await deleteDraft(account, draft)
    return expectDelete(draft.id)
  }),
  addEntry: withDraftRow('inspection_rooms', async (room, { account, draft, marker }) => {
    await addEntry(account, draft, { room_id: room.id, element: marker })
    const entries = await account.database.list('inspection_entries')
    return expectValue(entries.find(({ element }) => element === marker).id, marker)
  }),
  editEntry: withDraftRow('inspection_entries', async (entry, { account, draft, marker }) => {
    await updateRow(account, draft, 'inspection_entries', entry, { note: marker })
    return expectValue(entry.id, marker)
  }),
  deleteEntry: withDraftRow('inspection_entries', async (entry, { account, draft }) => {
    await deleteRow(account, draft, 'inspection_entries', entry)
    return expectDelete(entry.id)
  }),
  addPhoto: withDraftRow('inspection_entries', async (entry, { device, draft }) => {
    const storageKey = await addEntryPhoto(device, draft, entry)
    return expectValue(storageKey, storageKey, entry.id)
  }),
  finalise: withDraft(async (draft, { device, marker }) => {
    const { content_hash } = await signDraft(device, draft, marker)
    return expectValue(content_hash, marker)
  }),
}

const sharingActions = {
  invite: withRecord('properties', 'manage_members', async (property, context) => {
    const { account, random, otherUser, marker } = context
    const findMembership = async () =>
      (await account.database.list('memberships', 'where scope_id = ?', [property.id])).find(
        ({ invite_email }) => invite_email === otherUser.email,
      )
    if (await findMembership()) return undefined
    await sendInvite(account, {
      email: otherUser.email,
      role: random.pickElement(ROLES),
      message: marker,
      properties: [property],
      groupName: null,
    })
    return expectValue((await findMembership()).id, marker)
  }),
  changeRole: withColleague(async (membership, { account, random }) => {
    const role = random.pickElement(ROLES)
    await changeRole(account, membership, role)
    return expectFields(membership.id, { role })
  }),
  removeMember: withColleague(async (membership, { account, property }) => {
    await removeMember(account, property, membership)
    return { ...expectDelete(membership.id), fields: { status: 'removed' } }
  }),
  handOver: withRecord('properties', 'hand_over', async (property, context) => {
    const { account, random, otherUser, marker } = context
    const items = await account.database.list('items', 'where scope_id = ?', [property.id])
    const itemIds = random.drawBoolean(0.4) ? items.map(({ id }) => id) : []
    const id = await startHandover(account, property, {
      to_email: otherUser.email,
      scope: itemIds.length > 0 ? 'selected' : 'all',
      item_ids: itemIds,
      document_ids: [],
      message: marker,
    })
    return expectValue(id, marker)
  }),
  cancelHandover: withRecord(
    'handovers',
    'hand_over',
    async (handover, { account }) => {
      if ((await cancelHandover(account, handover)) === 'discarded')
        return expectDelete(handover.id)
      return expectFields(handover.id, { status: 'cancelled' })
    },
    ({ status }) => status === 'pending',
  ),
  async acceptOffer({ account, random }) {
    const offers = await account.database.list('offers', "where status = 'pending' order by id")
    const offer = random.pickElement(offers)
    if (!offer) return undefined
    await answerOffer(account, offer, 'accept')
    return expectFields(offer.id, { status: 'accepted' })
  },
}

export const actions = { ...inventoryActions, ...inspectionActions, ...sharingActions }

export const ACTION_WEIGHTS = {
  ...Object.fromEntries(Object.keys(actions).map((name) => [name, 2])),
  createProperty: 1,
  deleteProperty: 1,
  deleteDraft: 1,
  removeMember: 1,
  cancelHandover: 1,
  createItem: 4,
  editItem: 8,
  editEntry: 8,
  addPhoto: 6,
  finalise: 4,
  changeRole: 3,
  acceptOffer: 10,
}
