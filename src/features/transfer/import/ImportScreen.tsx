import { useLocalSearchParams } from 'expo-router'
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { MAX_FILE_BYTES } from '@domain/limits'
import { EmptyState, ForbiddenScreen, RecordFallbackScreen, Screen, Text } from '@/components/ui'
import { AppError } from '@/lib/appError'
import { createId } from '@/lib/ids'
import { usePlatform } from '@/platform/context'
import { useRecord, useSyncStatus } from '@/session'
import { selectIsOffline } from '@/sync/engine'
import { useTheme } from '@/theme'
import { FileImport } from './FileImport'
import { OfflineState } from './states'
import type { ImportFile } from './types'

// Android's providers give a CSV file any of the first four types. A workbook can be picked so that
// the user learns how to convert it, instead of finding it greyed out.
const PICKABLE_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
]

export function ImportScreen(): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { pickers } = usePlatform()
  const { propertyId } = useLocalSearchParams<{ propertyId?: string }>()
  const property = useRecord('properties', propertyId)
  const isOffline = useSyncStatus(selectIsOffline)
  const [file, setFile] = useState<ImportFile>()

  async function pickFile(): Promise<void> {
    const pickedFile = await pickers.pickFile(PICKABLE_MIME_TYPES)
    if (!pickedFile) return
    if ((pickedFile.sizeBytes ?? 0) > MAX_FILE_BYTES) {
      throw new AppError('file_too_large', `sizeBytes exceeds ${MAX_FILE_BYTES}`)
    }
    setFile({ ...pickedFile, id: createId() })
  }

  if (!property) return <RecordFallbackScreen record={property} />
  if (!property.permissions.includes('edit_records')) return <ForbiddenScreen />
  if (file)
    return <FileImport key={file.id} property={property} file={file} onPickFile={pickFile} />
  return (
    <Screen title={t('transfer.import.title')}>
      {isOffline ? (
        <OfflineState />
      ) : (
        <EmptyState
          icon={FileSpreadsheet}
          title={t('transfer.import.start.title')}
          message={t('transfer.import.start.message', { property: property.name })}
          action={{ label: t('transfer.import.chooseFile'), onPress: pickFile }}
        >
          <Text variant="detail" style={tw`text-center`}>
            {t('transfer.import.start.hint')}
          </Text>
        </EmptyState>
      )}
    </Screen>
  )
}
