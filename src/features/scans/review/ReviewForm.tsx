import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { FormProvider, useFieldArray, useForm, useWatch, type FieldErrors } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { Schemas } from '@/api/types'
import {
  Button,
  Card,
  CurrencyField,
  FormTextField,
  ScrollScreen,
  showToast,
  useDiscardGuard,
} from '@/components/ui'
import { WarrantyFields } from '@/features/item-detail'
import { getToday } from '@/lib/dates'
import { usePlatform } from '@/platform/context'
import { useAccount, useCurrentUser } from '@/session'
import { useTheme } from '@/theme'
import { DeleteScanButton } from '../DeleteScanButton'
import { confirmScan } from '../mutations'
import type { Extraction, Scan } from '../types'
import { DuplicateBanner } from './DuplicateBanner'
import { ItemDetailFields, NameField, PriceField } from './ItemFields'
import { LineChooser } from './LineChooser'
import { chooseProperty, getOnlyPropertyId, PropertyField } from './PropertyField'
import { PurchaseDateField } from './PurchaseDateField'
import { ReviewSummary } from './ReviewSummary'
import {
  buildInitialValues,
  buildItemValues,
  reviewSchema,
  toConfirmation,
  type ReviewInput,
} from './reviewValues'
import { TotalChip } from './TotalChip'
import { countWarnings, getWarnings } from './warnings'

interface ReviewFormProps {
  scan: Scan
  /** Null when the user enters the details by hand. */
  extraction: Extraction | null
  properties: Schemas['Property'][]
}

/** These fields cannot take the focus, so their errors may be scrolled out of view. */
function announceError({ items, warranty }: FieldErrors<ReviewInput>): void {
  const error = items?.root ?? (items?.message ? items : warranty?.endDate)
  if (error?.message) showToast(error.message, 'error')
}

export function ReviewForm({ scan, extraction, properties }: ReviewFormProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const { haptics } = usePlatform()
  const form = useForm({
    resolver: zodResolver(reviewSchema),
    defaultValues: buildInitialValues(
      extraction,
      useCurrentUser().default_currency,
      getOnlyPropertyId(properties),
    ),
  })
  const { control, formState } = form
  const { fields: items, append, remove } = useFieldArray({ control, name: 'items' })
  const values = useWatch({ control, compute: (currentValues) => currentValues })
  const warnings = getWarnings(values, extraction, getToday())
  const allowLeaving = useDiscardGuard(formState.isDirty)
  const fields = extraction?.fields
  const isOneItem = items.length === 1

  const submitForm = form.handleSubmit(async (output) => {
    await confirmScan(account, scan, toConfirmation(output))
    haptics.playSuccess()
  }, announceError)

  // The property field is usually out of view, so saving asks for a missing property.
  async function saveScan(): Promise<void> {
    const propertyId = values.property_id || (await chooseProperty(properties))
    if (!propertyId) return
    form.setValue('property_id', propertyId)
    await submitForm()
  }

  function toggleLine(lineIndex: number): void {
    const index = items.findIndex((item) => item.lineIndex === lineIndex)
    if (index >= 0) remove(index)
    else append(buildItemValues(extraction, lineIndex), { shouldFocus: false })
  }

  const currencyField = (
    <CurrencyField
      value={values.currency}
      onChange={(currency) => form.setValue('currency', currency, { shouldDirty: true })}
      warning={warnings.currency}
      style={isOneItem && tw`min-w-24 flex-1`}
    />
  )
  // The key resets the fields when another line takes the place of the only item.
  const onlyItem = isOneItem ? items[0] : undefined

  return (
    <FormProvider {...form}>
      <ScrollScreen
        title={t('scans.review.title')}
        actions={<DeleteScanButton scan={scan} onConfirm={allowLeaving} />}
        footer={
          properties.length > 0 ? (
            <Button
              label={t('scans.review.save', { count: Math.max(1, items.length) })}
              onPress={saveScan}
            />
          ) : (
            <Button
              label={t('scans.review.addPropertyFirst')}
              onPress={() => router.push('/properties/new')}
            />
          )
        }
      >
        <ReviewSummary scan={scan} extraction={extraction} warningCount={countWarnings(warnings)} />
        <DuplicateBanner values={values} />
        {fields && fields.line_items.length > 1 && (
          <LineChooser
            fields={fields}
            currency={values.currency}
            checkedIndexes={items.map(({ lineIndex }) => lineIndex)}
            error={
              items.length === 0 && formState.isSubmitted ? t('scans.review.chooseLine') : undefined
            }
            onToggle={toggleLine}
          />
        )}
        {onlyItem && <NameField key={`name-${onlyItem.id}`} index={0} />}
        {!isOneItem &&
          items.map(({ id }, index) => (
            <Card key={id} style={tw`gap-3 p-3`}>
              <NameField index={index} />
              <PriceField index={index} warning={warnings.items[index]?.price} />
              <ItemDetailFields index={index} warning={warnings.items[index]?.serial} />
            </Card>
          ))}
        <FormTextField
          control={control}
          name="seller"
          label={t('items.fields.seller')}
          autoCapitalize="words"
          returnKeyType="done"
          warning={warnings.seller}
        />
        <PurchaseDateField fields={fields} warning={warnings.purchase_date} />
        {onlyItem ? (
          <PriceField key={`price-${onlyItem.id}`} index={0} warning={warnings.items[0]?.price}>
            {currencyField}
          </PriceField>
        ) : (
          currencyField
        )}
        {fields?.line_items.length === 1 && <TotalChip total={fields.total} />}
        <WarrantyFields warning={warnings.warranty_months} />
        <PropertyField properties={properties} />
        {onlyItem && (
          <ItemDetailFields
            key={`details-${onlyItem.id}`}
            index={0}
            warning={warnings.items[0]?.serial}
          />
        )}
      </ScrollScreen>
    </FormProvider>
  )
}
