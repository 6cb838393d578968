import Users from 'lucide-react-native/icons/users'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Card, EmptyState, Screen, Text } from '@/components/ui'
import { useTheme } from '@/theme'

/** Offers to take the address from an unverified account that someone else registered. */
export function ReplaceAccountCard({
  onReplace,
}: {
  onReplace: () => Promise<void>
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Card style={tw`mt-2 gap-2`}>
      <Text variant="heading" role="heading">
        {t('auth.unverifiedAccount.notMineTitle')}
      </Text>
      <Text variant="detail">{t('auth.unverifiedAccount.notMineMessage')}</Text>
      <Button
        variant="secondary"
        isCompact
        label={t('auth.unverifiedAccount.replace')}
        onPress={onReplace}
        style={tw`mt-1`}
      />
    </Card>
  )
}

export function OtherAccountScreen({
  email,
  onBack,
}: {
  email: string
  onBack: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen onBack={onBack}>
      <EmptyState
        icon={Users}
        title={t('auth.otherAccount.title')}
        message={t('auth.otherAccount.message', { email })}
        action={{ label: t('common.missing.action'), onPress: onBack }}
      />
    </Screen>
  )
}
