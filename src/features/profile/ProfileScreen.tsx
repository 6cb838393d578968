import Constants from 'expo-constants'
import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Folders from 'lucide-react-native/icons/folders'
import KeyRound from 'lucide-react-native/icons/key-round'
import LogOut from 'lucide-react-native/icons/log-out'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Shapes from 'lucide-react-native/icons/shapes'
import Tags from 'lucide-react-native/icons/tags'
import UserPen from 'lucide-react-native/icons/user-pen'
import UserX from 'lucide-react-native/icons/user-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_NAME_LENGTH } from '@domain/limits'
import {
  createRequiredText,
  promptText,
  Row,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { useSignOut, VerifyEmailCard } from '@/features/auth'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useAccount, useCurrentUser, useLiveQuery } from '@/session'
import { countUnsentChanges } from '@/sync/queries'
import { useTheme } from '@/theme'
import { IdentityCard } from './IdentityCard'
import { updateProfile } from './mutations'
import { PreferenceRows } from './PreferenceRows'

const LABEL_LISTS = [
  { name: 'categories', icon: Shapes },
  { name: 'brands', icon: Tags },
  { name: 'groups', icon: Folders },
] as const

function AccountRows(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()

  async function changeName(): Promise<void> {
    const name = await promptText({
      title: t('profile.changeName'),
      label: t('auth.signUp.name'),
      hint: t('auth.signUp.nameHint'),
      initialValue: user.display_name,
      schema: createRequiredText(MAX_NAME_LENGTH),
      autoComplete: 'name',
      autoCapitalize: 'words',
    })
    if (name && name !== user.display_name) await updateProfile(account, { display_name: name })
  }

  return (
    <RowGroup>
      <Row icon={UserPen} title={t('profile.changeName')} hasChevron onPress={changeName} />
      <Row
        icon={KeyRound}
        title={t(user.has_password ? 'profile.changePassword' : 'profile.setPassword')}
        hasChevron
        onPress={() => router.push('/account/password')}
      />
    </RowGroup>
  )
}

function DataRows(): ReactElement {
  const { t } = useTranslation()
  const unsentCount = useLiveQuery(countUnsentChanges)
  return (
    <RowGroup>
      <Row
        icon={RefreshCw}
        tone={unsentCount ? 'warning' : 'accent'}
        title={t('sync.title')}
        subtitle={unsentCount ? t('profile.unsent', { count: unsentCount }) : t('profile.allSent')}
        hasChevron
        onPress={() => router.push('/sync')}
      />
      <Row
        icon={Download}
        title={t('profile.export')}
        subtitle={t('profile.exportDetail')}
        hasChevron
        onPress={() => router.push('/export')}
      />
      <Row
        icon={UserX}
        tone="danger"
        title={t('profile.deletion.title')}
        hasChevron
        onPress={() => router.push('/account/deletion')}
      />
    </RowGroup>
  )
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const signOut = useSignOut()
  return (
    <ScrollScreen
      isTabRoot
      title={t('common.tabs.profile')}
      refreshControl={useSyncRefreshControl()}
    >
      <IdentityCard />
      <VerifyEmailCard />
      <SectionHeader title={t('profile.sections.account')} />
      <AccountRows />
      <SectionHeader title={t('profile.sections.preferences')} />
      <PreferenceRows />
      <SectionHeader title={t('profile.sections.lists')} />
      <RowGroup>
        {LABEL_LISTS.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`profile.${name}`)}
            hasChevron
            onPress={() => router.push(`/labels/${name}`)}
          />
        ))}
      </RowGroup>
      <SectionHeader title={t('profile.sections.data')} />
      <DataRows />
      <RowGroup>
        <Row icon={LogOut} tone="secondary" title={t('auth.signOut.action')} onPress={signOut} />
      </RowGroup>
      <Text variant="detail" style={tw`text-center`}>
        {t('profile.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </ScrollScreen>
  )
}
