import type { ReactElement } from 'react'
import { getEntryStatus, listEntryDetails, type Status } from '@domain/inspections/descriptions'
import type { Entry } from '@domain/inspections/types'
import { Text } from '@/components/ui'
import { ChipList } from '@/features/reports'
import { useDraftScope } from '../draftScope'
import { listChargeStatuses } from '../labels'
import { PhotoStrip } from '../photos/PhotoStrip'
import type { PhotoParent } from '../photos/usePhotoAdder'

interface EntrySummaryProps {
  entry: Entry
  parent: PhotoParent
}

/** What an entry holds, without the controls to change it. An editor, who can expand it, sees it abridged. */
export function EntrySummary({ entry, parent }: EntrySummaryProps): ReactElement {
  const { draft, canEdit } = useDraftScope()
  const statuses: Status[] = [
    ...(canEdit && entry.is_missing ? [getEntryStatus(entry)] : []),
    ...listEntryDetails(entry),
    ...listChargeStatuses(entry, draft.currency),
  ]
  return (
    <>
      {!!entry.note && <Text numberOfLines={canEdit ? 2 : undefined}>{entry.note}</Text>}
      <PhotoStrip parent={parent} isCompact={canEdit} />
      <ChipList statuses={statuses} />
    </>
  )
}
