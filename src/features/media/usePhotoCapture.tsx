import { formatISO } from 'date-fns/formatISO'
import { showOverlay, showToast, useErrorHandler } from '@/components/ui'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import { assertFileSize } from '@/sync/fileStore'
import { CameraOverlay } from './CameraOverlay'
import { readCaptureTime } from './captureTime'
import { saveImage, type SavedPhoto } from './savePhoto'

export interface PhotoRequest {
  title: string
  /** How many photos may still be added. */
  limit: number
  /** Called for each photo as soon as its file is safe on the device. */
  onPhoto: (photo: SavedPhoto) => unknown
}

interface PhotoCapture {
  /** The camera, which also offers the library. */
  openCamera: (request: PhotoRequest) => Promise<void>
  openLibrary: (request: PhotoRequest) => Promise<void>
}

export function usePhotoCapture(): PhotoCapture {
  const account = useAccount()
  const platform = usePlatform()
  const handleError = useErrorHandler()

  async function openLibrary({ limit, onPhoto }: PhotoRequest): Promise<void> {
    const pickedPhotos = await platform.pickers.pickPhotos(limit)
    // Some Android pickers ignore the selection limit.
    if (pickedPhotos.length > limit) showToast(t('media.tooManyPhotos', { count: limit }), 'error')
    for (const { uri, sizeBytes, exif } of pickedPhotos.slice(0, limit)) {
      try {
        assertFileSize(sizeBytes)
        const image = await saveImage(account, platform, uri)
        await onPhoto({ ...image, source: 'library', capturedAt: readCaptureTime(exif) })
      } catch (error) {
        handleError(error)
      }
    }
  }

  async function openCamera(request: PhotoRequest): Promise<void> {
    let captureCount = 0
    async function saveCapture(uri: string): Promise<string> {
      const capturedAt = formatISO(account.api.getServerTime())
      const image = await saveImage(account, platform, uri)
      await request.onPhoto({ ...image, source: 'camera', capturedAt })
      captureCount++
      await platform.fileSystem.removeTemporary(uri)
      return image.storageKey
    }
    const isLibraryChosen = await showOverlay<boolean>((close) => (
      <CameraOverlay
        title={request.title}
        limit={request.limit}
        onCapture={saveCapture}
        onOpenLibrary={() => close(true)}
        onClose={() => close()}
      />
    ))
    if (isLibraryChosen) await openLibrary({ ...request, limit: request.limit - captureCount })
  }

  return { openCamera, openLibrary }
}
