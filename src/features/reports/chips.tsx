import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import {
  getStateStatus,
  STATE_TONES,
  type Status,
  type StatusTone,
} from '@domain/inspections/descriptions'
import type { EntryState } from '@domain/inspections/summary'
import { StatusChip } from '@/components/ui'
import { useTheme, type Tone } from '@/theme'

function toThemeTone(tone: StatusTone): Tone {
  return tone === 'neutral' ? 'secondary' : tone
}

export function getConditionTone(state: EntryState): Tone {
  return toThemeTone(STATE_TONES[state])
}

export function ReportChip({ status }: { status: Status }): ReactElement {
  return <StatusChip label={status.label} tone={toThemeTone(status.tone)} />
}

/** `state` is a condition, or `getEntryState(entry)`. */
export function ConditionChip({ state }: { state: EntryState }): ReactElement {
  return <ReportChip status={getStateStatus(state)} />
}

export function ChipList({ statuses }: { statuses: Status[] }): ReactNode {
  const { tw } = useTheme()
  if (statuses.length === 0) return null
  return (
    <View style={tw`flex-row flex-wrap gap-1.5`}>
      {statuses.map((status) => (
        <ReportChip key={status.label} status={status} />
      ))}
    </View>
  )
}
