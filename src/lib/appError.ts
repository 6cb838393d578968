import type { ErrorCode } from '@domain/errorCodes'

export type AppErrorCode =
  | ErrorCode
  | 'unreachable'
  | 'timeout'
  | 'device_storage_full'
  | 'file_missing'
  | 'photos_unavailable'

/** A failure that the user can be told about: `errors.<code>` is its sentence. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
  ) {
    super(message)
  }
}

// iOS, Android and SQLite each word a full disk differently, and none gives it a stable code.
const STORAGE_FULL_MESSAGE =
  /ENOSPC|no space left|out of space|enough space|disk is full|SQLITE_FULL/i

export function getErrorCode(error: unknown): AppErrorCode | undefined {
  if (error instanceof AppError) return error.code
  return STORAGE_FULL_MESSAGE.test(String(error)) ? 'device_storage_full' : undefined
}
