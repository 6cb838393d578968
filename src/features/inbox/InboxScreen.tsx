import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import Inbox from 'lucide-react-native/icons/inbox'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Avatar,
  Button,
  EmptyState,
  IconTile,
  RowGroupCell,
  Screen,
  SectionHeader,
  Skeleton,
} from '@/components/ui'
import { VerifyEmailCard } from '@/features/auth'
import { OfferStatusChip, StatusRow, useCurrentInstant, useWaitingIds } from '@/features/offers'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useCurrentUser, useLiveQuery, useSyncStatus } from '@/session'
import { loadSyncState } from '@/sync/syncState'
import { useTheme } from '@/theme'
import { buildInboxEntries, type InboxEntry } from './inboxEntries'
import { OfferCard } from './OfferCard'
import { formatOfferTitle } from './offerTitle'
import { loadInbox } from './queries'

interface EntryViewProps {
  entry: InboxEntry
  now: string
  isWaiting: boolean
}

function EntryView({ entry, now, isWaiting }: EntryViewProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const waitingLabel = isWaiting ? t('common.waitingForConnection') : undefined
  if (entry.section === 'open') {
    return (
      <View style={tw.style(!entry.isLast && 'pb-3')}>
        <OfferCard offer={entry.offer} now={now} isHighlighted={entry.isFirst} />
      </View>
    )
  }
  return (
    <RowGroupCell isFirst={entry.isFirst} isLast={entry.isLast}>
      {entry.section === 'sent' ? (
        <StatusRow
          leading={<IconTile icon={KeyRound} />}
          title={entry.propertyName}
          detail={waitingLabel ?? t('inbox.to', { email: entry.handover.to_email })}
          chip={<OfferStatusChip offer={entry.handover} now={now} />}
          onPress={() => router.push(`/handovers/${entry.id}`)}
        />
      ) : (
        <StatusRow
          leading={<Avatar name={entry.offer.sender_name} />}
          title={formatOfferTitle(entry.offer)}
          detail={
            waitingLabel ?? t(`inbox.from.${entry.offer.kind}`, { name: entry.offer.sender_name })
          }
          chip={<OfferStatusChip offer={entry.offer} now={now} />}
          onPress={() => router.push(`/inbox/${entry.id}`)}
        />
      )}
    </RowGroupCell>
  )
}

function EmptyInbox(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { sync } = useAccount()
  const { email, email_verified_at } = useCurrentUser()
  if (!email_verified_at) {
    return (
      <>
        <View style={tw`px-4 pt-1`}>
          <VerifyEmailCard />
        </View>
        <EmptyState
          icon={Inbox}
          title={t('inbox.verify.title')}
          message={t('inbox.verify.message')}
        />
      </>
    )
  }
  return (
    <EmptyState
      icon={Inbox}
      title={t('inbox.empty.title')}
      message={t('inbox.empty.message', { email })}
    >
      <Button
        variant="secondary"
        label={t('inbox.empty.action')}
        onPress={() => sync.synchroniseRecords()}
      />
    </EmptyState>
  )
}

export function InboxScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const records = useLiveQuery(loadInbox)
  const now = useCurrentInstant()
  const waitingIds = [...useWaitingIds('offers'), ...useWaitingIds('handovers')]
  const syncState = useLiveQuery(loadSyncState)
  const isSyncing = useSyncStatus((status) => status.isSyncing)
  const refreshControl = useSyncRefreshControl()
  const entries = records && buildInboxEntries(records, now)
  const isFirstLoad = isSyncing && !syncState?.completedAt

  return (
    <Screen isTabRoot title={t('common.tabs.inbox')}>
      {!entries && <Skeleton />}
      {entries?.length === 0 && (isFirstLoad ? <Skeleton /> : <EmptyInbox />)}
      {!!entries?.length && (
        <FlashList
          data={entries}
          keyExtractor={({ id }) => id}
          getItemType={({ section }) => section}
          refreshControl={refreshControl}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={tw`px-4 pb-6`}
          renderItem={({ item: entry, index }) => (
            <>
              {entry.isFirst && (
                <View style={tw.style('pb-2', index > 0 && 'pt-3')}>
                  <SectionHeader title={t(`inbox.sections.${entry.section}`)} />
                </View>
              )}
              <EntryView entry={entry} now={now} isWaiting={waitingIds.includes(entry.id)} />
            </>
          )}
        />
      )}
    </Screen>
  )
}
