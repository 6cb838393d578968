import type { ReactNode } from 'react'
import type { LabelledValue } from '@domain/inspections/descriptions'
import { RowGroup, ValueRow } from '@/components/ui'

export function ValueGroup({ values }: { values: LabelledValue[] }): ReactNode {
  if (values.length === 0) return null
  return (
    <RowGroup>
      {values.map((value) => (
        <ValueRow key={value.label} {...value} />
      ))}
    </RowGroup>
  )
}
