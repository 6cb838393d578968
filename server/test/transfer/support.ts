import { unzipSync } from 'fflate'
import { readImport } from '@/modules/imports/readImport'
import { createInventory } from '../support/inventory'
import { START_TIME } from '../support/testServer'

/** Parses `content` as a user whose default currency is GBP. */
export function parseCsv(content, options = {}) {
  return readImport(Buffer.from(content), options, { currency: 'GBP', now: new Date(START_TIME) })
}

/** Parses a sheet with one item for each of `cells`, which are its `header` column. */
export function parseColumn(header, cells, options) {
  const rows = cells.map((cell) => `Lamp,"${cell}"`)
  return parseCsv([`Item,${header}`, ...rows].join('\n'), options)
}

export function listErrorCodes({ validation_errors }) {
  return validation_errors.map(({ code }) => code)
}

/** `createInventory`, with shortcuts for imports and exports in its property. */
export async function createTransferInventory(server) {
  const inventory = await createInventory(server)
  const { owner, path, property } = inventory
  return {
    ...inventory,
    preview: (content, fields, client = owner) =>
      client.upload(content, fields, `${path}/imports/preview`),
    confirm: (content, fields, headers, client = owner) =>
      client.upload(content, fields, `${path}/imports`, headers),
    listItems: async () => (await owner.get(`${path}/items`)).body.data,
    download: (name, client = owner) => client.get(`/exports/${name}?property_id=${property.id}`),
  }
}

/** The files of a ZIP response, by path. */
export function unzip({ bytes }) {
  const entries = Object.entries(unzipSync(bytes))
  return Object.fromEntries(entries.map(([path, content]) => [path, Buffer.from(content)]))
}
