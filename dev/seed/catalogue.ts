export interface CatalogueItem {
  name: string
  category: string
  brand: string
  room: string
  price: string
  seller: string
  warrantyMonths: number
}

const ROWS: [string, string, string, string, string, string, number][] = [
  ['Combi boiler', 'Heating', 'Vaillant', 'Utility room', '2150.00', 'Avon Heating', 60],
  ['Fridge freezer', 'Appliances', 'Liebherr', 'Kitchen', '899.00', 'Harbour Electrical', 36],
  ['Built-in oven', 'Appliances', 'Neff', 'Kitchen', '749.00', 'Harbour Electrical', 24],
  ['Dishwasher', 'Appliances', 'Bosch', 'Kitchen', '529.00', 'Harbour Electrical', 24],
  ['Washing machine', 'Laundry', 'Miele', 'Utility room', '1049.00', 'Harbour Electrical', 60],
  ['Corner sofa', 'Furniture', 'Ercol', 'Living room', '1895.00', 'Clifton Interiors', 120],
  ['Television', 'Electronics', 'Sony', 'Living room', '1199.00', 'Park Street Audio', 60],
  ['Smoke alarm', 'Safety', 'Aico', 'Hall', '42.50', 'Wessex Supplies', 60],
  ['King-size bed', 'Furniture', 'Hypnos', 'Bedroom', '1420.00', 'Clifton Interiors', 120],
  ['Electric shower', 'Bathroom', 'Mira', 'Bathroom', '229.99', 'Wessex Supplies', 24],
  ['Floor lamp', 'Lighting', 'Anglepoise', 'Living room', '245.00', 'Clifton Interiors', 24],
  ['Lawn mower', 'Garden', 'Honda', 'Garage', '489.00', 'Mendip Garden Machinery', 60],
]

export const CATALOGUE: CatalogueItem[] = ROWS.map(
  ([name, category, brand, room, price, seller, warrantyMonths]) => ({
    name,
    category,
    brand,
    room,
    price,
    seller,
    warrantyMonths,
  }),
)

export const PROVIDERS = [
  'Avon Heating',
  'Bath Appliance Repairs',
  'Mendip Electrical',
  'J. Kowalski Plumbing',
]
