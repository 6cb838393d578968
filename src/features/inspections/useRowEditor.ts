import type { ContentTable } from '@domain/inspections/enums'
import { useErrorHandler } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useDraftScope } from './draftScope'
import type { ContentRow } from './mutations/changeWrites'
import { updateRow } from './mutations/rows'

interface RowEditor<Row> {
  /** Rejects when the edit cannot be stored. */
  saveFields: (fields: Partial<Row>) => Promise<void>
  /** For a tap: it plays a haptic, shows its own failure, and never blocks the next tap. */
  selectFields: (fields: Partial<Row>) => void
}

export function useRowEditor<Table extends ContentTable>(
  table: Table,
  row: ContentRow<Table>,
): RowEditor<ContentRow<Table>> {
  const { account, draft } = useDraftScope()
  const { haptics } = usePlatform()
  const handleError = useErrorHandler()
  const saveFields = (fields: Partial<ContentRow<Table>>): Promise<void> =>
    updateRow(account, draft, table, row, fields)
  return {
    saveFields,
    selectFields(fields) {
      haptics.playSelection()
      saveFields(fields).catch(handleError)
    },
  }
}
