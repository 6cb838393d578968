import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import type { Schemas } from '@/api/types'
import {
  Button,
  Card,
  Divider,
  Row,
  RowGroup,
  SectionHeader,
  Sheet,
  showOverlay,
  Stat,
} from '@/components/ui'
import { useTheme } from '@/theme'
import { toDocumentRows, toItemRows, type RecordRow } from './recordRows'

const INLINE_ROW_COUNT = 4

interface RecordGroupProps {
  rows: RecordRow[]
  title: string
  showAllLabel: string
}

function RecordGroup({ rows, title, showAllLabel }: RecordGroupProps): ReactElement | null {
  const { tw } = useTheme()
  if (rows.length === 0) return null

  function showAllRows(): void {
    void showOverlay((close) => (
      <Sheet title={title} onClose={() => close()}>
        <FlatList
          data={rows}
          initialNumToRender={15}
          contentContainerStyle={tw`px-4 pb-3`}
          ItemSeparatorComponent={Divider}
          renderItem={({ item }) => <Row {...item} />}
        />
      </Sheet>
    ))
  }
  return (
    <RowGroup>
      {rows.slice(0, INLINE_ROW_COUNT).map((row) => (
        <Row key={row.id} {...row} />
      ))}
      {rows.length > INLINE_ROW_COUNT && (
        <Button variant="plain" isCompact label={showAllLabel} onPress={showAllRows} />
      )}
    </RowGroup>
  )
}

/** Exactly what a handover transfers. The sender and the recipient see the same component. */
export function HandoverContents({
  preview,
}: {
  preview: Schemas['HandoverPreview']
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { scope, items, documents, service_record_count, inspection_count } = preview
  const counts = [
    { name: 'items', count: items.length },
    { name: 'documents', count: documents.length },
    { name: 'services', count: service_record_count },
    ...(scope === 'all' ? [{ name: 'inspections', count: inspection_count } as const] : []),
  ] as const
  return (
    <>
      <SectionHeader
        title={t('handovers.preview.title')}
        detail={t(`handovers.preview.${scope}`)}
      />
      <Card>
        <View style={tw`flex-row flex-wrap gap-3`}>
          {counts.map(({ name, count }) => (
            <Stat
              key={name}
              isSmall
              value={count.toLocaleString()}
              label={t(`handovers.preview.${name}`, { count })}
            />
          ))}
        </View>
      </Card>
      <RecordGroup
        rows={toItemRows(items)}
        title={t('handovers.contents.items', { count: items.length })}
        showAllLabel={t('handovers.preview.showItems', { count: items.length })}
      />
      <RecordGroup
        rows={toDocumentRows(documents)}
        title={t('handovers.contents.documents', { count: documents.length })}
        showAllLabel={t('handovers.preview.showDocuments', { count: documents.length })}
      />
    </>
  )
}
