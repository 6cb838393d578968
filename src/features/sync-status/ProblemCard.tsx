import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button, ButtonRow, Card, confirmAction, Text, ValueRow } from '@/components/ui'
import type { AppErrorCode } from '@/lib/appError'
import { formatDateTime } from '@/lib/dates'
import { usePlatform } from '@/platform/context'
import { useAccount } from '@/session'
import { useTheme } from '@/theme'
import { exportProblem } from './exports'
import { applyAgain } from './mutations'
import type { Problem } from './queries'
import { findSignedText, listWriteValues } from './writeValues'

const VISIBLE_VALUE_COUNT = 8

/** The same request would get the same answer again. */
const PERMANENT_ERROR_CODES: AppErrorCode[] = [
  'validation_failed',
  'payload_too_large',
  'file_too_large',
  'unsupported_file_type',
  'image_too_large',
  'corrupt_file',
  'file_missing',
]

export function ProblemCard({ problem }: { problem: Problem }): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const account = useAccount()
  const platform = usePlatform()
  const { writes, dependants } = problem
  const [write] = writes
  const isSigned = findSignedText(write) !== undefined
  const errorCode = write.error_code ?? 'internal_error'
  const values = listWriteValues(write).slice(0, VISIBLE_VALUE_COUNT)

  async function discardWrite(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(isSigned ? 'sync.discardSignedTitle' : 'sync.discardTitle'),
      message: isSigned
        ? t('sync.discardSignedMessage')
        : t('sync.discardMessage', { count: writes.length + dependants.length }),
      confirmLabel: t('sync.discard'),
      isDestructive: true,
    })
    if (isConfirmed) await account.outbox.discard(...writes.map(({ id }) => id))
  }

  return (
    <Card style={tw`gap-3`}>
      <View>
        <Text variant="heading">{write.description}</Text>
        <Text variant="detail">{formatDateTime(write.edit_time)}</Text>
      </View>
      <Text variant="label" color="danger">
        {t(`errors.${errorCode}`, { defaultValue: t('errors.internal_error') })}
      </Text>
      {values.length > 0 && (
        <View style={tw`rounded-input bg-raised px-3`}>
          {values.map((entry, index) => (
            <ValueRow key={index} {...entry} />
          ))}
        </View>
      )}
      {isSigned && <Text variant="detail">{t('sync.signedNote')}</Text>}
      {writes.length > 1 && (
        <Text variant="detail">{t('sync.moreChanges', { count: writes.length - 1 })}</Text>
      )}
      {dependants.length > 0 && (
        <Text variant="detail">{t('sync.dependants', { count: dependants.length })}</Text>
      )}
      <ButtonRow>
        {!PERMANENT_ERROR_CODES.includes(errorCode) && (
          <Button
            isCompact
            variant="secondary"
            label={t('sync.applyAgain')}
            onPress={() => applyAgain(account, writes)}
            style={tw`grow`}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('sync.export')}
          onPress={() => exportProblem(account, platform, problem)}
          style={tw`grow`}
        />
        <Button
          isCompact
          variant="danger"
          label={t('sync.discard')}
          onPress={discardWrite}
          style={tw`grow`}
        />
      </ButtonRow>
    </Card>
  )
}
