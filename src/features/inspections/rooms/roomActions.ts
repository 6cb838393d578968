import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Copy from 'lucide-react-native/icons/copy'
import { CONDITIONS } from '@domain/inspections/enums'
import type { OutlineRoom } from '@domain/inspections/outline'
import { tallyEntries } from '@domain/inspections/summary'
import { STATE_DEFINITIONS, STATE_LABELS } from '@domain/inspections/wording'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { chooseOption, showMenu, showToast } from '@/components/ui'
import { t } from '@/i18n'
import { showReorderSheet } from '../controls/ReorderSheet'
import { createDeleteAction, createRenameAction } from '../dialogs'
import type { DraftScope } from '../draftScope'
import { listUnratedEntries, planRestRated } from '../editingRules'
import { addRoom, deleteRow, duplicateRoom, rateEntries, updateRow } from '../mutations/rows'
import { buildCustomRoom, listRoomPresets } from '../presets'

export function countRoomPhotos({ photos, entries }: OutlineRoom): number {
  return photos.length + tallyEntries(entries).photoCount
}

export async function chooseNewRoom({ account, draft, property }: DraftScope): Promise<void> {
  const preset = await chooseOption({
    title: t('inspections.overview.addRoom'),
    options: listRoomPresets(property.type, draft.template).map((room) => ({
      value: room,
      label: room.name,
      detail: t('inspections.entryCount', { count: room.elements.length }),
    })),
    create: { maxLength: MAX_NAME_LENGTH, toValue: buildCustomRoom },
  })
  if (preset) await addRoom(account, draft, preset)
}

async function chooseRestRating(
  { account, draft }: DraftScope,
  { entries }: OutlineRoom,
): Promise<void> {
  const condition = await chooseOption({
    title: t('inspections.room.rateRest'),
    options: CONDITIONS.map((value) => ({
      value,
      label: STATE_LABELS[value],
      detail: STATE_DEFINITIONS[value],
    })),
  })
  if (condition) await rateEntries(account, draft, planRestRated(entries, condition))
}

export function showRoomMenu(
  scope: DraftScope,
  outlineRoom: OutlineRoom,
  onDeleted?: () => void,
): Promise<void> {
  const { account, draft } = scope
  const { room, entries } = outlineRoom
  const unratedCount = listUnratedEntries(entries).length
  return showMenu(room.name, [
    unratedCount > 0 && {
      label: t('inspections.room.rateRest'),
      detail: t('inspections.room.restDetail', { count: unratedCount }),
      icon: CheckCheck,
      onPress: () => chooseRestRating(scope, outlineRoom),
    },
    createRenameAction(room.name, (name) =>
      updateRow(account, draft, 'inspection_rooms', room, { name }),
    ),
    entries.length > 1 && {
      label: t('inspections.room.reorderEntries'),
      icon: ArrowUpDown,
      onPress: () =>
        showReorderSheet(t('inspections.room.reorderEntries'), { draft, roomId: room.id }),
    },
    {
      label: t('inspections.room.duplicate'),
      detail: t('inspections.room.duplicateDetail'),
      icon: Copy,
      async onPress() {
        const { name } = await duplicateRoom(account, draft, room)
        showToast(t('inspections.room.duplicated', { name }))
      },
    },
    createDeleteAction({
      name: room.name,
      label: t('inspections.room.delete'),
      photoCount: countRoomPhotos(outlineRoom),
      async onDelete() {
        await deleteRow(account, draft, 'inspection_rooms', room)
        onDeleted?.()
      },
    }),
  ])
}
