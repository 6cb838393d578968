import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { confirmAction, goBack, IconButton } from '@/components/ui'
import { useAccount } from '@/session'
import { deleteScan } from './mutations'
import type { Scan } from './types'

export function DeleteScanButton({
  scan,
  onConfirm,
}: {
  scan: Scan
  onConfirm?: () => void
}): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('scans.discard.title'),
      message: t('scans.discard.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    onConfirm?.()
    goBack()
    await deleteScan(account, scan)
  }
  return <IconButton icon={Trash} label={t('scans.discard.action')} onPress={confirmAndDelete} />
}
