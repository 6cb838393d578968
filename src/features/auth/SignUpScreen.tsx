import { zodResolver } from '@hookform/resolvers/zod'
import { router, useLocalSearchParams } from 'expo-router'
import House from 'lucide-react-native/icons/house'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { Button, createRequiredText, emailText, FormTextField } from '@/components/ui'
import { useSessionManager } from '@/session'
import { AuthForm } from './AuthForm'
import { getDeviceCurrency } from './deviceCurrency'
import { EmailField, PasswordField } from './fields'
import { signUp } from './mutations'
import { useServerSubmit } from './useServerSubmit'
import { newPasswordText } from './validation'

const signUpSchema = z.object({
  display_name: createRequiredText(MAX_NAME_LENGTH),
  email: emailText,
  password: newPasswordText,
})

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation()
  const { email = '' } = useLocalSearchParams<{ email?: string }>()
  const sessionManager = useSessionManager()
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { display_name: '', email, password: '' },
  })
  const submission = useServerSubmit(
    form,
    (fields) => signUp(sessionManager, { ...fields, default_currency: getDeviceCurrency() }),
    { email_taken: { name: 'email' } },
  )

  return (
    <AuthForm
      icon={House}
      title={t('auth.signUp.title')}
      message={t('auth.signUp.message')}
      submit={{ ...submission, label: t('auth.signUp.submit') }}
    >
      <FormTextField
        control={form.control}
        name="display_name"
        label={t('auth.signUp.name')}
        hint={t('auth.signUp.nameHint')}
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      {form.formState.errors.email?.type === 'email_taken' && (
        <Button
          variant="secondary"
          isCompact
          label={t('auth.signUp.useCode')}
          onPress={() =>
            router.push({ pathname: '/email-code', params: { email: form.getValues('email') } })
          }
        />
      )}
      <PasswordField
        control={form.control}
        name="password"
        isNew
        onSubmitEditing={submission.run}
      />
    </AuthForm>
  )
}
