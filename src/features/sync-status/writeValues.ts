import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { extractIds } from '@/lib/ids'
import type { QueuedWrite } from '@/sync/writes'

const INTERNAL_FIELD =
  /(^|_)(id|ids|key|at|sha256|hash|position|width|height|mime|bytes)$|^(table|action|snapshot)$/

function toSentenceCase(identifier: string): string {
  const words = identifier.replace(/^(is|has)_/, '').replaceAll('_', ' ')
  return words.charAt(0).toUpperCase() + words.slice(1)
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no')
  const text = String(value)
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text)
  return /^[a-z]+(_[a-z]+)+$/.test(text) ? toSentenceCase(text) : text
}

function listValues(source: unknown): { label: string; value: string }[] {
  if (typeof source !== 'object' || source === null) return []
  return Object.entries(source).flatMap(([name, value]) => {
    if (typeof value === 'object') return listValues(value)
    const isInternal = INTERNAL_FIELD.test(name) || extractIds(String(value)).includes(value)
    return isInternal ? [] : [{ label: toSentenceCase(name), value: formatValue(value) }]
  })
}

/** What the user entered in a write, without ids and other internal fields. */
export function listWriteValues(write: QueuedWrite): { label: string; value: string }[] {
  return listValues(write.body)
}
