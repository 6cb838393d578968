import { router } from 'expo-router'
import Eye from 'lucide-react-native/icons/eye'
import FilePenLine from 'lucide-react-native/icons/file-pen-line'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner, Button, Card, Icon, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'

export function DraftNotices(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { draft, canEdit } = useDraftScope()
  const openOriginal = (): void => router.push(`/inspections/${draft.supersedes_id}`)
  return (
    <>
      {!canEdit && (
        <Banner tone="secondary" icon={Eye} message={t('inspections.overview.readOnly')} />
      )}
      {draft.holds_late_edits && (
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
          <Button
            isCompact
            variant="secondary"
            label={t('inspections.overview.openSigned')}
            onPress={openOriginal}
          />
        </Card>
      )}
      {!!draft.supersedes_id && !draft.holds_late_edits && (
        <Banner
          tone="accent"
          icon={FilePenLine}
          message={t('inspections.overview.correctionNotice')}
          onPress={openOriginal}
        />
      )}
    </>
  )
}
