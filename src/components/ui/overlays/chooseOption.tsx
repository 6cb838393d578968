import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { foldText } from '@domain/text'
import { useTheme } from '@/theme'
import { Divider } from '../Card'
import { SearchField } from '../fields/TextField'
import { Icon } from '../Icon'
import { Row } from '../Row'
import { Text } from '../Text'
import { showOverlay } from './OverlayHost'
import { Sheet } from './Sheet'

const MIN_SEARCHABLE_COUNT = 8

export interface Option<Value> {
  value: Value
  label: string
  detail?: string | null
  icon?: LucideIcon
}

interface OptionSheet<Value> {
  title: string
  options: readonly Option<Value>[]
  selectedValue?: Value | null
  /** Offers the typed text as a new option, and turns it into the result. */
  create?: { maxLength: number; toValue: (name: string) => Value }
}

function OptionList<Value>({
  options,
  selectedValue,
  create,
  close,
}: OptionSheet<Value> & { close: (value: Value) => void }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [query, setQuery] = useState('')
  const name = query.trim().slice(0, create?.maxLength)
  const foldedName = foldText(name)
  const matches = options.filter(({ label, detail }) =>
    foldText(`${label} ${detail ?? ''}`).includes(foldedName),
  )
  const canCreate =
    !!create && !!name && !options.some(({ label }) => label.toLowerCase() === name.toLowerCase())

  return (
    <>
      {(!!create || options.length >= MIN_SEARCHABLE_COUNT) && (
        <View style={tw`px-4 pb-1`}>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t(create ? 'common.searchOrAdd' : 'common.search')}
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        contentContainerStyle={tw`px-4 pb-3`}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          canCreate ? (
            <Row
              icon={Plus}
              title={t('common.createOption', { name })}
              onPress={() => close(create.toValue(name))}
            />
          ) : null
        }
        ListEmptyComponent={
          create ? null : (
            <Text color="secondary" style={tw`py-6 text-center`}>
              {t('common.noMatches')}
            </Text>
          )
        }
        renderItem={({ item }) => (
          <Row
            title={item.label}
            subtitle={item.detail}
            icon={item.icon}
            trailing={item.value === selectedValue && <Icon icon={Check} color="accent" />}
            onPress={() => close(item.value)}
          />
        )}
      />
    </>
  )
}

/** A sheet of options, searchable when there are many. Resolves to undefined when dismissed. */
export function chooseOption<Value>(sheet: OptionSheet<Value>): Promise<Value | undefined> {
  return showOverlay<Value>((close) => (
    <Sheet title={sheet.title} onClose={() => close()}>
      <OptionList {...sheet} close={close} />
    </Sheet>
  ))
}
