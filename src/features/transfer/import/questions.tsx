import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DATE_ORDERS, isValueError } from '@domain/imports'
import { Card, ChoiceField, CurrencyField, RowGroup, SwitchRow } from '@/components/ui'
import { formatDate } from '@/lib/dates'
import type { ReviewProps } from './types'

export function DateQuestion({ preview, options, onChange }: ReviewProps): ReactElement | null {
  const { t } = useTranslation()
  const question = preview.date_question
  if (!question) return null
  return (
    <Card>
      <ChoiceField
        label={t('transfer.import.dateQuestion.title', { example: question.example })}
        hint={t('transfer.import.dateQuestion.hint')}
        options={DATE_ORDERS.map((value) => ({
          value,
          label: formatDate(question[value], 'long'),
        }))}
        value={options.date_order ?? question.answer}
        onChange={(date_order) => onChange({ date_order })}
      />
    </Card>
  )
}

export function DecimalQuestion({ preview, options, onChange }: ReviewProps): ReactElement | null {
  const { t } = useTranslation()
  const question = preview.decimal_question
  if (!question) return null
  const [integer = '', fraction = ''] = question.example.split(/[.,]/)
  const hasComma = question.example.includes(',')
  return (
    <Card>
      <ChoiceField
        label={t('transfer.import.decimalQuestion.title', { example: question.example })}
        hint={t('transfer.import.decimalQuestion.hint')}
        options={
          [
            {
              value: hasComma ? '.' : ',',
              label: t('transfer.import.decimalQuestion.thousands', { amount: integer + fraction }),
            },
            {
              value: hasComma ? ',' : '.',
              label: t('transfer.import.decimalQuestion.decimals', { integer }),
            },
          ] as const
        }
        value={options.decimal_separator ?? question.answer}
        onChange={(decimal_separator) => onChange({ decimal_separator })}
      />
    </Card>
  )
}

/** What the user must or can decide about this file, shown above the tabs. */
export function Decisions(props: ReviewProps): ReactElement {
  const { t } = useTranslation()
  const { preview, options, onChange } = props
  const canKeepValues =
    options.keep_invalid_values !== undefined || preview.validation_errors.some(isValueError)
  const hasDuplicates = preview.duplicate_indexes.length > 0
  return (
    <>
      {!isInferred(preview.date_question, options.date_order) && <DateQuestion {...props} />}
      {!isInferred(preview.decimal_question, options.decimal_separator) && (
        <DecimalQuestion {...props} />
      )}
      {(canKeepValues || hasDuplicates) && (
        <RowGroup>
          {canKeepValues && (
            <SwitchRow
              title={t('transfer.import.keepInvalidValues.title')}
              subtitle={t('transfer.import.keepInvalidValues.subtitle')}
              value={!!options.keep_invalid_values}
              onChange={(keep_invalid_values) => onChange({ keep_invalid_values })}
            />
          )}
          {hasDuplicates && (
            <SwitchRow
              title={t('transfer.import.skipDuplicates.title')}
              subtitle={t('transfer.import.skipDuplicates.subtitle')}
              value={!!options.skip_duplicates}
              onChange={(skip_duplicates) => onChange({ skip_duplicates })}
            />
          )}
        </RowGroup>
      )}
    </>
  )
}

/** What was decided from the file itself, shown under the columns so that it can be corrected. */
export function FileSettings(props: ReviewProps): ReactElement {
  const { t } = useTranslation()
  const { preview, options, onChange } = props
  return (
    <>
      {isInferred(preview.date_question, options.date_order) && <DateQuestion {...props} />}
      {isInferred(preview.decimal_question, options.decimal_separator) && (
        <DecimalQuestion {...props} />
      )}
      <RowGroup>
        <SwitchRow
          title={t('transfer.import.hasHeader')}
          value={options.has_header ?? true}
          onChange={(has_header) => onChange({ has_header })}
        />
      </RowGroup>
      <CurrencyField
        hint={t('transfer.import.currencyHint')}
        value={options.currency ?? preview.currency}
        onChange={(currency) => onChange({ currency })}
      />
    </>
  )
}

function isInferred(
  question: { answer: string | null } | null,
  choice: string | undefined,
): boolean {
  return !!question?.answer && !choice
}
