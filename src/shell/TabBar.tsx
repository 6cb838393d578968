import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import Building from 'lucide-react-native/icons/building'
import Inbox from 'lucide-react-native/icons/inbox'
import ScanLine from 'lucide-react-native/icons/scan-line'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon, Text, Touchable } from '@/components/ui'
import { useTheme } from '@/theme'

const MAX_BADGE_COUNT = 99

const TABS = [
  { key: 'properties', routeName: 'index', path: '/', icon: Building },
  { key: 'scan', routeName: 'scan', path: '/scan', icon: ScanLine },
  { key: 'alerts', routeName: 'alerts', path: '/alerts', icon: Bell },
  { key: 'inbox', routeName: 'inbox', path: '/inbox', icon: Inbox },
  { key: 'profile', routeName: 'profile', path: '/profile', icon: User },
] as const

interface TabBarProps {
  activeRouteName: string | undefined
  badgeCounts: Partial<Record<(typeof TABS)[number]['key'], number>>
}

export function TabBar({ activeRouteName, badgeCounts }: TabBarProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      role="tablist"
      style={[tw`flex-row border-t border-outline bg-surface`, { paddingBottom: bottom }]}
    >
      {TABS.map(({ key, routeName, path, icon }) => {
        const isSelected = routeName === activeRouteName
        const color = isSelected ? 'accent' : 'secondary'
        const badgeCount = badgeCounts[key] ?? 0
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => router.navigate(path)}
            style={tw`min-h-14 flex-1 items-center justify-center gap-0.5 pt-1`}
          >
            <Icon icon={icon} size={23} color={color} />
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={{ fontSize: 12 }}
            >
              {t(`common.tabs.${key}`)}
            </Text>
            {badgeCount > 0 && (
              <View
                style={tw`absolute left-1/2 top-1 ml-1 min-w-4.5 items-center rounded-full bg-danger px-1`}
              >
                <Text
                  variant="caption"
                  color="on-accent"
                  maxFontSizeMultiplier={1.2}
                  style={{ fontSize: 11, lineHeight: 18 }}
                >
                  {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                </Text>
              </View>
            )}
          </Touchable>
        )
      })}
    </View>
  )
}
