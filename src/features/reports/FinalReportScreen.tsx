import type { ReactElement } from 'react'
import type { Schemas } from '@/api/types'
import { ScrollScreen, UpdatedAt } from '@/components/ui'

export function FinalReportScreen({
  inspection,
}: {
  inspection: Schemas['Inspection']
}): ReactElement {
  return (
    <ScrollScreen title={inspection.title}>
      <UpdatedAt instant={inspection.updated_at} />
    </ScrollScreen>
  )
}
