import { addDays } from 'date-fns/addDays'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { DELETION_DELAY_DAYS } from '@domain/accounts'
import { Button, EmptyState, Screen, showToast } from '@/components/ui'
import { formatDate, toCalendarDate } from '@/lib/dates'
import { useAccount, useCurrentUser } from '@/session'
import { useTheme } from '@/theme'
import { EmailCorrectionForm } from './emailCorrection'
import { cancelDeletion } from './mutations'
import { useSignOut } from './useSignOut'

function PendingDeletionScreen({ requestedAt }: { requestedAt: string }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const signOut = useSignOut()
  const date = formatDate(toCalendarDate(addDays(requestedAt, DELETION_DELAY_DAYS)), 'long')

  async function keepAccount(): Promise<void> {
    await cancelDeletion(account)
    showToast(t('auth.pendingDeletion.kept'))
  }

  return (
    <Screen isTabRoot>
      <EmptyState
        icon={CalendarClock}
        title={t('auth.pendingDeletion.title')}
        message={t('auth.pendingDeletion.message', { date })}
        action={{ label: t('auth.pendingDeletion.keep'), onPress: keepAccount }}
      >
        <Button
          variant="plain"
          isCompact
          label={t('auth.pendingDeletion.proceed')}
          onPress={signOut}
        />
      </EmptyState>
    </Screen>
  )
}

/** Covers the app while the account needs a decision. `children` stay mounted, so edits survive. */
export function AccountGate({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  const { deletion_requested_at, email_released_at } = useCurrentUser()
  const isBlocked = !!(deletion_requested_at ?? email_released_at)
  return (
    <>
      <View aria-hidden={isBlocked} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {isBlocked && (
        <View style={tw`absolute inset-0`}>
          {deletion_requested_at ? (
            <PendingDeletionScreen requestedAt={deletion_requested_at} />
          ) : (
            <EmailCorrectionForm isReleased />
          )}
        </View>
      )}
    </>
  )
}
