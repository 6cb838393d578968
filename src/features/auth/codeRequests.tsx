import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { CodePurpose } from '@domain/accounts'
import type { ApiClient } from '@/api/client'
import { Button, showToast } from '@/components/ui'
import { useSessionManager } from '@/session'
import { sendCode } from './mutations'

const CODE_SCREEN_PATHS = { sign_in: '/verify', password_reset: '/reset-password' } as const

/** Mails a code and opens the screen that takes it. */
export async function startCodeFlow(
  api: ApiClient,
  purpose: CodePurpose,
  email: string,
): Promise<void> {
  await sendCode(api, purpose, email)
  router.push({ pathname: CODE_SCREEN_PATHS[purpose], params: { email } })
}

export function ResendCodeButton({
  purpose,
  email,
}: {
  purpose: CodePurpose
  email: string
}): ReactElement {
  const { t } = useTranslation()
  const { api } = useSessionManager()
  async function resendCode(): Promise<void> {
    await sendCode(api, purpose, email)
    showToast(t('auth.code.resent'))
  }
  return <Button variant="plain" isCompact label={t('auth.code.resend')} onPress={resendCode} />
}
