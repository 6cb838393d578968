import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { SafeAreaView } from 'react-native-safe-area-context'
import { z } from 'zod'
import { Banner, Button, Card, emailText } from '@/components/ui'
import { useSessionManager, useSessionState } from '@/session'
import { useTheme } from '@/theme'
import { EmailField, PasswordField } from './fields'
import { logIn } from './mutations'
import { useServerSubmit } from './useServerSubmit'
import { passwordText } from './validation'
import { Welcome } from './Welcome'

/** Keeps the button under the focused password field above the keyboard. */
const SUBMIT_BUTTON_CLEARANCE = 100

const signInSchema = z.object({ email: emailText, password: passwordText })

export function SignInScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const sessionManager = useSessionManager()
  const isExpired = useSessionState((state) => state.isExpired)
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  })
  const { run, isRunning } = useServerSubmit(form, (fields) => logIn(sessionManager, fields), {
    invalid_credentials: { name: 'password' },
  })
  const openWithEmail = (pathname: '/sign-up' | '/email-code' | '/forgot-password'): void =>
    router.push({ pathname, params: { email: form.getValues('email').trim() } })

  return (
    <SafeAreaView style={tw`flex-1 bg-background`}>
      <KeyboardAwareScrollView
        bottomOffset={SUBMIT_BUTTON_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow gap-3 p-4`}
      >
        <Welcome />
        {isExpired && <Banner icon={LogOut} message={t('auth.signIn.expired')} />}
        <Card isHighlighted style={tw`gap-3 pb-2`}>
          <EmailField
            control={form.control}
            name="email"
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <PasswordField control={form.control} name="password" onSubmitEditing={run} />
          <View style={tw`mt-1 gap-1`}>
            <Button label={t('auth.signIn.submit')} onPress={run} isLoading={isRunning} />
            <Button
              variant="plain"
              isCompact
              label={t('auth.forgotPassword')}
              onPress={() => openWithEmail('/forgot-password')}
            />
          </View>
        </Card>
        <Button
          variant="secondary"
          icon={Mail}
          label={t('auth.signIn.useCode')}
          onPress={() => openWithEmail('/email-code')}
        />
        <Button
          variant="plain"
          label={t('auth.signIn.createAccount')}
          onPress={() => openWithEmail('/sign-up')}
        />
      </KeyboardAwareScrollView>
    </SafeAreaView>
  )
}
