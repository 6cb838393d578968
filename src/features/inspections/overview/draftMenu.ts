import { router } from 'expo-router'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows'
import LayoutTemplate from 'lucide-react-native/icons/layout-template'
import Users from 'lucide-react-native/icons/users'
import type { Outline } from '@domain/inspections/outline'
import { summariseReport } from '@domain/inspections/summary'
import { goBack, showMenu, showToast } from '@/components/ui'
import { t } from '@/i18n'
import { showReorderSheet } from '../controls/ReorderSheet'
import { createDeleteAction, promptName } from '../dialogs'
import type { DraftScope } from '../draftScope'
import { deleteDraft } from '../mutations/drafts'
import { createTemplate } from '../mutations/templates'

async function saveAsTemplate({ account, draft, property }: DraftScope): Promise<void> {
  const name = await promptName(t('inspections.templates.save'), property.name)
  if (!name) return
  await createTemplate(account, name, draft.id)
  showToast(t('inspections.templates.saved'))
}

export function showDraftMenu(scope: DraftScope, outline: Outline): Promise<void> {
  const { account, draft } = scope
  const reorderLabel = t('inspections.overview.reorderRooms')
  return showMenu(draft.title, [
    {
      label: t('inspections.details.title'),
      icon: Users,
      onPress: () => router.push(`/inspections/${draft.id}/details`),
    },
    outline.isComparison && {
      label: t('inspections.overview.viewChanges'),
      icon: GitCompareArrows,
      onPress: () => router.push(`/inspections/${draft.id}/changes`),
    },
    outline.rooms.length > 1 && {
      label: reorderLabel,
      icon: ArrowUpDown,
      onPress: () => showReorderSheet(reorderLabel, { draft, roomId: null }),
    },
    outline.rooms.length > 0 && {
      label: t('inspections.templates.save'),
      detail: t('inspections.templates.saveDetail'),
      icon: LayoutTemplate,
      onPress: () => saveAsTemplate(scope),
    },
    createDeleteAction({
      name: draft.title,
      label: t('inspections.overview.deleteDraft'),
      photoCount: summariseReport(outline).photoCount,
      async onDelete() {
        await deleteDraft(account, draft)
        goBack()
      },
    }),
  ])
}
