import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useRef } from 'react'
import { t } from '@/i18n'
import { confirmAction } from '../overlays/dialogs'

/** Asks before leaving a form with edits. Call the returned function before leaving after a save. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation()
  const isSavedRef = useRef(false)

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirmAction({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }))
    if (canLeave) navigation.dispatch(data.action)
  })

  return () => {
    isSavedRef.current = true
  }
}
