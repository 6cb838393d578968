import { zodResolver } from '@hookform/resolvers/zod'
import Building from 'lucide-react-native/icons/building'
import Layers from 'lucide-react-native/icons/layers'
import Send from 'lucide-react-native/icons/send'
import { useState, type ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ASSIGNABLE_ROLES } from '@domain/sharing'
import type { Schemas } from '@/api/types'
import {
  Button,
  Field,
  FormTextField,
  goBack,
  Row,
  RowGroup,
  ScrollScreen,
  SwitchRow,
  useDiscardGuard,
} from '@/components/ui'
import { createOfferFields, RecipientEmailField, useSentToast } from '@/features/offers'
import { getErrorMessage } from '@/i18n'
import { getErrorCode } from '@/lib/appError'
import { useAccount, useCurrentUser } from '@/session'
import { sendInvite } from './mutations'
import type { InviteGroup } from './queries'
import { RolePicker } from './RolePicker'

interface InviteFormProps {
  /** Without a property, the invite always covers the group. */
  property?: Schemas['Property']
  group: InviteGroup | null
}

function formatPropertyNames({ properties }: InviteGroup): string {
  return properties.map(({ name }) => name).join(', ')
}

export function InviteForm({ property, group }: InviteFormProps): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  const showSentToast = useSentToast()
  const [isGroupIncluded, setIsGroupIncluded] = useState(!property)
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(
      z.object({ ...createOfferFields(user.email), role: z.enum(ASSIGNABLE_ROLES) }),
    ),
    defaultValues: { email: '', role: 'viewer' as const, message: '' },
  })
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const coveredGroup = isGroupIncluded ? group : null

  const submitForm = handleSubmit(async (fields) => {
    try {
      await sendInvite(account, {
        ...fields,
        properties: coveredGroup?.properties ?? (property ? [property] : []),
        groupName: coveredGroup?.name ?? null,
      })
    } catch (error) {
      const code = getErrorCode(error)
      if (code !== 'already_member' && code !== 'already_invited') throw error
      setError('email', { message: getErrorMessage(error) }, { shouldFocus: true })
      return
    }
    showSentToast(t('members.form.sent', { email: fields.email }))
    allowLeaving()
    goBack()
  })

  return (
    <ScrollScreen
      title={t('members.form.title')}
      footer={<Button icon={Send} label={t('members.form.send')} onPress={submitForm} />}
    >
      <RowGroup>
        {coveredGroup ? (
          <Row
            icon={Layers}
            title={coveredGroup.name}
            subtitle={formatPropertyNames(coveredGroup)}
          />
        ) : (
          property && <Row icon={Building} title={property.name} subtitle={property.address} />
        )}
        {property && group && group.properties.length > 1 && (
          <SwitchRow
            title={t('members.form.includeGroup', { group: group.name })}
            subtitle={t('members.form.includeGroupDetail', { count: group.properties.length })}
            value={isGroupIncluded}
            onChange={setIsGroupIncluded}
          />
        )}
      </RowGroup>
      <RecipientEmailField control={control} name="email" />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <Field label={t('members.form.role')}>
            <RolePicker value={field.value} onChange={field.onChange} />
          </Field>
        )}
      />
      <FormTextField control={control} name="message" label={t('offers.message')} multiline />
    </ScrollScreen>
  )
}
