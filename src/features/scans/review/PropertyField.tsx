import { router } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { useEffect, type ReactElement } from 'react'
import { useController, useFormContext } from 'react-hook-form'
import type { Schemas } from '@/api/types'
import { Button, chooseOption, Field, PickerField } from '@/components/ui'
import { t } from '@/i18n'
import type { ReviewInput } from './reviewValues'

export function chooseProperty(
  properties: Schemas['Property'][],
  selectedId?: string,
): Promise<string | undefined> {
  return chooseOption({
    title: t('scans.review.chooseProperty'),
    options: properties.map(({ id, name, address }) => ({
      value: id,
      label: name,
      detail: address,
    })),
    selectedValue: selectedId,
  })
}

/** `properties` are those that the user may add items to. */
export function PropertyField({ properties }: { properties: Schemas['Property'][] }): ReactElement {
  const { control, setValue } = useFormContext<ReviewInput>()
  const { field, fieldState } = useController({ control, name: 'property_id' })
  const property = properties.find(({ id }) => id === field.value)
  const label = t('scans.review.property')
  const error = fieldState.error?.message

  // The list can change while the form is open: the user adds a property, or loses access to one.
  const availableId = property?.id ?? getOnlyPropertyId(properties)
  useEffect(() => {
    if (availableId !== field.value) setValue('property_id', availableId, { shouldValidate: true })
  }, [availableId, field.value, setValue])

  async function openPicker(): Promise<void> {
    const id = await chooseProperty(properties, field.value)
    if (id) field.onChange(id)
  }

  if (properties.length > 0) {
    return (
      <PickerField label={label} valueLabel={property?.name} error={error} onPress={openPicker} />
    )
  }
  return (
    <Field
      label={label}
      error={error && t('scans.review.noProperty')}
      hint={t('scans.review.noProperty')}
    >
      <Button
        variant="secondary"
        icon={Plus}
        label={t('scans.review.addProperty')}
        onPress={() => router.push('/properties/new')}
      />
    </Field>
  )
}

export function getOnlyPropertyId([property, ...otherProperties]: Schemas['Property'][]): string {
  return property && otherProperties.length === 0 ? property.id : ''
}
