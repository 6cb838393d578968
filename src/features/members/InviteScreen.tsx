import { useLocalSearchParams } from 'expo-router'
import Layers from 'lucide-react-native/icons/layers'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState, ForbiddenScreen, goBack, RecordFallbackScreen, Screen } from '@/components/ui'
import { VerifySenderScreen } from '@/features/offers'
import { useCurrentUser, useLiveQuery, useRecord } from '@/session'
import { InviteForm } from './InviteForm'
import { findInviteGroup, findInviteGroupOfProperty } from './queries'

function PropertyInvite({ propertyId }: { propertyId: string }): ReactElement {
  const property = useRecord('properties', propertyId)
  const group = useLiveQuery(findInviteGroupOfProperty, propertyId)
  if (!property) return <RecordFallbackScreen record={property} />
  if (!property.permissions.includes('manage_members')) return <ForbiddenScreen />
  return <InviteForm property={property} group={group ?? null} />
}

function GroupInvite({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation()
  const group = useLiveQuery(findInviteGroup, groupId)
  if (!group) return <RecordFallbackScreen record={group} />
  if (group.properties.length > 0) return <InviteForm group={group} />
  return (
    <Screen title={group.name}>
      <EmptyState
        icon={Layers}
        title={t('members.form.emptyGroup.title')}
        message={t('members.form.emptyGroup.message')}
        action={{ label: t('common.missing.action'), onPress: goBack }}
      />
    </Screen>
  )
}

export function InviteScreen(): ReactElement {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { propertyId = '', groupId } = useLocalSearchParams<{
    propertyId?: string
    groupId?: string
  }>()
  if (!user.email_verified_at) return <VerifySenderScreen title={t('members.form.title')} />
  return groupId ? <GroupInvite groupId={groupId} /> : <PropertyInvite propertyId={propertyId} />
}
