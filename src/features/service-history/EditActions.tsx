import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { confirmAction, goBack, IconButton } from '@/components/ui'

interface EditActionsProps {
  subject: 'record' | 'schedule'
  onEdit: () => void
  onDelete: () => Promise<void>
}

/** The header buttons of a detail screen. A confirmed delete leaves the screen. */
export function EditActions({ subject, onEdit, onDelete }: EditActionsProps): ReactElement {
  const { t } = useTranslation()

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`services.${subject}.deleteTitle`),
      message: t(`services.${subject}.deleteMessage`),
      confirmLabel: t(`services.${subject}.delete`),
      isDestructive: true,
    })
    if (!isConfirmed) return
    goBack()
    await onDelete()
  }

  return (
    <>
      <IconButton icon={Trash} label={t('common.delete')} onPress={confirmDeletion} />
      <IconButton icon={Pencil} label={t('common.edit')} onPress={onEdit} />
    </>
  )
}
