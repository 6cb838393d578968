import { router, useLocalSearchParams } from 'expo-router'
import CloudUpload from 'lucide-react-native/icons/cloud-upload'
import FileArchive from 'lucide-react-native/icons/file-archive'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import Share from 'lucide-react-native/icons/share'
import Wrench from 'lucide-react-native/icons/wrench'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Banner,
  Button,
  chooseOption,
  PickerField,
  RecordFallbackScreen,
  Row,
  RowGroup,
  ScrollScreen,
  SectionHeader,
  Text,
} from '@/components/ui'
import { listProperties } from '@/database/propertyQueries'
import { useLiveQuery, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { countUnsentChanges } from '@/sync/queries'
import { useTheme } from '@/theme'
import { ExportCard } from './ExportCard'
import { EXPORT_FORMATS, type ExportFormat } from './requests'
import { useShareExport } from './useShareExport'

const FORMAT_ICONS = { archive: FileArchive, items: FileSpreadsheet, 'service-history': Wrench }

export function ExportScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const parameters = useLocalSearchParams<{ propertyId?: string }>()
  const [propertyId, setPropertyId] = useState(parameters.propertyId ?? null)
  const [format, setFormat] = useState<ExportFormat>('archive')
  const properties = useLiveQuery(listProperties)
  const unsentCount = useLiveQuery(countUnsentChanges) ?? 0
  const isOffline = useSyncStatus(selectIsOffline)
  const shareExport = useShareExport()

  if (!properties) return <RecordFallbackScreen record={undefined} />
  const property = properties.find(({ id }) => id === propertyId)
  if (propertyId && !property) return <RecordFallbackScreen record={null} />

  const scopeOptions = [
    { value: null, label: t('transfer.export.allProperties') },
    ...properties.map(({ id, name, address }) => ({ value: id, label: name, detail: address })),
  ]
  async function chooseScope(): Promise<void> {
    const title = t('transfer.export.scope')
    const id = await chooseOption<string | null>({
      title,
      options: scopeOptions,
      selectedValue: propertyId,
    })
    if (id !== undefined) setPropertyId(id)
  }

  return (
    <ScrollScreen
      title={t('transfer.export.title')}
      footer={
        <>
          {isOffline && (
            <Text variant="detail" style={tw`text-center`}>
              {t('transfer.export.offline')}
            </Text>
          )}
          <Button
            icon={Share}
            label={t(`transfer.export.formats.${format}.action`)}
            isDisabled={isOffline}
            onPress={() => shareExport(format, property)}
          />
        </>
      }
    >
      {unsentCount > 0 && (
        <Banner
          icon={CloudUpload}
          message={t('transfer.export.unsent', { count: unsentCount })}
          onPress={() => router.push('/sync')}
        />
      )}
      <ExportCard propertyId={property?.id} isOffline={isOffline} />
      <PickerField
        label={t('transfer.export.scope')}
        valueLabel={property?.name ?? t('transfer.export.allProperties')}
        onPress={chooseScope}
      />
      <SectionHeader title={t('transfer.export.formatHeading')} />
      <RowGroup>
        {EXPORT_FORMATS.map((value) => (
          <Row
            key={value}
            role="radio"
            icon={FORMAT_ICONS[value]}
            title={t(`transfer.export.formats.${value}.title`)}
            subtitle={t(`transfer.export.formats.${value}.subtitle`)}
            isChecked={value === format}
            onPress={() => setFormat(value)}
          />
        ))}
      </RowGroup>
    </ScrollScreen>
  )
}
