import { queryDatabase } from '../services/database'
import { CATALOGUE, PROVIDERS } from './catalogue'
import { postRecord, type SeedClient } from './client'

export interface PortfolioSize {
  propertyCount: number
  /** A quarter of them are in the first property. Each item gets two service records. */
  itemCount: number
}

export const LARGE_PORTFOLIO: PortfolioSize = { propertyCount: 200, itemCount: 20_000 }

const STREETS = [
  'Alder Road',
  'Riverside Court',
  'Mill Lane',
  'Quay Street',
  'Orchard Way',
  'Castle Mews',
]

const INSERT_ITEMS = `
  insert into items (id, property_id, name, category_name, brand_name, room, price, currency, seller, serial,
    purchase_date, warranty_months, created_at, updated_at)
  select gen_random_uuid(),
    ($1::uuid[])[case when n % 4 = 0 then 1 else 2 + (n - n / 4) % (cardinality($1::uuid[]) - 1) end],
    entry ->> 'name', entry ->> 'category', entry ->> 'brand', entry ->> 'room', (entry ->> 'price')::numeric, 'GBP',
    entry ->> 'seller', upper(substr(md5(n::text), 1, 10)), current_date - n * 37 % 2500,
    (entry ->> 'warrantyMonths')::int, now(), now()
  from generate_series(1, $2::int) as n, lateral (select $3::jsonb -> (n / 7 % jsonb_array_length($3::jsonb)) as entry) as catalogue`

const INSERT_SERVICE_RECORDS = `
  insert into service_records (id, property_id, item_id, date, type, provider, cost, currency, updated_at)
  select gen_random_uuid(), property_id, id, current_date - seed % (current_date - purchase_date + 1),
    (array['service', 'repair'])[visit]::service_type, ($2::text[])[1 + seed % cardinality($2::text[])],
    40 + seed % 260, 'GBP', now()
  from items, generate_series(1, 2) as visit, lateral (select hashtext(serial || visit) & 1048575 as seed) as seeds
  where property_id = any($1::uuid[])`

/** Creates the properties through the API and their records with SQL. Resolves to the property ids. */
export async function seedLargePortfolio(
  client: SeedClient,
  databaseUrl: string,
  { propertyCount, itemCount }: PortfolioSize,
): Promise<string[]> {
  const propertyIds: string[] = []
  for (let index = 0; index < propertyCount; index++) {
    const street = STREETS[index % STREETS.length]
    const name = index === 0 ? 'Harbour Hotel' : `${index} ${street}`
    const id = await postRecord(client, '/properties', {
      name,
      type: index === 0 ? 'commercial' : index % 3 ? 'flat' : 'house',
      address: `${street}, Bristol`,
    })
    await client.http.put(`/properties/${id}/preferences`, { group_name: street })
    propertyIds.push(id)
  }
  await queryDatabase(databaseUrl, INSERT_ITEMS, [
    propertyIds,
    itemCount,
    JSON.stringify(CATALOGUE),
  ])
  await queryDatabase(databaseUrl, INSERT_SERVICE_RECORDS, [propertyIds, PROVIDERS])
  await queryDatabase(databaseUrl, 'analyze')
  return propertyIds
}
