import { buildItem } from '@test/builders/inventory'
import { buildProperty, openTestAccount } from '@test/testAccount'
import { findDuplicate } from './queries'

const PURCHASE = { purchaseDate: '2026-01-04', price: '329.99', serial: '' }

test.each([
  ['the same price and date', {}, true],
  ['the same serial number in another case', { price: '1.00', serial: 'vx482' }, true],
  ['the same price on another day', { purchaseDate: '2026-01-05' }, false],
  ['the same price and date but another serial number', { serial: 'VX999' }, false],
  ['part of the serial number', { price: null, serial: 'VX4' }, false],
])('tells whether a purchase with %s is a duplicate', async (_, fields, isDuplicate) => {
  const property = buildProperty()
  const item = buildItem(property, {
    purchase_date: '2026-01-04',
    price: '329.99',
    serial: 'VX482',
  })
  const { account } = await openTestAccount({ properties: [property], items: [item] })
  expect(await findDuplicate(account.database, [{ ...PURCHASE, ...fields }])).toEqual(
    isDuplicate ? item : null,
  )
})
