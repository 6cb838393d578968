import { useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { RecordFallbackScreen } from '@/components/ui'
import { listEditableProperties } from '@/database/propertyQueries'
import { useLiveQuery, useRecord } from '@/session'
import { ReviewForm } from './review/ReviewForm'
import { SavedScan } from './SavedScan'
import type { Scan } from './types'
import { UnreadScan } from './UnreadScan'
import { useScanPhase } from './useScanPhase'

function ScanContent({ scan }: { scan: Scan }): ReactElement {
  const phase = useScanPhase(scan)
  const properties = useLiveQuery(listEditableProperties)
  const [isEnteredByHand, setIsEnteredByHand] = useState(false)

  if (phase === 'saved') return <SavedScan scan={scan} />
  if (phase !== 'review' && !isEnteredByHand) {
    return <UnreadScan scan={scan} phase={phase} onEnterByHand={() => setIsEnteredByHand(true)} />
  }
  if (!properties) return <RecordFallbackScreen record={properties} />
  // Fields that arrive while the user is typing their own must not replace them.
  return (
    <ReviewForm
      scan={scan}
      extraction={isEnteredByHand ? null : scan.extracted}
      properties={properties}
    />
  )
}

export function ScanScreen(): ReactElement {
  const scan = useRecord('scans', useLocalSearchParams<{ id: string }>().id)
  return scan ? <ScanContent scan={scan} /> : <RecordFallbackScreen record={scan} />
}
