import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { SERVICE_TYPES } from '@domain/inventory'
import {
  Button,
  ChoiceField,
  CurrencyField,
  DateField,
  FormTextField,
  goBack,
  ScrollScreen,
  Text,
  useDiscardGuard,
} from '@/components/ui'
import { AttachmentsField, type Attachment } from '@/features/documents'
import { formatDate } from '@/lib/dates'
import { formatAmountInput } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { SERVICE_TYPE_ICONS } from './appearance'
import { recordFormSchema } from './formSchemas'
import { ProviderField } from './ProviderField'
import { predictNextDueDate, type ItemServices } from './queries'
import type { RecordFields } from './recordMutations'
import { getRepairCover } from './rules'

interface RecordFormProps {
  services: ItemServices
  /** Omitted for a new record. */
  recordId?: string
  initialFields: RecordFields
  initialAttachments?: Attachment[]
  onSave: (fields: RecordFields, attachments: Attachment[]) => Promise<unknown>
}

export function RecordForm({
  services: { item, property, schedules },
  recordId = '',
  initialFields,
  initialAttachments = [],
  onSave,
}: RecordFormProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { control, handleSubmit, getValues, setValue, formState } = useForm({
    resolver: zodResolver(recordFormSchema),
    defaultValues: {
      ...initialFields,
      title: initialFields.title ?? '',
      provider: initialFields.provider ?? '',
      cost: formatAmountInput(initialFields.cost),
      notes: initialFields.notes ?? '',
      attachments: initialAttachments,
    },
  })
  const [type, date, scheduleId] = useWatch({ control, name: ['type', 'date', 'schedule_id'] })
  const nextDueDate = useLiveQuery(predictNextDueDate, scheduleId, recordId, {
    schedule_id: scheduleId,
    date,
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const submitForm = handleSubmit(async ({ attachments, ...fields }) => {
    await onSave(fields, attachments)
    allowLeaving()
    goBack()
  })

  function selectSchedule(id: string | null): void {
    const schedule = schedules.find((candidate) => candidate.id === id)
    setValue('schedule_id', id, { shouldDirty: true })
    if (!schedule || recordId) return
    if (!formState.dirtyFields.type) setValue('type', 'service')
    if (!getValues('title')) setValue('title', schedule.title)
    if (!getValues('provider')) setValue('provider', schedule.provider ?? '')
  }

  return (
    <ScrollScreen
      title={t(recordId ? 'services.form.editTitle' : 'services.form.newTitle')}
      footer={<Button label={t('services.form.save')} onPress={submitForm} />}
    >
      <Text variant="detail">{joinDetails(item.name, property.name)}</Text>
      {schedules.length > 0 && (
        <ChoiceField
          label={t('services.fields.schedule')}
          hint={
            nextDueDate
              ? t('services.form.nextDueHint', { date: formatDate(nextDueDate, 'long') })
              : undefined
          }
          options={[
            { value: null, label: t('services.form.noSchedule') },
            ...schedules.map(({ id, title }) => ({ value: id, label: title })),
          ]}
          value={scheduleId}
          onChange={selectSchedule}
        />
      )}
      <ChoiceField
        label={t('services.fields.type')}
        options={SERVICE_TYPES.map((value) => ({
          value,
          label: t(`services.types.${value}`),
          icon: SERVICE_TYPE_ICONS[value],
        }))}
        value={type}
        onChange={(value) => setValue('type', value, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('services.fields.title')}
        placeholder={t(`services.form.titlePlaceholders.${type}`)}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('services.fields.date')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            hint={
              getRepairCover(item, { type, date }) === 'inside'
                ? t('services.form.inWarrantyHint')
                : undefined
            }
          />
        )}
      />
      <ProviderField
        control={control}
        name="provider"
        label={t('services.fields.provider')}
        itemId={item.id}
      />
      <View style={tw`flex-row gap-3`}>
        <FormTextField
          control={control}
          name="cost"
          label={t('services.fields.cost')}
          inputMode="decimal"
          isFigure
          style={tw`flex-2`}
        />
        <Controller
          control={control}
          name="currency"
          render={({ field }) => (
            <CurrencyField
              value={field.value}
              onChange={field.onChange}
              style={tw`min-w-26 flex-1`}
            />
          )}
        />
      </View>
      <FormTextField control={control} name="notes" label={t('common.notes')} multiline />
      <Controller
        control={control}
        name="attachments"
        render={({ field }) => <AttachmentsField value={field.value} onChange={field.onChange} />}
      />
    </ScrollScreen>
  )
}
