import { router, useLocalSearchParams } from 'expo-router'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import Copy from 'lucide-react-native/icons/copy'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'
import Plus from 'lucide-react-native/icons/plus'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  goBack,
  IconButton,
  RecordFallbackScreen,
  ScrollScreen,
  showMenu,
  showToast,
  StatusChip,
  UpdatedAt,
} from '@/components/ui'
import { confirmDeletion, deleteItem } from '@/features/items'
import {
  ItemScheduleSection,
  ItemServiceSection,
  useShareItemSheet,
} from '@/features/service-history'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useLiveQuery } from '@/session'
import { listUnsentIds } from '@/sync/queries'
import { useTheme } from '@/theme'
import { ItemAttachments, ItemFacts, ItemHeading } from './itemSections'
import { findItemDetail, type ItemDetail } from './queries'
import { WarrantyCard } from './WarrantyCard'

function LoadedItemScreen({ item, property, documents }: ItemDetail): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const refreshControl = useSyncRefreshControl()
  const isUnsent = useLiveQuery(listUnsentIds, 'items')?.includes(item.id)
  const shareItemSheet = useShareItemSheet()
  const canEdit = property.permissions.includes('edit_records')
  const openEditor = (): void => router.push(`/items/${item.id}/edit`)

  async function confirmDelete(): Promise<void> {
    if (!(await confirmDeletion(t('items.deletion.namedTitle', { name: item.name }), 1))) return
    goBack()
    await deleteItem(account, item)
    showToast(t('items.deletion.done', { count: 1 }))
  }

  function openMenu(): Promise<void> {
    return showMenu(item.name, [
      {
        label: t('common.duplicate'),
        detail: t('items.detail.duplicateDetail'),
        icon: Copy,
        onPress: () => router.push(`/items/new?propertyId=${property.id}&duplicateOf=${item.id}`),
      },
      { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDelete },
    ])
  }

  return (
    <ScrollScreen
      refreshControl={refreshControl}
      actions={
        <>
          <IconButton
            icon={Share}
            label={t('items.detail.share')}
            onPress={() => shareItemSheet(item)}
          />
          {canEdit && <IconButton icon={Pencil} label={t('common.edit')} onPress={openEditor} />}
          {canEdit && (
            <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
          )}
        </>
      }
      footer={
        canEdit && (
          <Button
            icon={Plus}
            label={t('items.detail.addService')}
            onPress={() => router.push(`/services/new?itemId=${item.id}`)}
          />
        )
      }
    >
      <ItemHeading item={item} />
      <ItemScheduleSection itemId={item.id} period="due" />
      <WarrantyCard item={item} onEdit={canEdit ? openEditor : undefined} />
      <ItemFacts item={item} property={property} />
      <ItemServiceSection item={item} />
      <ItemAttachments item={item} documents={documents} canEdit={canEdit} />
      <UpdatedAt instant={item.updated_at} />
      {isUnsent && (
        <View style={tw`items-center`}>
          <StatusChip icon={CloudUpload} label={t('common.waitingToSync')} />
        </View>
      )}
    </ScrollScreen>
  )
}

export function ItemScreen(): ReactElement {
  const detail = useLiveQuery(findItemDetail, useLocalSearchParams<{ id: string }>().id)
  return detail ? <LoadedItemScreen {...detail} /> : <RecordFallbackScreen record={detail} />
}
