import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@domain/limits'
import { PROPERTY_TYPES } from '@domain/properties'
import {
  Button,
  ChoiceField,
  createOptionalText,
  createRequiredText,
  FormTextField,
  ScrollScreen,
  useDiscardGuard,
} from '@/components/ui'
import { PhotoField } from '@/features/media'
import type { PropertyFields } from './mutations'
import { listTypeOptions } from './propertyTypes'

const propertySchema = z.object({
  name: createRequiredText(MAX_NAME_LENGTH),
  type: z.enum(PROPERTY_TYPES),
  address: createOptionalText(MAX_ADDRESS_LENGTH),
  notes: createOptionalText(MAX_NOTE_LENGTH),
  cover_key: z.string().nullable(),
})

interface PropertyFormProps {
  title: string
  initialFields?: PropertyFields
  onSave: (fields: PropertyFields) => Promise<unknown>
  onSaved: () => void
}

export function PropertyForm({
  title,
  initialFields,
  onSave,
  onSaved,
}: PropertyFormProps): ReactElement {
  const { t } = useTranslation()
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(propertySchema),
    defaultValues: {
      name: initialFields?.name ?? '',
      type: initialFields?.type ?? 'house',
      address: initialFields?.address ?? '',
      notes: initialFields?.notes ?? '',
      cover_key: initialFields?.cover_key ?? null,
    },
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const submitForm = handleSubmit(async (fields) => {
    await onSave(fields)
    allowLeaving()
    onSaved()
  })

  return (
    <ScrollScreen
      title={title}
      footer={<Button label={t('properties.form.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('properties.form.namePlaceholder')}
        autoFocus={!initialFields}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('address')}
      />
      <Controller
        control={control}
        name="type"
        render={({ field }) => (
          <ChoiceField
            label={t('properties.form.type')}
            options={listTypeOptions()}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('properties.form.address')}
        autoComplete="street-address"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="cover_key"
        render={({ field }) => (
          <PhotoField
            label={t('properties.form.cover')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField control={control} name="notes" label={t('common.notes')} multiline />
    </ScrollScreen>
  )
}
