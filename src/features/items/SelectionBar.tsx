import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, ButtonRow, IconButton, showToast, Text } from '@/components/ui'
import { chooseLabel } from '@/features/labels'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { confirmDeletion } from './confirmDeletion'
import { deleteItems, updateItems, type ItemFields } from './mutations'
import { listItemIds, type ItemFilter } from './queries'
import { chooseRoom } from './roomPicker'

interface SelectionBarProps {
  filter: ItemFilter
  itemIds: string[]
  /** Null ends the selection. */
  onChange: (itemIds: string[] | null) => void
}

export function SelectionBar({ filter, itemIds, onChange }: SelectionBarProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const { propertyId } = filter
  const count = itemIds.length

  async function applyFields(fields: ItemFields): Promise<void> {
    await updateItems(account, propertyId, itemIds, fields)
    onChange(null)
    showToast(t('items.selection.changed', { count }))
  }

  async function changeRoom(): Promise<void> {
    const room = await chooseRoom(account.database, propertyId)
    if (room !== undefined) await applyFields({ room })
  }

  async function changeCategory(): Promise<void> {
    const name = await chooseLabel(account, 'categories')
    if (name !== undefined) await applyFields({ category_name: name })
  }

  async function deleteSelection(): Promise<void> {
    if (!(await confirmDeletion(t('items.deletion.title', { count }), count))) return
    await deleteItems(account, propertyId, itemIds)
    onChange(null)
    showToast(t('items.deletion.done', { count }))
  }

  const actionProps = { isCompact: true, isDisabled: count === 0, style: tw`grow` }
  return (
    <>
      <View style={tw`-mx-3 -mt-2 flex-row items-center`}>
        <IconButton icon={X} label={t('common.cancel')} onPress={() => onChange(null)} />
        <Text variant="heading" aria-live="polite" style={tw`flex-1`}>
          {t('items.selection.count', { count })}
        </Text>
        <Button
          variant="plain"
          isCompact
          label={t('items.selection.selectAll')}
          onPress={async () => onChange(await listItemIds(account.database, filter))}
        />
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('items.fields.room')}
          onPress={changeRoom}
          {...actionProps}
        />
        <Button
          variant="secondary"
          label={t('labels.categories.field')}
          onPress={changeCategory}
          {...actionProps}
        />
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={deleteSelection}
          {...actionProps}
        />
      </ButtonRow>
    </>
  )
}
