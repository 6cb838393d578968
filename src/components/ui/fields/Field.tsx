import { clsx } from 'clsx'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement, ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { useTheme } from '@/theme'
import { Icon } from '../Icon'
import { Text } from '../Text'

export interface FieldProps {
  label: string
  error?: string
  /** Asks for a second look without blocking the form. */
  warning?: string
  hint?: string
  style?: StyleProp<ViewStyle>
}

export function getFrameClasses(
  { error, warning }: Pick<FieldProps, 'error' | 'warning'>,
  isFocused = false,
): string {
  // A later border colour overrides an earlier one.
  return clsx('min-h-12 flex-row items-center rounded-input border border-outline bg-surface', {
    'border-accent': isFocused,
    'border-warning': warning,
    'border-danger': error,
  })
}

/** A control with its label above and its message below. */
export function Field({
  label,
  error,
  warning,
  hint,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  const alert = error ?? warning
  const color = error ? 'danger' : 'warning'
  return (
    <View style={[tw`gap-1.5`, style]}>
      <Text variant="label">{label}</Text>
      {children}
      {!!alert && (
        <View role="alert" aria-live="polite" style={tw`flex-row items-center gap-1.5`}>
          <Icon icon={TriangleAlert} size={14} color={color} />
          <Text variant="caption" color={color} style={tw`flex-1`}>
            {alert}
          </Text>
        </View>
      )}
      {!alert && !!hint && <Text variant="detail">{hint}</Text>}
    </View>
  )
}
