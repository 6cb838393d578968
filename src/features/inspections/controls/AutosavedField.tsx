import type { ComponentProps, ReactElement } from 'react'
import { TextField } from '@/components/ui'
import { useDraftScope } from '../draftScope'
import { useAutosave, type AutosaveOptions } from './useAutosave'

export function AutosavedField<Value>({
  storedText,
  schema,
  onSave,
  ...fieldProps
}: AutosaveOptions<Value> & ComponentProps<typeof TextField>): ReactElement {
  const { canEdit } = useDraftScope()
  const input = useAutosave({ storedText, schema, onSave })
  return <TextField returnKeyType="done" readOnly={!canEdit} {...fieldProps} {...input} />
}
