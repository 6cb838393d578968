import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PARTY_ROLES } from '@domain/inspections/enums'
import type { Party, Signature } from '@domain/inspections/types'
import { MAX_NAME_LENGTH } from '@domain/limits'
import {
  Button,
  ChoiceField,
  createRequiredText,
  Field,
  ScrollScreen,
  showOverlay,
  Text,
  TextField,
} from '@/components/ui'
import { formatDocumentTitle, listStats } from '../format'
import type { Report } from '../report'
import { SignaturePad } from './SignaturePad'
import { toSignature, type Stroke } from './strokes'

export type SignedParty = Party & { signature: Signature }

const nameSchema = createRequiredText(MAX_NAME_LENGTH)

interface SigningFormProps {
  report: Report
  party: Party
  onClose: (signedParty?: SignedParty) => void
}

function SigningForm({ report, party, onClose }: SigningFormProps): ReactElement {
  const { t } = useTranslation()
  const [name, setName] = useState(party.name)
  const [role, setRole] = useState(party.role)
  const [strokes, setStrokes] = useState<Stroke[]>([])
  const [isSubmitted, setIsSubmitted] = useState(false)
  const parsedName = nameSchema.safeParse(name)
  const isDrawn = strokes.length > 0

  function submitSignature(): void {
    setIsSubmitted(true)
    if (parsedName.success && isDrawn)
      onClose({ name: parsedName.data, role, signature: toSignature(strokes) })
  }

  return (
    <ScrollScreen
      title={t('reports.signing.title')}
      onBack={() => onClose()}
      actions={
        isDrawn && (
          <Button
            variant="plain"
            isCompact
            label={t('common.clear')}
            onPress={() => setStrokes([])}
          />
        )
      }
      footer={<Button label={t('reports.signing.save')} onPress={submitSignature} />}
    >
      <View>
        <Text variant="strong">{formatDocumentTitle(report.snapshot)}</Text>
        <Text variant="detail">
          {listStats(report)
            .map(({ label, value }) => `${label}: ${value}`)
            .join(' · ')}
        </Text>
      </View>
      <TextField
        label={t('reports.signing.name')}
        value={name}
        onChangeText={setName}
        error={isSubmitted ? parsedName.error?.issues[0]?.message : undefined}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Field
        label={t('reports.signing.hint')}
        error={isSubmitted && !isDrawn ? t('reports.signing.required') : undefined}
      >
        <SignaturePad strokes={strokes} onChange={setStrokes} />
      </Field>
      <Text>{t('reports.declaration')}</Text>
      <ChoiceField
        label={t('reports.signing.role')}
        options={PARTY_ROLES.map((value) => ({ value, label: t(`reports.roles.${value}`) }))}
        value={role}
        onChange={setRole}
      />
    </ScrollScreen>
  )
}

/** Fills the screen, so that the phone can be handed over. Resolves to undefined when dismissed. */
export function collectSignature(report: Report, party: Party): Promise<SignedParty | undefined> {
  return showOverlay<SignedParty>((close) => (
    <SigningForm report={report} party={party} onClose={close} />
  ))
}
