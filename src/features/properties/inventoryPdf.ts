import { groupBy } from '@domain/arrays'
import { html, type SafeHtml } from '@domain/html'
import { getWarrantyStatus } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import type { DatabaseReader } from '@/database/reader'
import {
  prependHeading,
  renderBrand,
  renderFacts,
  renderNote,
  renderPhoto,
  renderStats,
  type PdfDocument,
} from '@/features/pdf'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { formatMoney, formatTotals } from '@/lib/money'
import { getPropertyTotals, listItemIdsWithReceipt } from './queries'

type Item = Schemas['Item']

const STYLES = `
.summary { display: flex; gap: 18pt; align-items: center; padding-bottom: 8pt }
.summary > div:first-child { flex: 1 }
.cover { width: 36% }
.item { display: flex; gap: 10pt }
.item .thumbnail { flex: 0 0 96pt }
.item .details { flex: 1; min-width: 0 }
.item header { display: flex; justify-content: space-between; gap: 12pt }
.item header .figure { white-space: nowrap }
.item .facts { gap: 4pt 16pt; padding-top: 5pt }
.item .note { padding-top: 5pt }`

function describeWarranty(item: Item, today: string): string {
  const status = getWarrantyStatus(item, today)
  if (status === 'lifetime' || !item.effective_warranty_end)
    return status === 'lifetime' ? t('properties.inventory.lifetime') : ''
  return t(status === 'expired' ? 'properties.inventory.ended' : 'properties.inventory.until', {
    date: formatDate(item.effective_warranty_end),
  })
}

function renderItem(item: Item, hasReceipt: boolean, today: string): SafeHtml {
  const facts = renderFacts([
    { label: t('properties.inventory.serial'), value: item.serial ?? '', isFigure: true },
    {
      label: t('properties.inventory.bought'),
      value: [item.purchase_date && formatDate(item.purchase_date), item.seller]
        .filter(Boolean)
        .join(', '),
    },
    { label: t('properties.inventory.warranty'), value: describeWarranty(item, today) },
    {
      label: t('properties.inventory.receipt'),
      value: hasReceipt ? t('properties.inventory.onFile') : '',
    },
  ])
  return html`<div class="card item">
    ${item.photo_key && html`<div class="thumbnail">${renderPhoto({ storageKey: item.photo_key })}</div>`}
    <div class="details">
      <header><h3><bdi>${item.name}</bdi></h3><span class="figure">${item.price && formatMoney(item.price, item.currency)}</span></header>
      <p class="secondary">${[item.brand_name, item.model_number, item.category_name].filter(Boolean).join(' · ')}</p>
      ${facts}${renderNote(item.notes)}
    </div>
  </div>`
}

/** Every item by room, with what an insurer asks for. */
export async function buildInventoryPdf(
  database: DatabaseReader,
  property: Schemas['Property'],
  authorName: string,
  today: string,
): Promise<PdfDocument> {
  const items = await database.list('items', 'where scope_id = ? order by room_key, sort_name', [
    property.id,
  ])
  const { value } = await getPropertyTotals(database, property.id, today)
  const idsWithReceipt = new Set(await listItemIdsWithReceipt(database, property.id))

  const summary = html`${renderBrand()}
    <div class="summary">
      <div><p class="label accent">${t('properties.inventory.heading')}</p><h1>${property.name}</h1>${renderNote(property.address)}</div>
      ${property.cover_key && html`<div class="cover">${renderPhoto({ storageKey: property.cover_key, isOptional: true })}</div>`}
    </div>
    ${renderFacts([
      { label: t('properties.inventory.date'), value: formatDate(today, 'long') },
      { label: t('properties.inventory.author'), value: authorName },
    ])}
    ${renderStats([
      { label: t('properties.tabs.items'), value: items.length.toLocaleString() },
      ...value.map((total) => ({
        label: t('properties.inventory.total'),
        value: formatTotals([total]),
      })),
      { label: t('properties.inventory.withReceipt'), value: idsWithReceipt.size.toLocaleString() },
    ])}`

  const rooms = [
    ...groupBy(items, (item) => item.room?.trim().toLowerCase() ?? '').values(),
  ].flatMap((roomItems) =>
    prependHeading(
      html`<h2>${roomItems[0]?.room || t('properties.inventory.noRoom')}</h2>`,
      roomItems.map((item) => renderItem(item, idsWithReceipt.has(item.id), today)),
    ),
  )
  return {
    title: t('properties.inventory.title', { name: property.name, date: today }),
    reference: t('properties.inventory.heading'),
    styles: STYLES,
    blocks: [summary, ...rooms],
  }
}
