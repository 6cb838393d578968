import { router, useLocalSearchParams } from 'expo-router'
import Building from 'lucide-react-native/icons/building'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { getOfferStatus } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import {
  Button,
  ButtonRow,
  RecordFallbackScreen,
  Row,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  StatusChip,
} from '@/components/ui'
import { HandoverContents, useServerPreview } from '@/features/handovers'
import { ROLE_ICONS } from '@/features/members'
import { useCurrentInstant } from '@/features/offers'
import { useSyncRefreshControl } from '@/features/sync-status'
import { useRecord } from '@/session'
import { useTheme } from '@/theme'
import { AccessList } from './AccessList'
import { OfferHeader } from './OfferHeader'
import { useOfferAnswers } from './useOfferAnswers'

type Offer = Schemas['Offer']

function InviteDetails({ properties }: Pick<Offer, 'properties'>): ReactElement {
  const { t } = useTranslation()
  const roles = [...new Set(properties.map(({ role }) => role))]
  return (
    <>
      <SectionHeader title={t('inbox.yourAccess')} />
      <RowGroup>
        {roles.map((role) => (
          <Row
            key={role}
            icon={ROLE_ICONS[role]}
            title={t(`common.roles.${role}`)}
            subtitle={t(`members.roleDescriptions.${role}`)}
          />
        ))}
      </RowGroup>
      {properties.length > 1 && (
        <RowGroup>
          {properties.map(({ id, name, address, role }) => (
            <Row
              key={id}
              icon={Building}
              title={name}
              subtitle={address}
              trailing={roles.length > 1 && <StatusChip label={t(`common.roles.${role}`)} />}
            />
          ))}
        </RowGroup>
      )}
    </>
  )
}

function OfferDetail({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const now = useCurrentInstant()
  const refreshControl = useSyncRefreshControl()
  const { acceptOffer, confirmDecline } = useOfferAnswers(offer)
  const [keptMemberIds, setKeptMemberIds] = useState<string[]>()
  const status = getOfferStatus(offer, now)
  const isPending = status === 'pending'
  const isInvite = offer.kind === 'invite'
  const preview = useServerPreview(offer.id, isPending && !isInvite) ?? offer.preview
  const receivedProperty = useRecord(
    'properties',
    isInvite ? offer.properties[0]?.id : offer.received_property_id,
  )

  function renderActions(): ReactElement | null {
    if (isPending) {
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('inbox.decline')}
            onPress={confirmDecline}
            style={tw`grow`}
          />
          <Button
            label={t('inbox.accept')}
            onPress={() => acceptOffer(keptMemberIds)}
            style={tw`grow`}
          />
        </ButtonRow>
      )
    }
    if (status !== 'accepted' || !receivedProperty) return null
    return offer.properties.length > 1 ? (
      <Button label={t('inbox.openProperties')} onPress={() => router.dismissTo('/')} />
    ) : (
      <Button
        label={t('inbox.openProperty')}
        onPress={() => router.replace(`/properties/${receivedProperty.id}`)}
      />
    )
  }

  return (
    <ScrollScreen
      title={t(`inbox.kinds.${offer.kind}`)}
      refreshControl={refreshControl}
      footer={renderActions()}
    >
      <OfferHeader offer={offer} now={now} />
      {preview && isPending && (
        <AccessList
          senderName={offer.sender_name}
          members={preview.members}
          keptIds={keptMemberIds ?? []}
          onChange={setKeptMemberIds}
        />
      )}
      {preview ? (
        <HandoverContents preview={preview} />
      ) : (
        <InviteDetails properties={offer.properties} />
      )}
    </ScrollScreen>
  )
}

export function OfferScreen(): ReactElement {
  const offer = useRecord('offers', useLocalSearchParams<{ id: string }>().id)
  if (!offer) return <RecordFallbackScreen record={offer} />
  return <OfferDetail offer={offer} />
}
