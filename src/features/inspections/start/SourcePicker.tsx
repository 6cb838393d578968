import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { ChipRow, ChoiceChip, chooseOption, Row, RowGroup } from '@/components/ui'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { joinDetails } from '@/lib/text'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { createDeleteAction, createRenameAction } from '../dialogs'
import { formatSize, formatTemplateSize } from '../labels'
import { deleteTemplate, renameTemplate } from '../mutations/templates'
import type { StartingPoint } from './startingPoint'

function describeReport({ date, counts }: Schemas['Inspection']): string {
  return joinDetails(formatDate(date), counts && formatSize(counts.room_count, counts.entry_count))
}

interface TemplateRowProps {
  template: Schemas['ReportTemplate']
  isChecked: boolean
  onPress: () => void
}

function TemplateRow({ template, isChecked, onPress }: TemplateRowProps): ReactElement {
  const { tw } = useTheme()
  const account = useAccount()
  const actions = [
    createRenameAction(template.name, (name) => renameTemplate(account, template, name)),
    createDeleteAction({
      name: template.name,
      label: t('inspections.templates.delete'),
      message: t('inspections.templates.deleteMessage'),
      onDelete: () => deleteTemplate(account, template),
    }),
  ]
  return (
    <>
      <Row
        role="radio"
        title={template.name}
        subtitle={joinDetails(
          t('inspections.start.ownTemplate'),
          formatTemplateSize(template.rooms),
        )}
        isChecked={isChecked}
        onPress={onPress}
      />
      {isChecked && (
        <View style={tw`pb-3`}>
          <ChipRow>
            {actions.map((action) => (
              <ChoiceChip key={action.label} {...action} />
            ))}
          </ChipRow>
        </View>
      )}
    </>
  )
}

interface SourcePickerProps {
  value: StartingPoint
  onChange: (value: StartingPoint) => void
  standard: { title: string; subtitle: string }
  /** The report to offer for comparison, if any. `reports` are its alternatives. */
  report: Schemas['Inspection'] | undefined
  reports: Schemas['Inspection'][]
  templates: Schemas['ReportTemplate'][]
}

export function SourcePicker({
  value,
  onChange,
  standard,
  report,
  reports,
  templates,
}: SourcePickerProps): ReactElement {
  async function chooseReport(): Promise<void> {
    const id = await chooseOption({
      title: t('inspections.start.chooseReport'),
      selectedValue: report?.id,
      options: reports.map((other) => ({
        value: other.id,
        label: other.title,
        detail: describeReport(other),
      })),
    })
    if (id) onChange({ kind: 'report', id })
  }

  return (
    <RowGroup>
      {report && (
        <Row
          role="radio"
          title={t('inspections.start.compare', { title: report.title })}
          subtitle={describeReport(report)}
          isChecked={value.kind === 'report'}
          onPress={() => onChange({ kind: 'report', id: report.id })}
        />
      )}
      {report && reports.length > 1 && (
        <Row hasChevron title={t('inspections.start.otherReport')} onPress={chooseReport} />
      )}
      <Row
        role="radio"
        {...standard}
        isChecked={value.kind === 'standard'}
        onPress={() => onChange({ kind: 'standard' })}
      />
      {templates.map((template) => (
        <TemplateRow
          key={template.id}
          template={template}
          isChecked={value.kind === 'template' && value.id === template.id}
          onPress={() => onChange({ kind: 'template', id: template.id })}
        />
      ))}
    </RowGroup>
  )
}
