import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { formatEntryName, formatEntryTitle } from '@domain/inspections/descriptions'
import { CONDITIONS, type Condition } from '@domain/inspections/enums'
import type { OutlineEntry } from '@domain/inspections/outline'
import { STATE_LABELS } from '@domain/inspections/wording'
import { Card, IconButton } from '@/components/ui'
import { getConditionTone } from '@/features/reports'
import { useTheme } from '@/theme'
import { ExpandableHeader } from '../controls/ExpandableHeader'
import { SegmentedChoice } from '../controls/SegmentedChoice'
import { useDraftScope } from '../draftScope'
import { formatEarlierRating } from '../labels'
import { EarlierEvidence } from '../photos/EarlierEvidence'
import { CameraButton } from '../photos/PhotoStrip'
import { useRowEditor } from '../useRowEditor'
import { showEntryMenu } from './entryActions'
import { EntryDetails } from './EntryDetails'
import { EntrySummary } from './EntrySummary'

const CONDITION_SEGMENTS = CONDITIONS.map((value) => ({
  value,
  label: STATE_LABELS[value],
  tone: getConditionTone(value),
}))

interface EntryCardProps {
  item: OutlineEntry
  /** The entry that was expanded last. */
  isActive: boolean
  onActivate: (entryId: string) => void
}

export const EntryCard = memo(function EntryCard({
  item,
  isActive,
  onActivate,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const scope = useDraftScope()
  const { entry, before, beforePhotos, photos } = item
  const { selectFields } = useRowEditor('inspection_entries', entry)
  const [isExpanded, setIsExpanded] = useState(false)
  const name = formatEntryName(entry)
  const parent = { id: entry.id, name, photos }

  function expandCard(): void {
    setIsExpanded(true)
    onActivate(entry.id)
  }

  function rateEntry(condition: Condition | null): void {
    selectFields({ condition, is_missing: false })
    // A change, or a defect with nothing to compare it with, calls for a note and a photo.
    const needsEvidence = before?.condition
      ? condition !== before.condition
      : condition === 'poor' || condition === 'damaged'
    if (condition && needsEvidence) expandCard()
  }

  return (
    <Card isHighlighted={isActive && isExpanded} style={tw`gap-2 pt-2`}>
      <ExpandableHeader
        title={formatEntryTitle(item)}
        subtitle={formatEarlierRating(item, scope.baseline)}
        isExpanded={isExpanded}
        onToggle={() => (isExpanded ? setIsExpanded(false) : expandCard())}
      >
        {isExpanded ? (
          <IconButton
            icon={Ellipsis}
            label={t('inspections.actionsFor', { name })}
            onPress={() => showEntryMenu(scope, item)}
          />
        ) : (
          <CameraButton parent={parent} />
        )}
      </ExpandableHeader>
      {!entry.continues_id && (
        <SegmentedChoice
          label={t('inspections.entry.conditionOf', { name })}
          segments={CONDITION_SEGMENTS}
          value={entry.condition}
          onChange={rateEntry}
        />
      )}
      <EarlierEvidence
        name={name}
        note={before?.note}
        photos={beforePhotos}
        isCompact={!isExpanded}
      />
      {isExpanded ? (
        <EntryDetails item={item} parent={parent} />
      ) : (
        <EntrySummary entry={entry} parent={parent} />
      )}
    </Card>
  )
})
