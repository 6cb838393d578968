import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { z } from 'zod'
import { PARTY_ROLES } from '@domain/inspections/enums'
import type { Party } from '@domain/inspections/types'
import { PARTY_ROLE_LABELS } from '@domain/inspections/wording'
import { MAX_NAME_LENGTH } from '@domain/limits'
import { Button, ChoiceField, createRequiredText, FormTextField, showSheet } from '@/components/ui'
import { t } from '@/i18n'

const attendeeSchema = z.object({
  name: createRequiredText(MAX_NAME_LENGTH),
  role: z.enum(PARTY_ROLES),
})
const ROLE_OPTIONS = PARTY_ROLES.map((value) => ({ value, label: PARTY_ROLE_LABELS[value] }))

function AttendeeForm({ onSubmit }: { onSubmit: (attendee: Party) => void }): ReactElement {
  const { control, handleSubmit } = useForm<Party>({
    resolver: zodResolver(attendeeSchema),
    defaultValues: { name: '', role: 'tenant' },
  })
  const { field: role } = useController({ control, name: 'role' })
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ChoiceField
        label={t('inspections.details.role')}
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      <Button label={t('common.add')} onPress={handleSubmit((attendee) => onSubmit(attendee))} />
    </>
  )
}

export function promptAttendee(): Promise<Party | undefined> {
  return showSheet<Party>(t('inspections.details.addAttendee'), (close) => (
    <AttendeeForm onSubmit={close} />
  ))
}
