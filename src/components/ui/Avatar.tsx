import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useTheme } from '@/theme'
import { Text } from './Text'

function getInitials(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '')
  return [letters[0], letters.length > 1 ? letters.at(-1) : ''].join('').toUpperCase()
}

/** A person's initials on a disc. */
export function Avatar({ name, isLarge }: { name: string; isLarge?: boolean }): ReactElement {
  const { tw } = useTheme()
  return (
    <View
      aria-hidden
      style={tw.style(
        'items-center justify-center rounded-full bg-accent-tint',
        isLarge ? 'h-16 w-16' : 'h-10 w-10',
      )}
    >
      <Text variant={isLarge ? 'title' : 'label'} color="accent" maxFontSizeMultiplier={1}>
        {getInitials(name)}
      </Text>
    </View>
  )
}
