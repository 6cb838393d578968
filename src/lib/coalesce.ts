/**
 * Wraps `task` so that it never overlaps itself. All calls made during a run share one further
 * run, so each returned promise covers work that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | undefined
  let queuedRun: Promise<void> | undefined

  function startRun(): Promise<void> {
    queuedRun = undefined
    activeRun = task().finally(() => {
      activeRun = undefined
    })
    return activeRun
  }

  return () => {
    if (queuedRun) return queuedRun
    if (!activeRun) return startRun()
    queuedRun = activeRun.then(startRun, startRun)
    return queuedRun
  }
}
