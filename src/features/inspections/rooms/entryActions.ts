import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import { formatEntryTitle } from '@domain/inspections/descriptions'
import type { OutlineEntry, OutlineRoom } from '@domain/inspections/outline'
import type { Entry } from '@domain/inspections/types'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { foldText } from '@domain/text'
import { chooseOption, showMenu, type Option } from '@/components/ui'
import { t } from '@/i18n'
import { joinDetails } from '@/lib/text'
import { createDeleteAction, createRenameAction } from '../dialogs'
import type { DraftScope } from '../draftScope'
import { addEntry, deleteRow, duplicateEntry, updateRow } from '../mutations/rows'
import { listElementPresets } from '../presets'
import { listItems } from '../queries'

type NewEntry = Pick<Entry, 'element' | 'item_id'>

export async function linkItem({ account, draft }: DraftScope, entry: Entry): Promise<void> {
  const items = await listItems(account.database, draft.property_id)
  const itemId = await chooseOption({
    title: t('inspections.entry.linkItem'),
    selectedValue: entry.item_id,
    options: [
      {
        value: null,
        label: t('inspections.entry.noItem'),
        detail: items.length === 0 ? t('inspections.entry.noItemsDetail') : null,
      },
      ...items.map(({ id, name, brand_name, room }) => ({
        value: id,
        label: name,
        detail: joinDetails(brand_name, room),
      })),
    ],
  })
  if (itemId === undefined) return
  await updateRow(account, draft, 'inspection_entries', entry, { item_id: itemId })
}

/** Offers the inventory's items in this room, then the usual elements that the room lacks. */
export async function chooseNewEntry(
  { account, draft }: DraftScope,
  { room, entries }: OutlineRoom,
): Promise<void> {
  const items = await listItems(account.database, draft.property_id)
  const itemOptions = items
    .filter((item) => foldText(item.room ?? '') === foldText(room.name))
    .filter((item) => !entries.some(({ entry }) => entry.item_id === item.id))
    .map((item) => ({
      value: { element: item.name.slice(0, MAX_NAME_LENGTH), item_id: item.id },
      label: item.name,
      detail: t('inspections.entry.inventoryItem'),
    }))
  const presetOptions: Option<NewEntry>[] = listElementPresets(room.name)
    .filter((element) => !entries.some(({ entry }) => entry.element === element))
    .map((element) => ({ value: { element, item_id: null }, label: element }))
  const fields = await chooseOption<NewEntry>({
    title: t('inspections.room.addEntry'),
    options: [...itemOptions, ...presetOptions],
    create: { maxLength: MAX_NAME_LENGTH, toValue: (element) => ({ element, item_id: null }) },
  })
  if (fields) await addEntry(account, draft, { ...fields, room_id: room.id })
}

export function showEntryMenu(scope: DraftScope, item: OutlineEntry): Promise<void> {
  const { account, draft } = scope
  const { entry, photos } = item
  return showMenu(formatEntryTitle(item), [
    createRenameAction(entry.element, (element) =>
      updateRow(account, draft, 'inspection_entries', entry, { element }),
    ),
    !entry.continues_id && {
      label: t('inspections.entry.linkItem'),
      detail: t('inspections.entry.linkItemDetail'),
      icon: Link,
      onPress: () => linkItem(scope, entry),
    },
    !entry.continues_id && {
      label: t('common.duplicate'),
      icon: Copy,
      onPress: () => duplicateEntry(account, draft, entry),
    },
    createDeleteAction({
      name: entry.element,
      photoCount: photos.length,
      onDelete: () => deleteRow(account, draft, 'inspection_entries', entry),
    }),
  ])
}
