import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { PropertyType } from '@domain/properties'
import { RowGroup, SectionHeader, SwitchRow } from '@/components/ui'
import { StepperRow } from '../controls/StepperRow'
import type { Layout } from '../presets'

const MAX_ROOM_COUNT = 20

interface LayoutFieldsProps {
  propertyType: PropertyType
  layout: Layout
  onChange: (layout: Layout) => void
}

export function LayoutFields({ propertyType, layout, onChange }: LayoutFieldsProps): ReactElement {
  const { t } = useTranslation()
  const isCommercial = propertyType === 'commercial'
  return (
    <>
      <SectionHeader title={t('inspections.start.layout')} />
      <RowGroup>
        <StepperRow
          label={t(isCommercial ? 'inspections.start.workAreas' : 'inspections.start.bedrooms')}
          value={layout.bedroomCount}
          max={MAX_ROOM_COUNT}
          onChange={(bedroomCount) => onChange({ ...layout, bedroomCount })}
        />
        <StepperRow
          label={t(isCommercial ? 'inspections.start.washrooms' : 'inspections.start.bathrooms')}
          value={layout.bathroomCount}
          max={MAX_ROOM_COUNT}
          onChange={(bathroomCount) => onChange({ ...layout, bathroomCount })}
        />
        <SwitchRow
          title={t('inspections.start.furnished')}
          subtitle={t('inspections.start.furnishedDetail')}
          value={layout.isFurnished}
          onChange={(isFurnished) => onChange({ ...layout, isFurnished })}
        />
      </RowGroup>
    </>
  )
}
