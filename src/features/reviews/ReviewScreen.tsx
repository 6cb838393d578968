import { FlashList } from '@shopify/flash-list'
import { router, useLocalSearchParams } from 'expo-router'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Send from 'lucide-react-native/icons/send'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import type { Schemas } from '@/api/types'
import {
  Button,
  EmptyState,
  RecordFallbackScreen,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { LinkCard } from './LinkCard'
import {
  findReport,
  listLinks,
  listThreads,
  loadEntryPreviews,
  type LocalLink,
  type ReviewedReport,
} from './queries'
import { ThreadCard } from './ThreadCard'
import { useLinkSharing } from './useLinkSharing'

function openSendForm(inspection: Schemas['Inspection']): void {
  router.push(`/inspections/${inspection.id}/send-review`)
}

function NoLinks({ inspection, canEdit }: ReviewedReport): ReactElement {
  const { t } = useTranslation()
  const audience = canEdit ? 'editor' : 'viewer'
  const kind = inspection.status === 'draft' ? 'draft' : audience
  const action = { label: t('reviews.send'), onPress: () => openSendForm(inspection) }
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t(`reviews.empty.${kind}.title`)}
      message={t(`reviews.empty.${kind}.message`)}
      action={kind === 'editor' ? action : undefined}
    />
  )
}

function ReviewList({
  inspection,
  propertyName,
  canEdit,
  links,
}: ReviewedReport & { links: LocalLink[] }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const threads = useLiveQuery(listThreads, inspection.id)
  const previews = useLiveQuery(loadEntryPreviews, inspection.id)
  const refreshControl = useSyncRefreshControl()
  const shareLink = useLinkSharing(links, inspection.title, propertyName)

  return (
    <FlashList
      data={threads}
      extraData={previews}
      keyExtractor={({ id }) => id}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...tw`px-4`, paddingBottom: 24 + (canEdit ? 0 : bottom) }}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-3`}>
          <Text variant="detail">{`${inspection.title} · ${propertyName}`}</Text>
          {links.map((link, index) => (
            <LinkCard
              key={link.id}
              link={link}
              canEdit={canEdit}
              isHighlighted={index === 0 && !link.revoked_at}
              onShare={shareLink}
            />
          ))}
          <SectionHeader title={t('reviews.comments.title')} />
        </View>
      }
      renderItem={({ item }) => (
        <View style={tw`pb-3`}>
          <ThreadCard thread={item} previews={previews} />
        </View>
      )}
      ListFooterComponent={
        threads && (
          <Text variant="detail">
            {t(threads.length ? 'reviews.comments.addendumNote' : 'reviews.comments.none')}
          </Text>
        )
      }
    />
  )
}

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const report = useLiveQuery(findReport, id)
  const links = useLiveQuery(listLinks, id)
  if (!report) return <RecordFallbackScreen record={report} />
  if (!links) return <RecordFallbackScreen record={links} />

  const footer = report.canEdit && links.length > 0 && (
    <Button
      icon={Send}
      label={t('reviews.sendAnother')}
      onPress={() => openSendForm(report.inspection)}
    />
  )
  return (
    <Screen title={t('reviews.title')} footer={footer}>
      {links.length > 0 ? <ReviewList {...report} links={links} /> : <NoLinks {...report} />}
    </Screen>
  )
}
