import { useState, type ReactElement } from 'react'
import { FlatList, View } from 'react-native'
import { toggleElement } from '@domain/arrays'
import type { Schemas } from '@/api/types'
import { Button, Divider, Row, SearchField, Sheet, showOverlay, Text } from '@/components/ui'
import { t } from '@/i18n'
import { useGrowingLimit, useLiveQuery } from '@/session'
import { useTheme } from '@/theme'
import { listLinkCandidates } from './queries'

interface ItemChecklistProps {
  document: Schemas['Document']
  initialItemIds: string[]
  onSubmit: (itemIds: string[]) => void
}

function ItemChecklist({ document, initialItemIds, onSubmit }: ItemChecklistProps): ReactElement {
  const { tw } = useTheme()
  const [itemIds, setItemIds] = useState(initialItemIds)
  const [searchText, setSearchText] = useState('')
  const { limit, growLimit } = useGrowingLimit()
  const items = useLiveQuery(listLinkCandidates, document, searchText, limit)

  return (
    <>
      <View style={tw`px-4 pb-1`}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('documents.links.search')}
        />
      </View>
      <FlatList
        data={items}
        extraData={itemIds}
        keyboardShouldPersistTaps="handled"
        onEndReached={() => growLimit(items?.length ?? 0)}
        contentContainerStyle={tw`px-4`}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          items && (
            <Text color="secondary" style={tw`py-6 text-center`}>
              {t(searchText ? 'common.noMatches' : 'documents.links.noItems')}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.name}
            subtitle={[item.brand_name, item.room].filter(Boolean).join(' · ')}
            isChecked={itemIds.includes(item.id)}
            onPress={() => setItemIds(toggleElement(itemIds, item.id))}
          />
        )}
      />
      <Button label={t('common.save')} onPress={() => onSubmit(itemIds)} style={tw`m-4 mt-2`} />
    </>
  )
}

/** Resolves to the ids of the checked items, or to undefined when dismissed. */
export function chooseLinkedItems(
  document: Schemas['Document'],
  initialItemIds: string[],
): Promise<string[] | undefined> {
  return showOverlay<string[]>((close) => (
    <Sheet title={t('documents.links.title')} onClose={() => close()}>
      <ItemChecklist document={document} initialItemIds={initialItemIds} onSubmit={close} />
    </Sheet>
  ))
}
