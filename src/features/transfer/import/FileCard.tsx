import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import FileUp from 'lucide-react-native/icons/file-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, IconButton, Row, Stat } from '@/components/ui'
import { useTheme } from '@/theme'
import type { PreviewSummary } from './rules'

interface FileCardProps {
  fileName: string
  propertyName: string
  summary: PreviewSummary
  onPickFile: () => unknown
}

export function FileCard({
  fileName,
  propertyName,
  summary,
  onPickFile,
}: FileCardProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { readyCount, invalidCount, duplicateCount, hasNameColumn, hasOpenQuestion } = summary
  return (
    <Card isHighlighted style={tw`py-1`}>
      <Row
        icon={FileSpreadsheet}
        title={fileName}
        subtitle={t('transfer.import.into', { property: propertyName })}
        trailing={
          <IconButton
            icon={FileUp}
            color="accent"
            label={t('transfer.import.chooseAnotherFile')}
            onPress={onPickFile}
          />
        }
      />
      {hasNameColumn && !hasOpenQuestion && (
        <View style={tw`flex-row flex-wrap gap-3 pb-3`}>
          <Stat
            value={readyCount.toLocaleString()}
            label={t('transfer.import.counts.ready')}
            color="success"
          />
          <Stat
            value={invalidCount.toLocaleString()}
            label={t('transfer.import.counts.invalid')}
            color={invalidCount > 0 ? 'danger' : 'secondary'}
          />
          <Stat
            value={duplicateCount.toLocaleString()}
            label={t('transfer.import.counts.duplicate')}
            color="secondary"
          />
        </View>
      )}
    </Card>
  )
}
