import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { chooseOption, IconButton, Row, RowGroup, showMenu } from '@/components/ui'
import { t } from '@/i18n'
import { formatDate } from '@/lib/dates'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { createDeleteAction, createRenameAction } from '../dialogs'
import { formatSize, formatTemplateSize, joinDetails } from '../labels'
import { deleteTemplate, renameTemplate } from '../mutations/templates'
import type { StartingPoint } from './startingPoint'

function describeReport({ date, counts }: Schemas['Inspection']): string {
  return joinDetails(formatDate(date), counts && formatSize(counts.room_count, counts.entry_count))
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
  const { tw } = useTheme()
  const account = useAccount()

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

  function showTemplateMenu(template: Schemas['ReportTemplate']): Promise<void> {
    return showMenu(template.name, [
      createRenameAction(template.name, (name) => renameTemplate(account, template, name)),
      createDeleteAction({
        name: template.name,
        message: t('inspections.templates.deleteMessage'),
        onDelete: () => deleteTemplate(account, template),
      }),
    ])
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
        <View key={template.id} style={tw`-ml-2.5 flex-row items-center gap-1`}>
          <IconButton
            icon={Ellipsis}
            color="secondary"
            label={t('inspections.actionsFor', { name: template.name })}
            onPress={() => showTemplateMenu(template)}
          />
          <View style={tw`flex-1`}>
            <Row
              role="radio"
              title={template.name}
              subtitle={joinDetails(
                t('inspections.start.ownTemplate'),
                formatTemplateSize(template.rooms),
              )}
              isChecked={value.kind === 'template' && value.id === template.id}
              onPress={() => onChange({ kind: 'template', id: template.id })}
            />
          </View>
        </View>
      ))}
    </RowGroup>
  )
}
