import { router } from 'expo-router'
import LogOut from 'lucide-react-native/icons/log-out'
import UserPlus from 'lucide-react-native/icons/user-plus'
import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { canManageMembership } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import {
  Button,
  Footer,
  GroupedList,
  Illustration,
  Row,
  RowGroup,
  Skeleton,
  Text,
} from '@/components/ui'
import { useCurrentInstant, useWaitingIds } from '@/features/offers'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useLiveQuery } from '@/session'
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
  const { userId } = useAccount()
  const memberships = useLiveQuery(listMemberships, property.id)
  const waitingIds = useWaitingIds('memberships')
  const now = useCurrentInstant()
  const refreshControl = useSyncRefreshControl()
  const openMenu = useMemberMenu(property)
  if (!memberships) return <Skeleton rowCount={2} />

  const canInvite = property.permissions.includes('manage_members')
  const isAlone = memberships.every(({ user_id }) => user_id === userId)
  const actor = { userId, role: property.role }

  return (
    <View style={tw`flex-1`}>
      <GroupedList
        rows={memberships}
        getKey={({ id }) => id}
        getGroup={({ status }) => (status === 'invited' ? 'invited' : 'active')}
        describeGroup={(group) => ({
          title: t(`members.${group}`, {
            count: memberships.filter(({ status }) => status === group).length,
          }),
        })}
        refreshControl={refreshControl}
        ListFooterComponent={
          <>
            {property.role !== 'owner' && <OwnAccess property={property} />}
            {isAlone && <AloneNotice />}
          </>
        }
        renderRow={(membership) => (
          <MemberRow
            membership={membership}
            now={now}
            isWaiting={waitingIds.includes(membership.id)}
            onPress={
              canInvite && canManageMembership(actor, membership)
                ? () => openMenu(membership)
                : undefined
            }
          />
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
