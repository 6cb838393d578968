import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form'
import { useAction } from '@/components/ui'
import { getErrorMessage } from '@/i18n'
import { getErrorCode, type AppErrorCode } from '@/lib/appError'

export interface Submission {
  run: () => void
  isRunning: boolean
}

/** The field that each refusal belongs to. `message` replaces the code's usual sentence. */
type FieldErrors<Values extends FieldValues> = Partial<
  Record<AppErrorCode, { name: FieldPath<Values>; message?: string }>
>

/** Submits a form to the server. A listed refusal shows beside its field, and any other as a toast. */
export function useServerSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (fields: Output) => Promise<void>,
  fieldErrors: FieldErrors<Values> = {},
): Submission {
  const submitForm = form.handleSubmit(async (fields) => {
    try {
      await send(fields)
    } catch (error) {
      const field = fieldErrors[getErrorCode(error) ?? 'internal_error']
      if (!field) throw error
      const message = field.message ?? getErrorMessage(error)
      form.setError(field.name, { type: getErrorCode(error), message }, { shouldFocus: true })
    }
  })
  return useAction(() => submitForm())
}
