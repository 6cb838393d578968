import House from 'lucide-react-native/icons/house'
import KeyRound from 'lucide-react-native/icons/key-round'
import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Row, Field, RowGroup } from '@/components/ui'
import { RecipientEmailField } from '@/features/offers'
import { RECIPIENT_KINDS, type WizardForm } from './form'

const KIND_ICONS = { owner: House, tenant: KeyRound }

interface RecipientStepProps {
  form: WizardForm
  onSubmit: () => void
}

export function RecipientStep({ form, onSubmit }: RecipientStepProps): ReactElement {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control: form.control, name: 'recipientKind' })

  function chooseKind(kind: (typeof RECIPIENT_KINDS)[number]): void {
    if (kind === field.value) return
    field.onChange(kind)
    const scope = kind === 'owner' ? 'all' : 'selected'
    form.setValue('selection', { ...form.getValues('selection'), scope })
  }

  return (
    <>
      <Field label={t('handovers.recipient.kind')} error={fieldState.error?.message}>
        <RowGroup>
          {RECIPIENT_KINDS.map((kind) => (
            <Row
              key={kind}
              role="radio"
              icon={KIND_ICONS[kind]}
              title={t(`handovers.recipient.${kind}`)}
              subtitle={t(`handovers.recipient.${kind}Detail`)}
              isChecked={kind === field.value}
              onPress={() => chooseKind(kind)}
            />
          ))}
        </RowGroup>
      </Field>
      <RecipientEmailField control={form.control} name="email" onSubmitEditing={onSubmit} />
    </>
  )
}
