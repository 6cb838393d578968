import Mail from 'lucide-react-native/icons/mail'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { OFFER_LIFETIME_DAYS } from '@domain/sharing'
import { normaliseEmail } from '@domain/text'
import { Card, Row } from '@/components/ui'
import { MessageQuote } from '@/features/offers'
import { useTheme } from '@/theme'
import { HandoverContents } from '../HandoverContents'
import { HandoverEffects } from '../HandoverEffects'
import { buildPreview } from '../preview'
import type { Inventory } from '../queries'
import type { WizardValues } from './form'

interface ConfirmStepProps {
  propertyId: string
  inventory: Inventory
  values: WizardValues
}

export function ConfirmStep({ propertyId, inventory, values }: ConfirmStepProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const email = normaliseEmail(values.email)
  const message = values.message.trim()
  const preview = buildPreview(inventory, values.selection, email)
  return (
    <>
      <Card isHighlighted style={tw.style('pt-1', !message && 'pb-1')}>
        <Row
          icon={Mail}
          title={email}
          subtitle={t('handovers.confirm.deadline', { count: OFFER_LIFETIME_DAYS })}
        />
        <MessageQuote message={message} />
      </Card>
      <HandoverEffects propertyId={propertyId} preview={preview} />
      <HandoverContents preview={preview} />
    </>
  )
}
