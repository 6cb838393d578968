import { router, type Href } from 'expo-router'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { isCheckComplete, isEntryChecked } from '@domain/inspections/comparison'
import { Banner, Row, RowGroup, SectionHeader, StatusChip, Text } from '@/components/ui'
import type { Report } from '../report'

const MAX_LISTED_NAMES = 4

interface Gap {
  title: string
  names: string[]
  path: Href
}

function GapRow({ title, names, path }: Gap): ReactElement {
  const { t } = useTranslation()
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ')
  const count = names.length - MAX_LISTED_NAMES
  return (
    <Row
      title={title}
      subtitle={
        count > 0 ? t('reports.finalise.andMore', { names: listedNames, count }) : listedNames
      }
      trailing={
        <StatusChip
          tone="warning"
          label={t('reports.finalise.leftCount', { count: names.length })}
        />
      }
      hasChevron
      onPress={() => router.push(path)}
    />
  )
}

/** What is still unrated or unread, with a way to each room and list. */
export function UnratedSection({
  report: { snapshot, outline },
}: {
  report: Report
}): ReactElement {
  const { t } = useTranslation()
  const roomGaps = outline.rooms.map(({ room, entries }) => ({
    title: room.name,
    names: entries
      .filter(({ entry }) => !entry.continues_id && !isEntryChecked(entry))
      .map(({ entry }) => entry.element),
    path: `/inspections/${snapshot.id}/rooms/${room.id}` as const,
  }))
  const checkGaps = (['meter', 'key', 'alarm'] as const).map((kind) => ({
    title: t(`reports.${kind}s`),
    names: outline[`${kind}s`]
      .filter(({ check }) => !isCheckComplete(check, outline.isComparison))
      .map(({ check }) => check.name),
    path: `/inspections/${snapshot.id}/checks/${kind}` as const,
  }))
  const gaps = [...roomGaps, ...checkGaps].filter(({ names }) => names.length > 0)

  if (gaps.length === 0)
    return <Banner tone="success" icon={CircleCheck} message={t('reports.finalise.complete')} />
  return (
    <>
      <SectionHeader title={t('reports.finalise.unrated')} />
      <RowGroup>
        {gaps.map((gap) => (
          <GapRow key={gap.path} {...gap} />
        ))}
      </RowGroup>
      <Text variant="detail">{t('reports.finalise.unratedHint')}</Text>
    </>
  )
}
