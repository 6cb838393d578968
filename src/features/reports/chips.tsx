import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { getStateStatus, type Status } from '@domain/inspections/descriptions'
import type { EntryState } from '@domain/inspections/summary'
import { STATE_TONES } from '@domain/inspections/wording'
import { StatusChip } from '@/components/ui'
import { useTheme, type Tone } from '@/theme'

export function getConditionTone(state: EntryState): Tone {
  return STATE_TONES[state]
}

/** `state` is a condition, or `getEntryState(entry)`. */
export function ConditionChip({ state }: { state: EntryState }): ReactElement {
  return <StatusChip {...getStateStatus(state)} />
}

export function ChipList({ statuses }: { statuses: Status[] }): ReactNode {
  const { tw } = useTheme()
  if (statuses.length === 0) return null
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {statuses.map((status) => (
        <StatusChip key={status.label} {...status} />
      ))}
    </View>
  )
}
