import { router } from 'expo-router'
import Copy from 'lucide-react-native/icons/copy'
import Download from 'lucide-react-native/icons/download'
import Eye from 'lucide-react-native/icons/eye'
import KeyRound from 'lucide-react-native/icons/key-round'
import Link2Off from 'lucide-react-native/icons/link-2-off'
import Lock from 'lucide-react-native/icons/lock'
import UserMinus from 'lucide-react-native/icons/user-minus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import { Row, RowGroup, SectionHeader } from '@/components/ui'

interface HandoverEffectsProps {
  propertyId: string
  preview: Schemas['HandoverPreview']
}

/** What acceptance changes for the sender, with the export offer where the property moves. */
export function HandoverEffects({ propertyId, preview }: HandoverEffectsProps): ReactElement {
  const { t } = useTranslation()
  const { scope, members } = preview
  const describeEffect = (
    name: 'owner' | 'viewer' | 'copy' | 'original',
  ): { title: string; subtitle: string } => ({
    title: t(`handovers.effects.${name}`),
    subtitle: t(`handovers.effects.${name}Detail`),
  })
  return (
    <>
      <SectionHeader title={t('handovers.effects.title')} />
      {scope === 'selected' ? (
        <RowGroup>
          <Row icon={Copy} {...describeEffect('copy')} />
          <Row icon={Lock} tone="success" {...describeEffect('original')} />
        </RowGroup>
      ) : (
        <>
          <RowGroup>
            <Row icon={KeyRound} {...describeEffect('owner')} />
            <Row icon={Eye} tone="warning" {...describeEffect('viewer')} />
            {members.length > 0 && (
              <Row
                icon={UserMinus}
                tone="warning"
                title={t('handovers.effects.members', { count: members.length })}
                subtitle={t('handovers.effects.membersDetail', {
                  names: members.map(({ display_name }) => display_name).join(', '),
                })}
              />
            )}
            <Row icon={Link2Off} tone="secondary" title={t('handovers.effects.links')} />
          </RowGroup>
          <RowGroup>
            <Row
              icon={Download}
              title={t('handovers.confirm.export')}
              subtitle={t('handovers.confirm.exportDetail')}
              hasChevron
              onPress={() => router.push(`/export?propertyId=${propertyId}`)}
            />
          </RowGroup>
        </>
      )}
    </>
  )
}
