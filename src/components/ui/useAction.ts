import { useCallback, useRef, useState } from 'react'
import { getErrorMessage } from '@/i18n'
import { getErrorCode } from '@/lib/appError'
import { usePlatform } from '@/platform/context'
import { showToast } from './toast'

/** Shows an error to the user, and reports it as a crash unless it is an expected failure. */
export function useErrorHandler(): (error: unknown) => void {
  const { reportCrash } = usePlatform()
  return useCallback(
    (error) => {
      if (!getErrorCode(error)) reportCrash(error)
      showToast(getErrorMessage(error), 'error')
    },
    [reportCrash],
  )
}

/** Runs a user's action: a second tap during it is ignored, and a failure is shown. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): { run: (...args: Args) => void; isRunning: boolean } {
  const handleError = useErrorHandler()
  const [isRunning, setIsRunning] = useState(false)
  const isRunningRef = useRef(false)

  function run(...args: Args): void {
    if (isRunningRef.current) return
    const result = action(...args)
    if (!(result instanceof Promise)) return
    isRunningRef.current = true
    setIsRunning(true)
    void result.catch(handleError).finally(() => {
      isRunningRef.current = false
      setIsRunning(false)
    })
  }
  return { run, isRunning }
}
