import { buildItem, buildLabel } from '@test/builders/inventory'
import { buildProperty, buildUser, openTestAccount } from '@test/testAccount'
import { listWrites } from '@/sync/outboxRows'
import { createItem } from '../items/mutations'
import { createLabel, deleteLabel, renameLabel, setPropertyPreference } from './mutations'
import { listLabelUsages } from './queries'

const user = buildUser()
const property = buildProperty()
const category = buildLabel(user, 'Heating')
const CATEGORY_FIELDS = { category_id: category.id, category_name: category.name }

async function openAccount(records = {}) {
  const allRecords = { properties: [property], categories: [category], ...records }
  return (await openTestAccount(allRecords, { user })).account
}

test('resolves a name in another letter case to the existing label', async () => {
  expect(await createLabel(await openAccount(), 'categories', 'HEATING')).toBe(category.id)
})

test('renames a category on its items', async () => {
  const account = await openAccount({ items: [buildItem(property, CATEGORY_FIELDS)] })
  await renameLabel(account, 'categories', category, 'Climate')
  expect(await account.database.list('items')).toMatchObject([{ category_name: 'Climate' }])
})

test('uncategorises the items of a deleted category', async () => {
  const account = await openAccount({ items: [buildItem(property, CATEGORY_FIELDS)] })
  await deleteLabel(account, 'categories', category)
  expect(await account.database.list('items')).toMatchObject([
    { category_id: null, category_name: null },
  ])
})

test('leaves the items of a read-only property as they are', async () => {
  const readOnlyProperty = buildProperty({ role: 'viewer', permissions: ['read'] })
  const item = buildItem(readOnlyProperty, CATEGORY_FIELDS)
  const account = await openAccount({ properties: [readOnlyProperty], items: [item] })
  await deleteLabel(account, 'categories', category)
  expect(await account.database.list('items')).toEqual([item])
})

test('does not count the items of a deleted property', async () => {
  const items = [buildItem(property, CATEGORY_FIELDS), buildItem(buildProperty(), CATEGORY_FIELDS)]
  const { database } = await openAccount({ items })
  expect(await listLabelUsages(database, 'categories')).toEqual([
    { label: category, usageCount: 1 },
  ])
})

test('keeps the group when the property is muted', async () => {
  const account = await openAccount()
  await setPropertyPreference(account, property, { group_name: 'Riverside' })
  await setPropertyPreference(account, property, { muted: true })
  const [group] = await account.database.list('property_groups')
  expect(await account.database.list('property_preferences')).toMatchObject([
    { group_id: group.id, muted: true },
  ])
})

test('ungroups the properties of a deleted group', async () => {
  const account = await openAccount()
  await setPropertyPreference(account, property, { group_name: 'Riverside' })
  const [group] = await account.database.list('property_groups')
  await deleteLabel(account, 'property_groups', group)
  expect(await account.database.list('property_preferences')).toMatchObject([{ group_id: null }])
})

test("keeps a property's later writes when its preference is discarded", async () => {
  const account = await openAccount()
  await setPropertyPreference(account, property, { muted: true })
  await createItem(account, property.id, { name: 'Oven', currency: 'GBP' })
  await account.outbox.discard((await listWrites(account.database))[0].id)
  expect(await account.database.list('items')).toMatchObject([{ name: 'Oven' }])
})
