import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { z } from 'zod'
import { DOCUMENT_KINDS } from '@domain/inventory'
import { MAX_TEXT_LENGTH } from '@domain/limits'
import { Button, ChoiceField, createRequiredText, FormTextField, showSheet } from '@/components/ui'
import { t } from '@/i18n'
import type { DocumentDetails } from './mutations'
import { DOCUMENT_KIND_ICONS } from './presentation'

const detailsSchema = z.object({
  title: createRequiredText(MAX_TEXT_LENGTH),
  kind: z.enum(DOCUMENT_KINDS),
})

interface DetailsFormProps {
  details: DocumentDetails
  onSubmit: (details: DocumentDetails) => void
}

function DetailsForm({ details, onSubmit }: DetailsFormProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: { title: details.title, kind: details.kind },
  })
  const kindOptions = DOCUMENT_KINDS.map((value) => ({
    value,
    label: t(`documents.kinds.${value}`),
    icon: DOCUMENT_KIND_ICONS[value],
  }))
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('documents.title')}
        selectTextOnFocus
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChoiceField
            label={t('documents.kind')}
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Button label={t('common.save')} onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  )
}

/** Resolves to undefined when dismissed. */
export function promptDocumentDetails(
  details: DocumentDetails,
): Promise<DocumentDetails | undefined> {
  return showSheet<DocumentDetails>(t('documents.details'), (close) => (
    <DetailsForm details={details} onSubmit={close} />
  ))
}
