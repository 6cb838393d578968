import BadgeCheck from 'lucide-react-native/icons/badge-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Avatar, Card, StatusChip, Text } from '@/components/ui'
import { useCurrentUser } from '@/session'
import { useTheme } from '@/theme'

export function IdentityCard(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const user = useCurrentUser()
  return (
    <Card style={tw`flex-row items-center gap-4`}>
      <Avatar name={user.display_name} isLarge />
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="title" numberOfLines={2}>
          {user.display_name}
        </Text>
        <Text variant="detail" selectable>
          {user.email}
        </Text>
        <View style={tw`mt-1 flex-row`}>
          {user.email_verified_at ? (
            <StatusChip tone="success" icon={BadgeCheck} label={t('profile.verified')} />
          ) : (
            <StatusChip tone="warning" label={t('profile.notVerified')} />
          )}
        </View>
      </View>
    </Card>
  )
}
