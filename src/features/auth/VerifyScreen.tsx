import { zodResolver } from '@hookform/resolvers/zod'
import { useLocalSearchParams } from 'expo-router'
import MailCheck from 'lucide-react-native/icons/mail-check'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import type { RequestBody } from '@/api/types'
import { useSessionManager } from '@/session'
import { OtherAccountScreen, ReplaceAccountCard } from './accountConflicts'
import { AuthForm } from './AuthForm'
import { ResendCodeButton } from './codeRequests'
import { getDeviceCurrency } from './deviceCurrency'
import { CodeField, PasswordField } from './fields'
import { verifyEmail } from './mutations'
import { useCodeRedemption } from './useCodeRedemption'
import { useServerSubmit } from './useServerSubmit'
import { codeText, passwordText } from './validation'

type AccountProof = Pick<RequestBody<'verifyEmail'>, 'password' | 'may_replace_account'>

const codeSchema = z.object({ code: codeText })
const passwordSchema = z.object({ password: passwordText })

interface PasswordStepProps {
  email: string
  onSubmit: (proof: AccountProof) => Promise<void>
  onBack: () => void
}

function PasswordStep({ email, onSubmit, onBack }: PasswordStepProps): ReactElement {
  const { t } = useTranslation()
  const form = useForm({ resolver: zodResolver(passwordSchema), defaultValues: { password: '' } })
  const submission = useServerSubmit(form, onSubmit, {
    invalid_credentials: { name: 'password', message: t('auth.wrongPassword') },
  })
  return (
    <AuthForm
      icon={ShieldCheck}
      title={t('auth.unverifiedAccount.title')}
      message={t('auth.unverifiedAccount.message', { email })}
      submit={{ ...submission, label: t('common.continue') }}
      onBack={onBack}
    >
      <PasswordField control={form.control} name="password" onSubmitEditing={submission.run} />
      <ReplaceAccountCard onReplace={() => onSubmit({ may_replace_account: true })} />
    </AuthForm>
  )
}

/** Takes a sign-in code, typed or from the mail's link. It also verifies the open account's address. */
export function VerifyScreen(): ReactElement {
  const { t } = useTranslation()
  const { email = '', code: linkCode } = useLocalSearchParams<{ email?: string; code?: string }>()
  const sessionManager = useSessionManager()
  const { step, redeem, leave } = useCodeRedemption(email, t('auth.code.verified'))
  const form = useForm({ resolver: zodResolver(codeSchema), defaultValues: { code: '' } })

  function sendVerification(proof: AccountProof = {}): Promise<void> {
    const fields = { email, code: form.getValues('code'), default_currency: getDeviceCurrency() }
    return redeem(() =>
      verifyEmail(sessionManager, { ...fields, may_replace_account: false, ...proof }),
    )
  }
  const submission = useServerSubmit(form, () => sendVerification(), {
    invalid_code: { name: 'code' },
  })

  const submitLinkCode = useEffectEvent((code: string) => {
    form.setValue('code', code)
    submission.run()
  })
  useEffect(() => {
    if (linkCode) submitLinkCode(linkCode)
  }, [linkCode])

  if (step === 'other_account') return <OtherAccountScreen email={email} onBack={leave} />
  if (step === 'unverified_account') {
    return <PasswordStep email={email} onSubmit={sendVerification} onBack={leave} />
  }
  return (
    <AuthForm
      icon={MailCheck}
      title={t('auth.code.title')}
      message={t('auth.code.message', { email })}
      submit={{ ...submission, label: t('common.continue') }}
      onBack={leave}
    >
      <CodeField
        control={form.control}
        name="code"
        autoFocus={!linkCode}
        onSubmitEditing={submission.run}
      />
      <ResendCodeButton purpose="sign_in" email={email} />
    </AuthForm>
  )
}
