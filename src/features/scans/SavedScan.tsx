import { router } from 'expo-router'
import FolderCheck from 'lucide-react-native/icons/folder-check'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  EmptyState,
  goBack,
  Illustration,
  RecordFallbackScreen,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
  Text,
} from '@/components/ui'
import { DocumentRow } from '@/features/documents'
import { ItemThumbnail, WarrantyChip } from '@/features/items'
import { formatMoney } from '@/lib/money'
import { useAccount, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { deleteScan } from './mutations'
import { findSavedReceipt } from './queries'
import type { Scan } from './types'

export function SavedScan({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const receipt = useLiveQuery(findSavedReceipt, scan.document_id)

  function removeScan(): Promise<void> {
    goBack()
    return deleteScan(account, scan)
  }

  if (receipt === undefined) return <RecordFallbackScreen record={receipt} />
  if (!receipt) {
    return (
      <Screen>
        <EmptyState
          icon={ReceiptText}
          title={t('scans.saved.removedTitle')}
          message={t('scans.saved.removedMessage')}
          action={{ label: t('scans.saved.remove'), onPress: removeScan }}
        />
      </Screen>
    )
  }

  return (
    <ScrollScreen footer={<Button label={t('common.done')} onPress={goBack} />}>
      <View style={tw`items-center gap-2 pb-2 pt-6`}>
        <Illustration icon={FolderCheck} />
        <Text variant="title" role="heading" style={tw`text-center`}>
          {t('scans.saved.title', { property: receipt.property.name })}
        </Text>
      </View>
      <RowGroup>
        {receipt.items.map((item) => (
          <Row
            key={item.id}
            leading={<ItemThumbnail item={item} />}
            title={item.name}
            subtitle={item.price && formatMoney(item.price, item.currency)}
            trailing={<WarrantyChip item={item} />}
            onPress={() => router.push(`/items/${item.id}`)}
          />
        ))}
        <DocumentRow document={receipt.document} />
      </RowGroup>
    </ScrollScreen>
  )
}
