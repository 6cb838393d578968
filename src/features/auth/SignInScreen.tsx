import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import type { Schemas } from '@/api/types'
import { Button, emailText, FormTextField, ScrollScreen } from '@/components/ui'
import { useSessionManager } from '@/session'

const signInSchema = z.object({ email: emailText, password: z.string() })

export function SignInScreen(): ReactElement {
  const sessionManager = useSessionManager()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  })
  const submitForm = handleSubmit(async (fields) => {
    await sessionManager.signIn(
      await sessionManager.api.request<Schemas['Session']>('POST', '/auth/login', fields),
    )
  })
  return (
    <ScrollScreen isTabRoot title="Lintel" footer={<Button label="Sign in" onPress={submitForm} />}>
      <FormTextField control={control} name="email" label="Email" keyboardType="email-address" />
      <FormTextField control={control} name="password" label="Password" secureTextEntry />
    </ScrollScreen>
  )
}
