import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { t } from '@/i18n'
import { Button } from '../Button'
import { ProgressBar } from '../indicators'
import { Text } from '../Text'
import { showSheet } from './Sheet'

interface Progress {
  fraction: number
  detail: string
}

export interface TaskControls {
  signal: AbortSignal
  reportProgress: (fraction: number, detail?: string) => void
}

function ProgressView({
  title,
  store,
  onCancel,
}: {
  title: string
  store: StoreApi<Progress>
  onCancel: () => void
}): ReactElement {
  const { fraction, detail } = useStore(store)
  return (
    <>
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="detail">{detail}</Text>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  )
}

/** Runs a long task behind a progress sheet. Resolves to undefined when the user cancels it. */
export async function runWithProgress<Result>(
  title: string,
  task: (controls: TaskControls) => Promise<Result>,
): Promise<Result | undefined> {
  const controller = new AbortController()
  const store = createStore<Progress>(() => ({ fraction: 0, detail: t('common.loading') }))
  let closeSheet = (): void => undefined
  const cancellation = showSheet(title, (close) => {
    closeSheet = close
    return <ProgressView title={title} store={store} onCancel={() => close()} />
  }).then(() => undefined)

  try {
    const reportProgress = (fraction: number, detail = ''): void =>
      store.setState({ fraction, detail })
    return await Promise.race([task({ signal: controller.signal, reportProgress }), cancellation])
  } finally {
    controller.abort()
    closeSheet()
  }
}
