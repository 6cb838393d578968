import type { Schemas } from '@/api/types'
import { confirmAction, runWithProgress } from '@/components/ui'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import type { Account } from '@/sync/account'
import { countUnsentChanges } from '@/sync/queries'
import { downloadExport, type ExportFormat } from './requests'

/** Sends what it can first, and asks only about the changes that remain. */
async function confirmUnsentChanges({ database, sync }: Account): Promise<boolean> {
  if ((await countUnsentChanges(database)) > 0) await sync.synchroniseRecords()
  const count = await countUnsentChanges(database)
  if (count === 0) return true
  return confirmAction({
    title: t('transfer.export.unsentTitle', { count }),
    message: t('transfer.export.unsent', { count }),
    confirmLabel: t('transfer.export.exportAnyway'),
  })
}

export function useShareExport(): (
  format: ExportFormat,
  property?: Schemas['Property'],
) => Promise<void> {
  const account = useAccount()
  const { sharing, fileSystem } = usePlatform()

  return async (format, property) => {
    if (!(await confirmUnsentChanges(account))) return
    const file = await runWithProgress(t('transfer.export.progressTitle'), (controls) =>
      downloadExport(account, format, property, controls),
    )
    if (!file) return
    try {
      await sharing.shareFile(file.uri, { fileName: file.fileName, mime: file.mime })
    } finally {
      await fileSystem.removeTemporary(file.uri)
    }
  }
}
