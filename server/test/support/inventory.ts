import { createProperty, createUser, uploadPhoto } from './clients'

/** A new account with one property, and shortcuts that create records in that property. */
export async function createInventory(server) {
  const owner = await createUser(server)
  const property = await createProperty(owner)
  const path = `/properties/${property.id}`
  return {
    owner,
    property,
    path,
    createItem: async (fields) =>
      (await owner.post(`${path}/items`, { name: 'Boiler', ...fields })).body,
    getItem: async (id) => (await owner.get(`${path}/items/${id}`)).body,
    async createDocument(fields) {
      const { storage_key } = await uploadPhoto(owner)
      const response = await owner.post(`${path}/documents`, {
        title: 'Receipt',
        storage_key,
        ...fields,
      })
      return response.body
    },
  }
}
