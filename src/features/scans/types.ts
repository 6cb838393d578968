import type { Schemas } from '@/api/types'

export type Scan = Schemas['Scan']
export type Extraction = NonNullable<Scan['extracted']>
