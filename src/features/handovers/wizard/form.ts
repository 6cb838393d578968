import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, type UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { MAX_SELECTION_SIZE } from '@domain/limits'
import { HANDOVER_SCOPES } from '@domain/sharing'
import { createOfferFields } from '@/features/offers'
import { t } from '@/i18n'
import { useCurrentUser } from '@/session'

export const RECIPIENT_KINDS = ['owner', 'tenant'] as const

function createWizardSchema(senderEmail: string) {
  const idList = z.array(z.string())
  return z.object({
    ...createOfferFields(senderEmail),
    recipientKind: z
      .enum(RECIPIENT_KINDS)
      .nullable()
      .refine(Boolean, t('handovers.recipient.kindRequired')),
    selection: z
      .object({ scope: z.enum(HANDOVER_SCOPES), item_ids: idList, document_ids: idList })
      .transform((selection) =>
        selection.scope === 'all' ? { ...selection, item_ids: [], document_ids: [] } : selection,
      )
      .refine(
        ({ scope, item_ids, document_ids }) =>
          scope === 'all' || item_ids.length + document_ids.length > 0,
        t('handovers.contents.required'),
      )
      .refine(
        ({ item_ids, document_ids }) =>
          Math.max(item_ids.length, document_ids.length) <= MAX_SELECTION_SIZE,
        t('handovers.contents.tooMany', { max: MAX_SELECTION_SIZE }),
      ),
  })
}

type WizardSchema = ReturnType<typeof createWizardSchema>
export type WizardValues = z.input<WizardSchema>
export type WizardForm = UseFormReturn<WizardValues, unknown, z.output<WizardSchema>>

/** The scope starts as `selected`, so only an explicit choice can give the property away. */
export function useWizardForm(): WizardForm {
  const user = useCurrentUser()
  return useForm({
    resolver: zodResolver(createWizardSchema(user.email)),
    defaultValues: {
      recipientKind: null,
      email: '',
      selection: { scope: 'selected', item_ids: [], document_ids: [] },
      message: '',
    },
  })
}
