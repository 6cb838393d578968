import { useEffect, type ReactElement, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { create } from 'zustand'
import { useTheme } from '@/theme'
import { useHardwareBack } from '../useHardwareBack'

interface Overlay {
  id: number
  content: ReactNode
  dismiss: () => void
}

const useOverlays = create<Overlay[]>(() => [])
let nextOverlayId = 0

/**
 * Shows content over the whole app, and resolves to what it passes to `close`, or to undefined when
 * it is dismissed. It is a view and not a native modal, because iOS cannot present a picker or a
 * share sheet while a modal is closing. `render` runs once, so keep state in a component.
 */
export function showOverlay<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  Keyboard.dismiss()
  return new Promise((resolve) => {
    const id = nextOverlayId++
    function close(result?: Result): void {
      useOverlays.setState((overlays) => overlays.filter((overlay) => overlay.id !== id), true)
      resolve(result)
    }
    const overlay = { id, content: render(close), dismiss: () => close() }
    useOverlays.setState((overlays) => [...overlays, overlay], true)
  })
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const { tw } = useTheme()
  const overlays = useOverlays()
  const topOverlay = overlays.at(-1)

  useHardwareBack(!!topOverlay, () => topOverlay?.dismiss())

  useEffect(() => () => useOverlays.getState().forEach((overlay) => overlay.dismiss()), [])

  return (
    <View style={tw`flex-1 overflow-hidden bg-background`}>
      <View aria-hidden={!!topOverlay} collapsable={false} style={tw`flex-1`}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topOverlay}
          onAccessibilityEscape={overlay.dismiss}
          collapsable={false}
          style={tw`absolute inset-0`}
        >
          {overlay.content}
        </View>
      ))}
    </View>
  )
}
