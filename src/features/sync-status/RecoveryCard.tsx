import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, ButtonRow, Card, confirmAction, Text, ValueRow } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useAccount, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { exportCopies } from './exports'
import { discardCopies, uploadCopies } from './mutations'
import { countCopiesByKind, listUploadableCopies } from './queries'

export function RecoveryCard(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const platform = usePlatform()
  const counts = useLiveQuery(countCopiesByKind) ?? []
  const canUpload = useLiveQuery(listUploadableCopies, account.userId)?.length !== 0

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sync.recovery.discardTitle'),
      message: t('sync.recovery.discardMessage'),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    })
    if (isConfirmed) await discardCopies(account)
  }

  return (
    <Card style={tw`gap-3`}>
      <View style={tw`gap-1`}>
        <Text variant="heading">{t('sync.recovery.title')}</Text>
        <Text variant="detail">
          {t(canUpload ? 'sync.recovery.explanation' : 'sync.recovery.notUploadable')}
        </Text>
      </View>
      <View style={tw`rounded-input bg-raised px-3`}>
        {counts.map(({ kind, count }) => (
          <ValueRow key={kind} label={t(`sync.recovery.kinds.${kind}`)} value={String(count)} />
        ))}
      </View>
      {canUpload && (
        <>
          <Text variant="detail">{t('sync.recovery.accessNote')}</Text>
          <Button
            icon={CloudUpload}
            label={t('sync.recovery.upload')}
            onPress={() => uploadCopies(account)}
          />
        </>
      )}
      <ButtonRow>
        <Button
          isCompact
          variant="secondary"
          label={t('sync.export')}
          onPress={() => exportCopies(account, platform)}
          style={tw`grow`}
        />
        <Button
          isCompact
          variant="danger"
          label={t('sync.discard')}
          onPress={confirmDiscard}
          style={tw`grow`}
        />
      </ButtonRow>
    </Card>
  )
}
