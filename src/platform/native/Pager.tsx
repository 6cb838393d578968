import { useEffect, useRef, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import PagerView from 'react-native-pager-view'
import type { PagerProps } from '../types'

export function Pager({ index, onIndexChange, children }: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null)
  const [initialIndex] = useState(index)
  useEffect(() => pagerRef.current?.setPage(index), [index])

  return (
    <PagerView
      ref={pagerRef}
      style={{ flex: 1 }}
      initialPage={initialIndex}
      onPageSelected={(event) => onIndexChange(event.nativeEvent.position)}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false} style={{ width: '100%', height: '100%' }}>
          {page}
        </View>
      ))}
    </PagerView>
  )
}
