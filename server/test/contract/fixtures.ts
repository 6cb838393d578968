import { randomUUID } from 'node:crypto'
import { issueCode } from '@/modules/accounts/codes'
import { createAccount } from '@/modules/accounts/service'
import { createSession } from '@/modules/accounts/sessions'
import { createUnsubscribeUrl } from '@/modules/alerts/unsubscribe'
import { createClient, createJpeg, createUser, insertMembership } from '../support/clients'
import {
  buildPhotoChange,
  createDraft,
  finaliseDraft,
  PDF_BYTES,
  recordPdf,
  sendChanges,
} from '../support/inspections'
import { START_TIME } from '../support/testServer'

export const JPEG_BYTES = await createJpeg()

function createEmail() {
  return `${randomUUID()}@lintel.example`
}

/** Has no password, because hashing one would be most of a scenario's time. */
async function createVerifiedUser({ server }) {
  const fields = { email: createEmail(), display_name: 'Robin Hale', email_verified_at: START_TIME }
  const user = await createAccount(server.database, fields, START_TIME)
  const { token } = await createSession(server.database, user, START_TIME)
  return { ...createClient(server, token), user, email: user.email }
}

async function createMemberWithRole(scenario, role, status = 'active') {
  const client = await createVerifiedUser(scenario)
  const property = await scenario.get('property')
  return {
    ...client,
    id: await insertMembership(scenario.server, property.id, client.user, role, status),
  }
}

function getCreatedRecord({ status, body }) {
  if (status !== 201) throw new Error(`Expected 201; received ${status}: ${body.message}`)
  return body
}

async function postAsOwner(scenario, url, body) {
  return getCreatedRecord(await (await scenario.get('owner')).post(url, body))
}

async function postToProperty(scenario, collection, body) {
  const { id } = await scenario.get('property')
  return postAsOwner(scenario, `/properties/${id}/${collection}`, body)
}

async function uploadFile(scenario, uploaderName, bytes) {
  return getCreatedRecord(await (await scenario.get(uploaderName)).upload(bytes))
}

/** The anonymous caller has no account, so the owner stands in. */
function getAccountName({ callerName }) {
  return callerName === 'anonymous' ? 'owner' : callerName
}

async function postAsCaller(scenario, url, body) {
  return getCreatedRecord(await (await scenario.get(getAccountName(scenario))).post(url, body))
}

async function createOwnersDraft(scenario) {
  return createDraft(await scenario.get('owner'), (await scenario.get('property')).id)
}

async function createCode(scenario, purpose) {
  const { email } = await scenario.get('nonMember')
  return { email, code: await issueCode(scenario.server.database, email, purpose, START_TIME) }
}

const CALLERS = {
  anonymous: ({ server }) => createClient(server),
  nonMember: createVerifiedUser,
  /** Has a pending invite, and is the recipient of the `handover` fixture. */
  async invited(scenario) {
    await scenario.get('invite')
    return scenario.get('recipient')
  },
  removed: (scenario) => createMemberWithRole(scenario, 'manager', 'removed'),
  viewer: (scenario) => createMemberWithRole(scenario, 'viewer'),
  editor: (scenario) => createMemberWithRole(scenario, 'editor'),
  manager: (scenario) => createMemberWithRole(scenario, 'manager'),
  owner: createVerifiedUser,
}

export const CALLER_NAMES = Object.keys(CALLERS)

