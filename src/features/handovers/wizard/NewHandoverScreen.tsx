import { router, useLocalSearchParams } from 'expo-router'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import { EmptyState, ForbiddenScreen, RecordFallbackScreen, Screen } from '@/components/ui'
import { useCurrentInstant, VerifySenderScreen } from '@/features/offers'
import { useCurrentUser, useLiveQuery, useRecord } from '@/session'
import { findLatestHandover, loadInventory, type Inventory } from '../queries'
import { HandoverWizard } from './HandoverWizard'

interface WizardGateProps {
  property: Schemas['Property']
  inventory: Inventory
  latestHandover: Schemas['Handover'] | null
}

function WizardGate({ latestHandover, ...wizardProps }: WizardGateProps): ReactElement {
  const { t } = useTranslation()
  const now = useCurrentInstant()
  // Read once, because the wizard's own handover becomes the latest before the wizard closes.
  const [earlierHandover] = useState(latestHandover)
  if (!earlierHandover || getOfferStatus(earlierHandover, now) !== 'pending') {
    return <HandoverWizard {...wizardProps} />
  }
  return (
    <Screen title={t('handovers.wizard.title')}>
      <EmptyState
        icon={Hourglass}
        title={t('handovers.wizard.blocked.title')}
        message={t('handovers.wizard.blocked.message', { email: earlierHandover.to_email })}
        action={{
          label: t('handovers.wizard.blocked.action'),
          onPress: () => router.replace(`/handovers/${earlierHandover.id}`),
        }}
      />
    </Screen>
  )
}

export function NewHandoverScreen(): ReactElement {
  const { t } = useTranslation()
  const user = useCurrentUser()
  const { propertyId = '' } = useLocalSearchParams<{ propertyId?: string }>()
  const property = useRecord('properties', propertyId)
  const inventory = useLiveQuery(loadInventory, propertyId)
  const latestHandover = useLiveQuery(findLatestHandover, propertyId)

  if (!property) return <RecordFallbackScreen record={property} />
  if (!property.permissions.includes('hand_over')) return <ForbiddenScreen />
  if (!user.email_verified_at) return <VerifySenderScreen title={t('handovers.wizard.title')} />
  if (!inventory || latestHandover === undefined) return <RecordFallbackScreen record={undefined} />
  return <WizardGate property={property} inventory={inventory} latestHandover={latestHandover} />
}
