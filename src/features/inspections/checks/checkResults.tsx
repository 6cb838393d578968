import CheckCheck from 'lucide-react-native/icons/check-check'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { getBaselineLabel, getCheckStatus } from '@domain/inspections/descriptions'
import type { TestResult } from '@domain/inspections/enums'
import { MAX_QUANTITY } from '@domain/inspections/limits'
import type { OutlineCheck } from '@domain/inspections/outline'
import { TEST_RESULT_LABELS } from '@domain/inspections/wording'
import { ChipRow, ChoiceChip, Text } from '@/components/ui'
import { ChipList } from '@/features/reports'
import { formatAmountInput } from '@/lib/money'
import { joinDetails } from '@/lib/text'
import { useTheme } from '@/theme'
import { AutosavedField } from '../controls/AutosavedField'
import { SegmentedChoice, type Segment } from '../controls/SegmentedChoice'
import { StepperRow } from '../controls/StepperRow'
import { useDraftScope } from '../draftScope'
import { optionalReadingText } from '../inputSchemas'
import { useRowEditor } from '../useRowEditor'

interface ResultProps {
  item: OutlineCheck
}

export function MeterReading({ item: { check, before, usage } }: ResultProps): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { baseline } = useDraftScope()
  const { saveFields } = useRowEditor('inspection_checks', check)
  const earlierReading = before?.reading
  const isLower =
    !!earlierReading && !!check.reading && Number(check.reading) < Number(earlierReading)
  return (
    <AutosavedField
      isFigure
      label={t('inspections.checks.reading')}
      inputMode="decimal"
      storedText={formatAmountInput(check.reading)}
      schema={optionalReadingText}
      onSave={(reading) => saveFields({ reading })}
      warning={
        isLower
          ? t('inspections.checks.readingLower', { reading: formatAmountInput(earlierReading) })
          : undefined
      }
      hint={joinDetails(
        earlierReading &&
          t('inspections.earlierValue', {
            label: getBaselineLabel(baseline),
            value: formatAmountInput(earlierReading),
          }),
        usage && t('inspections.checks.usage', { usage: formatAmountInput(usage) }),
      )}
      trailing={
        !!check.unit && (
          <Text variant="detail" numberOfLines={1} style={tw`max-w-1/3 pr-3.5`}>
            {check.unit}
          </Text>
        )
      }
    />
  )
}

export function KeyCounts({ item }: ResultProps): ReactElement {
  const { t } = useTranslation()
  const { draft, baseline } = useDraftScope()
  const { check } = item
  const { selectFields } = useRowEditor('inspection_checks', check)
  const status = getCheckStatus(item)
  const isReturning = draft.template === 'move_out' || !!baseline || check.returned_count !== null
  return (
    <View>
      <StepperRow
        label={t('inspections.checks.issued')}
        value={check.issued_count}
        max={MAX_QUANTITY}
        onChange={(count) => selectFields({ issued_count: count })}
      />
      {isReturning && (
        <StepperRow
          label={t('inspections.checks.returned')}
          value={check.returned_count}
          max={MAX_QUANTITY}
          onChange={(count) => selectFields({ returned_count: count })}
        />
      )}
      {isReturning && !status && !!check.issued_count && (
        <ChipRow>
          <ChoiceChip
            icon={CheckCheck}
            label={t('inspections.checks.allReturned')}
            onPress={() => selectFields({ returned_count: check.issued_count })}
          />
        </ChipRow>
      )}
      <ChipList statuses={status ? [status] : []} />
    </View>
  )
}

export function AlarmResult({ item: { check, before } }: ResultProps): ReactElement {
  const { t } = useTranslation()
  const { baseline } = useDraftScope()
  const { selectFields } = useRowEditor('inspection_checks', check)
  const segments: Segment<TestResult>[] = [
    { value: 'working', label: t('inspections.checks.working'), tone: 'success' },
    { value: 'not_working', label: t('inspections.checks.notWorking'), tone: 'danger' },
    { value: 'not_tested', label: TEST_RESULT_LABELS.not_tested, tone: 'secondary' },
  ]
  return (
    <>
      <SegmentedChoice
        label={t('inspections.checks.testResult', { name: check.name })}
        segments={segments}
        value={check.test_result}
        onChange={(result) => selectFields({ test_result: result })}
      />
      {before?.test_result && (
        <Text variant="detail">
          {t('inspections.earlierValue', {
            label: getBaselineLabel(baseline),
            value: TEST_RESULT_LABELS[before.test_result],
          })}
        </Text>
      )}
    </>
  )
}
