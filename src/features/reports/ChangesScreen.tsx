import { FlashList } from '@shopify/flash-list'
import { router, useLocalSearchParams } from 'expo-router'
import FileDiff from 'lucide-react-native/icons/file-diff'
import FileText from 'lucide-react-native/icons/file-text'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { OutlineEntry } from '@domain/inspections/outline'
import {
  Button,
  Card,
  EmptyState,
  goBack,
  RecordFallbackScreen,
  Row,
  RowGroup,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { usePdfActions } from '@/features/pdf'
import { EntryComments } from '@/features/reviews'
import { formatDate } from '@/lib/dates'
import { useTheme } from '@/theme'
import { buildChangesDocument } from './documents/reportDocument'
import { listCostValues } from './format'
import { listChangedChecks, listChanges, type Report } from './report'
import { useReport, type StoredReport } from './useReport'
import { ChangeCard } from './views/ChangeCard'
import { CheckView } from './views/EntryView'
import { SummaryCard } from './views/SummaryCard'
import { ValueGroup } from './views/ValueGroup'

function ChangeItem({
  report,
  change,
}: {
  report: StoredReport
  change: OutlineEntry
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { id, status } = report.inspection
  return (
    <View style={tw`pb-3`}>
      <ChangeCard report={report} change={change}>
        {status === 'final' && <EntryComments entryId={change.entry.id} inspectionId={id} />}
        {status === 'draft' && report.canEdit && (
          <Button
            variant="plain"
            isCompact
            label={t('reports.changes.edit', { room: change.room.name })}
            onPress={() => router.push(`/inspections/${id}/rooms/${change.room.id}`)}
            style={tw`-mb-2`}
          />
        )}
      </ChangeCard>
    </View>
  )
}

function OtherChanges({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const checks = listChangedChecks(report.outline)
  const { omittedEntries } = report.outline
  return (
    <View style={tw`gap-3`}>
      {checks.length > 0 && (
        <>
          <SectionHeader title={t('reports.checks')} />
          <RowGroup>
            {checks.map((outlineCheck) => (
              <CheckView key={outlineCheck.check.id} report={report} outlineCheck={outlineCheck} />
            ))}
          </RowGroup>
        </>
      )}
      {omittedEntries.length > 0 && (
        <>
          <SectionHeader title={t('reports.changes.omitted')} />
          <RowGroup>
            {omittedEntries.map(({ entry, roomName }) => (
              <Row key={entry.id} title={entry.element} subtitle={roomName} />
            ))}
          </RowGroup>
        </>
      )}
    </View>
  )
}

export function ChangesScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { id } = useLocalSearchParams<{ id: string }>()
  const report = useReport(id)
  const { previewPdf } = usePdfActions()
  if (!report) return <RecordFallbackScreen record={report} />

  const { baseline } = report.snapshot
  if (!baseline) {
    return (
      <Screen title={t('reports.changes.title')}>
        <EmptyState
          icon={FileDiff}
          title={t('reports.changes.noBaseline.title')}
          message={t('reports.changes.noBaseline.message')}
          action={{ label: t('common.missing.action'), onPress: goBack }}
        />
      </Screen>
    )
  }
  const detail = t('reports.changes.comparedWith', {
    title: baseline.title,
    date: formatDate(baseline.date),
  })
  return (
    <Screen
      title={t('reports.changes.title')}
      footer={
        <Button
          icon={FileText}
          label={t('reports.changes.pdf')}
          onPress={() => previewPdf(buildChangesDocument(report))}
        />
      }
    >
      <FlashList
        data={listChanges(report.outline)}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => <ChangeItem report={report} change={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-4 pb-6 pt-1`}
        ListHeaderComponent={
          <View style={tw`gap-3 pb-3`}>
            <SummaryCard report={report} detail={detail} />
            <ValueGroup values={listCostValues(report)} />
            <SectionHeader title={t('reports.changes.heading')} />
          </View>
        }
        ListEmptyComponent={
          <Card style={tw`mb-3`}>
            <Text>{t('reports.changes.none')}</Text>
          </Card>
        }
        ListFooterComponent={<OtherChanges report={report} />}
      />
    </Screen>
  )
}
