import Camera from 'lucide-react-native/icons/camera'
import FileUp from 'lucide-react-native/icons/file-up'
import Images from 'lucide-react-native/icons/images'
import type { DocumentKind } from '@domain/inventory'
import { ALLOWED_MIME_TYPES } from '@domain/limits'
import { showMenu } from '@/components/ui'
import { savePickedFile, usePhotoCapture, type PhotoRequest } from '@/features/media'
import { t } from '@/i18n'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import { toAttachment, type Attachment } from './mutations'
import { createDefaultTitle } from './presentation'

const MAX_PHOTOS_PER_PICK = 10

interface AttachmentRequest {
  title: string
  kind: DocumentKind
  /** Called for each file as soon as it is safe on the device. */
  onAttachment: (attachment: Attachment) => unknown
}

/** Offers the camera, the photo library and the file picker. */
export function useAttachmentMenu(): (request: AttachmentRequest) => Promise<void> {
  const account = useAccount()
  const platform = usePlatform()
  const { openCamera, openLibrary } = usePhotoCapture()

  return ({ title, kind, onAttachment }) => {
    const photoRequest: PhotoRequest = {
      title,
      limit: MAX_PHOTOS_PER_PICK,
      onPhoto: (photo) =>
        onAttachment(toAttachment(photo, { kind, title: createDefaultTitle(kind) })),
    }

    async function openFilePicker(): Promise<void> {
      const pickedFile = await platform.pickers.pickFile(ALLOWED_MIME_TYPES)
      if (!pickedFile) return
      const file = await savePickedFile(account, platform, pickedFile)
      await onAttachment(
        toAttachment(file, { kind, title: createDefaultTitle(kind, pickedFile.name) }),
      )
    }

    return showMenu(title, [
      { label: t('media.takePhoto'), icon: Camera, onPress: () => openCamera(photoRequest) },
      {
        label: t('media.chooseFromLibrary'),
        icon: Images,
        onPress: () => openLibrary(photoRequest),
      },
      {
        label: t('documents.chooseFile'),
        detail: t('documents.fileLimits'),
        icon: FileUp,
        onPress: openFilePicker,
      },
    ])
  }
}
