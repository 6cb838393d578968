import { router } from 'expo-router'
import { ALLOWED_MIME_TYPES } from '@domain/limits'
import { saveImage, savePickedFile, usePhotoCapture } from '@/features/media'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { createScan } from './mutations'

const MAX_LIBRARY_PHOTOS = 20

interface ReceiptSources {
  addPhoto: (uri: string) => Promise<void>
  addFromLibrary: () => Promise<void>
  addPdf: () => Promise<void>
}

export function useReceiptSources(): ReceiptSources {
  const account = useAccount()
  const platform = usePlatform()
  const { openLibrary } = usePhotoCapture()

  /** Offline, or with several receipts, the user stays on the list and can add more. */
  function openSingleScan([scanId, ...otherIds]: string[]): void {
    const isOffline = selectIsOffline(account.sync.status.getState())
    if (scanId && otherIds.length === 0 && !isOffline) router.push(`/scans/${scanId}`)
  }

  return {
    async addPhoto(uri) {
      const scanId = await createScan(account, await saveImage(account, platform, uri))
      await platform.fileSystem.removeTemporary(uri)
      openSingleScan([scanId])
    },

    async addFromLibrary() {
      const scanIds: string[] = []
      await openLibrary({
        title: t('scans.receipt'),
        limit: MAX_LIBRARY_PHOTOS,
        onPhoto: async (photo) => scanIds.push(await createScan(account, photo)),
      })
      openSingleScan(scanIds)
    },

    async addPdf() {
      const file = await platform.pickers.pickFile(ALLOWED_MIME_TYPES)
      if (file)
        openSingleScan([await createScan(account, await savePickedFile(account, platform, file))])
    },
  }
}
