import type { ComponentType, ReactElement, Ref } from 'react'

export type SqlValue = string | number | null
export type SqlStatement = [sql: string, parameters: SqlValue[]]

export interface SqlStore {
  query<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>
  /** Runs the statements in one transaction. */
  execute(statements: SqlStatement[]): Promise<void>
}

export interface SecureStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface SettingsStore {
  get(key: string): string | undefined
  set(key: string, value: string): void
}

export interface Connectivity {
  /** Reports the current state and then every change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export interface TransferOptions {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: (byteCount: number) => void
}

export interface UploadResponse {
  status: number
  headers: Record<string, string>
  body: string
}

/** A `path` is relative to the document directory, whose absolute location can change on iOS. */
export interface FileSystem {
  findUri(path: string): Promise<string | null>
  listNames(directoryPath: string): Promise<string[]>
  copyToDocuments(uri: string, path: string): Promise<void>
  remove(path: string): Promise<void>
  removeDirectory(path: string): Promise<void>
  readBytes(uri: string): Promise<Uint8Array<ArrayBuffer>>
  readBase64(uri: string): Promise<string>
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>
  writeTemporary(content: Uint8Array | string, fileName: string): Promise<string>
  removeTemporary(uri: string): Promise<void>
  clearTemporary(): Promise<void>
  /** Posts a multipart body. Resolves for every HTTP status. */
  upload(
    uri: string,
    fields: Record<string, string>,
    options: TransferOptions,
  ): Promise<UploadResponse>
  /** Resolves to a temporary URI. Rejects unless the status is 2xx. */
  download(fileName: string, options: TransferOptions): Promise<string>
}

export interface ImageFile {
  uri: string
  width: number
  height: number
}

export interface ImageProcessor {
  /** Writes an upright temporary JPEG. `rotation` is in degrees clockwise, `quality` from 0 to 1. */
  compress(
    uri: string,
    options: { maxEdge: number; quality: number; rotation?: number },
  ): Promise<ImageFile>
}

export interface PickedFile {
  uri: string
  name: string
  sizeBytes: number | null
}

export interface PickedPhoto extends PickedFile {
  exif: Record<string, unknown> | null
}

/** A cancelled picker resolves to an empty list or null. */
export interface Pickers {
  pickPhotos(limit: number): Promise<PickedPhoto[]>
  pickFile(mimeTypes: readonly string[]): Promise<PickedFile | null>
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined'

export interface PermissionGate {
  getPermission(): Promise<PermissionStatus>
  requestPermission(): Promise<PermissionStatus>
}

export interface ViewfinderHandle {
  /** Resolves to the temporary URI of the photo. */
  takePhoto(): Promise<string>
}

export interface ViewfinderProps {
  ref?: Ref<ViewfinderHandle>
  isTorchOn: boolean
  onReady?: () => void
  onBarcode?: (value: string) => void
}

export interface Camera extends PermissionGate {
  /** Fills its parent. Mount one at a time, and only while it is visible. */
  Viewfinder: ComponentType<ViewfinderProps>
}

export interface ScheduledNotification {
  id: string
  title: string
  body: string
  date: Date
  /** The route that a tap opens. */
  path: string
}

export interface Notifications extends PermissionGate {
  listScheduledIds(): Promise<string[]>
  schedule(notification: ScheduledNotification): Promise<void>
  cancel(id: string): Promise<void>
  /** Removes the scheduled and the delivered notifications. */
  cancelAll(): Promise<void>
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: (path: string) => void): () => void
}

/** In points. The HTML must declare the same margins in `@page`, where Android reads them. */
export interface PageLayout {
  width: number
  height: number
  margins: { top: number; right: number; bottom: number; left: number }
}

export interface Printer {
  /** Resolves to the temporary URI of the PDF. Images and fonts must be data URIs. */
  printHtml(html: string, layout: PageLayout): Promise<string>
}

export interface Sharing {
  shareFile(uri: string, options: { fileName: string; mime: string }): Promise<void>
  shareText(text: string): Promise<void>
}

export interface Haptics {
  playSelection(): void
  playImpact(): void
  playSuccess(): void
}

export interface PdfViewerProps {
  uri: string
  onError: (error: unknown) => void
}

export interface PagerProps {
  index: number
  onIndexChange: (index: number) => void
  children: ReactElement[]
}

export interface DatePickerProps {
  value: Date
  isDark: boolean
  accentColor: string
  /** iOS reports every change of an inline calendar, so `isFinal` is false there. */
  onChange: (value: Date, isFinal: boolean) => void
  onCancel: () => void
}

/** Every device feature that the app uses. Each entry point supplies one implementation. */
export interface Platform {
  apiUrl: string
  openDatabase(name: string): Promise<SqlStore>
  secureStore: SecureStore
  settings: SettingsStore
  connectivity: Connectivity
  fileSystem: FileSystem
  images: ImageProcessor
  pickers: Pickers
  camera: Camera
  notifications: Notifications
  printer: Printer
  sharing: Sharing
  haptics: Haptics
  reportCrash(error: unknown): void
  openSystemSettings(): Promise<void>
  PdfViewer: ComponentType<PdfViewerProps>
  Pager: ComponentType<PagerProps>
  DatePicker: ComponentType<DatePickerProps>
}
