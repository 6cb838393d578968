import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IMPORT_FIELDS, type ImportField } from '@domain/imports'
import { getEffectiveWarrantyEnd } from '@domain/warranty'
import type { Schemas } from '@/api/types'
import { chooseOption, Row, StatusChip, type Option } from '@/components/ui'
import { getItemIcon, WarrantyChip } from '@/features/items'
import { formatDate } from '@/lib/dates'
import { formatMoney } from '@/lib/money'
import { assignField, getColumnTitle } from './rules'
import type { ReviewProps } from './types'

export function ItemRow({
  item,
  isDuplicate,
}: {
  item: Schemas['ImportedItem']
  isDuplicate: boolean
}): ReactElement {
  const { t } = useTranslation()
  const details = [
    item.room,
    item.price && formatMoney(item.price, item.currency, true),
    item.purchase_date && formatDate(item.purchase_date),
  ]
  const cover = { ...item, effective_warranty_end: getEffectiveWarrantyEnd(item) }
  const hasWarranty = !!cover.effective_warranty_end || cover.has_lifetime_warranty
  return (
    <Row
      icon={getItemIcon(item)}
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        isDuplicate ? (
          <StatusChip label={t('transfer.import.duplicate')} />
        ) : (
          hasWarranty && <WarrantyChip item={cover} />
        )
      }
    />
  )
}

export function ProblemRow({ error }: { error: Schemas['ImportRowError'] }): ReactElement {
  const { t } = useTranslation()
  const { row, column, column_index, code, value, max_length } = error
  return (
    <Row
      title={
        column_index === null ? t('transfer.import.wholeRow') : getColumnTitle(column, column_index)
      }
      subtitle={t(`transfer.import.rowErrors.${code}`, {
        value: value ?? '',
        max: max_length ?? 0,
      })}
      trailing={<StatusChip tone="danger" label={t('transfer.import.row', { row })} />}
    />
  )
}

export function ColumnRow({
  columnIndex,
  preview,
  options,
  onChange,
}: ReviewProps & { columnIndex: number }): ReactElement {
  const { t } = useTranslation()
  const { columns } = preview
  const mapping = options.mapping ?? columns.map((column) => column.field)
  const titles = columns.map(({ header }, index) => getColumnTitle(header, index))
  const title = titles[columnIndex] ?? ''
  const field = mapping[columnIndex] ?? null

  function createOption(value: ImportField): Option<ImportField> {
    const otherTitles = titles.filter(
      (_, index) => index !== columnIndex && mapping[index] === value,
    )
    const usage =
      otherTitles.length > 0
        ? t('transfer.import.mappedTo', { columns: otherTitles.join(', ') })
        : null
    const detail = usage ?? (value === 'quantity' ? t('transfer.import.quantityDetail') : null)
    return { value, label: t(`transfer.import.fields.${value}`), detail }
  }

  async function chooseField(): Promise<void> {
    const chosenField = await chooseOption<ImportField | null>({
      title,
      options: [
        { value: null, label: t('transfer.import.ignore') },
        ...IMPORT_FIELDS.map(createOption),
      ],
      selectedValue: field,
    })
    if (chosenField !== undefined)
      onChange({ mapping: assignField(mapping, columnIndex, chosenField) })
  }

  return (
    <Row
      title={title}
      subtitle={columns[columnIndex]?.example ?? t('transfer.import.emptyColumn')}
      trailing={
        <StatusChip
          tone={field ? 'accent' : 'secondary'}
          label={field ? t(`transfer.import.fields.${field}`) : t('transfer.import.ignored')}
        />
      }
      hasChevron
      onPress={chooseField}
    />
  )
}
