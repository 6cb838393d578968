import { useEffect } from 'react'
import { Linking } from 'react-native'
import { openPath } from '@/lib/openPath'
import { useSessionManager, useSessionState } from '@/session'

/** The code screens open while signed out, so their links are never deferred. */
const SIGNED_IN_LINK = /^lintel:\/\/\/?(?!verify|reset-password)(\w.*)$/

let deferredPath: string | undefined

/** Remembers the last link that arrives while signed out, which the router drops. */
export function useLinkDeferral(): void {
  const { state } = useSessionManager()
  const isRestored = useSessionState((session) => session.isRestored)

  useEffect(() => {
    if (!isRestored) return
    function deferLink(url: string | null): void {
      const path = url?.match(SIGNED_IN_LINK)?.[1]
      if (path && !state.getState().account) deferredPath = `/${path}`
    }
    void Linking.getInitialURL().then(deferLink)
    const subscription = Linking.addEventListener('url', ({ url }) => deferLink(url))
    return () => subscription.remove()
  }, [isRestored, state])
}

/** Opens the remembered link, once, when the signed-in routes mount. */
export function useDeferredLink(): void {
  useEffect(() => {
    if (deferredPath) openPath(deferredPath)
    deferredPath = undefined
  }, [])
}
