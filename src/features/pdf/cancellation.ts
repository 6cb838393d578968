export function assertNotCancelled(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('The PDF was cancelled')
}
