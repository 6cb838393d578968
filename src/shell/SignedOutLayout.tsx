import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { OverlayHost } from '@/components/ui'
import { useStackOptions } from './useStackOptions'

export function SignedOutLayout(): ReactElement {
  return (
    <OverlayHost>
      <Stack screenOptions={useStackOptions()} />
    </OverlayHost>
  )
}
