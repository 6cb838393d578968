import { zodResolver } from '@hookform/resolvers/zod'
import { useState, type ReactElement } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { getNextDueDate } from '@domain/serviceSchedules'
import {
  Button,
  ChoiceField,
  DateField,
  FormTextField,
  goBack,
  ScrollScreen,
  Text,
  TextField,
  useDiscardGuard,
} from '@/components/ui'
import { useReminderPermissionPrompt } from '@/features/alerts'
import { getToday } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { findDueDateError, scheduleFormSchema } from './formSchemas'
import { formatInterval, PRESET_INTERVALS } from './labels'
import { ProviderField } from './ProviderField'
import type { ItemServices } from './queries'
import type { ScheduleFields } from './scheduleMutations'
import type { ServiceSchedule } from './types'

const DEFAULT_INTERVAL_MONTHS = 12

interface IntervalFieldProps {
  value: string
  error?: string
  onChange: (value: string) => void
}

function IntervalField({ value, error, onChange }: IntervalFieldProps): ReactElement {
  const { t } = useTranslation()
  const presets = PRESET_INTERVALS.map((months) => ({
    value: String(months),
    label: formatInterval(months),
  }))
  const [isCustom, setIsCustom] = useState(!presets.some((preset) => preset.value === value))
  return (
    <>
      <ChoiceField
        label={t('services.schedule.repeats')}
        options={[...presets, { value: 'custom', label: t('services.schedule.otherInterval') }]}
        value={isCustom ? 'custom' : value}
        onChange={(choice) => {
          setIsCustom(choice === 'custom')
          if (choice !== 'custom') onChange(choice)
        }}
      />
      {isCustom && (
        <TextField
          label={t('services.schedule.intervalMonths')}
          value={value}
          onChangeText={onChange}
          error={error}
          inputMode="numeric"
          isFigure
          selectTextOnFocus
        />
      )}
    </>
  )
}

interface ScheduleFormProps {
  services: ItemServices
  schedule?: ServiceSchedule
  lastServiceDate?: string | null
  onSave: (fields: ScheduleFields) => Promise<unknown>
}

export function ScheduleForm({
  services: { item, property },
  schedule,
  lastServiceDate = null,
  onSave,
}: ScheduleFormProps): ReactElement {
  const { t } = useTranslation()
  const promptForPermission = useReminderPermissionPrompt()
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(scheduleFormSchema),
    defaultValues: {
      title: schedule?.title ?? '',
      interval_months: String(schedule?.interval_months ?? DEFAULT_INTERVAL_MONTHS),
      earliest_due_date: schedule?.earliest_due_date ?? getToday(),
      provider: schedule?.provider ?? '',
    },
  })
  const intervalText = useWatch({ control, name: 'interval_months' })
  const allowLeaving = useDiscardGuard(formState.isDirty)

  /** Until the user picks a date, the field shows the one that the chosen interval gives. */
  function getDisplayedDueDate(earliestDueDate: string): string {
    const interval = scheduleFormSchema.shape.interval_months.safeParse(intervalText)
    if (earliestDueDate !== schedule?.earliest_due_date || !interval.success) return earliestDueDate
    return getNextDueDate(
      { earliest_due_date: earliestDueDate, interval_months: interval.data },
      lastServiceDate,
    )
  }

  const submitForm = handleSubmit(async (fields) => {
    const isDateChosen = fields.earliest_due_date !== schedule?.earliest_due_date
    const message = isDateChosen && findDueDateError(fields, lastServiceDate)
    if (message) return setError('earliest_due_date', { message })
    await onSave(fields)
    allowLeaving()
    goBack()
    await promptForPermission()
  })

  return (
    <ScrollScreen
      title={t(schedule ? 'services.schedule.editTitle' : 'services.schedule.newTitle')}
      footer={<Button label={t('services.schedule.save')} onPress={submitForm} />}
    >
      <Text variant="detail">{joinDetails(item.name, property.name)}</Text>
      <FormTextField
        control={control}
        name="title"
        label={t('common.name')}
        placeholder={t('services.schedule.namePlaceholder')}
        autoFocus={!schedule}
        returnKeyType="done"
      />
      <Controller
        control={control}
        name="interval_months"
        render={({ field, fieldState }) => (
          <IntervalField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="earliest_due_date"
        render={({ field, fieldState }) => (
          <DateField
            label={t('services.schedule.nextDue')}
            hint={t('services.schedule.nextDueHint')}
            value={getDisplayedDueDate(field.value)}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ProviderField
        control={control}
        name="provider"
        label={t('services.schedule.usualProvider')}
        itemId={item.id}
      />
    </ScrollScreen>
  )
}
