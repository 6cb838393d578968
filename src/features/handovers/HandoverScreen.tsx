import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import {
  Button,
  confirmAction,
  goBack,
  RecordFallbackScreen,
  RowGroup,
  ScrollScreen,
  showToast,
  ValueRow,
} from '@/components/ui'
import { useLeaveProperty } from '@/features/members'
import { useCurrentInstant, useIsUnsent } from '@/features/offers'
import { useSyncRefreshControl } from '@/features/sync-status'
import { formatDateTime } from '@/lib/dates'
import { useAccount, useLiveQuery, useRecord } from '@/session'
import { HandoverContents } from './HandoverContents'
import { HandoverEffects } from './HandoverEffects'
import { HandoverStatusCard } from './HandoverStatusCard'
import { cancelHandover } from './mutations'
import { buildPreview } from './preview'
import { loadInventory } from './queries'
import { useServerPreview } from './useServerPreview'

type Handover = Schemas['Handover']

function PendingDetails({ handover }: { handover: Handover }): ReactElement | null {
  const inventory = useLiveQuery(loadInventory, handover.property_id)
  if (!inventory) return null
  const preview = buildPreview(inventory, handover, handover.to_email)
  return (
    <>
      <HandoverContents preview={preview} />
      <HandoverEffects propertyId={handover.property_id} preview={preview} />
    </>
  )
}

interface HandoverDetailProps {
  handover: Handover
  property: Schemas['Property']
  isUnsent: boolean
}

function HandoverDetail({ handover, property, isUnsent }: HandoverDetailProps): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const now = useCurrentInstant()
  const refreshControl = useSyncRefreshControl()
  const leaveProperty = useLeaveProperty()
  const status = getOfferStatus(handover, now)
  const transferredPreview = useServerPreview(handover.id, status === 'accepted')

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('handovers.cancel.title'),
      message: t(isUnsent ? 'handovers.cancel.unsentMessage' : 'handovers.cancel.message', {
        email: handover.to_email,
      }),
      confirmLabel: t('handovers.cancel.action'),
      cancelLabel: t('handovers.cancel.keep'),
      isDestructive: true,
    })
    if (isConfirmed && (await cancelHandover(account, handover)) === 'discarded') {
      goBack()
      showToast(t('handovers.cancel.discarded'))
    }
  }

  function renderAction(): ReactElement | null {
    if (status === 'pending') {
      const label = t('handovers.cancel.action')
      return <Button variant="danger" label={label} onPress={confirmCancellation} />
    }
    if (!property.permissions.includes('hand_over')) {
      const label = t('members.actions.leave')
      return <Button variant="danger" label={label} onPress={() => leaveProperty(property)} />
    }
    if (status === 'accepted') return null
    return (
      <Button
        label={t('handovers.status.restart')}
        onPress={() => router.replace(`/handovers/new?propertyId=${property.id}`)}
      />
    )
  }

  return (
    <ScrollScreen
      title={t('handovers.title')}
      refreshControl={refreshControl}
      footer={renderAction()}
    >
      <HandoverStatusCard handover={handover} now={now} isUnsent={isUnsent} />
      <RowGroup>
        <ValueRow label={t('handovers.status.property')} value={property.name} />
        <ValueRow label={t('handovers.status.to')} value={handover.to_email} />
        <ValueRow
          label={t('handovers.status.started')}
          value={formatDateTime(handover.created_at)}
        />
        {status !== 'pending' && (
          <ValueRow
            label={t('handovers.status.ended')}
            value={formatDateTime(handover.responded_at ?? handover.expires_at)}
          />
        )}
      </RowGroup>
      {status === 'pending' && <PendingDetails handover={handover} />}
      {transferredPreview && <HandoverContents preview={transferredPreview} />}
    </ScrollScreen>
  )
}

export function HandoverScreen(): ReactElement {
  const handover = useRecord('handovers', useLocalSearchParams<{ id: string }>().id)
  if (!handover) return <RecordFallbackScreen record={handover} />
  return <HandoverWithProperty handover={handover} />
}

function HandoverWithProperty({ handover }: { handover: Handover }): ReactElement {
  const property = useRecord('properties', handover.property_id)
  const isUnsent = useIsUnsent('handovers', handover.id)
  if (!property) return <RecordFallbackScreen record={property} />
  if (isUnsent === undefined) return <RecordFallbackScreen record={undefined} />
  return <HandoverDetail handover={handover} property={property} isUnsent={isUnsent} />
}
