import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import type { PermissionGate, PermissionStatus } from './types'

interface PermissionState {
  status: PermissionStatus | undefined
  request: () => Promise<void>
}

/** Reads the status again on return to the foreground, since it can change in Settings. */
export function usePermission(gate: PermissionGate): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>()

  useEffect(() => {
    const refreshStatus = (): void => void gate.getPermission().then(setStatus)
    refreshStatus()
    const subscription = AppState.addEventListener('change', refreshStatus)
    return () => subscription.remove()
  }, [gate])

  const request = useCallback(async () => setStatus(await gate.requestPermission()), [gate])
  return { status, request }
}
