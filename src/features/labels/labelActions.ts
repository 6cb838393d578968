import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { MAX_LABEL_LENGTH } from '@domain/limits'
import { confirmAction, createRequiredText, promptText, showMenu } from '@/components/ui'
import { t } from '@/i18n'
import type { Account } from '@/sync/account'
import { createLabel, deleteLabel, renameLabel } from './mutations'
import { hasName, listLabels, type Label, type LabelTable, type LabelUsage } from './queries'

async function promptForName(
  account: Account,
  table: LabelTable,
  renamedLabel?: Label,
): Promise<string | undefined> {
  const labels = await listLabels(account.database, table)
  const isUnique = (name: string): boolean =>
    !labels.some((label) => label.id !== renamedLabel?.id && hasName(label, name))
  return promptText({
    title: t(renamedLabel ? 'common.rename' : `labels.${table}.add`),
    label: t('common.name'),
    initialValue: renamedLabel?.name,
    schema: createRequiredText(MAX_LABEL_LENGTH).refine(isUnique, t('labels.duplicateName')),
  })
}

export async function promptNewLabel(account: Account, table: LabelTable): Promise<void> {
  const name = await promptForName(account, table)
  if (name) await createLabel(account, table, name)
}

export function showLabelMenu(
  account: Account,
  table: LabelTable,
  { label, usageCount }: LabelUsage,
): Promise<void> {
  async function promptRename(): Promise<void> {
    const name = await promptForName(account, table, label)
    if (name) await renameLabel(account, table, label, name)
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('labels.deleteTitle', { name: label.name }),
      message: usageCount
        ? t(`labels.${table}.deleteMessage`, { count: usageCount })
        : t('labels.unusedDeleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await deleteLabel(account, table, label)
  }

  return showMenu(label.name, [
    { label: t('common.rename'), icon: Pencil, onPress: promptRename },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDelete },
  ])
}
