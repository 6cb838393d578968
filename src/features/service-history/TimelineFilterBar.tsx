import CalendarRange from 'lucide-react-native/icons/calendar-range'
import HardHat from 'lucide-react-native/icons/hard-hat'
import Layers from 'lucide-react-native/icons/layers'
import Wrench from 'lucide-react-native/icons/wrench'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SERVICE_TYPES, type ServiceType } from '@domain/inventory'
import { ChipRow, ChoiceChip, chooseOption, type Option } from '@/components/ui'
import { useAccount, useLiveQuery } from '@/session'
import { chooseDateRange, type DateRange } from './chooseDateRange'
import { listGroups, listTimelineProviders, type TimelineFilter } from './timelineQueries'

export type TimelineScope = Pick<TimelineFilter, 'propertyId' | 'itemId'>

export interface FilterSelection {
  range: DateRange | null
  type: Option<ServiceType> | null
  provider: Option<string> | null
  group: Option<string> | null
}

export const EMPTY_SELECTION: FilterSelection = {
  range: null,
  type: null,
  provider: null,
  group: null,
}

export function toTimelineFilter(
  scope: TimelineScope,
  { range, type, provider, group }: FilterSelection,
): TimelineFilter {
  return {
    ...scope,
    startDate: range?.startDate,
    endDate: range?.endDate,
    type: type?.value,
    providerKey: provider?.value,
    groupId: group?.value,
  }
}

/** Resolves to null for `allLabel`, and to `current` when dismissed. */
async function chooseFilterOption<Value>(
  title: string,
  allLabel: string,
  options: Option<Value>[],
  current: Option<Value> | null,
): Promise<Option<Value> | null> {
  const value = await chooseOption<Value | null>({
    title,
    options: [{ value: null, label: allLabel }, ...options],
    selectedValue: current?.value ?? null,
  })
  return value === undefined ? current : (options.find((option) => option.value === value) ?? null)
}

interface TimelineFilterBarProps {
  scope: TimelineScope
  selection: FilterSelection
  onChange: (selection: FilterSelection) => void
}

export function TimelineFilterBar({
  scope,
  selection,
  onChange,
}: TimelineFilterBarProps): ReactElement {
  const { t } = useTranslation()
  const { database } = useAccount()
  const groups = useLiveQuery(listGroups) ?? []
  const { range, type, provider, group } = selection

  async function changeRange(): Promise<void> {
    const chosenRange = await chooseDateRange(range)
    if (chosenRange !== undefined) onChange({ ...selection, range: chosenRange })
  }

  async function changeType(): Promise<void> {
    const options = SERVICE_TYPES.map((value) => ({
      value,
      label: t(`services.typeTotals.${value}`),
    }))
    onChange({
      ...selection,
      type: await chooseFilterOption(
        t('services.fields.type'),
        t('services.filters.allTypes'),
        options,
        type,
      ),
    })
  }

  async function changeProvider(): Promise<void> {
    const options = (await listTimelineProviders(database, scope)).map(({ key, name }) => ({
      value: key,
      label: name,
    }))
    onChange({
      ...selection,
      provider: await chooseFilterOption(
        t('services.fields.provider'),
        t('services.filters.allProviders'),
        options,
        provider,
      ),
    })
  }

  async function changeGroup(): Promise<void> {
    const options = groups.map(({ id, name }) => ({ value: id, label: name }))
    onChange({
      ...selection,
      group: await chooseFilterOption(
        t('services.filters.group'),
        t('services.filters.allGroups'),
        options,
        group,
      ),
    })
  }

  return (
    <ChipRow isScrollable>
      <ChoiceChip
        icon={CalendarRange}
        label={range?.label ?? t('services.filters.dates')}
        isSelected={!!range}
        onPress={changeRange}
      />
      <ChoiceChip
        icon={Wrench}
        label={type?.label ?? t('services.fields.type')}
        isSelected={!!type}
        onPress={changeType}
      />
      <ChoiceChip
        icon={HardHat}
        label={provider?.label ?? t('services.fields.provider')}
        isSelected={!!provider}
        onPress={changeProvider}
      />
      {groups.length > 0 && !scope.propertyId && !scope.itemId && (
        <ChoiceChip
          icon={Layers}
          label={group?.label ?? t('services.filters.group')}
          isSelected={!!group}
          onPress={changeGroup}
        />
      )}
    </ChipRow>
  )
}
