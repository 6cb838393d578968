import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card, Row, RowGroup, SectionHeader, Text, Touchable, ValueRow } from '@/components/ui'
import { DocumentRow, useAddDocuments } from '@/features/documents'
import { showPhotos, StoredImage } from '@/features/media'
import { formatMoney } from '@/lib/money'
import { useTheme } from '@/theme'
import type { ItemDetail } from './queries'

export function ItemHeading({ item }: Pick<ItemDetail, 'item'>): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { photo_key: photoKey } = item
  const labels = [item.brand_name, item.category_name ?? t('labels.categories.none'), item.room]
  return (
    <View style={tw`flex-row items-center gap-3`}>
      {!!photoKey && (
        <Touchable
          aria-label={t('items.detail.viewPhoto')}
          onPress={() => showPhotos(item.name, [photoKey])}
        >
          <StoredImage storageKey={photoKey} style={tw`h-20 w-24 rounded-input`} />
        </Touchable>
      )}
      <View style={tw`flex-1`}>
        <Text variant="title" role="heading">
          {item.name}
        </Text>
        <Text variant="detail">{labels.filter(Boolean).join(' · ')}</Text>
      </View>
    </View>
  )
}

export function ItemFacts({ item, property }: Omit<ItemDetail, 'documents'>): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <>
      <RowGroup>
        {item.brand_name ? null : (
          <ValueRow label={t('labels.brands.field')} value={t('labels.brands.none')} />
        )}
        {item.serial ? (
          <ValueRow label={t('items.fields.serial')} value={item.serial} isFigure />
        ) : null}
        {item.model_number ? (
          <ValueRow label={t('items.fields.modelNumber')} value={item.model_number} isFigure />
        ) : null}
        {item.price ? (
          <ValueRow
            label={t('items.fields.price')}
            value={formatMoney(item.price, item.currency)}
            isFigure
          />
        ) : null}
        {item.seller ? <ValueRow label={t('items.fields.seller')} value={item.seller} /> : null}
        <ValueRow label={t('items.fields.property')} value={property.name} />
      </RowGroup>
      {!!item.notes && (
        <Card style={tw`gap-1`}>
          <Text variant="overline">{t('common.notes')}</Text>
          <Text selectable>{item.notes}</Text>
        </Card>
      )}
    </>
  )
}

export function ItemAttachments({
  item,
  documents,
  canEdit,
}: Omit<ItemDetail, 'property'> & { canEdit: boolean }): ReactElement | null {
  const { t } = useTranslation()
  const addDocuments = useAddDocuments(item.property_id, [item.id])
  if (!canEdit && documents.length === 0) return null
  return (
    <>
      <SectionHeader title={t('documents.attachments')} />
      <RowGroup>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {canEdit && (
          <Row
            icon={Paperclip}
            title={t('documents.addAttachment')}
            subtitle={documents.length === 0 ? t('items.detail.attachmentHint') : null}
            onPress={() => addDocuments('receipt')}
          />
        )}
      </RowGroup>
    </>
  )
}
