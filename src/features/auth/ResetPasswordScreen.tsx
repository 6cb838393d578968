import { zodResolver } from '@hookform/resolvers/zod'
import { useLocalSearchParams } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useSessionManager } from '@/session'
import { OtherAccountScreen, ReplaceAccountCard } from './accountConflicts'
import { AuthForm } from './AuthForm'
import { ResendCodeButton } from './codeRequests'
import { getDeviceCurrency } from './deviceCurrency'
import { CodeField, PasswordField } from './fields'
import { resetPassword } from './mutations'
import { useCodeRedemption } from './useCodeRedemption'
import { useServerSubmit } from './useServerSubmit'
import { codeText, newPasswordText } from './validation'

const resetSchema = z.object({ code: codeText, new_password: newPasswordText })

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation()
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  const sessionManager = useSessionManager()
  const { step, redeem, leave } = useCodeRedemption(email, t('auth.reset.saved'))
  const form = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', new_password: '' },
  })

  function sendReset(mayReplaceAccount: boolean): Promise<void> {
    return redeem(() =>
      resetPassword(sessionManager, {
        ...form.getValues(),
        email,
        may_replace_account: mayReplaceAccount,
        default_currency: getDeviceCurrency(),
      }),
    )
  }
  const submission = useServerSubmit(form, () => sendReset(false), {
    invalid_code: { name: 'code' },
  })

  if (step === 'other_account') return <OtherAccountScreen email={email} onBack={leave} />
  if (step === 'unverified_account') {
    return (
      <AuthForm
        icon={ShieldCheck}
        title={t('auth.unverifiedAccount.title')}
        message={t('auth.unverifiedAccount.resetMessage', { email })}
        onBack={leave}
      >
        <ReplaceAccountCard onReplace={() => sendReset(true)} />
      </AuthForm>
    )
  }
  return (
    <AuthForm
      icon={KeyRound}
      title={t('auth.reset.title')}
      message={t('auth.reset.message', { email })}
      submit={{ ...submission, label: t('auth.reset.submit') }}
      onBack={leave}
    >
      <CodeField
        control={form.control}
        name="code"
        autoFocus
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('auth.newPassword')}
        isNew
        onSubmitEditing={submission.run}
      />
      <ResendCodeButton purpose="password_reset" email={email} />
    </AuthForm>
  )
}
