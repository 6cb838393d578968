import type { ReactElement } from 'react'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { foldText } from '@domain/text'
import { chooseOption, PickerField } from '@/components/ui'
import type { DatabaseReader } from '@/database/reader'
import { t } from '@/i18n'
import { useAccount } from '@/session'
import { listRooms } from './queries'

/**
 * Offers the property's rooms, then common ones. Resolves to the chosen name, to null for "no
 * room", or to undefined when dismissed.
 */
export async function chooseRoom(
  database: DatabaseReader,
  propertyId: string,
  selectedRoom?: string | null,
): Promise<string | null | undefined> {
  const rooms = await listRooms(database, propertyId)
  const usedNames = new Set(rooms.map(({ name }) => foldText(name)))
  const commonNames = Object.values(t('items.commonRooms', { returnObjects: true }))
  return chooseOption<string | null>({
    title: t('items.fields.room'),
    options: [
      ...rooms.map(({ name, itemCount }) => ({
        value: name,
        label: name,
        detail: t('items.count', { count: itemCount }),
      })),
      ...commonNames
        .filter((name) => !usedNames.has(foldText(name)))
        .map((name) => ({ value: name, label: name })),
      { value: null, label: t('items.noRoom') },
    ],
    selectedValue: selectedRoom,
    create: { maxLength: MAX_NAME_LENGTH, toValue: (name) => name.trim() },
  })
}

interface RoomFieldProps {
  propertyId: string
  value: string | null
  onChange: (room: string | null) => void
}

export function RoomField({ propertyId, value, onChange }: RoomFieldProps): ReactElement {
  const { database } = useAccount()
  async function openPicker(): Promise<void> {
    const room = await chooseRoom(database, propertyId, value)
    if (room !== undefined) onChange(room)
  }
  return <PickerField label={t('items.fields.room')} valueLabel={value} onPress={openPicker} />
}
