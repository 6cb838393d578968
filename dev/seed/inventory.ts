import { addCalendarDays, addCalendarMonths } from '@domain/calendarDates'
import { getToday } from '@/lib/dates'
import { drawReceipt } from '../drawings/receipt'
import { CATALOGUE, PROVIDERS } from './catalogue'
import { postRecord, uploadDrawing, type SeedClient } from './client'

/** Days until each catalogue item's warranty ends, before a property's own offset. */
const WARRANTY_DAYS = [23, 410, 61, -120, 900, 2400, 640, 1100, 1900, -300, 200, 520]

export interface InventoryPlan {
  itemCount: number
  warrantyOffsetDays: number
  gasCheckDueInDays: number
}

async function seedBoilerHistory(
  client: SeedClient,
  path: string,
  itemId: string,
  purchaseDate: string,
  dueInDays: number,
): Promise<void> {
  const dueDate = addCalendarDays(getToday(), dueInDays)
  const [provider] = PROVIDERS
  const records = [
    { type: 'install', title: 'Installed', date: purchaseDate, cost: '380.00' },
    {
      type: 'repair',
      title: 'Diverter valve replaced',
      date: addCalendarDays(dueDate, -520),
      cost: '240.00',
    },
    {
      type: 'service',
      title: 'Annual service',
      date: addCalendarMonths(dueDate, -12),
      cost: '95.00',
    },
  ]
  for (const record of records)
    await postRecord(client, `${path}/service-records`, { ...record, item_id: itemId, provider })
  await postRecord(client, `${path}/service-schedules`, {
    item_id: itemId,
    title: 'Gas check',
    interval_months: 12,
    earliest_due_date: dueDate,
    provider,
  })
}

export async function seedInventory(
  client: SeedClient,
  propertyId: string,
  plan: InventoryPlan,
): Promise<void> {
  const path = `/properties/${propertyId}`
  for (const [index, item] of CATALOGUE.slice(0, plan.itemCount).entries()) {
    const warrantyEnd = addCalendarDays(
      getToday(),
      (WARRANTY_DAYS[index] ?? 0) + plan.warrantyOffsetDays,
    )
    const purchaseDate = addCalendarMonths(warrantyEnd, -item.warrantyMonths)
    const itemId = await postRecord(client, `${path}/items`, {
      name: item.name,
      category_name: item.category,
      brand_name: item.brand,
      room: item.room,
      price: item.price,
      seller: item.seller,
      purchase_date: purchaseDate,
      warranty_months: item.warrantyMonths,
      serial: `${item.brand.slice(0, 2).toUpperCase()}-${2204 + index * 37}-${propertyId.slice(-4).toUpperCase()}`,
    })

    if (index < 3) {
      const { storage_key } = await uploadDrawing(
        client,
        drawReceipt({ ...item, date: purchaseDate }),
      )
      await postRecord(client, `${path}/documents`, {
        title: `${item.name} receipt`,
        kind: 'receipt',
        storage_key,
        item_id: itemId,
      })
    }
    if (index === 0)
      await seedBoilerHistory(client, path, itemId, purchaseDate, plan.gasCheckDueInDays)
    if (index === 3 || index === 4) {
      const date = addCalendarDays(getToday(), -(index * 31 + plan.itemCount * 9))
      await postRecord(client, `${path}/service-records`, {
        item_id: itemId,
        type: 'repair',
        title: 'Drain pump replaced',
        date,
        cost: '128.00',
        provider: PROVIDERS[1],
      })
    }
  }
}
