import type { PermissionGate, PermissionStatus, ScheduledNotification } from '@/platform/types'

export interface DeviceState {
  isAirplaneMode: boolean
  isDiskFull: boolean
  cameraPermission: PermissionStatus
  notificationPermission: PermissionStatus
  notifications: ScheduledNotification[]
}

const STORAGE_KEY = 'preview.device'
const DEFAULT_STATE: DeviceState = {
  isAirplaneMode: false,
  isDiskFull: false,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  notifications: [],
}

/** The simulated phone. The browser console and the end-to-end tests reach it as `window.device`. */
export const device = {
  events: new EventTarget(),
  /** Data URLs that the camera shows and captures in turn. */
  cameraImages: [] as string[],
  shares: [] as { fileName?: string; uri?: string; text?: string }[],
  printedHtmlSizes: [] as number[],
  getState: (): DeviceState => ({
    ...DEFAULT_STATE,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  }),
  setState(changes: Partial<DeviceState>): void {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...device.getState(), ...changes }))
    device.events.dispatchEvent(new Event('change'))
  },
  showBarcode: (value: string): boolean =>
    device.events.dispatchEvent(new CustomEvent('barcode', { detail: value })),
  tapNotification: (path: string): boolean =>
    device.events.dispatchEvent(new CustomEvent('notification', { detail: path })),
}

export function subscribeToDevice(
  name: 'barcode' | 'notification',
  listener: (detail: string) => void,
): () => void {
  const handleEvent = (event: Event): void =>
    listener(event instanceof CustomEvent ? event.detail : '')
  device.events.addEventListener(name, handleEvent)
  return () => device.events.removeEventListener(name, handleEvent)
}

export function createPermissionGate(
  key: 'cameraPermission' | 'notificationPermission',
): PermissionGate {
  return {
    getPermission: async () => device.getState()[key],
    async requestPermission() {
      if (device.getState()[key] === 'undetermined') device.setState({ [key]: 'granted' })
      return device.getState()[key]
    },
  }
}

export function assertFreeSpace(): void {
  if (device.getState().isDiskFull) throw new Error('ENOSPC: no space left on device')
}
