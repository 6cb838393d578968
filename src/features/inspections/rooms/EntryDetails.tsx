import Hash from 'lucide-react-native/icons/hash'
import Link from 'lucide-react-native/icons/link'
import Sparkles from 'lucide-react-native/icons/sparkles'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CLEANLINESS_LEVELS } from '@domain/inspections/enums'
import type { OutlineEntry } from '@domain/inspections/outline'
import { CLEANLINESS_LABELS, STATE_LABELS } from '@domain/inspections/wording'
import { ChipRow, ChoiceChip, chooseOption, promptText } from '@/components/ui'
import { useRecord } from '@/session'
import { ChargeEditor } from '../controls/ChargeEditor'
import { NoteEditor } from '../controls/NoteEditor'
import { useDraftScope } from '../draftScope'
import { optionalCountText } from '../inputSchemas'
import { PhotoStrip } from '../photos/PhotoStrip'
import type { PhotoParent } from '../photos/usePhotoAdder'
import { suggestPhrases } from '../presets'
import { useRowEditor } from '../useRowEditor'
import { linkItem } from './entryActions'

function LinkedItemChip({ item: { entry } }: { item: OutlineEntry }): ReactElement | null {
  const scope = useDraftScope()
  const linkedItem = useRecord('items', entry.item_id)
  if (!linkedItem) return null
  return <ChoiceChip icon={Link} label={linkedItem.name} onPress={() => linkItem(scope, entry)} />
}

export function EntryDetails({
  item,
  parent,
}: {
  item: OutlineEntry
  parent: PhotoParent
}): ReactElement {
  const { t } = useTranslation()
  const { entry, changes } = item
  const { draft, baseline } = useDraftScope()
  const { saveFields, selectFields } = useRowEditor('inspection_entries', entry)
  if (entry.continues_id) return <PhotoStrip parent={parent} />

  async function chooseCleanliness(): Promise<void> {
    const cleanliness = await chooseOption({
      title: t('inspections.entry.cleanliness'),
      selectedValue: entry.cleanliness,
      options: [
        ...CLEANLINESS_LEVELS.map((value) => ({ value, label: CLEANLINESS_LABELS[value] })),
        { value: null, label: t('inspections.entry.notRecorded') },
      ],
    })
    if (cleanliness !== undefined) selectFields({ cleanliness })
  }

  async function editQuantity(): Promise<void> {
    const quantity = await promptText({
      title: entry.element,
      label: t('inspections.entry.quantity'),
      initialValue: String(entry.quantity ?? ''),
      schema: optionalCountText,
      inputMode: 'numeric',
      selectTextOnFocus: true,
      isFigure: true,
    })
    if (quantity !== undefined) selectFields({ quantity })
  }

  const canCharge = baseline
    ? changes.length > 0
    : draft.template !== 'move_in' || entry.liability !== null || entry.cost !== null
  return (
    <>
      <NoteEditor
        name={entry.element}
        note={entry.note}
        phrases={suggestPhrases(entry.element, entry.condition)}
        onSave={saveFields}
      />
      <PhotoStrip parent={parent} />
      <ChipRow>
        <ChoiceChip
          icon={Sparkles}
          label={
            entry.cleanliness
              ? CLEANLINESS_LABELS[entry.cleanliness]
              : t('inspections.entry.cleanliness')
          }
          onPress={chooseCleanliness}
        />
        <ChoiceChip
          icon={Hash}
          label={
            entry.quantity === null
              ? t('inspections.entry.quantity')
              : t('inspections.entry.quantityValue', { count: entry.quantity })
          }
          onPress={editQuantity}
        />
        <ChoiceChip
          label={STATE_LABELS.missing}
          isSelected={entry.is_missing}
          onPress={() => selectFields({ is_missing: !entry.is_missing, condition: null })}
        />
        <LinkedItemChip item={item} />
      </ChipRow>
      {canCharge && <ChargeEditor charge={entry} onChange={selectFields} />}
    </>
  )
}
