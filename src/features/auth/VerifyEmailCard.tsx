import { router } from 'expo-router'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ButtonRow, Card, Row } from '@/components/ui'
import { useAccount, useCurrentUser } from '@/session'
import { useTheme } from '@/theme'
import { startCodeFlow } from './codeRequests'

/** Asks the user to verify their address. It renders nothing once they have. */
export function VerifyEmailCard(): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { api } = useAccount()
  const { email, email_verified_at } = useCurrentUser()
  if (email_verified_at) return null
  return (
    <Card isHighlighted style={tw`gap-1 pt-1`}>
      <Row
        icon={MailWarning}
        tone="warning"
        title={t('auth.verifyCard.title')}
        subtitle={t('auth.verifyCard.message', { email })}
      />
      <ButtonRow>
        <Button
          isCompact
          label={t('auth.sendCode')}
          onPress={() => startCodeFlow(api, 'sign_in', email)}
          style={tw`grow`}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('auth.verifyCard.correct')}
          onPress={() => router.push('/account/email')}
          style={tw`grow`}
        />
      </ButtonRow>
    </Card>
  )
}
