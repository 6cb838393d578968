import { Children, Fragment, type ReactElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '@/theme'
import { Text } from './Text'
import { Touchable } from './Touchable'

interface CardProps {
  children: ReactNode
  /** The accent outline and glow, for at most one card on a screen. */
  isHighlighted?: boolean
  onPress?: () => void
  style?: StyleProp<ViewStyle>
}

export function Card({ children, isHighlighted, onPress, style }: CardProps): ReactElement {
  const { tw, colors } = useTheme()
  const cardStyle = [
    tw.style(
      'rounded-card border bg-surface p-4',
      isHighlighted ? 'border-accent-outline' : 'border-outline',
    ),
    isHighlighted && { boxShadow: `0 0 16px ${colors.glow}` },
    style,
  ]
  if (!onPress) return <View style={cardStyle}>{children}</View>
  return (
    <Touchable onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  )
}

export function Divider(): ReactElement {
  const { tw } = useTheme()
  return <View style={tw`h-px bg-outline`} />
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  return (
    <Card style={tw`py-0`}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  )
}

interface RowGroupCellProps {
  isFirst: boolean
  isLast: boolean
  children: ReactNode
}

/** One row of a virtualised list, drawn as its slice of a `RowGroup`. */
export function RowGroupCell({ isFirst, isLast, children }: RowGroupCellProps): ReactElement {
  const { tw } = useTheme()
  return (
    <View
      style={tw.style(
        'border-l border-r border-outline bg-surface px-4',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card border-b',
      )}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  )
}

export function SectionHeader({ title, detail }: { title: string; detail?: string }): ReactElement {
  const { tw } = useTheme()
  return (
    <View style={tw`flex-row items-baseline justify-between gap-3 pt-2`}>
      <Text variant="overline" role="heading" style={tw`shrink`}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" style={tw`shrink text-right`}>
          {detail}
        </Text>
      )}
    </View>
  )
}
