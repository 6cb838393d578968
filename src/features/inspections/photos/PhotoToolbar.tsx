import Captions from 'lucide-react-native/icons/captions'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import FolderInput from 'lucide-react-native/icons/folder-input'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatEntryTitle } from '@domain/inspections/descriptions'
import type { Outline } from '@domain/inspections/outline'
import type { Photo } from '@domain/inspections/types'
import { MAX_TEXT_LENGTH } from '@domain/limits'
import {
  chooseOption,
  confirmAction,
  createOptionalText,
  promptText,
  showToast,
  type Option,
} from '@/components/ui'
import { t } from '@/i18n'
import { useTheme } from '@/theme'
import type { DraftScope } from '../draftScope'
import { movePhoto } from '../mutations/photos'
import { deleteRow, updateRow } from '../mutations/rows'
import { loadOutline } from '../outlineQueries'
import { editRing } from './RingEditor'
import { NEXT_ROTATIONS } from './ringGeometry'
import { ToolButton } from './ToolButton'

/** Every other parent, starting with those in the photo's own room. */
function listDestinations(outline: Outline, parentId: string): Option<string>[] {
  const roomOptions = outline.rooms.map(({ room, entries }) => [
    { value: room.id, label: t('inspections.room.overview'), detail: room.name },
    ...entries.map((item) => ({
      value: item.entry.id,
      label: formatEntryTitle(item),
      detail: room.name,
    })),
  ])
  const checkOptions = [...outline.meters, ...outline.keys, ...outline.alarms].map(({ check }) => ({
    value: check.id,
    label: check.name,
    detail: t(`inspections.checks.${check.kind}.title`),
  }))
  const groups = [...roomOptions, checkOptions]
  const ownGroup = groups.find((options) => options.some(({ value }) => value === parentId)) ?? []
  return [ownGroup, ...groups.filter((options) => options !== ownGroup)]
    .flat()
    .filter(({ value }) => value !== parentId)
}

export function PhotoToolbar({ scope, photo }: { scope: DraftScope; photo: Photo }): ReactElement {
  const { tw } = useTheme()
  const { account, draft } = scope
  const saveFields = (fields: Partial<Photo>): Promise<void> =>
    updateRow(account, draft, 'inspection_photos', photo, fields)

  async function markDefect(): Promise<void> {
    const ring = await editRing(photo)
    if (ring !== undefined) await saveFields({ ring })
  }

  async function editCaption(): Promise<void> {
    const caption = await promptText({
      title: t('inspections.photos.caption'),
      label: t('inspections.photos.captionLabel'),
      initialValue: photo.caption ?? '',
      schema: createOptionalText(MAX_TEXT_LENGTH),
    })
    if (caption !== undefined) await saveFields({ caption })
  }

  async function chooseDestination(): Promise<void> {
    const options = listDestinations(
      await loadOutline(account.database, draft.id, null),
      photo.parent_id,
    )
    const parentId = await chooseOption({ title: t('inspections.photos.moveTitle'), options })
    const destination = options.find(({ value }) => value === parentId)
    if (!destination) return
    await movePhoto(account, draft, photo, destination.value)
    showToast(t('inspections.photos.moved', { name: destination.label }))
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inspections.photos.deleteTitle'),
      message: t('inspections.photos.deleteMessage'),
      confirmLabel: t('inspections.photos.delete'),
      isDestructive: true,
    })
    if (isConfirmed) await deleteRow(account, draft, 'inspection_photos', photo)
  }

  return (
    <View style={tw`flex-row px-2 pb-3`}>
      <ToolButton icon={CircleDashed} label={t('inspections.photos.mark')} onPress={markDefect} />
      <ToolButton
        icon={RotateCw}
        label={t('inspections.photos.rotate')}
        onPress={() => saveFields({ rotation: NEXT_ROTATIONS[photo.rotation] })}
      />
      <ToolButton icon={Captions} label={t('inspections.photos.caption')} onPress={editCaption} />
      <ToolButton
        icon={FolderInput}
        label={t('inspections.photos.move')}
        onPress={chooseDestination}
      />
      <ToolButton icon={Trash} label={t('common.delete')} onPress={confirmDelete} />
    </View>
  )
}
