import { useIsFocused } from 'expo-router'
import { useState } from 'react'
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
  isFocused: boolean,
): Promise<Overview | null> {
  if (!isFocused) return null
  const outline = await loadOutline(database, inspectionId, baseline)
  return { outline, lastEditTime: await getLastEditTime(database, inspectionId) }
}

/** It keeps its last result under another screen, so that an edit there reads only that room. */
export function useOverview(): Overview | undefined {
  const { draft, baseline } = useDraftScope()
  const result = useLiveQuery(loadOverview, draft.id, baseline, useIsFocused())
  const [overview, setOverview] = useState<Overview>()
  if (result && result !== overview) setOverview(result)
  return overview
}
