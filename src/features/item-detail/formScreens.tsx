import { router, useLocalSearchParams } from 'expo-router'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ForbiddenScreen, goBack, RecordFallbackScreen } from '@/components/ui'
import { createItem, updateItem } from '@/features/items'
import { useAccount, useCurrentUser, useLiveQuery, useRecord } from '@/session'
import { ItemForm } from './ItemForm'
import type { ItemFormResult } from './itemFormSchema'
import { findItemDetail, type ItemDetail } from './queries'

/** With `duplicateOf`, the form starts from that item, without its serial number. */
export function NewItemScreen(): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const user = useCurrentUser()
  const { propertyId, duplicateOf = '' } = useLocalSearchParams<{
    propertyId: string
    duplicateOf?: string
  }>()
  const property = useRecord('properties', propertyId)
  const source = useLiveQuery(findItemDetail, duplicateOf)

  if (!property) return <RecordFallbackScreen record={property} />
  if (source === undefined) return <RecordFallbackScreen record={source} />
  if (!property.permissions.includes('edit_records')) return <ForbiddenScreen />
  return (
    <ItemForm
      title={t(source ? 'items.form.duplicateTitle' : 'items.form.newTitle')}
      propertyId={property.id}
      initialResult={{
        fields: source
          ? { ...source.item, serial: null }
          : { name: '', currency: user.default_currency },
        attachments: source?.documents ?? [],
      }}
      onSave={({ fields, attachments }) => createItem(account, property.id, fields, attachments)}
      onSaved={(itemId) => (source ? router.replace(`/items/${itemId}`) : goBack())}
    />
  )
}

function ItemEditor({ detail }: { detail: ItemDetail }): ReactElement {
  const { t } = useTranslation()
  const account = useAccount()
  const [{ item, documents }] = useState(detail)

  async function saveItem({ fields, attachments }: ItemFormResult): Promise<string> {
    await updateItem(account, item, fields, {
      added: attachments.filter(({ id }) => !documents.some((document) => document.id === id)),
      removed: documents.filter(
        ({ id }) => !attachments.some((attachment) => attachment.id === id),
      ),
    })
    return item.id
  }

  return (
    <ItemForm
      title={t('items.form.editTitle')}
      propertyId={item.property_id}
      initialResult={{ fields: item, attachments: documents }}
      onSave={saveItem}
      onSaved={goBack}
    />
  )
}

export function EditItemScreen(): ReactElement {
  const detail = useLiveQuery(findItemDetail, useLocalSearchParams<{ id: string }>().id)
  if (!detail) return <RecordFallbackScreen record={detail} />
  if (!detail.property.permissions.includes('edit_records')) return <ForbiddenScreen />
  return <ItemEditor detail={detail} />
}
