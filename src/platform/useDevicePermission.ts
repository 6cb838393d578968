import { useCallback, useEffect, useState } from 'react'
import { AppState } from 'react-native'
import { create } from 'zustand'
import type { PermissionGate, PermissionStatus } from './types'

interface PermissionState {
  status: PermissionStatus | undefined
  request: () => Promise<void>
}

const useRequestCount = create(() => 0)

/**
 * Reads the status again after any component's request, and on return to the foreground, since it
 * can change in Settings.
 */
export function useDevicePermission(gate: PermissionGate): PermissionState {
  const [status, setStatus] = useState<PermissionStatus>()
  const requestCount = useRequestCount()

  useEffect(() => {
    const refreshStatus = (): void => void gate.getPermission().then(setStatus)
    refreshStatus()
    const subscription = AppState.addEventListener('change', refreshStatus)
    return () => subscription.remove()
  }, [gate, requestCount])

  const request = useCallback(async () => {
    setStatus(await gate.requestPermission())
    useRequestCount.setState((count) => count + 1)
  }, [gate])
  return { status, request }
}