/** Records that belong to the scenario's property. */
export const PROPERTY_FIXTURES = {
  property: (scenario) => postAsOwner(scenario, '/properties', { name: 'Alder House' }),
  member: (scenario) => createMemberWithRole(scenario, 'viewer'),
  invite: async (scenario) =>
    postToProperty(scenario, 'members', {
      invite_email: (await scenario.get('recipient')).email,
      role: 'editor',
    }),
  handover: async (scenario) =>
    postToProperty(scenario, 'handover', {
      to_email: (await scenario.get('recipient')).email,
      scope: 'all',
    }),
  item: (scenario) => postToProperty(scenario, 'items', { name: 'Boiler' }),
  document: async (scenario) =>
    postToProperty(scenario, 'documents', {
      title: 'Receipt',
      storage_key: (await uploadFile(scenario, 'owner', JPEG_BYTES)).storage_key,
    }),
  schedule: async (scenario) =>
    postToProperty(scenario, 'service-schedules', {
      item_id: (await scenario.get('item')).id,
      title: 'Gas check',
      interval_months: 12,
      earliest_due_date: '2026-06-20',
    }),
  serviceRecord: async (scenario) =>
    postToProperty(scenario, 'service-records', {
      item_id: (await scenario.get('item')).id,
      date: '2026-06-10',
      type: 'service',
    }),
  attachment: async (scenario) =>
    postToProperty(scenario, 'service-attachments', {
      service_record_id: (await scenario.get('serviceRecord')).id,
      document_id: (await scenario.get('document')).id,
    }),
  draft: createOwnersDraft,
  /** Finalised by the owner, with one photo. */
  async report(scenario) {
    const owner = await scenario.get('owner')
    const { id, sofa } = await createOwnersDraft(scenario)
    const photo = await buildPhotoChange(owner, sofa)
    await sendChanges(owner, id, [photo])
    const { content_hash } = await finaliseDraft(owner, id)
    const photoFields = { photo_id: photo.id, storage_key: photo.storage_key }
    return { id, content_hash, entry_id: sofa.id, ...photoFields }
  },
  async reviewLink(scenario) {
    const url = `/inspections/${(await scenario.get('report')).id}/review-links`
    const { id, path } = await postAsOwner(scenario, url, { recipient_name: 'Sam Okafor' })
    return { id, token: path.split('/').at(-1) }
  },
}

/** Records that belong to one account: the owner's, or with the prefix `own`, the caller's. */
export const ACCOUNT_FIXTURES = {
  category: (scenario) => postAsOwner(scenario, '/categories', { name: 'Bicycles' }),
  brand: (scenario) => postAsOwner(scenario, '/brands', { name: 'Brompton' }),
  group: (scenario) => postAsOwner(scenario, '/groups', { name: 'Riverside' }),
  template: (scenario) => postAsOwner(scenario, '/report-templates', { name: 'Flat', rooms: [] }),
  scan: async (scenario) =>
    postAsOwner(scenario, '/scans', await uploadFile(scenario, 'owner', JPEG_BYTES)),
  ownCategory: (scenario) => postAsCaller(scenario, '/categories', { name: 'Kitchenware' }),
  ownBrand: (scenario) => postAsCaller(scenario, '/brands', { name: 'Bosch' }),
  ownGroup: (scenario) => postAsCaller(scenario, '/groups', { name: 'Old town' }),
  ownPhoto: (scenario) => uploadFile(scenario, getAccountName(scenario), JPEG_BYTES),
  ownPdf: (scenario) => uploadFile(scenario, getAccountName(scenario), PDF_BYTES),
  ownScan: async (scenario) => postAsCaller(scenario, '/scans', await scenario.get('ownPhoto')),
}

export const FIXTURES = {
  ...CALLERS,
  ...PROPERTY_FIXTURES,
  ...ACCOUNT_FIXTURES,
  recipient: createVerifiedUser,
  stranger: () => ({ email: createEmail() }),
  passwordUser: async ({ server }) => (await createUser(server)).user,
  signInCode: (scenario) => createCode(scenario, 'sign_in'),
  resetCode: (scenario) => createCode(scenario, 'password_reset'),
  recordedPdf: async (scenario) =>
    recordPdf(await scenario.get('owner'), (await scenario.get('report')).id),
  async unverifiedCaller(scenario) {
    const { user } = await scenario.get(getAccountName(scenario))
    await scenario.server.query('update users set email_verified_at = null where id = $1', [
      user.id,
    ])
  },
  async subscription(scenario) {
    const { database, configuration } = scenario.server.dependencies
    const { user } = await scenario.get('owner')
    const url = await createUnsubscribeUrl(database, configuration, user.id)
    return { token: url.split('/').at(-1) }
  },
}
