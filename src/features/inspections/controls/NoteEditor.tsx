import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MAX_NOTE_LENGTH } from '@domain/limits'
import { ChipRow, ChoiceChip, createOptionalText, Input, Text } from '@/components/ui'
import { useTheme } from '@/theme'
import { useDraftScope } from '../draftScope'
import { appendPhrase } from '../editingRules'
import { useAutosave } from './useAutosave'

const noteSchema = createOptionalText(MAX_NOTE_LENGTH)

interface NoteEditorProps {
  /** What the note is about. */
  name: string
  note: string | null
  phrases?: string[]
  onSave: (fields: { note: string | null }) => Promise<void>
}

export function NoteEditor({
  name,
  note,
  phrases = [],
  onSave,
}: NoteEditorProps): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { canEdit } = useDraftScope()
  const { value, error, onChangeText, onBlur } = useAutosave({
    storedText: note,
    schema: noteSchema,
    onSave: (text) => onSave({ note: text }),
  })
  if (!canEdit) return note ? <Text selectable>{note}</Text> : null

  const unusedPhrases = phrases.filter((phrase) => !value.includes(phrase))
  return (
    <View style={tw`gap-1`}>
      <Input
        multiline
        aria-label={t('inspections.entry.noteOn', { name })}
        placeholder={t('inspections.entry.notePlaceholder')}
        value={value}
        onChangeText={onChangeText}
        onBlur={onBlur}
        style={tw`max-h-48 min-h-12 rounded-input bg-raised`}
      />
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {unusedPhrases.length > 0 && (
        <ChipRow isScrollable>
          {unusedPhrases.map((phrase) => (
            <ChoiceChip
              key={phrase}
              icon={Plus}
              label={phrase}
              onPress={() => onChangeText(appendPhrase(value, phrase))}
            />
          ))}
        </ChipRow>
      )}
    </View>
  )
}
