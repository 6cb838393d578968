import Bell from 'lucide-react-native/icons/bell'
import Coins from 'lucide-react-native/icons/coins'
import Mail from 'lucide-react-native/icons/mail'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  chooseCurrency,
  chooseOption,
  Row,
  RowGroup,
  StatusChip,
  SwitchRow,
  Text,
} from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useDevicePermission } from '@/platform/useDevicePermission'
import { useAccount, useCurrentUser } from '@/session'
import { THEME_PREFERENCES, useTheme } from '@/theme'
import { updateProfile } from './mutations'

const PERMISSION_TONES = {
  granted: 'success',
  denied: 'warning',
  undetermined: 'secondary',
} as const

function NotificationRow(): ReactElement {
  const { t } = useTranslation()
  const { notifications, openSystemSettings } = usePlatform()
  const { status, request } = useDevicePermission(notifications)
  return (
    <Row
      icon={Bell}
      title={t('profile.notifications.title')}
      subtitle={status && t(`profile.notifications.detail.${status}`)}
      trailing={
        status && (
          <StatusChip
            tone={PERMISSION_TONES[status]}
            label={t(`profile.notifications.status.${status}`)}
          />
        )
      }
      onPress={status === 'undetermined' ? request : openSystemSettings}
    />
  )
}

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation()
  const { preference, setPreference } = useTheme()
  const account = useAccount()
  const user = useCurrentUser()

  async function changeCurrency(): Promise<void> {
    const currency = await chooseCurrency(user.default_currency)
    if (currency) await updateProfile(account, { default_currency: currency })
  }

  async function changeTheme(): Promise<void> {
    const options = THEME_PREFERENCES.map((value) => ({
      value,
      label: t(`profile.themes.${value}`),
    }))
    const choice = await chooseOption({
      title: t('profile.theme'),
      options,
      selectedValue: preference,
    })
    if (choice) setPreference(choice)
  }

  return (
    <RowGroup>
      <Row
        icon={Coins}
        title={t('profile.defaultCurrency')}
        trailing={<Text variant="detail">{user.default_currency}</Text>}
        hasChevron
        onPress={changeCurrency}
      />
      <Row
        icon={SunMoon}
        title={t('profile.theme')}
        trailing={<Text variant="detail">{t(`profile.themes.${preference}`)}</Text>}
        hasChevron
        onPress={changeTheme}
      />
      <NotificationRow />
      <SwitchRow
        icon={Mail}
        title={t('profile.digest')}
        subtitle={t(user.email_verified_at ? 'profile.digestDetail' : 'profile.digestUnverified')}
        value={user.is_digest_enabled}
        onChange={(isEnabled) => updateProfile(account, { is_digest_enabled: isEnabled })}
      />
    </RowGroup>
  )
}
