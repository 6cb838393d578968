import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { CHECK_KINDS, type CheckKind } from '@domain/inspections/enums'
import { MAX_NAME_LENGTH } from '@domain/limits'
import {
  Button,
  chooseOption,
  EmptyState,
  goBack,
  MissingScreen,
  RecordFallbackScreen,
  Screen,
  ScrollScreen,
} from '@/components/ui'
import { useLiveQuery } from '@/session'
import { AddButton } from '../controls/AddButton'
import { DraftRoute, useDraftScope } from '../draftScope'
import { CHECK_ICONS, selectChecks } from '../labels'
import { addCheck } from '../mutations/rows'
import { loadOutline } from '../outlineQueries'
import { listCheckPresets, type CheckPreset } from '../presets'
import { CheckCard } from './CheckCard'

function CheckList({ kind }: { kind: CheckKind }): ReactElement {
  const { t } = useTranslation()
  const { account, draft, baseline, canEdit } = useDraftScope()
  const outline = useLiveQuery(loadOutline, draft.id, baseline)
  if (!outline) return <RecordFallbackScreen record={outline} />

  const checks = selectChecks(outline, kind)
  const title = t(`inspections.checks.${kind}.title`)
  const addLabel = t(`inspections.checks.${kind}.add`)

  async function chooseNewCheck(): Promise<void> {
    const fields = await chooseOption<CheckPreset>({
      title: addLabel,
      options: listCheckPresets(kind).map((preset) => ({ value: preset, label: preset.name })),
      create: { maxLength: MAX_NAME_LENGTH, toValue: (name) => ({ kind, name }) },
    })
    if (fields) await addCheck(account, draft, fields)
  }

  if (checks.length === 0) {
    return (
      <Screen title={title}>
        <EmptyState
          icon={CHECK_ICONS[kind]}
          title={t(`inspections.checks.${kind}.emptyTitle`)}
          message={t(`inspections.checks.${kind}.emptyMessage`)}
          action={canEdit ? { label: addLabel, onPress: chooseNewCheck, isAdd: true } : undefined}
        />
      </Screen>
    )
  }
  return (
    <ScrollScreen title={title} footer={<Button label={t('common.done')} onPress={goBack} />}>
      {checks.map((item) => (
        <CheckCard key={item.check.id} item={item} />
      ))}
      {canEdit && <AddButton label={addLabel} onPress={chooseNewCheck} />}
    </ScrollScreen>
  )
}

export function ChecksScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ kind: string }>()
  const kind = CHECK_KINDS.find((value) => value === parameters.kind)
  if (!kind) return <MissingScreen />
  return (
    <DraftRoute>
      <CheckList kind={kind} />
    </DraftRoute>
  )
}
