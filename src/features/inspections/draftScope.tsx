import { router, useLocalSearchParams } from 'expo-router'
import Lock from 'lucide-react-native/icons/lock'
import { createContext, useContext, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Baseline } from '@domain/inspections/types'
import type { Schemas } from '@/api/types'
import { EmptyState, RecordFallbackScreen, Screen } from '@/components/ui'
import type { DatabaseReader } from '@/database/reader'
import { loadBaseline } from '@/features/reports'
import { useAccount, useLiveQuery } from '@/session'
import type { Account } from '@/sync/account'

interface DraftRecords {
  draft: Schemas['Inspection']
  property: Schemas['Property']
  baseline: Baseline | null
}

/** What every part of the editor needs. An edit of a room, entry or photo does not change it. */
export interface DraftScope extends DraftRecords {
  account: Account
  canEdit: boolean
}

const DraftContext = createContext<DraftScope | null>(null)

async function loadDraftRecords(
  database: DatabaseReader,
  id: string,
): Promise<DraftRecords | null> {
  const draft = await database.find('inspections', id)
  const property = draft && (await database.find('properties', draft.property_id))
  if (!draft || !property) return null
  const baselineId = draft.status === 'draft' ? draft.baseline_id : null
  return { draft, property, baseline: await loadBaseline(database, baselineId) }
}

export function useDraftScope(): DraftScope {
  const scope = useContext(DraftContext)
  if (!scope) throw new Error('useDraftScope was called outside a DraftRoute')
  return scope
}

function SignedNotice({ inspection }: { inspection: Schemas['Inspection'] }): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen title={inspection.title}>
      <EmptyState
        icon={Lock}
        title={t('inspections.overview.signedTitle')}
        message={t('inspections.overview.signedMessage')}
        action={{
          label: t('inspections.overview.openSigned'),
          onPress: () => router.dismissTo(`/inspections/${inspection.id}`),
        }}
      />
    </Screen>
  )
}

interface DraftRouteProps {
  children: ReactElement
  /** Replaces `children` once the report is final. */
  FinalScreen?: (props: { inspection: Schemas['Inspection'] }) => ReactElement
}

/** Loads the inspection that the route's `id` names, and provides its scope to `children`. */
export function DraftRoute({
  children,
  FinalScreen = SignedNotice,
}: DraftRouteProps): ReactElement {
  const account = useAccount()
  const { id } = useLocalSearchParams<{ id: string }>()
  const records = useLiveQuery(loadDraftRecords, id)
  const scope = useMemo(
    () =>
      records && {
        ...records,
        account,
        canEdit: records.property.permissions.includes('edit_records'),
      },
    [account, records],
  )
  if (!scope) return <RecordFallbackScreen record={scope} />
  if (scope.draft.status === 'final') return <FinalScreen inspection={scope.draft} />
  return <DraftContext value={scope}>{children}</DraftContext>
}
