import { create, isAxiosError, type AxiosInstance } from 'axios'
import { getErrorCode } from '@/lib/appError'
import type { FileSystem, SettingsStore, TransferOptions } from '@/platform/types'
import { ApiError } from './apiError'
import type { Schemas } from './types'

export const REQUEST_TIMEOUT_MS = 15_000
const SERVER_TIME_HEADER = 'lintel-server-time'
const CLOCK_OFFSET_KEY = 'clock_offset_ms'

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'

interface ApiClientOptions {
  baseUrl: string
  fileSystem: FileSystem
  settings: SettingsStore
  getToken: () => string | undefined
  onUnauthenticated: (rejectedToken: string) => void
  getDeviceTime?: () => number
}

interface TransferControls {
  headers?: Record<string, string>
  signal?: AbortSignal
  onProgress?: (byteCount: number) => void
}

export class ApiClient {
  readonly http: AxiosInstance
  private readonly getDeviceTime: () => number

  constructor(private readonly options: ApiClientOptions) {
    this.getDeviceTime = options.getDeviceTime ?? (() => Date.now())
    this.http = create({
      baseURL: options.baseUrl,
      timeout: REQUEST_TIMEOUT_MS,
      responseType: 'text',
      validateStatus: null,
      transitional: { clarifyTimeoutError: true },
    })
  }

  /** Epoch milliseconds on the server's clock, however wrong the device's is. */
  getServerTime(): number {
    return this.getDeviceTime() + Number(this.options.settings.get(CLOCK_OFFSET_KEY) ?? 0)
  }

  async request<Result = void>(
    method: HttpMethod,
    path: string,
    body?: object,
    headers: Record<string, string> = {},
  ): Promise<Result> {
    const token = this.options.getToken()
    const response = await this.http
      .request<string>({
        method,
        url: path,
        data: body,
        headers: { ...createHeaders(token), ...headers },
      })
      .catch((error: unknown) => {
        const isTimeout = isAxiosError(error) && error.code === 'ETIMEDOUT'
        throw new ApiError(
          isTimeout ? 'timeout' : 'unreachable',
          `${method} ${path}: ${String(error)}`,
        )
      })
    return this.parseResponse(token, response.status, response.headers, response.data)
  }

  async upload<Result>(
    path: string,
    uri: string,
    fields: Record<string, string> = {},
    controls?: TransferControls,
  ): Promise<Result> {
    const token = this.options.getToken()
    const { status, headers, body } = await this.transfer(
      path,
      (options) => this.options.fileSystem.upload(uri, fields, options),
      controls,
    )
    return this.parseResponse(token, status, headers, body)
  }

  /** Resolves to a temporary URI. */
  download(path: string, fileName: string, controls?: TransferControls): Promise<string> {
    return this.transfer(
      path,
      (options) => this.options.fileSystem.download(fileName, options),
      controls,
    )
  }

  /** A transfer can take any time, but times out when it makes no progress. */
  private async transfer<Result>(
    path: string,
    execute: (options: TransferOptions) => Promise<Result>,
    { headers, signal, onProgress }: TransferControls = {},
  ): Promise<Result> {
    const controller = new AbortController()
    signal?.addEventListener('abort', () => controller.abort())
    const startTimer = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS)
    let timer = startTimer()
    let isFinished = false
    try {
      return await execute({
        url: this.options.baseUrl + path,
        headers: { ...createHeaders(this.options.getToken()), ...headers },
        signal: controller.signal,
        onProgress(byteCount) {
          if (isFinished) return
          clearTimeout(timer)
          timer = startTimer()
          onProgress?.(byteCount)
        },
      })
    } catch (error) {
      const code = controller.signal.aborted ? 'timeout' : (getErrorCode(error) ?? 'unreachable')
      throw new ApiError(code, `Transfer of ${path}: ${String(error)}`)
    } finally {
      isFinished = true
      clearTimeout(timer)
    }
  }

  private parseResponse<Result>(
    token: string | undefined,
    status: number,
    headers: object,
    body: string,
  ): Result {
    const headerValues = new Map(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), Number(value)]),
    )
    const serverTime = headerValues.get(SERVER_TIME_HEADER)
    // A Wi-Fi sign-in page or a gateway can answer with any status, but never with this header.
    if (!serverTime) {
      if (status === 413) throw new ApiError('payload_too_large', 'A proxy answered 413', status)
      throw new ApiError('unreachable', `Status ${status} came without ${SERVER_TIME_HEADER}`)
    }
    this.options.settings.set(CLOCK_OFFSET_KEY, String(serverTime - this.getDeviceTime()))
    if (status < 300) return JSON.parse(body || 'null')

    const error: Schemas['Error'] = JSON.parse(body)
    if (token && error.code === 'unauthenticated') this.options.onUnauthenticated(token)
    throw new ApiError(error.code, error.message, status, {
      fieldErrors: error.field_errors,
      retryAfterMs: (headerValues.get('retry-after') ?? 0) * 1000,
    })
  }
}

function createHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {}
}
