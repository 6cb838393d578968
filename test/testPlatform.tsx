import { useEffect, useImperativeHandle } from 'react'
import { View } from 'react-native'
import { openSqlStore } from '@/platform/native/sqlStore'
import { createMemoryFileSystem } from './memoryFileSystem'

/** Enough of each format for content detection. */
export const JPEG_BYTES = Uint8Array.from([
  0xff, 0xd8, 0xff, 0xe0, 0, 16, 0x4a, 0x46, 0x49, 0x46, 0, 1,
])
export const PDF_BYTES = Uint8Array.from(Buffer.from('%PDF-1.7\n'))

function createPermissionGate(status) {
  return {
    getPermission: jest.fn(async () => status),
    requestPermission: jest.fn(async () => status),
  }
}

function createNotifications() {
  const scheduled = new Map()
  return {
    ...createPermissionGate('granted'),
    scheduled,
    listScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
    subscribeToTaps: jest.fn(() => () => undefined),
  }
}

function createCamera(fileSystem) {
  function Viewfinder({ ref, onReady }) {
    useImperativeHandle(ref, () => ({
      takePhoto: () => fileSystem.writeTemporary(JPEG_BYTES, 'photo.jpg'),
    }))
    useEffect(() => void onReady?.(), [onReady])
    return null
  }
  return { ...createPermissionGate('granted'), Viewfinder }
}

/** A phone with no signal, on real SQLite. Its functions are Jest mocks where tests vary them. */
export function createTestPlatform() {
  const fileSystem = createMemoryFileSystem()
  fileSystem.upload = jest.fn(() => Promise.reject(new Error('No network')))
  fileSystem.download = jest.fn(() => Promise.reject(new Error('No network')))
  const [secrets, settings, stores] = [new Map(), new Map(), new Map()]

  return {
    apiUrl: 'https://lintel.example',
    async openDatabase(name) {
      if (!stores.has(name)) stores.set(name, await openSqlStore(':memory:'))
      return stores.get(name)
    },
    secureStore: {
      get: async (key) => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async (key) => void secrets.delete(key),
    },
    settings,
    connectivity: {
      subscribe(listener) {
        listener(false)
        return () => undefined
      },
    },
    fileSystem,
    images: {
      compress: jest.fn(async (uri) => ({
        uri: await fileSystem.writeTemporary(await fileSystem.readBytes(uri), 'compressed.jpg'),
        width: 1600,
        height: 1200,
      })),
    },
    pickers: { pickPhotos: jest.fn(async () => []), pickFile: jest.fn(async () => null) },
    camera: createCamera(fileSystem),
    notifications: createNotifications(),
    printer: { printHtml: jest.fn(() => fileSystem.writeTemporary(PDF_BYTES, 'print.pdf')) },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    haptics: { playSelection: jest.fn(), playImpact: jest.fn(), playSuccess: jest.fn() },
    reportCrash: jest.fn((error) => console.error(error)),
    openSystemSettings: jest.fn(async () => undefined),
    PdfViewer: () => <View testID="pdf-viewer" />,
    Pager: ({ index, children }) => children[index],
    DatePicker: (props) => <View testID="date-picker" {...props} />,
  }
}
