import { createClient } from './clients'
import {
  buildEntryChange,
  buildPhotoChange,
  createOwnedDraft,
  finaliseDraft,
  sendChanges,
} from './inspections'

export function createLink(client, inspectionId, fields = {}) {
  const body = { recipient_name: 'Sam Okafor', ...fields }
  return client.post(`/inspections/${inspectionId}/review-links`, body)
}

/** A browser with no account, at the review page `path`. */
export function createVisitor(server, path) {
  const client = createClient(server)
  return {
    get: (suffix = '') => client.get(path + suffix),
    post: (suffix) => client.post(path + suffix),
    submit: (suffix, fields) =>
      client.post(path + suffix, new URLSearchParams(fields).toString(), {
        'content-type': 'application/x-www-form-urlencoded',
      }),
    checkPdf: (bytes) => client.upload(bytes, {}, `${path}/pdf-check`),
  }
}

/** A final report with one photo and `note` on the sofa, and a link for the share sheet. */
export async function createReview(server, note = 'Torn cushion') {
  const draft = await createOwnedDraft(server)
  const { owner, id, sofa } = draft
  const photo = await buildPhotoChange(owner, sofa)
  await sendChanges(owner, id, [photo, buildEntryChange(sofa, { condition: 'damaged', note })])
  const inspection = await finaliseDraft(owner, id)
  const link = (await createLink(owner, id)).body
  return {
    ...draft,
    inspection,
    photo,
    link,
    visitor: createVisitor(server, link.path),
    getLink: async () => (await owner.get(`/inspections/${id}/review-links`)).body.data[0],
  }
}
