import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { buildComparisonContent } from '@domain/inspections/drafts'
import type { InspectionTemplate } from '@domain/inspections/enums'
import type { Schemas } from '@/api/types'
import {
  Button,
  ForbiddenScreen,
  RecordFallbackScreen,
  ScrollScreen,
  SectionHeader,
} from '@/components/ui'
import { createDraft, loadBaseline } from '@/features/reports'
import { getToday } from '@/lib/dates'
import { createId } from '@/lib/ids'
import { useAccount, useCurrentUser, useLiveQuery, useRecord } from '@/session'
import { formatTemplateSize } from '../labels'
import { BaselineDownloadStatus } from '../photos/BaselineDownloadStatus'
import { buildStandardRooms, DEFAULT_LAYOUTS } from '../presets'
import { listFinalReports, listTemplates } from '../queries'
import { LayoutFields } from './LayoutFields'
import { SourcePicker } from './SourcePicker'
import {
  buildStartingContent,
  canCompare,
  findOpenMoveIn,
  listCurrentReports,
  type StartingPoint,
} from './startingPoint'
import { TypePicker } from './TypePicker'

interface StartFormProps {
  property: Schemas['Property']
  finalReports: Schemas['Inspection'][]
  templates: Schemas['ReportTemplate'][]
  baselineId: string | undefined
}

function StartForm({
  property,
  finalReports,
  templates,
  baselineId,
}: StartFormProps): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  const reports = listCurrentReports(finalReports)
  const suggestedReport =
    finalReports.find(({ id }) => id === baselineId) ?? findOpenMoveIn(reports)
  const [type, setType] = useState<InspectionTemplate>(suggestedReport ? 'move_out' : 'move_in')
  const [choice, setChoice] = useState<StartingPoint>()
  const [layout, setLayout] = useState(DEFAULT_LAYOUTS[property.type])

  const chosenReport = finalReports.find(({ id }) => choice?.kind === 'report' && id === choice.id)
  const offeredReport = canCompare(type)
    ? (chosenReport ?? suggestedReport ?? reports[0])
    : undefined
  const report = !choice || chosenReport ? offeredReport : undefined
  const template = templates.find(({ id }) => choice?.kind === 'template' && id === choice.id)
  const baseline = useLiveQuery(loadBaseline, report?.id ?? null)
  const isBlank = type === 'blank'
  const standardRooms = isBlank ? [] : buildStandardRooms(property.type, type, layout)
  const source: StartingPoint = report
    ? { kind: 'report', id: report.id }
    : template
      ? { kind: 'template', id: template.id }
      : { kind: 'standard' }

  async function startInspection(): Promise<void> {
    const earlier = await loadBaseline(account.database, report?.id ?? null)
    const id = await createDraft(account, {
      propertyId: property.id,
      baselineId: earlier?.id,
      details: {
        template: type,
        title: t(`inspections.start.types.${type}.title`),
        date: getToday(),
        inspector_name: user.display_name,
        attendees: [],
        currency: report?.currency ?? user.default_currency,
      },
      content: earlier
        ? buildComparisonContent(earlier, createId)
        : buildStartingContent(template?.rooms ?? standardRooms, type),
    })
    router.replace(`/inspections/${id}`)
  }

  return (
    <ScrollScreen
      title={t('inspections.list.new')}
      footer={<Button label={t('inspections.start.action')} onPress={startInspection} />}
    >
      <SectionHeader title={t('inspections.start.type')} detail={property.name} />
      <TypePicker value={type} onChange={setType} />
      <SectionHeader title={t('inspections.start.source')} />
      <SourcePicker
        value={source}
        onChange={setChoice}
        standard={
          isBlank
            ? { title: t('inspections.start.empty'), subtitle: t('inspections.start.emptyDetail') }
            : {
                title: t(`inspections.start.standard.${property.type}`),
                subtitle: formatTemplateSize(standardRooms),
              }
        }
        report={offeredReport}
        reports={reports}
        templates={templates}
      />
      {report && baseline && <BaselineDownloadStatus key={baseline.id} baseline={baseline} />}
      {source.kind === 'standard' && !isBlank && (
        <LayoutFields propertyType={property.type} layout={layout} onChange={setLayout} />
      )}
    </ScrollScreen>
  )
}

export function StartScreen(): ReactElement {
  const { propertyId = '', baselineId } = useLocalSearchParams<{
    propertyId?: string
    baselineId?: string
  }>()
  const property = useRecord('properties', propertyId)
  const finalReports = useLiveQuery(listFinalReports, propertyId)
  const templates = useLiveQuery(listTemplates)
  if (!property) return <RecordFallbackScreen record={property} />
  if (!property.permissions.includes('edit_records')) return <ForbiddenScreen />
  if (!finalReports || !templates) return <RecordFallbackScreen record={undefined} />
  return (
    <StartForm
      property={property}
      finalReports={finalReports}
      templates={templates}
      baselineId={baselineId}
    />
  )
}
