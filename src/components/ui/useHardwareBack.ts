import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/**
 * While `isEnabled` and the screen is in front, Android's back button calls `onBack` and does not
 * navigate. The newest subscription wins, so a change of `onBack` must not subscribe again: that
 * would take the button from a sheet that opened since.
 */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled
  const handleBack = useEffectEvent(onBack)
  useEffect(() => {
    if (!isActive) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack()
      return true
    })
    return () => subscription.remove()
  }, [isActive])
}
