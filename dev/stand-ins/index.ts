import axios from 'axios'
import { images } from '@/platform/native/images'
import { pickers } from '@/platform/native/pickers'
import type { Connectivity, Platform, Printer } from '@/platform/types'
import { camera } from './camera'
import { device } from './device'
import { fileSystem } from './fileSystem'
import { notifications } from './notifications'
import { sharing } from './sharing'
import { openSqlStore } from './sqlStore'
import { DatePicker, Pager, PdfViewer } from './views'

/** Empty when the preview host itself serves this page. */
const HOST_URL = process.env.EXPO_PUBLIC_PREVIEW_HOST_URL ?? ''

const connectivity: Connectivity = {
  subscribe(listener) {
    let wasConnected: boolean | undefined
    function reportState(): void {
      const isConnected = navigator.onLine && !device.getState().isAirplaneMode
      if (isConnected !== wasConnected) listener(isConnected)
      wasConnected = isConnected
    }
    const controller = new AbortController()
    for (const name of ['online', 'offline']) window.addEventListener(name, reportState, controller)
    device.events.addEventListener('change', reportState, controller)
    reportState()
    return () => controller.abort()
  },
}

const printer: Printer = {
  async printHtml(html, layout) {
    device.printedHtmlSizes.push(html.length)
    const response = await axios.post<Blob>(
      `${HOST_URL}/preview/print`,
      { html, layout },
      { responseType: 'blob' },
    )
    return URL.createObjectURL(response.data)
  },
}

function ignoreCall(): void {}

export async function createPreviewPlatform(): Promise<Platform> {
  Object.assign(window, { device })
  const { data } = await axios.get<{ apiUrl: string }>(`${HOST_URL}/preview/configuration`)
  return {
    apiUrl: data.apiUrl,
    openDatabase: (name) => openSqlStore(name, HOST_URL),
    secureStore: {
      get: async (key) => localStorage.getItem(`secure.${key}`),
      set: async (key, value) => localStorage.setItem(`secure.${key}`, value),
      remove: async (key) => localStorage.removeItem(`secure.${key}`),
    },
    settings: {
      get: (key) => localStorage.getItem(`settings.${key}`) ?? undefined,
      set: (key, value) => localStorage.setItem(`settings.${key}`, value),
    },
    connectivity,
    fileSystem,
    // These two Expo modules also run in a browser.
    images,
    pickers,
    camera,
    notifications,
    printer,
    sharing,
    haptics: { playSelection: ignoreCall, playImpact: ignoreCall, playSuccess: ignoreCall },
    reportCrash: (error) => reportError(error),
    openSystemSettings: async () =>
      device.setState({ cameraPermission: 'granted', notificationPermission: 'granted' }),
    PdfViewer,
    Pager,
    DatePicker,
  }
}
