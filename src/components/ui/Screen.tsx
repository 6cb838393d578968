import { router } from 'expo-router'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { createContext, useContext, useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type ScrollViewProps, type ViewProps } from 'react-native'
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useTheme } from '@/theme'
import { IconButton } from './Button'
import { Text } from './Text'

/** What every screen shows under its header, such as the offline banner. */
export const ScreenBannerContext = createContext<ReactNode>(null)

/** The part of the screen's footer that stays above the keyboard, in points. */
const FooterHeightContext = createContext(0)

/** Room under the focused field for its error or hint. */
const FIELD_MESSAGE_HEIGHT = 32

/** A screen that a link opened has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** Pins buttons within thumb reach. Only as the `footer` of a screen does it follow the keyboard. */
export function Footer(props: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      {...props}
      style={[
        tw`gap-2 border-t border-outline bg-surface px-4 pt-3`,
        { paddingBottom: bottom + 12 },
      ]}
    />
  )
}

/** Keeps the focused field clear of the keyboard and of the footer above it. */
function FormScrollView(props: ScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      bottomOffset={useContext(FooterHeightContext) + FIELD_MESSAGE_HEIGHT}
    />
  )
}

/** The `renderScrollComponent` of a list that contains text fields. */
export function renderFormScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <FormScrollView {...props} />
}

/** Buttons side by side, which stack when they do not fit. Give each one `style={tw\`grow\`}`. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  return <View style={tw`flex-row flex-wrap gap-2`}>{children}</View>
}

export interface ScreenProps {
  title?: string
  /** A tab's screen: a large title and no back button. */
  isTabRoot?: boolean
  actions?: ReactNode
  footer?: ReactNode
  onBack?: () => void
  children: ReactNode
}

export function Screen({
  title,
  isTabRoot,
  actions,
  footer,
  onBack = goBack,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { top, bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const banner = useContext(ScreenBannerContext)
  return (
    <View style={[tw`flex-1 bg-background`, { paddingTop: top }]}>
      <View
        style={tw.style(
          'flex-row items-center',
          isTabRoot ? 'min-h-16 gap-1 px-4' : 'min-h-14 pl-1 pr-2',
        )}
      >
        {!isTabRoot && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
        <View style={tw`flex-1`}>
          {!!title && (
            <Text
              variant={isTabRoot ? 'display' : 'heading'}
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {banner}
      <FooterHeightContext value={footer ? footerHeight : 0}>
        <View style={tw`flex-1`}>{children}</View>
      </FooterHeightContext>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <Footer
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - bottom)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  )
}

/** A screen whose children are a scrolling column, 12 pt apart. */
export function ScrollScreen({
  children,
  refreshControl,
  ...props
}: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const { tw } = useTheme()
  const { bottom } = useSafeAreaInsets()
  return (
    <Screen {...props}>
      <FormScrollView
        refreshControl={refreshControl}
        contentContainerStyle={[
          tw`grow gap-3 px-4 pt-1`,
          { paddingBottom: 24 + (props.footer || props.isTabRoot ? 0 : bottom) },
        ]}
      >
        {children}
      </FormScrollView>
    </Screen>
  )
}
