import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { extractIds } from '@/lib/ids'
import type { QueuedWrite } from '@/sync/writes'

const INTERNAL_FIELD =
  /(^|_)(id|ids|key|at|sha256|hash|position|width|height|mime|bytes)$|^(table|action|snapshot|content|signature|format_version|baseline)$/

export function toSentenceCase(identifier: string): string {
  const words = identifier.replace(/^(is|has)_/, '').replaceAll('_', ' ')
  return words.charAt(0).toUpperCase() + words.slice(1)
}

function formatValue(value: unknown): string {
  if (typeof value === 'boolean') return t(value ? 'sync.yes' : 'sync.no')
  const text = String(value)
  if (/^\d{4}-\d\d-\d\d$/.test(text)) return formatDate(text)
  return /^[a-z]+(_[a-z]+)+$/.test(text) ? toSentenceCase(text) : text
}

/** The values in `source`, without ids and other internal fields. */
export function listValues(source: unknown): { label: string; value: string }[] {
  if (typeof source !== 'object' || source === null) return []
  return Object.entries(source).flatMap(([name, value]) => {
    if (INTERNAL_FIELD.test(name)) return []
    if (typeof value === 'object') return listValues(value)
    return extractIds(String(value)).includes(value)
      ? []
      : [{ label: toSentenceCase(name), value: formatValue(value) }]
  })
}

/** The text of the signed report that `write` finalises. */
export function findSignedText({ body }: QueuedWrite): string | undefined {
  return typeof body.snapshot === 'string' ? body.snapshot : undefined
}

/** What the user entered in a write. */
export function listWriteValues(write: QueuedWrite): { label: string; value: string }[] {
  return listValues(write.body)
}
