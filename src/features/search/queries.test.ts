import { buildItem } from '@test/builders/inventory'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { searchPortfolio } from './queries'

async function findItemNames(query) {
  const property = buildProperty()
  const items = [
    buildItem(property, { name: 'Étagère blanche', brand_name: 'Habitat', serial: null }),
    buildItem(property, { name: 'Boiler', brand_name: 'Vaillant', serial: '21-2204-N4' }),
  ]
  const { account } = await openTestAccount({ properties: [property], items })
  return (await searchPortfolio(account.database, query, 10)).items.map(({ name }) => name)
}

test.each(['etagere', 'ÉTAGÈRE'])('finds an accented name by %s', async (query) => {
  expect(await findItemNames(query)).toEqual(['Étagère blanche'])
})

test('finds part of a serial number', async () => {
  expect(await findItemNames('2204-n')).toEqual(['Boiler'])
})

test('matches words from different fields in any order', async () => {
  expect(await findItemNames('vaillant boiler')).toEqual(['Boiler'])
})

test.each(['%', '_', "' or 1=1 --"])('treats %s as text', async (query) => {
  expect(await findItemNames(query)).toEqual([])
})
