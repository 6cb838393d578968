import type { ReactElement } from 'react'
import { View } from 'react-native'
import { formatEntryName, formatEntryTitle } from '@domain/inspections/descriptions'
import type { OutlineEntry } from '@domain/inspections/outline'
import { getEntryState } from '@domain/inspections/summary'
import { Card, Text } from '@/components/ui'
import { ConditionChip } from '@/features/reports'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { formatEarlierRating } from '../labels'
import { EarlierEvidence } from '../photos/EarlierEvidence'
import { EntrySummary } from './EntrySummary'

export function ReadOnlyEntryCard({ item }: { item: OutlineEntry }): ReactElement {
  const { tw } = useTheme()
  const { entry, photos, before, beforePhotos } = item
  const earlierRating = formatEarlierRating(item, useDraftScope().baseline)
  const name = formatEntryName(entry)
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          <Text variant="heading">{formatEntryTitle(item)}</Text>
          {!!earlierRating && <Text variant="caption">{earlierRating}</Text>}
        </View>
        {!entry.continues_id && <ConditionChip state={getEntryState(entry)} />}
      </View>
      <EntrySummary entry={entry} parent={{ id: entry.id, name, photos }} />
      <EarlierEvidence name={name} note={before?.note} photos={beforePhotos} />
    </Card>
  )
}
