import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text, Touchable } from '@/components/ui'
import { useTheme, type Tone } from '@/theme'

export interface Segment<Value> {
  value: Value
  label: string
  tone: Tone
}

interface SegmentedChoiceProps<Value> {
  label: string
  segments: Segment<Value>[]
  value: Value | null
  /** Gets null when the selected segment is tapped again. */
  onChange: (value: Value | null) => void
}

export function SegmentedChoice<Value>({
  label,
  segments,
  value,
  onChange,
}: SegmentedChoiceProps<Value>): ReactElement {
  const { tw } = useTheme()
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row flex-wrap gap-1.5`}>
      {segments.map((segment) => {
        const isSelected = segment.value === value
        return (
          <Touchable
            key={segment.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? null : segment.value)}
            style={tw.style(
              'min-h-11 min-w-[21%] grow items-center justify-center rounded-input border px-1',
              isSelected
                ? `border-${segment.tone} bg-${segment.tone}-tint`
                : 'border-raised bg-raised',
            )}
          >
            <Text variant="label" color={isSelected ? segment.tone : 'secondary'}>
              {segment.label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}
