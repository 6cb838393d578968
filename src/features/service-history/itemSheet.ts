import { html, type SafeHtml } from '@domain/html'
import { getWarrantyStatus } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import {
  prependHeading,
  renderBrand,
  renderChip,
  renderFacts,
  renderNote,
  renderPhoto,
  type PdfBlock,
  type PdfDocument,
} from '@/features/pdf'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { formatMoney, formatTotals } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { getRecordTitle } from './labels'
import { getRepairCover } from './rules'
import { sumCosts } from './spend'
import type { Item, Property, ServiceRecord } from './types'

export interface ItemSheet {
  item: Item
  property: Property
  records: ServiceRecord[]
  /** The item's receipts and warranty documents. */
  proofs: Schemas['Document'][]
  /** The ids of those `proofs` whose files cannot be read now. */
  unavailableIds: string[]
  today: string
}

const STYLES = `
.heading { display: flex; gap: 16pt; align-items: flex-start }
.heading > div:first-child { flex: 1 }
.thumbnail { width: 120pt }
.status { padding-top: 8pt }
.proof .photo { padding-top: 115%; background: none }
.history td:first-child, .history td:last-child { white-space: nowrap }`

function renderSummary({ item, property, today }: ItemSheet): SafeHtml {
  const status = getWarrantyStatus(item, today)
  const endDate = item.effective_warranty_end ? formatDate(item.effective_warranty_end, 'long') : ''
  const warranty = t(`services.sheet.warrantyStatus.${status}`, { date: endDate })
  const isCovered = status !== 'expired' && status !== 'none'
  return html`${renderBrand()}
    <div class="heading">
      <div>
        <h1>${item.name}</h1>
        <p class="secondary">${t('services.sheet.prepared', { date: formatDate(today, 'long') })}</p>
        <p class="status">${renderChip({ label: warranty, tone: isCovered ? 'success' : 'secondary' })}</p>
      </div>
      ${item.photo_key && html`<div class="thumbnail">${renderPhoto({ storageKey: item.photo_key, isOptional: true })}</div>`}
    </div>
    ${renderSection(t('services.sheet.details'), [
      { label: t('services.sheet.brand'), value: item.brand_name ?? '' },
      { label: t('services.sheet.model'), value: item.model_number ?? '', isFigure: true },
      { label: t('services.sheet.serial'), value: item.serial ?? '', isFigure: true },
      { label: t('services.sheet.category'), value: item.category_name ?? '' },
      {
        label: t('services.sheet.location'),
        value: joinDetails(item.room, property.address ?? property.name),
      },
    ])}
    ${renderSection(t('services.sheet.purchase'), [
      {
        label: t('services.sheet.purchaseDate'),
        value: item.purchase_date ? formatDate(item.purchase_date, 'long') : '',
      },
      { label: t('services.sheet.seller'), value: item.seller ?? '' },
      {
        label: t('services.sheet.price'),
        value: item.price ? formatMoney(item.price, item.currency) : '',
        isFigure: true,
      },
      { label: t('services.sheet.warranty'), value: warranty },
    ])}`
}

function renderSection(title: string, facts: Parameters<typeof renderFacts>[0]): SafeHtml {
  return html`<div class="keep"><h2>${title}</h2><div class="card">${renderFacts(facts)}</div></div>`
}

function renderRecord(record: ServiceRecord, item: Item): SafeHtml {
  const isCovered = getRepairCover(item, record) === 'inside'
  return html`<tr>
    <td>${formatDate(record.date)}</td>
    <td>${t(`services.types.${record.type}`)}</td>
    <td><b>${getRecordTitle(record)}</b> ${isCovered && renderChip({ label: t('services.inWarranty'), tone: 'success' })}${renderNote(record.notes)}</td>
    <td>${record.provider}</td>
    <td class="figure right">${record.cost && formatMoney(record.cost, record.currency)}</td>
  </tr>`
}

function renderHistory({ item, records }: ItemSheet): SafeHtml {
  const heading = html`<h2>${t('services.history')}</h2>`
  if (records.length === 0)
    return html`${heading}<p class="secondary">${t('services.item.empty')}</p>`
  const total = formatTotals(sumCosts(records))
  return html`${heading}
    <table class="history">
      <thead><tr>
        <th width="14%">${t('services.fields.date')}</th><th width="10%">${t('services.fields.type')}</th>
        <th>${t('services.sheet.work')}</th><th width="20%">${t('services.fields.provider')}</th>
        <th class="right">${t('services.fields.cost')}</th>
      </tr></thead>
      ${records.map((record) => renderRecord(record, item))}
    </table>
    ${total && html`<p class="right status"><b>${t('services.item.total', { amount: total })}</b></p>`}`
}

function renderUnavailableNote({ title }: Schemas['Document']): SafeHtml {
  return html`<p class="secondary">${t('services.sheet.unavailable', { title })}</p>`
}

function renderMissingProofs({ proofs, unavailableIds }: ItemSheet): SafeHtml[] {
  const notes =
    proofs.length === 0
      ? [html`<p class="secondary">${t('services.sheet.noProof')}</p>`]
      : proofs.filter(({ id }) => unavailableIds.includes(id)).map(renderUnavailableNote)
  return prependHeading(html`<h2>${t('services.sheet.proof')}</h2>`, notes)
}

function renderProof(proof: Schemas['Document']): PdfBlock {
  if (proof.mime === 'application/pdf')
    return { pdfKey: proof.storage_key, fallback: renderUnavailableNote(proof) }
  return html`<div class="proof keep new-page"><h2>${proof.title}</h2>${renderPhoto({ storageKey: proof.storage_key, isLarge: true })}</div>`
}

/** The PDF for a repairer or manufacturer. It leaves out the item's notes, which are private. */
export function buildItemSheet(sheet: ItemSheet): PdfDocument {
  const { item, proofs, unavailableIds } = sheet
  return {
    title: t('services.sheet.title', { name: item.name }),
    reference: joinDetails(item.name, item.serial),
    styles: STYLES,
    blocks: [
      renderSummary(sheet),
      renderHistory(sheet),
      ...renderMissingProofs(sheet),
      ...proofs.filter(({ id }) => !unavailableIds.includes(id)).map(renderProof),
    ],
  }
}
