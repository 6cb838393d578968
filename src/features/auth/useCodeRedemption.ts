import { router } from 'expo-router'
import { useEffect, useState } from 'react'
import { normaliseEmail } from '@domain/text'
import { showToast } from '@/components/ui'
import { getErrorCode } from '@/lib/appError'
import { useSessionState } from '@/session'
import type { Account } from '@/sync/account'

interface CodeRedemption {
  /** `unverified_account`: the code is right, but the address's account also needs its password. */
  step: 'code' | 'unverified_account' | 'other_account' | 'done'
  /** Runs `request`, which presents the code to the server, and moves to the resulting step. */
  redeem: (request: () => Promise<void>) => Promise<void>
  leave: () => void
}

async function holdsEmail(account: Account, email: string): Promise<boolean> {
  const user = await account.database.find('users', account.userId)
  return user?.email === normaliseEmail(email) && !user.email_released_at
}

/**
 * The steps of a screen that takes a mailed code. It works signed in or out, since a link can arrive
 * in either state. `signedInMessage` is the confirmation for someone who was already signed in.
 */
export function useCodeRedemption(email: string, signedInMessage: string): CodeRedemption {
  const account = useSessionState((state) => state.account)
  const [wasSignedIn] = useState(!!account)
  const [step, setStep] = useState<CodeRedemption['step']>('code')

  // In an effect, because the signed-in routes exist only after the new session has rendered.
  useEffect(() => {
    if (step !== 'done') return
    if (wasSignedIn) showToast(signedInMessage)
    if (wasSignedIn && router.canGoBack()) router.back()
    else router.replace('/')
  }, [step, wasSignedIn, signedInMessage])

  async function redeem(request: () => Promise<void>): Promise<void> {
    // A link must not switch accounts, which would leave this one's unsent work and reminders behind.
    if (account && !(await holdsEmail(account, email))) return setStep('other_account')
    try {
      await request()
      setStep('done')
    } catch (error) {
      if (getErrorCode(error) !== 'password_required') throw error
      setStep('unverified_account')
    }
  }

  function leave(): void {
    if (router.canGoBack()) router.back()
    else router.replace(account ? '/' : '/sign-in')
  }

  return { step, redeem, leave }
}
