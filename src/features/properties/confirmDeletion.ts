import { z } from 'zod'
import { foldText } from '@domain/text'
import type { Schemas } from '@/api/types'
import { confirmAction, promptText } from '@/components/ui'
import { t } from '@/i18n'
import type { PropertyContents } from './queries'

const RECORD_KINDS = [
  'items',
  'documents',
  'serviceRecords',
  'draftReports',
  'finalReports',
] as const

function describeLoss(contents: PropertyContents): string {
  const parts = RECORD_KINDS.filter((kind) => contents[kind] > 0).map((kind) =>
    t(`properties.deletion.${kind}`, { count: contents[kind] }),
  )
  const sentences = [
    parts.length > 0
      ? t('properties.deletion.contents', { contents: parts.join(', ') })
      : t('properties.deletion.empty'),
    contents.otherMembers > 0 &&
      t('properties.deletion.otherMembers', { count: contents.otherMembers }),
  ]
  return sentences.filter(Boolean).join(' ')
}

/** Signed reports are evidence, so deleting them takes the property's typed name. */
export async function confirmDeletion(
  { name }: Schemas['Property'],
  contents: PropertyContents,
): Promise<boolean> {
  const dialog = {
    title: t('properties.deletion.title', { name }),
    message: describeLoss(contents),
    confirmLabel: t('properties.detail.delete'),
    isDestructive: true,
  }
  if (contents.finalReports === 0) return confirmAction(dialog)
  const schema = z
    .string()
    .refine(
      (text) => foldText(text.trim()) === foldText(name.trim()),
      t('properties.deletion.nameMismatch', { name }),
    )
  return (
    (await promptText({
      ...dialog,
      label: t('properties.deletion.typeName'),
      autoCorrect: false,
      schema,
    })) !== undefined
  )
}
