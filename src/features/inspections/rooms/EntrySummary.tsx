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
  isCompact: boolean
}

/** What an entry holds, without the controls to change it. */
export function EntrySummary({ entry, parent, isCompact }: EntrySummaryProps): ReactElement {
  const { draft, canEdit } = useDraftScope()
  // An editor already sees the condition on the rating buttons.
  const hasStateChip = entry.is_missing || (!canEdit && !entry.continues_id)
  const statuses: Status[] = [
    ...(hasStateChip ? [getEntryStatus(entry)] : []),
    ...listEntryDetails(entry),
    ...listChargeStatuses(entry, draft.currency),
  ]
  return (
    <>
      {!!entry.note && <Text numberOfLines={isCompact ? 2 : undefined}>{entry.note}</Text>}
      <PhotoStrip parent={parent} isCompact={isCompact} />
      <ChipList statuses={statuses} />
    </>
  )
}
