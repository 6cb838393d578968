import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'
import { MAX_PHOTOS_PER_ENTRY } from '@domain/limits'
import { Icon, IconButton, Text, Touchable, useAction } from '@/components/ui'
import { showReportPhotos } from '@/features/reports'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { showPhotoEditor } from './PhotoEditor'
import { Thumbnails } from './Thumbnails'
import { usePhotoAdder, type PhotoParent } from './usePhotoAdder'

interface AddTileProps {
  icon: LucideIcon
  label: string
  caption: string
  onPress: () => Promise<void>
}

function AddTile({ icon, label, caption, onPress }: AddTileProps): ReactElement {
  const { tw, colors } = useTheme()
  const { run, isRunning } = useAction(onPress)
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      onPress={() => run()}
      style={tw`min-h-18 min-w-18 items-center justify-center gap-1 rounded-input border border-dashed border-accent px-1`}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={icon} color="accent" />
      )}
      <Text variant="caption" color="accent">
        {caption}
      </Text>
    </Touchable>
  )
}

function AddTiles({ parent }: { parent: PhotoParent }): ReactElement {
  const { t } = useTranslation()
  const { takePhotos, pickPhotos } = usePhotoAdder(parent)
  const { name, photos } = parent
  return (
    <>
      <AddTile
        icon={Camera}
        label={t('inspections.photos.take', { name })}
        caption={t('media.photoCount', { count: photos.length, limit: MAX_PHOTOS_PER_ENTRY })}
        onPress={takePhotos}
      />
      <AddTile
        icon={Images}
        label={t('inspections.photos.pick', { name })}
        caption={t('inspections.photos.library')}
        onPress={pickPhotos}
      />
    </>
  )
}

/** The camera in one tap, for a card that is collapsed. */
export function CameraButton({ parent }: { parent: PhotoParent }): ReactElement {
  const { t } = useTranslation()
  const { takePhotos } = usePhotoAdder(parent)
  const label = t('inspections.photos.take', { name: parent.name })
  return <IconButton icon={Camera} color="accent" label={label} onPress={takePhotos} />
}

/** A parent's photos. Unless `isCompact`, an editor also gets the camera and the library. */
export function PhotoStrip({
  parent,
  isCompact,
}: {
  parent: PhotoParent
  isCompact?: boolean
}): ReactElement | null {
  const { tw } = useTheme()
  const scope = useDraftScope()
  const { name, photos } = parent
  const canAdd = scope.canEdit && !isCompact
  if (photos.length === 0 && !canAdd) return null

  function openPhoto(index: number): Promise<void> {
    if (scope.canEdit) return showPhotoEditor(scope, parent, index)
    return showReportPhotos(
      photos.map((photo) => ({ title: name, photo })),
      index,
    )
  }
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      <Thumbnails name={name} photos={photos} isSmall={isCompact} onOpen={openPhoto} />
      {canAdd && <AddTiles parent={parent} />}
    </View>
  )
}
