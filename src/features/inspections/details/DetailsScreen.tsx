import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatAttendees } from '@domain/inspections/descriptions'
import { MAX_PARTIES_PER_REPORT } from '@domain/inspections/limits'
import type { ReportDetails } from '@domain/inspections/types'
import { PARTY_ROLE_LABELS } from '@domain/inspections/wording'
import { MAX_TEXT_LENGTH } from '@domain/limits'
import {
  Button,
  createOptionalText,
  createRequiredText,
  CurrencyField,
  DateField,
  goBack,
  IconButton,
  Row,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  Text,
  useAction,
  ValueRow,
} from '@/components/ui'
import { formatDate } from '@/lib/dates'
import { AddButton } from '../controls/AddButton'
import { AutosavedField } from '../controls/AutosavedField'
import { DraftRoute, useDraftScope } from '../draftScope'
import { updateDetails } from '../mutations/drafts'
import { promptAttendee } from './AttendeeSheet'

const titleSchema = createRequiredText(MAX_TEXT_LENGTH)
const inspectorSchema = createOptionalText(MAX_TEXT_LENGTH)

function DetailsForm(): ReactElement {
  const { t } = useTranslation()
  const { account, draft } = useDraftScope()
  const { attendees } = draft
  const saveFields = (fields: Partial<ReportDetails>): Promise<void> =>
    updateDetails(account, draft, fields)
  const { run: selectFields } = useAction(saveFields)

  async function addAttendee(): Promise<void> {
    const attendee = await promptAttendee()
    if (attendee) await saveFields({ attendees: [...attendees, attendee] })
  }

  return (
    <>
      <AutosavedField
        label={t('inspections.details.reportTitle')}
        storedText={draft.title}
        schema={titleSchema}
        onSave={(title) => saveFields({ title })}
      />
      <DateField
        label={t('inspections.details.date')}
        value={draft.date}
        onChange={(date) => selectFields({ date })}
      />
      <AutosavedField
        label={t('inspections.details.inspector')}
        autoCapitalize="words"
        autoComplete="name"
        storedText={draft.inspector_name}
        schema={inspectorSchema}
        onSave={(name) => saveFields({ inspector_name: name })}
      />
      <CurrencyField
        label={t('inspections.details.currency')}
        value={draft.currency}
        onChange={(currency) => selectFields({ currency })}
      />
      <SectionHeader title={t('inspections.details.attendees')} />
      {attendees.length === 0 ? (
        <Text color="secondary">{t('inspections.details.noAttendees')}</Text>
      ) : (
        <RowGroup>
          {attendees.map((attendee, index) => (
            <Row
              key={index}
              title={attendee.name}
              subtitle={PARTY_ROLE_LABELS[attendee.role]}
              trailing={
                <IconButton
                  icon={X}
                  color="secondary"
                  label={t('inspections.details.removeAttendee', { name: attendee.name })}
                  onPress={() =>
                    saveFields({ attendees: attendees.filter((other) => other !== attendee) })
                  }
                />
              }
            />
          ))}
        </RowGroup>
      )}
      {attendees.length < MAX_PARTIES_PER_REPORT && (
        <AddButton label={t('inspections.details.addAttendee')} onPress={addAttendee} />
      )}
    </>
  )
}

function ReadOnlyDetails(): ReactElement {
  const { t } = useTranslation()
  const { draft } = useDraftScope()
  const notRecorded = t('inspections.entry.notRecorded')
  return (
    <RowGroup>
      <ValueRow label={t('inspections.details.reportTitle')} value={draft.title} />
      <ValueRow label={t('inspections.details.date')} value={formatDate(draft.date, 'long')} />
      <ValueRow
        label={t('inspections.details.inspector')}
        value={draft.inspector_name ?? notRecorded}
      />
      <ValueRow
        label={t('inspections.details.attendees')}
        value={formatAttendees(draft.attendees) || notRecorded}
      />
    </RowGroup>
  )
}

function DraftDetails(): ReactElement {
  const { t } = useTranslation()
  const { canEdit } = useDraftScope()
  return (
    <ScrollScreen
      title={t('inspections.details.title')}
      footer={<Button label={t('common.done')} onPress={goBack} />}
    >
      {canEdit ? <DetailsForm /> : <ReadOnlyDetails />}
    </ScrollScreen>
  )
}

export function DetailsScreen(): ReactElement {
  return (
    <DraftRoute>
      <DraftDetails />
    </DraftRoute>
  )
}
