import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Folder from 'lucide-react-native/icons/folder'
import Info from 'lucide-react-native/icons/info'
import KeyRound from 'lucide-react-native/icons/key-round'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import Upload from 'lucide-react-native/icons/upload'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { goBack, IconButton, showMenu, showToast } from '@/components/ui'
import { choosePropertyGroup } from '@/features/labels'
import { usePdfActions } from '@/features/pdf'
import { getToday } from '@/lib/dates'
import { useAccount, useCurrentUser } from '@/session'
import { confirmDeletion } from './confirmDeletion'
import { buildInventoryPdf } from './inventoryPdf'
import { deleteProperty } from './mutations'
import { countPropertyContents } from './queries'
import { showAboutSheet } from './showAboutSheet'

export function PropertyActions({ property }: { property: Schemas['Property'] }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  const { previewPdf } = usePdfActions()
  const { id, permissions } = property

  async function shareInventory(): Promise<void> {
    await previewPdf(
      await buildInventoryPdf(account.database, property, user.display_name, getToday()),
    )
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const contents = await countPropertyContents(account.database, id)
    if (!contents || !(await confirmDeletion(property, contents))) return
    goBack()
    await deleteProperty(account, property)
    showToast(t('properties.deletion.done'))
  }

  function openMenu(): Promise<void> {
    return showMenu(property.name, [
      { label: t('properties.detail.about'), icon: Info, onPress: () => showAboutSheet(property) },
      permissions.includes('edit_property') && {
        label: t('properties.detail.edit'),
        icon: Pencil,
        onPress: () => router.push(`/properties/${id}/edit`),
      },
      {
        label: t('properties.serviceHistory'),
        icon: Wrench,
        onPress: () => router.push(`/services?propertyId=${id}`),
      },
      {
        label: t('properties.detail.moveToGroup'),
        icon: Folder,
        onPress: () => choosePropertyGroup(account, property),
      },
      permissions.includes('edit_records') && {
        label: t('properties.detail.import'),
        icon: Upload,
        onPress: () => router.push(`/import?propertyId=${id}`),
      },
      {
        label: t('properties.detail.export'),
        icon: Download,
        onPress: () => router.push(`/export?propertyId=${id}`),
      },
      permissions.includes('hand_over') && {
        label: t('properties.detail.handOver'),
        icon: KeyRound,
        onPress: () => router.push(`/handovers/new?propertyId=${id}`),
      },
      permissions.includes('delete_property') && {
        label: t('properties.detail.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: deleteAfterConfirmation,
      },
    ])
  }

  return (
    <>
      <IconButton icon={Share} label={t('properties.detail.share')} onPress={shareInventory} />
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
    </>
  )
}
