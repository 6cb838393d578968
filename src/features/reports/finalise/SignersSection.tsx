import Signature from 'lucide-react-native/icons/signature'
import UserPlus from 'lucide-react-native/icons/user-plus'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_PARTIES_PER_REPORT } from '@domain/inspections/limits'
import type { Signer } from '@domain/inspections/types'
import { confirmAction, IconButton, Row, RowGroup, SectionHeader } from '@/components/ui'
import { SignerRow } from '../views/SignerRow'
import type { Signing } from './useSigning'

export function SignersSection({ signing }: { signing: Signing }): ReactElement {
  const { t } = useTranslation()
  const { signers, expectedParties, addSigner, removeSigner } = signing
  const canAddSigner = signers.length < MAX_PARTIES_PER_REPORT

  async function confirmRemoval(signer: Signer): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reports.finalise.removeTitle'),
      message: t('reports.finalise.removeMessage', { name: signer.name }),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    })
    if (isConfirmed) await removeSigner(signer)
  }

  return (
    <>
      <SectionHeader title={t('reports.finalise.signatures')} />
      <RowGroup>
        {signers.map((signer, index) => (
          <SignerRow
            key={index}
            signer={signer}
            trailing={
              <IconButton
                icon={X}
                color="secondary"
                label={t('reports.finalise.removeSigner', { name: signer.name })}
                onPress={() => confirmRemoval(signer)}
              />
            }
          />
        ))}
        {canAddSigner &&
          expectedParties.map((party, index) => (
            <Row
              key={index}
              icon={Signature}
              title={party.name}
              subtitle={t('reports.finalise.notSigned', { role: t(`reports.roles.${party.role}`) })}
              hasChevron
              onPress={() => addSigner(party)}
            />
          ))}
        {canAddSigner && (
          <Row
            icon={UserPlus}
            tone="secondary"
            title={t('reports.finalise.addSigner')}
            onPress={() => addSigner({ name: '', role: 'tenant' })}
          />
        )}
      </RowGroup>
    </>
  )
}
