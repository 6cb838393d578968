import { router } from 'expo-router'
import FileUp from 'lucide-react-native/icons/file-up'
import Layers from 'lucide-react-native/icons/layers'
import ListChecks from 'lucide-react-native/icons/list-checks'
import ListFilter from 'lucide-react-native/icons/list-filter'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { WARRANTY_STATUSES, type WarrantyStatus } from '@domain/warranty'
import { ChipRow, ChoiceChip, chooseOption, SearchField } from '@/components/ui'
import { useTheme } from '@/theme'
import { ITEM_GROUPINGS, type ItemGrouping } from './queries'

export interface ItemListOptions {
  grouping: ItemGrouping
  status: WarrantyStatus | null
  searchText: string
}

interface ItemListToolbarProps {
  propertyId: string
  options: ItemListOptions
  onChange: (options: ItemListOptions) => void
  isSearchable: boolean
  /** Omit it to hide the controls that edit. */
  onStartSelection?: () => void
}

export function openImport(propertyId: string): void {
  router.push(`/import?propertyId=${propertyId}`)
}

export function ItemListToolbar({
  propertyId,
  options,
  onChange,
  isSearchable,
  onStartSelection,
}: ItemListToolbarProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const getStatusLabel = (status: WarrantyStatus | null): string =>
    t(status ? `items.statuses.${status}` : 'items.list.anyStatus')

  async function chooseGrouping(): Promise<void> {
    const grouping = await chooseOption({
      title: t('items.list.groupBy'),
      options: ITEM_GROUPINGS.map((value) => ({
        value,
        label: t(`items.list.groupings.${value}`),
      })),
      selectedValue: options.grouping,
    })
    if (grouping) onChange({ ...options, grouping })
  }

  async function chooseStatus(): Promise<void> {
    const status = await chooseOption({
      title: t('items.list.status'),
      options: [null, ...WARRANTY_STATUSES].map((value) => ({
        value,
        label: getStatusLabel(value),
      })),
      selectedValue: options.status,
    })
    if (status !== undefined) onChange({ ...options, status })
  }

  return (
    <View style={tw`gap-1 pt-2`}>
      {isSearchable && (
        <SearchField
          value={options.searchText}
          onChangeText={(searchText) => onChange({ ...options, searchText })}
          placeholder={t('items.list.search')}
        />
      )}
      <ChipRow isScrollable>
        <ChoiceChip
          icon={Layers}
          label={t(`items.list.groupings.${options.grouping}`)}
          onPress={chooseGrouping}
        />
        <ChoiceChip
          icon={ListFilter}
          label={getStatusLabel(options.status)}
          isSelected={options.status ? true : undefined}
          onPress={chooseStatus}
        />
        {onStartSelection && (
          <>
            <ChoiceChip
              icon={ListChecks}
              label={t('items.list.select')}
              onPress={onStartSelection}
            />
            <ChoiceChip
              icon={FileUp}
              label={t('items.importCsv')}
              onPress={() => openImport(propertyId)}
            />
          </>
        )}
      </ChipRow>
    </View>
  )
}
