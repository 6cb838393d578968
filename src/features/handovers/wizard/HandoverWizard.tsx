import { router } from 'expo-router'
import Send from 'lucide-react-native/icons/send'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import type { Schemas } from '@/api/types'
import {
  Banner,
  Button,
  FormTextField,
  goBack,
  ProgressBar,
  Screen,
  ScrollScreen,
  Text,
  useDiscardGuard,
  useHardwareBack,
} from '@/components/ui'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { startHandover } from '../mutations'
import { buildPreview } from '../preview'
import type { Inventory } from '../queries'
import { ConfirmStep } from './ConfirmStep'
import { ContentsStep } from './ContentsStep'
import { useWizardForm, type WizardValues } from './form'
import { RecipientStep } from './RecipientStep'

const STEPS = ['recipient', 'contents', 'message', 'confirm'] as const

const STEP_FIELDS: Record<(typeof STEPS)[number], (keyof WizardValues)[]> = {
  recipient: ['recipientKind', 'email'],
  contents: ['selection'],
  message: ['message'],
  confirm: [],
}

interface HandoverWizardProps {
  property: Schemas['Property']
  inventory: Inventory
}

export function HandoverWizard({ property, inventory }: HandoverWizardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const form = useWizardForm()
  const allowLeaving = useDiscardGuard(form.formState.isDirty)
  const [stepIndex, setStepIndex] = useState(0)
  const step = STEPS[stepIndex] ?? 'confirm'
  const selectionError = step === 'contents' && form.formState.errors.selection?.message

  useHardwareBack(stepIndex > 0, () => setStepIndex(stepIndex - 1))

  async function showNextStep(): Promise<void> {
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) return
    Keyboard.dismiss()
    setStepIndex(stepIndex + 1)
  }

  const sendHandover = form.handleSubmit(async ({ email, selection, message }) => {
    // A selected record can have been deleted since, and the server refuses an unknown id.
    const { items, documents } = buildPreview(inventory, selection, email)
    const isSelection = selection.scope === 'selected'
    const id = await startHandover(account, property, {
      to_email: email,
      scope: selection.scope,
      item_ids: isSelection ? items.map((item) => item.id) : [],
      document_ids: isSelection ? documents.map((document) => document.id) : [],
      message,
    })
    allowLeaving()
    router.replace(`/handovers/${id}`)
  })

  const progress = t('handovers.wizard.progress', { number: stepIndex + 1, count: STEPS.length })
  const screenProps = {
    title: t('handovers.wizard.title'),
    onBack: stepIndex === 0 ? goBack : () => setStepIndex(stepIndex - 1),
    actions: (
      <Text variant="caption" style={tw`pr-2`}>
        {progress}
      </Text>
    ),
    footer:
      step === 'confirm' ? (
        <Button icon={Send} label={t('handovers.wizard.send')} onPress={sendHandover} />
      ) : (
        <>
          {!!selectionError && (
            <Banner tone="danger" icon={TriangleAlert} message={selectionError} />
          )}
          <Button label={t('common.continue')} onPress={showNextStep} />
        </>
      ),
  }
  const heading = (
    <>
      <ProgressBar fraction={(stepIndex + 1) / STEPS.length} label={progress} />
      <Text variant="title" role="heading" style={tw`pt-2`}>
        {t(`handovers.${step}.heading`, { property: property.name })}
      </Text>
    </>
  )

  if (step === 'contents') {
    return (
      <Screen {...screenProps}>
        <ContentsStep form={form} inventory={inventory} heading={heading} />
      </Screen>
    )
  }
  return (
    <ScrollScreen key={step} {...screenProps}>
      {heading}
      {step === 'recipient' && <RecipientStep form={form} onSubmit={showNextStep} />}
      {step === 'message' && (
        <FormTextField
          control={form.control}
          name="message"
          label={t('offers.message')}
          hint={t('handovers.message.hint')}
          placeholder={t('handovers.message.placeholder')}
          multiline
        />
      )}
      {step === 'confirm' && (
        <ConfirmStep propertyId={property.id} inventory={inventory} values={form.getValues()} />
      )}
    </ScrollScreen>
  )
}
