import CircleSlash from 'lucide-react-native/icons/circle-slash'
import type { ReactElement } from 'react'
import { MAX_LABEL_LENGTH } from '@domain/limits'
import type { Schemas } from '@/api/types'
import { chooseOption, PickerField } from '@/components/ui'
import { t } from '@/i18n'
import { useAccount } from '@/session'
import type { Account } from '@/sync/account'
import { getLabelIcon } from './labelIcons'
import { createLabel, setPropertyPreference } from './mutations'
import { listLabels, type LabelTable } from './queries'

/**
 * Resolves to the chosen name, to null for "none", or to undefined when dismissed. A typed name is
 * added to the user's list.
 */
export async function chooseLabel(
  account: Account,
  table: LabelTable,
  selectedName?: string | null,
): Promise<string | null | undefined> {
  const labels = await listLabels(account.database, table)
  const name = await chooseOption<string | null>({
    title: t(`labels.${table}.field`),
    options: [
      ...labels.map(({ name }) => ({ value: name, label: name, icon: getLabelIcon(table, name) })),
      { value: null, label: t(`labels.${table}.none`), icon: CircleSlash },
    ],
    selectedValue: selectedName,
    create: { maxLength: MAX_LABEL_LENGTH, toValue: (typedName) => typedName.trim() },
  })
  if (name) await createLabel(account, table, name)
  return name
}

/** Opens the group picker and saves the choice. */
export async function choosePropertyGroup(
  account: Account,
  property: Schemas['Property'],
): Promise<void> {
  const preference = await account.database.find('property_preferences', property.id)
  const group = await account.database.find('property_groups', preference?.group_id ?? '')
  const currentName = group?.name ?? null
  const name = await chooseLabel(account, 'property_groups', currentName)
  if (name === undefined || name === currentName) return
  await setPropertyPreference(account, property, { group_name: name })
}

interface LabelFieldProps {
  table: LabelTable
  /** A label's name. */
  value: string | null
  onChange: (name: string | null) => void
}

export function LabelField({ table, value, onChange }: LabelFieldProps): ReactElement {
  const account = useAccount()
  async function openPicker(): Promise<void> {
    const name = await chooseLabel(account, table, value)
    if (name !== undefined) onChange(name)
  }
  return <PickerField label={t(`labels.${table}.field`)} valueLabel={value} onPress={openPicker} />
}
