import { router } from 'expo-router'
import House from 'lucide-react-native/icons/house'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { Schemas } from '@/api/types'
import { Button, ButtonRow, Card, Divider, Row } from '@/components/ui'
import { useTheme } from '@/theme'

export function BlockingProperties({
  properties,
}: {
  properties: Schemas['BlockingProperty'][]
}): ReactElement {
  const { t } = useTranslation()
  const { tw } = useTheme()
  return (
    <Card isHighlighted style={tw`pb-0 pt-1`}>
      <Row
        icon={TriangleAlert}
        tone="warning"
        title={t('profile.deletion.blockedTitle', { count: properties.length })}
        subtitle={t('profile.deletion.blockedMessage')}
      />
      {properties.map(({ id, name, other_member_count }) => (
        <View key={id} style={tw`pb-4`}>
          <Divider />
          <Row
            icon={House}
            title={name}
            subtitle={t('profile.deletion.otherMembers', { count: other_member_count })}
          />
          <ButtonRow>
            <Button
              variant="secondary"
              isCompact
              label={t('profile.deletion.handOver')}
              onPress={() => router.push(`/handovers/new?propertyId=${id}`)}
              style={tw`grow`}
            />
            <Button
              variant="secondary"
              isCompact
              label={t('profile.deletion.members')}
              onPress={() => router.push(`/properties/${id}?tab=members`)}
              style={tw`grow`}
            />
          </ButtonRow>
        </View>
      ))}
    </Card>
  )
}
