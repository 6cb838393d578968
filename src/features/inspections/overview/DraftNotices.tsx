import { router } from 'expo-router'
import Eye from 'lucide-react-native/icons/eye'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Outline } from '@domain/inspections/outline'
import { Banner, Button, Card, Icon, StatusChip, Text } from '@/components/ui'
import { loadBaseline } from '@/features/reports'
import { useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { listLateEdits } from './lateEdits'

const MAX_LISTED_EDITS = 8

function LateEditsCard({
  outline,
  onOpenSigned,
}: {
  outline: Outline
  onOpenSigned: () => void
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const signedContent = useLiveQuery(loadBaseline, useDraftScope().draft.supersedes_id)
  const edits = signedContent ? listLateEdits(outline, signedContent) : []
  const unlistedCount = edits.length - MAX_LISTED_EDITS
  return (
    <Card style={tw`gap-2 border-warning`}>
      <View style={tw`flex-row items-center gap-2`}>
        <Icon icon={TriangleAlert} color="warning" />
        <Text variant="heading" role="heading" style={tw`flex-1`}>
          {t('inspections.overview.lateEditsTitle')}
        </Text>
      </View>
      <Text variant="detail" color="body">
        {t('inspections.overview.lateEditsMessage')}
      </Text>
      <View style={tw`flex-row flex-wrap gap-1.5 pb-1`}>
        {edits.slice(0, MAX_LISTED_EDITS).map(({ id, name, kind }) => (
          <StatusChip
            key={id}
            tone="warning"
            label={t(`inspections.overview.lateEdit.${kind}`, { name })}
          />
        ))}
        {unlistedCount > 0 && (
          <StatusChip label={t('inspections.overview.moreEdits', { count: unlistedCount })} />
        )}
      </View>
      <Button
        isCompact
        variant="secondary"
        label={t('inspections.overview.openSigned')}
        onPress={onOpenSigned}
      />
    </Card>
  )
}

export function DraftNotices({ outline }: { outline: Outline }): ReactElement {
  const { t } = useTranslation()
  const { draft, canEdit } = useDraftScope()
  const openSigned = (): void => router.push(`/inspections/${draft.supersedes_id}`)
  return (
    <>
      {!canEdit && (
        <Banner tone="secondary" icon={Eye} message={t('inspections.overview.readOnly')} />
      )}
      {draft.holds_late_edits && <LateEditsCard outline={outline} onOpenSigned={openSigned} />}
      {!!draft.supersedes_id && !draft.holds_late_edits && (
        <Banner
          tone="accent"
          icon={FilePenLine}
          message={t('inspections.overview.correctionNotice')}
          onPress={openSigned}
        />
      )}
    </>
  )
}
