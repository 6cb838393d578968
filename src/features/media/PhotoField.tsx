import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Field, Icon, showMenu, Text, Touchable, useAction } from '@/components/ui'
import { useTheme } from '@/theme'
import { StoredImage } from './StoredImage'
import { usePhotoCapture, type PhotoRequest } from './usePhotoCapture'

interface PhotoFieldProps {
  label: string
  /** A storage key. */
  value: string | null
  onChange: (storageKey: string | null) => void
}

export function PhotoField({ label, value, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { openCamera, openLibrary } = usePhotoCapture()
  const request: PhotoRequest = {
    title: label,
    limit: 1,
    onPhoto: (photo) => onChange(photo.storageKey),
  }
  const openMenu = useAction(() =>
    showMenu(label, [
      { label: t('media.takePhoto'), icon: Camera, onPress: () => openCamera(request) },
      { label: t('media.chooseFromLibrary'), icon: Images, onPress: () => openLibrary(request) },
      !!value && {
        label: t('media.removePhoto'),
        icon: Trash,
        isDestructive: true,
        onPress: () => onChange(null),
      },
    ]),
  )

  return (
    <Field label={label}>
      {value ? (
        <Touchable aria-label={t('media.changePhoto')} onPress={() => openMenu.run()}>
          <StoredImage storageKey={value} variant="original" style={tw`h-40 rounded-card`} />
        </Touchable>
      ) : (
        <Touchable
          onPress={() => openMenu.run()}
          style={tw`min-h-20 items-center justify-center gap-1 rounded-card border border-dashed border-accent`}
        >
          <Icon icon={Camera} color="accent" />
          <Text variant="label" color="accent">
            {t('media.addPhoto')}
          </Text>
        </Touchable>
      )}
    </Field>
  )
}
