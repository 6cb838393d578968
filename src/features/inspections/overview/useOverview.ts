import type { Outline } from '@domain/inspections/outline'
import type { Baseline } from '@domain/inspections/types'
import type { DatabaseReader } from '@/database/reader'
import { useLiveQuery } from '@/session'
import { useDraftScope } from '../draftScope'
import { loadOutline } from '../outlineQueries'
import { getLastEditTime } from '../queries'

interface Overview {
  outline: Outline
  lastEditTime: string | null
}

async function loadOverview(
  database: DatabaseReader,
  inspectionId: string,
  baseline: Baseline | null,
): Promise<Overview> {
  const outline = await loadOutline(database, inspectionId, baseline)
  return { outline, lastEditTime: await getLastEditTime(database, inspectionId) }
}

export function useOverview(): Overview | undefined {
  const { draft, baseline } = useDraftScope()
  return useLiveQuery(loadOverview, draft.id, baseline)
}
