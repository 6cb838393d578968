import FileQuestion from 'lucide-react-native/icons/file-question-mark'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { goBack, Screen } from './Screen'
import { EmptyState, Skeleton } from './states'

export function MissingScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={FileQuestion}
        title={t('common.missing.title')}
        message={t('common.missing.message')}
        action={{ label: t('common.missing.action'), onPress: goBack }}
      />
    </Screen>
  )
}

/** For a screen that lacks its record: undefined is still loading, and null was removed. */
export function RecordFallbackScreen({ record }: { record: null | undefined }): ReactElement {
  if (record === null) return <MissingScreen />
  return (
    <Screen>
      <Skeleton />
    </Screen>
  )
}

export function ForbiddenScreen(): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={Lock}
        title={t('common.readOnly.title')}
        message={t('common.readOnly.message')}
        action={{ label: t('common.missing.action'), onPress: goBack }}
      />
    </Screen>
  )
}
