import { FlashList } from '@shopify/flash-list'
import House from 'lucide-react-native/icons/house'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useMemo, useState, type ReactElement, type ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { HANDOVER_SCOPES } from '@domain/sharing'
import { foldText } from '@domain/text'
import {
  ChipRow,
  ChoiceChip,
  renderFormScrollView,
  Row,
  RowGroup,
  RowGroupCell,
  SearchField,
  TabStrip,
  Text,
} from '@/components/ui'
import { useTheme } from '@/theme'
import { HandoverContents } from '../HandoverContents'
import { buildPreview, listUnselectedLinkedIds } from '../preview'
import type { Inventory } from '../queries'
import { toDocumentRows, toItemRows } from '../recordRows'
import type { WizardForm } from './form'

const SCOPE_ICONS = { all: House, selected: ListChecks }
const MIN_SEARCHABLE_COUNT = 8

interface ContentsStepProps {
  form: WizardForm
  inventory: Inventory
  heading: ReactNode
}

export function ContentsStep({ form, inventory, heading }: ContentsStepProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { field } = useController({ control: form.control, name: 'selection' })
  const selection = field.value
  const [tabIndex, setTabIndex] = useState(0)
  const [query, setQuery] = useState('')

  const idsField = tabIndex === 0 ? 'item_ids' : 'document_ids'
  const allRows = useMemo(
    () => (tabIndex === 0 ? toItemRows(inventory.items) : toDocumentRows(inventory.documents)),
    [inventory, tabIndex],
  )
  const rows = useMemo(() => {
    const foldedQuery = foldText(query.trim())
    return allRows.filter((row) =>
      foldText(`${row.title} ${row.subtitle ?? ''}`).includes(foldedQuery),
    )
  }, [allRows, query])
  const selectedIds = new Set(selection[idsField])
  const areAllSelected = rows.every(({ id }) => selectedIds.has(id))
  const linkedIds = listUnselectedLinkedIds(inventory, selection)

  function setSelected(name: typeof idsField, ids: string[], isSelected: boolean): void {
    const changedIds = new Set(ids)
    const otherIds = selection[name].filter((id) => !changedIds.has(id))
    field.onChange({ ...selection, [name]: isSelected ? [...otherIds, ...ids] : otherIds })
  }

  function showTab(index: number): void {
    setTabIndex(index)
    setQuery('')
  }

  const selectionControls = (
    <>
      <View style={tw`-mx-4`}>
        <TabStrip
          labels={[
            t('handovers.contents.items', { count: selection.item_ids.length }),
            t('handovers.contents.documents', { count: selection.document_ids.length }),
          ]}
          index={tabIndex}
          onIndexChange={showTab}
        />
      </View>
      {allRows.length >= MIN_SEARCHABLE_COUNT && (
        <SearchField value={query} onChangeText={setQuery} placeholder={t('common.search')} />
      )}
      {rows.length === 0 ? (
        <Text color="secondary" style={tw`py-6 text-center`}>
          {t(query ? 'common.noMatches' : 'handovers.contents.noRecords')}
        </Text>
      ) : (
        <ChipRow>
          <ChoiceChip
            label={t(`handovers.contents.${areAllSelected ? 'selectNone' : 'selectAll'}`)}
            onPress={() =>
              setSelected(
                idsField,
                rows.map(({ id }) => id),
                !areAllSelected,
              )
            }
          />
          {linkedIds.length > 0 && (
            <ChoiceChip
              icon={Paperclip}
              label={t('handovers.contents.addLinked', { count: linkedIds.length })}
              onPress={() => setSelected('document_ids', linkedIds, true)}
            />
          )}
        </ChipRow>
      )}
    </>
  )

  return (
    <FlashList
      data={selection.scope === 'selected' ? rows : []}
      extraData={selection}
      keyExtractor={({ id }) => id}
      renderScrollComponent={renderFormScrollView}
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={tw`px-4 pb-6 pt-1`}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-2`}>
          {heading}
          {form.getValues('recipientKind') === 'owner' && (
            <RowGroup>
              {HANDOVER_SCOPES.map((scope) => (
                <Row
                  key={scope}
                  role="radio"
                  icon={SCOPE_ICONS[scope]}
                  title={t(`handovers.contents.${scope}`)}
                  subtitle={t(`handovers.contents.${scope}Detail`)}
                  isChecked={scope === selection.scope}
                  onPress={() => field.onChange({ ...selection, scope })}
                />
              ))}
            </RowGroup>
          )}
          {selection.scope === 'selected' ? (
            selectionControls
          ) : (
            <HandoverContents preview={buildPreview(inventory, selection, '')} />
          )}
        </View>
      }
      renderItem={({ item: row, index }) => (
        <RowGroupCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <Row
            {...row}
            isChecked={selectedIds.has(row.id)}
            onPress={() => setSelected(idsField, [row.id], !selectedIds.has(row.id))}
          />
        </RowGroupCell>
      )}
    />
  )
}
