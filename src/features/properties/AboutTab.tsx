import type { ReactElement } from 'react'
import type { Schemas } from '@/api/types'
import { UpdatedAt } from '@/components/ui'

export function AboutTab({ property }: { property: Schemas['Property'] }): ReactElement {
  return <UpdatedAt instant={property.updated_at} />
}
