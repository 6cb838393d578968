import { useCallback, useEffect, useRef, useState } from 'react'
import { AppState } from 'react-native'
import type { z } from 'zod'
import { useErrorHandler } from '@/components/ui'

const SAVE_INTERVAL_MS = 400

export interface AutosaveOptions<Value> {
  storedText: string | null
  schema: z.ZodType<Value, string>
  onSave: (value: Value) => Promise<void>
}

interface AutosavedInput {
  value: string
  /** Why the typed text is not being saved. */
  error: string | undefined
  onChangeText: (text: string) => void
  onBlur: () => void
}

/**
 * Saves a field while it is typed in, and at once on blur, unmount and backgrounding. Until blur
 * the field shows the typed text and not `storedText`, so that no save or pull moves the cursor.
 */
export function useAutosave<Value>({
  storedText,
  schema,
  onSave,
}: AutosaveOptions<Value>): AutosavedInput {
  const handleError = useErrorHandler()
  const [typedText, setTypedText] = useState<string>()
  const [isEditing, setIsEditing] = useState(false)
  const [previousStoredText, setPreviousStoredText] = useState(storedText)
  const pendingSaveRef = useRef<() => Promise<void>>(undefined)
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined)

  if (!isEditing && storedText !== previousStoredText) {
    setPreviousStoredText(storedText)
    setTypedText(undefined)
  }

  const flushSave = useCallback(() => {
    const save = pendingSaveRef.current
    clearTimeout(timerRef.current)
    timerRef.current = undefined
    pendingSaveRef.current = undefined
    save?.().catch((error: unknown) => {
      // The next flush tries again, unless newer text replaces it.
      pendingSaveRef.current ??= save
      handleError(error)
    })
  }, [handleError])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', flushSave)
    return () => {
      subscription.remove()
      flushSave()
    }
  }, [flushSave])

  return {
    value: typedText ?? storedText ?? '',
    error:
      typedText === undefined ? undefined : schema.safeParse(typedText).error?.issues[0]?.message,
    onChangeText(text) {
      setTypedText(text)
      setIsEditing(true)
      const result = schema.safeParse(text)
      pendingSaveRef.current = result.success ? () => onSave(result.data) : undefined
      timerRef.current ??= setTimeout(flushSave, SAVE_INTERVAL_MS)
    },
    onBlur() {
      flushSave()
      setPreviousStoredText(storedText)
      setIsEditing(false)
    },
  }
}
