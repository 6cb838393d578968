import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { router } from 'expo-router'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import Download from 'lucide-react-native/icons/download'
import LogOut from 'lucide-react-native/icons/log-out'
import Trash from 'lucide-react-native/icons/trash'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DELETION_DELAY_DAYS } from '@domain/accounts'
import {
  Button,
  confirmAction,
  ErrorState,
  Row,
  RowGroup,
  Screen,
  ScrollScreen,
  SectionHeader,
  showToast,
  Skeleton,
} from '@/components/ui'
import { getErrorMessage } from '@/i18n'
import { getErrorCode } from '@/lib/appError'
import { useAccount, useLiveQuery, useSessionManager } from '@/session'
import { countUnsentChanges } from '@/sync/queries'
import { loadSyncState } from '@/sync/syncState'
import { BlockingProperties } from './BlockingProperties'
import { requestDeletion } from './mutations'
import { fetchBlockingProperties } from './queries'

const DELAY = { days: DELETION_DELAY_DAYS }

const CONSEQUENCES = [
  { name: 'signedOut', icon: LogOut, tone: 'secondary' },
  { name: 'delay', icon: CalendarClock, tone: 'secondary' },
  { name: 'removal', icon: Trash, tone: 'danger' },
  { name: 'shared', icon: Users, tone: 'secondary' },
] as const

export function DeletionScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const sessionManager = useSessionManager()
  // A sync can change the answer, by sending a member's removal or bringing an accepted handover.
  const lastSyncTime = useLiveQuery(loadSyncState)?.completedAt
  const {
    data: blockingProperties,
    error,
    refetch,
  } = useQuery({
    queryKey: ['blockingProperties', account.userId, lastSyncTime],
    queryFn: () => fetchBlockingProperties(account),
    placeholderData: keepPreviousData,
    networkMode: 'always',
  })

  async function deleteAccount(): Promise<void> {
    const hasUnsentChanges = (await countUnsentChanges(account.database)) > 0
    const message = t('profile.deletion.confirmMessage', DELAY)
    const isConfirmed = await confirmAction({
      title: t('profile.deletion.confirmTitle'),
      message: hasUnsentChanges ? `${message} ${t('profile.deletion.confirmUnsent')}` : message,
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    try {
      await requestDeletion(sessionManager, account)
      showToast(t('profile.deletion.requested', DELAY))
    } catch (requestError) {
      if (getErrorCode(requestError) === 'deletion_blocked') await refetch()
      throw requestError
    }
  }

  const title = t('profile.deletion.title')
  if (!blockingProperties) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState
            title={t('profile.deletion.checkFailed')}
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        ) : (
          <Skeleton />
        )}
      </Screen>
    )
  }

  const isBlocked = blockingProperties.length > 0
  return (
    <ScrollScreen
      title={title}
      footer={
        <Button
          variant="danger"
          label={t('profile.deletion.submit')}
          isDisabled={isBlocked}
          onPress={deleteAccount}
        />
      }
    >
      {isBlocked && <BlockingProperties properties={blockingProperties} />}
      <SectionHeader title={t('profile.deletion.consequences')} />
      <RowGroup>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <Row
            key={name}
            icon={icon}
            tone={tone}
            title={t(`profile.deletion.${name}Title`, DELAY)}
            subtitle={t(`profile.deletion.${name}Detail`)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('profile.deletion.before')} />
      <RowGroup>
        <Row
          icon={Download}
          title={t('profile.deletion.exportFirst')}
          subtitle={t('profile.exportDetail')}
          hasChevron
          onPress={() => router.push('/export')}
        />
      </RowGroup>
    </ScrollScreen>
  )
}
