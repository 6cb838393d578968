import { buildDocument, buildDocumentLink, buildItem } from '@test/builders/inventory'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { selectNextWrites } from '@/sync/dependencies'
import { listWrites } from '@/sync/outboxRows'
import { buildAttachmentWrites, changeLinkedItems, deleteDocument } from './mutations'
import { listLinkedItems } from './queries'

const property = buildProperty()
const document = buildDocument(property)
const [boiler, hob, oven] = ['Boiler', 'Hob', 'Oven'].map((name) => buildItem(property, { name }))

async function openAccount(linkedItems) {
  const { account } = await openTestAccount({
    properties: [property],
    items: [boiler, hob, oven],
    documents: [document],
    document_links: linkedItems.map((item) => buildDocumentLink(document, item)),
  })
  return account
}

test('does not create an attachment that is already a document', async () => {
  expect(await buildAttachmentWrites(await openAccount([]), property.id, [document])).toEqual([])
})

test('keeps a link that a colleague added while the picker was open', async () => {
  const account = await openAccount([boiler, hob])
  await changeLinkedItems(account, document, [boiler.id], [oven.id])
  expect(await listLinkedItems(account.database, document.id)).toEqual([hob, oven])
})

test('does not send a link before the delayed unlink of the same item', async () => {
  const account = await openAccount([boiler])
  await changeLinkedItems(account, document, [boiler.id], [])
  await changeLinkedItems(account, document, [], [boiler.id])
  const writes = await listWrites(account.database)
  expect(selectNextWrites(writes, new Set(), (id) => id === writes[0].id)).toEqual([])
})

test("deletes a document's links with it", async () => {
  const account = await openAccount([boiler])
  await deleteDocument(account, document)
  expect(await account.database.list('document_links')).toEqual([])
})
