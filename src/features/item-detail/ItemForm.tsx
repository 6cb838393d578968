import { zodResolver } from '@hookform/resolvers/zod'
import ScanBarcode from 'lucide-react-native/icons/scan-barcode'
import type { ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import {
  Button,
  FormTextField,
  IconButton,
  MoreDetails,
  ScrollScreen,
  showToast,
  useDiscardGuard,
} from '@/components/ui'
import { useReminderPermissionPrompt } from '@/features/alerts'
import { AttachmentsField } from '@/features/documents'
import { RoomField } from '@/features/items'
import { LabelField } from '@/features/labels'
import { PhotoField } from '@/features/media'
import { useTheme } from '@/theme'
import { itemFormSchema, toFormValues, type ItemFormResult } from './itemFormSchema'
import { PurchaseFields } from './PurchaseFields'
import { scanBarcode } from './scanBarcode'
import { WarrantyFields } from './WarrantyFields'

interface ItemFormProps {
  title: string
  propertyId: string
  initialResult: ItemFormResult
  /** Resolves to the item's id. */
  onSave: (result: ItemFormResult) => Promise<string>
  onSaved: (itemId: string) => void
}

export function ItemForm({
  title,
  propertyId,
  initialResult,
  onSave,
  onSaved,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { control, handleSubmit, setFocus, setValue, formState } = useForm({
    resolver: zodResolver(itemFormSchema),
    defaultValues: toFormValues(initialResult),
  })
  const promptForReminders = useReminderPermissionPrompt()
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const { name, model_number: modelNumber, seller, notes } = initialResult.fields

  const submitForm = handleSubmit(
    async (result) => {
      const itemId = await onSave(result)
      allowLeaving()
      onSaved(itemId)
      if (result.fields.warranty_end || result.fields.warranty_months) await promptForReminders()
    },
    // A picker cannot take the focus, so its error may be scrolled out of view.
    ({ warranty }) => warranty?.endDate?.message && showToast(warranty.endDate.message, 'error'),
  )

  async function scanSerial(): Promise<void> {
    const serial = await scanBarcode()
    if (serial) setValue('serial', serial, { shouldDirty: true, shouldValidate: true })
  }

  return (
    <ScrollScreen
      title={title}
      footer={<Button label={t('items.form.save')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('common.name')}
        placeholder={t('items.form.namePlaceholder')}
        autoFocus={!name}
        returnKeyType="done"
      />
      <View style={tw`flex-row flex-wrap gap-3`}>
        <View style={tw`grow basis-36`}>
          <Controller
            control={control}
            name="category_name"
            render={({ field }) => (
              <LabelField table="categories" value={field.value} onChange={field.onChange} />
            )}
          />
        </View>
        <View style={tw`grow basis-36`}>
          <Controller
            control={control}
            name="brand_name"
            render={({ field }) => (
              <LabelField table="brands" value={field.value} onChange={field.onChange} />
            )}
          />
        </View>
      </View>
      <Controller
        control={control}
        name="room"
        render={({ field }) => (
          <RoomField propertyId={propertyId} value={field.value} onChange={field.onChange} />
        )}
      />
      <PurchaseFields control={control} />
      <WarrantyFields control={control} />
      <FormTextField
        control={control}
        name="serial"
        label={t('items.fields.serial')}
        isFigure
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        trailing={
          <IconButton
            icon={ScanBarcode}
            color="accent"
            label={t('items.form.scanBarcode')}
            onPress={scanSerial}
          />
        }
      />
      <Controller
        control={control}
        name="photo_key"
        render={({ field }) => (
          <PhotoField
            label={t('items.fields.photo')}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="attachments"
        render={({ field }) => <AttachmentsField value={field.value} onChange={field.onChange} />}
      />
      <MoreDetails isExpanded={!!(modelNumber || seller || notes)}>
        <FormTextField
          control={control}
          name="model_number"
          label={t('items.fields.modelNumber')}
          isFigure
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('seller')}
        />
        <FormTextField
          control={control}
          name="seller"
          label={t('items.fields.seller')}
          autoCapitalize="words"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('notes')}
        />
        <FormTextField control={control} name="notes" label={t('common.notes')} multiline />
      </MoreDetails>
    </ScrollScreen>
  )
}
