import { confirmAction } from '@/components/ui'
import { t } from '@/i18n'

export function confirmDeletion(title: string, itemCount: number): Promise<boolean> {
  return confirmAction({
    title,
    message: t('items.deletion.message', { count: itemCount }),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  })
}
