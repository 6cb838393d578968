import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { METER_TYPES } from '@domain/inspections/enums'
import type { Check } from '@domain/inspections/types'
import { METER_TYPE_LABELS } from '@domain/inspections/wording'
import { MAX_LABEL_LENGTH, MAX_TEXT_LENGTH } from '@domain/limits'
import { chooseOption, createOptionalText, PickerField } from '@/components/ui'
import { useTheme } from '@/theme'
import { AutosavedField } from '../controls/AutosavedField'
import { useRowEditor } from '../useRowEditor'

const shortTextSchema = createOptionalText(MAX_TEXT_LENGTH)
const unitSchema = createOptionalText(MAX_LABEL_LENGTH)

export function CheckDetails({ check }: { check: Check }): ReactElement | null {
  const { t } = useTranslation()
  const { tw } = useTheme()
  const { saveFields } = useRowEditor('inspection_checks', check)
  if (check.kind === 'key') return null

  async function chooseMeterType(): Promise<void> {
    const meterType = await chooseOption({
      title: t('inspections.checks.meterType'),
      selectedValue: check.meter_type,
      options: METER_TYPES.map((value) => ({ value, label: METER_TYPE_LABELS[value] })),
    })
    if (meterType) await saveFields({ meter_type: meterType })
  }

  return (
    <>
      <AutosavedField
        label={t('inspections.checks.location')}
        storedText={check.location}
        schema={shortTextSchema}
        onSave={(location) => saveFields({ location })}
      />
      {check.kind === 'meter' && (
        <>
          <AutosavedField
            isFigure
            label={t('inspections.checks.serial')}
            autoCapitalize="characters"
            autoCorrect={false}
            storedText={check.serial}
            schema={shortTextSchema}
            onSave={(serial) => saveFields({ serial })}
          />
          <View style={tw`flex-row gap-2`}>
            <PickerField
              label={t('inspections.checks.meterType')}
              valueLabel={check.meter_type && METER_TYPE_LABELS[check.meter_type]}
              onPress={chooseMeterType}
              style={tw`flex-2`}
            />
            <AutosavedField
              label={t('inspections.checks.unit')}
              autoCapitalize="none"
              autoCorrect={false}
              storedText={check.unit}
              schema={unitSchema}
              onSave={(unit) => saveFields({ unit })}
              style={tw`flex-1`}
            />
          </View>
        </>
      )}
    </>
  )
}
