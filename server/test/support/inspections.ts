import { randomUUID } from 'node:crypto'
import { buildComparisonContent, buildTemplateContent } from '@domain/inspections/drafts'
import { buildSnapshot } from '@domain/inspections/snapshot'
import { createProperty, createUser, uploadPhoto } from './clients'
import { START_TIME } from './testServer'

export const SIGNER = {
  name: 'Robin Hale',
  role: 'inspector',
  signature: { path: 'M10 60 C30 10 50 90 90 40', width: 300, height: 100 },
  signed_at: START_TIME,
}

export const PDF_BYTES = Buffer.from('%PDF-1.7\n1 0 obj<</Type/Catalog>>endobj\n%%EOF\n')

const ROOMS = [
  { name: 'Hall', elements: ['Door'] },
  { name: 'Living room', elements: ['Walls', 'Sofa'] },
]

/** The ISO time `minuteCount` minutes before the test clock's start. */
export function getPastTime(minuteCount) {
  return new Date(Date.parse(START_TIME) - minuteCount * 60_000).toISOString()
}

/** A draft with a hall and a living room, made an hour before the clock's start. */
export async function createDraft(client, propertyId, fields = {}) {
  const content = buildTemplateContent(ROOMS, randomUUID)
  const body = { template: 'move_in', title: 'Move-in report', ...content, ...fields }
  const { body: inspection } = await client.post(`/properties/${propertyId}/inspections`, {
    updated_at: getPastTime(60),
    ...body,
  })
  const [door, walls, sofa] = body.entries
  return { inspection, id: inspection.id, rooms: body.rooms, door, walls, sofa }
}

export async function createOwnedDraft(server, fields) {
  const owner = await createUser(server)
  const property = await createProperty(owner, { address: '14 Alder Road, Bristol' })
  return { owner, property, ...(await createDraft(owner, property.id, fields)) }
}

export async function createComparison(client, baselineId) {
  const baseline = await getReport(client, baselineId)
  return createDraft(client, baseline.property_id, {
    template: 'move_out',
    title: 'Move-out report',
    baseline_id: baselineId,
    ...buildComparisonContent(baseline, randomUUID),
  })
}

export async function getReport(client, id) {
  return (await client.get(`/inspections/${id}`)).body
}

export function buildUpsert(table, id, fields) {
  return { write_id: randomUUID(), action: 'upsert', table, id, ...fields }
}

export function buildEntryChange(entry, fields) {
  return buildUpsert('inspection_entries', entry.id, fields)
}

export function buildDelete(table, id, fields) {
  return { write_id: randomUUID(), action: 'delete', table, id, ...fields }
}

/** Uploads a photo and returns the change that attaches it to `parent`. */
export async function buildPhotoChange(client, parent, fields = {}) {
  const { storage_key, sha256 } = await uploadPhoto(client)
  return buildUpsert('inspection_photos', randomUUID(), {
    parent_id: parent.id,
    storage_key,
    sha256,
    width: 64,
    height: 48,
    source: 'camera',
    captured_at: '2026-06-15T12:30:00+01:00',
    added_at: START_TIME,
    ...fields,
  })
}

/** Resolves to each change's error code, or null where it was applied. */
export async function sendChanges(client, id, changes) {
  const { body } = await client.post(`/inspections/${id}/changes`, { changes })
  return body.results.map(({ error }) => error?.code ?? null)
}

/** The snapshot that a phone would sign after pulling the report as it is now. */
export async function buildSignedSnapshot(client, id, signers = [SIGNER]) {
  const report = await getReport(client, id)
  const { property, baseline } = report
  const sources = { inspection: report, property, content: report, baseline }
  return buildSnapshot({ ...sources, signers, finalisedAt: START_TIME }, randomUUID)
}

export function sendSnapshot(client, snapshot) {
  return client.post(`/inspections/${snapshot.id}/finalise`, {
    signed_name: SIGNER.name,
    snapshot: JSON.stringify(snapshot),
  })
}

export async function finaliseDraft(client, id) {
  return (await sendSnapshot(client, await buildSignedSnapshot(client, id))).body
}

export async function listCorrections(client, { id, property_id }) {
  const { body } = await client.get(`/properties/${property_id}/inspections`)
  const corrections = body.data.filter((inspection) => inspection.supersedes_id === id)
  return Promise.all(corrections.map((correction) => getReport(client, correction.id)))
}

export function findEntry(report, { id }) {
  return report.entries.find((entry) => entry.id === id)
}

export async function recordPdf(client, id, bytes = PDF_BYTES) {
  const { storage_key } = (await client.upload(bytes)).body
  return client.post(`/inspections/${id}/pdf`, { storage_key })
}
