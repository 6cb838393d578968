import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import KeyRound from 'lucide-react-native/icons/key-round'
import { useState, type ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { Button, goBack, showToast } from '@/components/ui'
import { useAccount, useCurrentUser } from '@/session'
import { AuthForm } from './AuthForm'
import { PasswordField } from './fields'
import { changePassword, sendCode } from './mutations'
import { useServerSubmit } from './useServerSubmit'
import { newPasswordText, passwordText } from './validation'

const changeSchema = z.object({ current_password: passwordText, new_password: newPasswordText })
const firstPasswordSchema = changeSchema.extend({ current_password: z.string() })

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  // Fixed at first render, so that the form does not change shape as the save completes.
  const [hasPassword] = useState(user.has_password)
  const form = useForm({
    resolver: zodResolver(hasPassword ? changeSchema : firstPasswordSchema),
    defaultValues: { current_password: '', new_password: '' },
  })
  const submission = useServerSubmit(
    form,
    async (fields) => {
      await changePassword(account, fields)
      showToast(t('auth.reset.saved'))
      goBack()
    },
    { invalid_credentials: { name: 'current_password', message: t('auth.wrongPassword') } },
  )

  async function startReset(): Promise<void> {
    await sendCode(account.api, 'password_reset', user.email)
    // The reset replaces this form, so finishing it returns to Profile.
    goBack()
    router.push({ pathname: '/reset-password', params: { email: user.email } })
  }

  return (
    <AuthForm
      icon={KeyRound}
      title={t(hasPassword ? 'auth.changePassword.changeTitle' : 'auth.changePassword.setTitle')}
      message={t('auth.changePassword.message')}
      submit={{ ...submission, label: t('auth.reset.submit') }}
    >
      {hasPassword && (
        <PasswordField
          control={form.control}
          name="current_password"
          label={t('auth.changePassword.current')}
          autoFocus
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('new_password')}
        />
      )}
      <PasswordField
        control={form.control}
        name="new_password"
        label={t('auth.newPassword')}
        isNew
        autoFocus={!hasPassword}
        onSubmitEditing={submission.run}
      />
      {hasPassword && (
        <Button variant="plain" isCompact label={t('auth.forgotPassword')} onPress={startReset} />
      )}
    </AuthForm>
  )
}
