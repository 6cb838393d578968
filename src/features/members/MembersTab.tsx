import { FlashList } from '@shopify/flash-list'
import { router } from 'expo-router'
import LogOut from 'lucide-react-native/icons/log-out'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { canManageMembership } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import {
  Button,
  Footer,
  Illustration,
  Row,
  RowGroup,
  RowGroupCell,
  SectionHeader,
  Skeleton,
  Text,
} from '@/components/ui'
import { useCurrentInstant, useUnsentIds } from '@/features/offers'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { useTheme } from '@/theme'
import { MemberRow } from './MemberRow'
import { listMemberships } from './queries'
import { ROLE_ICONS } from './RolePicker'
import { useLeaveProperty, useMemberMenu } from './useMemberActions'

type Property = Schemas['Property']

function AloneNotice(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View style={tw`items-center gap-1 pt-4`}>
      <Illustration icon={Users} />
      <Text variant="heading" role="heading" style={tw`mt-2 text-center`}>
        {t('members.alone.title')}
      </Text>
      <Text color="secondary" style={tw`max-w-80 text-center`}>
        {t('members.alone.message')}
      </Text>
    </View>
  )
}

function OwnAccess({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const leaveProperty = useLeaveProperty()
  const { role } = property
  return (
    <View style={tw`pt-3`}>
      <RowGroup>
        <Row
          icon={ROLE_ICONS[role]}
          title={t('members.yourRole', { role: t(`common.roles.${role}`) })}
          subtitle={t(`members.roleDescriptions.${role}`)}
        />
        <Row
          icon={LogOut}
          tone="danger"
          title={t('members.actions.leave')}
          onPress={() => leaveProperty(property)}
        />
      </RowGroup>
    </View>
  )
}

export function MembersTab({ property }: { property: Property }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  const { userId } = useAccount()
  const memberships = useLiveQuery(listMemberships, property.id)
  const unsentIds = useUnsentIds('memberships')
  const isOffline = useSyncStatus(selectIsOffline)
  const now = useCurrentInstant()
  const refreshControl = useSyncRefreshControl()
  const openMenu = useMemberMenu(property)
  if (!memberships) return <Skeleton rowCount={2} />

  const canInvite = property.permissions.includes('manage_members')
  const isAlone = memberships.every(({ user_id }) => user_id === userId)
  const rows = (['active', 'invited'] as const).flatMap((status) => {
    const section = memberships.filter((membership) => membership.status === status)
    return section.map((membership, index) => ({
      membership,
      sectionTitle: index === 0 ? t(`members.${status}`, { count: section.length }) : null,
      isLast: index === section.length - 1,
      isWaiting: isOffline && unsentIds.includes(membership.id),
      isManageable: canInvite && canManageMembership({ userId, role: property.role }, membership),
    }))
  })

  return (
    <View style={tw`flex-1`}>
      <FlashList
        data={rows}
        keyExtractor={({ membership }) => membership.id}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={[tw`px-4`, { paddingBottom: 24 + (canInvite ? 0 : bottom) }]}
        ListFooterComponent={
          property.role !== 'owner' ? (
            <OwnAccess property={property} />
          ) : isAlone ? (
            <AloneNotice />
          ) : null
        }
        renderItem={({ item: { membership, sectionTitle, isLast, isWaiting, isManageable } }) => (
          <>
            {!!sectionTitle && (
              <View style={tw`py-2`}>
                <SectionHeader title={sectionTitle} />
              </View>
            )}
            <RowGroupCell isFirst={!!sectionTitle} isLast={isLast}>
              <MemberRow
                membership={membership}
                now={now}
                isWaiting={isWaiting}
                onPress={isManageable ? () => openMenu(membership) : undefined}
              />
            </RowGroupCell>
          </>
        )}
      />
      {canInvite && (
        <Footer>
          <Button
            icon={UserPlus}
            label={t('members.actions.invite')}
            onPress={() => router.push(`/members/invite?propertyId=${property.id}`)}
          />
        </Footer>
      )}
    </View>
  )
}
