import { AppError, type AppErrorCode } from '@/lib/appError'

/** `status` is 0 when no answer came from the server. */
export class ApiError extends AppError {
  constructor(
    code: AppErrorCode,
    message: string,
    readonly status = 0,
    readonly details: { fieldErrors?: Record<string, string>; retryAfterMs?: number } = {},
  ) {
    super(code, message)
  }

  /** The server rejected the request itself, so repeating it cannot help. */
  get isRefusal(): boolean {
    if (this.code === 'epoch_changed') return false
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status)
  }
}
