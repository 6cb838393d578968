import Ellipsis from 'lucide-react-native/icons/ellipsis'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getBaselineLabel, getCheckStatus, listCheckValues } from '@domain/inspections/descriptions'
import type { OutlineCheck } from '@domain/inspections/outline'
import { Card, IconButton, showMenu, Text, ValueRow } from '@/components/ui'
import { ChipList } from '@/features/reports'
import { joinDetails } from '@/lib/text'
import { useTheme } from '@/theme'
import { ChargeEditor } from '../controls/ChargeEditor'
import { ExpandableHeader } from '../controls/ExpandableHeader'
import { NoteEditor } from '../controls/NoteEditor'
import { createDeleteAction, createRenameAction } from '../dialogs'
import { useDraftScope } from '../draftScope'
import { listChargeStatuses } from '../labels'
import { deleteRow } from '../mutations/rows'
import { EarlierEvidence } from '../photos/EarlierEvidence'
import { CameraButton, PhotoStrip } from '../photos/PhotoStrip'
import { useRowEditor } from '../useRowEditor'
import { CheckDetails } from './CheckDetails'
import { AlarmResult, KeyCounts, MeterReading } from './checkResults'

const RESULT_EDITORS = { meter: MeterReading, key: KeyCounts, alarm: AlarmResult }

function ReadOnlyResult({ item }: { item: OutlineCheck }): ReactElement {
  const { draft, baseline } = useDraftScope()
  const status = getCheckStatus(item)
  return (
    <View>
      {listCheckValues(item, getBaselineLabel(baseline)).map((value) => (
        <ValueRow key={value.label} {...value} />
      ))}
      <ChipList
        statuses={[...(status ? [status] : []), ...listChargeStatuses(item.check, draft.currency)]}
      />
    </View>
  )
}

export const CheckCard = memo(function CheckCard({ item }: { item: OutlineCheck }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { account, draft, canEdit } = useDraftScope()
  const { check, photos, before, beforePhotos, unreturnedCount } = item
  const { saveFields, selectFields } = useRowEditor('inspection_checks', check)
  const [isExpanded, setIsExpanded] = useState(false)
  const { name } = check
  const parent = { id: check.id, name, photos }
  const ResultEditor = canEdit ? RESULT_EDITORS[check.kind] : ReadOnlyResult
  const hasCharge = check.liability !== null || check.cost !== null
  const isChargeable = unreturnedCount > 0 || (!!before && check.test_result === 'not_working')

  const openMenu = (): Promise<void> =>
    showMenu(name, [
      createRenameAction(name, (newName) => saveFields({ name: newName })),
      createDeleteAction({
        name,
        photoCount: photos.length,
        onDelete: () => deleteRow(account, draft, 'inspection_checks', check),
      }),
    ])

  return (
    <Card style={tw`gap-2 pt-2`}>
      <ExpandableHeader
        title={name}
        subtitle={
          joinDetails(check.location, check.serial) ||
          (canEdit ? t(`inspections.checks.${check.kind}.hint`) : null)
        }
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      >
        {canEdit && isExpanded && (
          <IconButton
            icon={Ellipsis}
            label={t('inspections.actionsFor', { name })}
            onPress={openMenu}
          />
        )}
        {canEdit && !isExpanded && <CameraButton parent={parent} />}
      </ExpandableHeader>
      <ResultEditor item={item} />
      <EarlierEvidence
        name={name}
        note={before?.note}
        photos={beforePhotos}
        isCompact={!isExpanded}
      />
      {isExpanded && canEdit && <CheckDetails check={check} />}
      {isExpanded && <NoteEditor name={name} note={check.note} onSave={saveFields} />}
      {!isExpanded && !!check.note && <Text numberOfLines={2}>{check.note}</Text>}
      <PhotoStrip parent={parent} isCompact={!isExpanded} />
      {canEdit && (isChargeable || hasCharge) && (
        <ChargeEditor charge={check} onChange={selectFields} />
      )}
    </Card>
  )
})
