import { zodResolver } from '@hookform/resolvers/zod'
import MailWarning from 'lucide-react-native/icons/mail-warning'
import Pencil from 'lucide-react-native/icons/pencil'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button, goBack, showToast } from '@/components/ui'
import { useAccount, useCurrentUser } from '@/session'
import { AuthForm } from './AuthForm'
import { EmailField } from './fields'
import { correctEmail } from './mutations'
import { useServerSubmit } from './useServerSubmit'
import { useSignOut } from './useSignOut'
import { emailSchema } from './validation'

/** With `isReleased`, another account has verified the address, and the form cannot be skipped. */
export function EmailCorrectionForm({ isReleased }: { isReleased: boolean }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const { email } = useCurrentUser()
  const signOut = useSignOut()
  const form = useForm({
    resolver: zodResolver(emailSchema),
    defaultValues: { email: isReleased ? '' : email },
  })
  const submission = useServerSubmit(
    form,
    async (fields) => {
      await correctEmail(account, fields.email)
      showToast(t('auth.correctEmail.saved'))
      if (!isReleased) goBack()
    },
    { email_taken: { name: 'email' } },
  )

  return (
    <AuthForm
      icon={isReleased ? MailWarning : Pencil}
      title={t(isReleased ? 'auth.correctEmail.releasedTitle' : 'auth.correctEmail.title')}
      message={
        isReleased
          ? t('auth.correctEmail.releasedMessage', { email })
          : t('auth.correctEmail.message')
      }
      submit={{ ...submission, label: t('auth.correctEmail.submit') }}
      isModal={isReleased}
    >
      <EmailField
        control={form.control}
        name="email"
        autoFocus={!isReleased}
        onSubmitEditing={submission.run}
      />
      {isReleased && (
        <Button variant="plain" isCompact label={t('auth.signOut.action')} onPress={signOut} />
      )}
    </AuthForm>
  )
}

export function CorrectEmailScreen(): ReactElement {
  return <EmailCorrectionForm isReleased={false} />
}
