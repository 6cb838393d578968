import { zodResolver } from '@hookform/resolvers/zod'
import { useLocalSearchParams } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { CodePurpose } from '@domain/accounts'
import { useSessionManager } from '@/session'
import { AuthForm } from './AuthForm'
import { startCodeFlow } from './codeRequests'
import { EmailField } from './fields'
import { useServerSubmit } from './useServerSubmit'
import { emailSchema } from './validation'

function RequestCodeForm({ purpose }: { purpose: CodePurpose }): ReactElement {
  const { t } = useTranslation()
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  const { api } = useSessionManager()
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email } })
  const submission = useServerSubmit(form, (fields) => startCodeFlow(api, purpose, fields.email))
  return (
    <AuthForm
      icon={purpose === 'sign_in' ? Mail : KeyRound}
      title={t(`auth.requestCode.${purpose}.title`)}
      message={t(`auth.requestCode.${purpose}.message`)}
      submit={{ ...submission, label: t('auth.sendCode') }}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus={!email}
        onSubmitEditing={submission.run}
      />
    </AuthForm>
  )
}

export function EmailCodeScreen(): ReactElement {
  return <RequestCodeForm purpose="sign_in" />
}

export function ForgotPasswordScreen(): ReactElement {
  return <RequestCodeForm purpose="password_reset" />
}
