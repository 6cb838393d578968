import { router } from 'expo-router'
import Send from 'lucide-react-native/icons/send'
import UserCog from 'lucide-react-native/icons/user-cog'
import UserMinus from 'lucide-react-native/icons/user-minus'
import { useTranslation } from 'react-i18next'
import { OFFER_LIFETIME_DAYS, type AssignableRole } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { confirmAction, showMenu, showSheet } from '@/components/ui'
import { useSentToast } from '@/features/offers'
import { useAccount } from '@/session'
import { changeRole, leaveProperty, removeMember, resendInvite } from './mutations'
import { getMemberName, listMemberships } from './queries'
import { RolePicker } from './RolePicker'

type Membership = Schemas['Membership']
type Property = Schemas['Property']

/** Returns a function that asks, leaves the property and returns to the property list. */
export function useLeaveProperty(): (property: Property) => Promise<void> {
  const { t } = useTranslation()
  const account = useAccount()
  return async (property) => {
    const memberships = await listMemberships(account.database, property.id)
    const ownMembership = memberships.find(({ user_id }) => user_id === account.userId)
    if (!ownMembership) return
    const isConfirmed = await confirmAction({
      title: t('members.leave.title', { property: property.name }),
      message: t('members.leave.message'),
      confirmLabel: t('members.leave.confirm'),
      isDestructive: true,
    })
    if (!isConfirmed) return
    await leaveProperty(account, property, ownMembership)
    router.dismissTo('/')
  }
}

/** Returns a function that opens the menu of a membership that the user may manage. */
export function useMemberMenu(property: Property): (membership: Membership) => Promise<void> {
  const { t } = useTranslation()
  const account = useAccount()
  const showSentToast = useSentToast()

  async function chooseRole(membership: Membership): Promise<void> {
    const role = await showSheet<AssignableRole>(getMemberName(membership), (close) => (
      <RolePicker value={membership.role} onChange={close} />
    ))
    if (role && role !== membership.role) await changeRole(account, membership, role)
  }

  async function resendWithToast(membership: Membership): Promise<void> {
    await resendInvite(account, membership)
    showSentToast(t('members.resent'))
  }

  async function confirmRemoval(membership: Membership): Promise<void> {
    const action = membership.status === 'invited' ? 'revoke' : 'remove'
    const names = { name: getMemberName(membership), property: property.name }
    const isConfirmed = await confirmAction({
      title: t(`members.${action}.title`, names),
      message: t(`members.${action}.message`, names),
      confirmLabel: t(`members.actions.${action}`),
      cancelLabel: action === 'revoke' ? t('members.revoke.keep') : undefined,
      isDestructive: true,
    })
    if (isConfirmed) await removeMember(account, property, membership)
  }

  return (membership) => {
    const isInvited = membership.status === 'invited'
    return showMenu(getMemberName(membership), [
      {
        label: t('members.actions.changeRole'),
        detail: t(`common.roles.${membership.role}`),
        icon: UserCog,
        onPress: () => chooseRole(membership),
      },
      isInvited && {
        label: t('members.actions.resend'),
        detail: t('members.actions.resendDetail', { count: OFFER_LIFETIME_DAYS }),
        icon: Send,
        onPress: () => resendWithToast(membership),
      },
      {
        label: t(isInvited ? 'members.actions.revoke' : 'members.actions.remove'),
        icon: UserMinus,
        isDestructive: true,
        onPress: () => confirmRemoval(membership),
      },
    ])
  }
}
