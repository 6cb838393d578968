import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button, Checkmark, Field, RowGroup, Text, Touchable } from '@/components/ui'
import { formatMoney } from '@/lib/money'
import { useTheme } from '@/theme'
import type { Extraction } from '../types'

const COLLAPSED_LINE_COUNT = 5

interface LineChooserProps {
  fields: Extraction['fields']
  currency: string
  checkedIndexes: number[]
  error?: string
  onToggle: (lineIndex: number) => void
}

/** Lists the lines by descending price, so that the ones worth keeping show on a long receipt. */
export function LineChooser({
  fields,
  currency,
  checkedIndexes,
  error,
  onToggle,
}: LineChooserProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const [isExpanded, setIsExpanded] = useState(false)
  const lines = fields.line_items
    .map((line, lineIndex) => ({
      ...line,
      lineIndex,
      isChecked: checkedIndexes.includes(lineIndex),
    }))
    .sort((first, second) => Number(second.price) - Number(first.price))
  const shownLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT)
  const totalHint = fields.total
    ? t('scans.review.total', { total: formatMoney(fields.total, currency) })
    : undefined

  return (
    <Field label={t('scans.review.lines')} error={error} hint={totalHint}>
      <RowGroup>
        {shownLines.map(({ lineIndex, description, price, isChecked }) => (
          <Touchable
            key={lineIndex}
            role="checkbox"
            aria-checked={isChecked}
            onPress={() => onToggle(lineIndex)}
            style={tw`min-h-12 flex-row items-center gap-3 py-2`}
          >
            <Checkmark isChecked={isChecked} />
            <Text color="title" numberOfLines={2} style={tw`flex-1`}>
              {description}
            </Text>
            <Text variant="mono">{formatMoney(price, currency)}</Text>
          </Touchable>
        ))}
        {shownLines.length < lines.length && (
          <Button
            variant="plain"
            isCompact
            icon={ChevronDown}
            label={t('scans.review.showAllLines', { count: lines.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </Field>
  )
}
