import type { LucideIcon } from 'lucide-react-native'
import CloudAlert from 'lucide-react-native/icons/cloud-alert'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useTheme } from '@/theme'
import { Button } from './Button'
import { Card } from './Card'
import { Illustration } from './Illustration'
import { Text } from './Text'

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  action?: { label: string; onPress: () => unknown; isAdd?: boolean }
  children?: ReactNode
}

/** Fills and centres in its parent, and scrolls when large text makes it taller. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { tw } = useTheme()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={tw`grow items-center justify-center gap-2 p-6`}
    >
      <Illustration icon={icon} hasAddBadge={action?.isAdd} />
      <Text variant="title" role="heading" style={tw`mt-2 max-w-72 text-center`}>
        {title}
      </Text>
      <Text color="secondary" style={tw`max-w-80 text-center`}>
        {message}
      </Text>
      <View style={tw`mt-3 w-full max-w-76 gap-2`}>
        {action && (
          <Button
            label={action.label}
            icon={action.isAdd ? Plus : undefined}
            onPress={action.onPress}
          />
        )}
        {children}
      </View>
    </ScrollView>
  )
}

export function ErrorState({
  title,
  message,
  onRetry,
}: {
  title?: string
  message: string
  onRetry: () => unknown
}): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon={CloudAlert}
      title={title ?? t('common.crash.title')}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={tw`flex-1 gap-3 overflow-hidden p-4`}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={tw`flex-row items-center gap-3`}>
          <View style={tw`h-12 w-12 rounded-input bg-raised`} />
          <View style={tw`flex-1 gap-2`}>
            <View style={tw`h-3.5 w-3/5 rounded-full bg-raised`} />
            <View style={tw`h-3 w-2/5 rounded-full bg-raised`} />
          </View>
        </Card>
      ))}
    </View>
  )
}
