import type { ReactElement } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useTheme } from '@/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

const NARROW_WIDTH = 360

interface TabStripProps {
  labels: string[]
  index: number
  onIndexChange: (index: number) => void
}

export function TabStrip({ labels, index, onIndexChange }: TabStripProps): ReactElement {
  const { tw } = useTheme()
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH
  return (
    <View style={tw`mx-4 border-b border-outline`}>
      <ScrollView
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`grow`}
      >
        {labels.map((label, labelIndex) => {
          const isSelected = labelIndex === index
          return (
            <Touchable
              key={label}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onIndexChange(labelIndex)}
              style={tw.style(
                'min-h-11 grow items-center justify-center border-b-2 px-1.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <Text
                variant={isNarrow ? 'label' : 'tab'}
                color={isSelected ? 'accent' : 'secondary'}
              >
                {label}
              </Text>
            </Touchable>
          )
        })}
      </ScrollView>
    </View>
  )
}
