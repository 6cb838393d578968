import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { confirmAction, createRequiredText, promptText, type MenuAction } from '@/components/ui'
import { t } from '@/i18n'

export function promptName(title: string, initialValue: string): Promise<string | undefined> {
  return promptText({
    title,
    initialValue,
    label: t('common.name'),
    selectTextOnFocus: true,
    schema: createRequiredText(MAX_NAME_LENGTH),
  })
}

export function createRenameAction(
  name: string,
  rename: (name: string) => Promise<void>,
): MenuAction {
  return {
    label: t('common.rename'),
    icon: Pencil,
    async onPress() {
      const newName = await promptName(t('common.rename'), name)
      if (newName && newName !== name) await rename(newName)
    },
  }
}

interface DeleteOptions {
  name: string
  label?: string
  /** The photos that are deleted with it. */
  photoCount?: number
  message?: string
  onDelete: () => Promise<void>
}

export function createDeleteAction({
  name,
  label = t('common.delete'),
  photoCount,
  message = photoCount
    ? t('inspections.deletePhotosMessage', { count: photoCount })
    : t('inspections.deleteMessage'),
  onDelete,
}: DeleteOptions): MenuAction {
  return {
    label,
    icon: Trash,
    isDestructive: true,
    async onPress() {
      const title = t('inspections.deleteTitle', { name })
      if (await confirmAction({ title, message, confirmLabel: label, isDestructive: true })) {
        await onDelete()
      }
    },
  }
}
