import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, ChipRow, ChoiceChip, ChoiceField, showSheet } from '@/components/ui'
import { useLiveQuery } from '@/session'
import { listTypeOptions } from './propertyTypes'
import {
  DEFAULT_FILTER,
  listUsedGroups,
  PROPERTY_SORT_ORDERS,
  type PropertyFilter,
} from './queries'

interface FilterProps {
  filter: PropertyFilter
  onChange: (filter: PropertyFilter) => void
}

function FilterForm({ filter: initialFilter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation()
  const [filter, setFilter] = useState(initialFilter)
  const sortOptions = PROPERTY_SORT_ORDERS.map((value) => ({
    value,
    label: t(`properties.filter.sortOrders.${value}`),
  }))
  const typeOptions = [{ value: null, label: t('properties.filter.anyType') }, ...listTypeOptions()]
  return (
    <>
      <ChoiceField
        label={t('properties.filter.sortBy')}
        options={sortOptions}
        value={filter.sortOrder}
        onChange={(sortOrder) => setFilter({ ...filter, sortOrder })}
      />
      <ChoiceField
        label={t('properties.form.type')}
        options={typeOptions}
        value={filter.type}
        onChange={(type) => setFilter({ ...filter, type })}
      />
      <Button label={t('properties.filter.apply')} onPress={() => onChange(filter)} />
    </>
  )
}

export function PropertyFilterBar({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation()
  const groups = useLiveQuery(listUsedGroups) ?? []
  const groupId = typeof filter.collection === 'object' ? filter.collection.groupId : null
  const activeLabels = [
    filter.type && t(`properties.types.${filter.type}`),
    filter.sortOrder !== DEFAULT_FILTER.sortOrder &&
      t(`properties.filter.sortOrders.${filter.sortOrder}`),
  ].filter(Boolean)

  async function openFilterForm(): Promise<void> {
    const nextFilter = await showSheet<PropertyFilter>(t('properties.filter.title'), (close) => (
      <FilterForm filter={filter} onChange={close} />
    ))
    if (nextFilter) onChange(nextFilter)
  }

  return (
    <ChipRow isScrollable>
      <ChoiceChip
        icon={SlidersHorizontal}
        label={activeLabels.join(' · ') || t('properties.filter.sort')}
        isSelected={activeLabels.length > 0 || undefined}
        onPress={openFilterForm}
      />
      {(['all', 'mine', 'shared'] as const).map((collection) => (
        <ChoiceChip
          key={collection}
          label={t(`properties.collections.${collection}`)}
          isSelected={filter.collection === collection}
          onPress={() => onChange({ ...filter, collection })}
        />
      ))}
      {groups.map(({ id, name }) => (
        <ChoiceChip
          key={id}
          label={name}
          isSelected={id === groupId}
          onPress={() => onChange({ ...filter, collection: { groupId: id } })}
        />
      ))}
    </ChipRow>
  )
}
