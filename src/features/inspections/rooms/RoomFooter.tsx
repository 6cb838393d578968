import { router } from 'expo-router'
import CheckCheck from 'lucide-react-native/icons/check-check'
import Undo from 'lucide-react-native/icons/undo-2'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import type { OutlineEntry } from '@domain/inspections/outline'
import { Button, ButtonRow } from '@/components/ui'
import { usePlatform } from '@/platform/context'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { planRestRated, planRestUnchanged, planUndo, type RatingEdit } from '../editingRules'
import { rateEntries } from '../mutations/rows'
import type { RoomView } from '../outlineQueries'

/** On a narrower screen, an icon would push the two buttons onto two lines. */
const MIN_ICON_SCREEN_WIDTH = 360

/** Rates the room's unrated entries in one tap, and then offers to undo that. */
function RestButton({ entries }: { entries: OutlineEntry[] }): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const hasIcon = useWindowDimensions().width >= MIN_ICON_SCREEN_WIDTH
  const { haptics } = usePlatform()
  const { account, draft } = useDraftScope()
  const [appliedEdits, setAppliedEdits] = useState<RatingEdit[]>([])
  const undoEdits = planUndo(entries, appliedEdits)
  const unchangedEdits = planRestUnchanged(entries)
  const isComparing = unchangedEdits.length > 0
  const edits = isComparing ? unchangedEdits : planRestRated(entries, 'good')

  async function applyEdits(): Promise<void> {
    haptics.playSuccess()
    setAppliedEdits(edits)
    await rateEntries(account, draft, edits)
  }

  const buttonProps = { variant: 'secondary', style: tw`grow px-4` } as const
  if (undoEdits.length > 0) {
    const undo = (): Promise<void> => rateEntries(account, draft, undoEdits)
    return <Button {...buttonProps} icon={Undo} label={t('inspections.room.undo')} onPress={undo} />
  }
  if (edits.length === 0) return null
  const label = t(isComparing ? 'inspections.room.restUnchanged' : 'inspections.room.restGood')
  return (
    <Button
      {...buttonProps}
      icon={hasIcon ? CheckCheck : undefined}
      label={label}
      onPress={applyEdits}
    />
  )
}

export function RoomFooter({ view: { entries, nextRoomId } }: { view: RoomView }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { draft, canEdit } = useDraftScope()

  function leaveRoom(): void {
    if (nextRoomId) router.replace(`/inspections/${draft.id}/rooms/${nextRoomId}`)
    else router.dismissTo(`/inspections/${draft.id}`)
  }
  return (
    <ButtonRow>
      {canEdit && <RestButton entries={entries} />}
      <Button
        label={t(nextRoomId ? 'inspections.room.next' : 'common.done')}
        style={tw`grow px-4`}
        onPress={leaveRoom}
      />
    </ButtonRow>
  )
}
