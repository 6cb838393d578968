import { PDFDocument } from 'pdf-lib'
import { createUser } from './backend'

/** A new account with one property, and shortcuts that call the API in that property. */
export async function createInventory() {
  const user = await createUser()
  const property = await user.call('POST', '/properties', {
    name: 'Alder House',
    address: '14 Alder Road, Bristol',
  })
  const path = `/properties/${property.id}`
  return {
    user,
    property,
    path,
    createItem: (fields) => user.call('POST', `${path}/items`, fields),
    async createDocument(bytes, fields) {
      const { storage_key } = await user.upload(bytes)
      return user.call('POST', `${path}/documents`, { storage_key, ...fields })
    },
    listItems: async () => (await user.call('GET', `${path}/items`)).data,
    listDocuments: async () => (await user.call('GET', `${path}/documents`)).data,
  }
}

export async function createPdfFile(name) {
  const pdf = await PDFDocument.create()
  pdf.addPage().drawText(name, { x: 60, y: 760 })
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) }
}
